import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { Linter } from '@/lib/lint';
import { applyEdits } from '@/lib/text/edits';
import { afterFirstFix, GLOBALS, lint, SHORTCUTS } from './support/lint';
import { SEEDED } from './support/scripts';
import { slipsOf, withSlip } from './support/slip-generator';

const MARKET = readFileSync(join(__dirname, 'support/market.dialogue'), 'utf8');
const INN =
  'import "res://main.dialogue" as market\nusing GameState\n\n~ greet\nMira: Welcome.\n=>< market/gossip\n=> market/night_market\n';
const ABOUT_THE_STORY = ['broken_flow', 'misspelt_name', 'wrong_type'];

const isError = ({ severity }) => severity === 'error';

describe.each([4, 3])('slips in a version %i script', (version) => {
  const sound = { main: version === 4 ? MARKET : MARKET.replaceAll(' /]', ']'), inn: INN };
  const linter = new Linter();
  const problemsIn = (texts) => {
    const files = Object.entries(texts).map(([id, content]) => ({ id, path: `${id}.dialogue`, content }));
    return linter
      .lint({ files, globals: GLOBALS, addonVersion: version })
      .filter(({ code }) => !ABOUT_THE_STORY.includes(code));
  };
  const fixed = (texts, fix) =>
    Object.fromEntries(
      Object.entries(texts).map(([id, text]) => [
        id,
        applyEdits(text, fix?.edits?.filter(({ fileId }) => fileId === id) ?? []),
      ]),
    );
  const undoes = ({ texts }, fix) => fixed(texts, fix).main === sound.main;

  const all = slipsOf(sound.main, version);
  const slips = fc
    .sample(
      fc.nat(all.length - 1).map((at) => all[at]),
      { ...SEEDED, numRuns: SEEDED.numRuns * 2, unbiased: true },
    )
    .map((slip) => {
      const texts = { ...sound, main: withSlip(sound.main, slip) };
      return { ...slip, texts, problems: problemsIn(texts) };
    });
  // Nothing tells a comment that has lost its "#" from narration, or syntax that is gone from what was never there.
  const traceable = slips.filter(({ piece, kind }) => piece !== 'comment' && kind !== 'left out');
  const harmful = traceable.filter(({ isMisread, problems }) => isMisread || problems.some(isError));

  const expectShare = (cases, least, holds) => {
    const misses = cases.filter((each) => !holds(each)).map(({ kind, becomes }) => `${kind}: ${becomes}`);
    expect(cases.length).toBeGreaterThan(SEEDED.numRuns / 2);
    expect(misses.length > cases.length * (1 - least) ? misses : []).toEqual([]);
  };

  test('the sound script has no problem', () => {
    expect(problemsIn(sound)).toEqual([]);
  });

  test('a misread line is blamed itself', () => {
    const misread = traceable.filter(({ isMisread }) => isMisread);
    expectShare(misread, 0.99, ({ line, problems }) =>
      problems.some((each) => each.fileId === 'main' && each.line === line),
    );
  });

  test('an offered fix undoes the slip', () => {
    expectShare(harmful, 0.95, (slip) => slip.problems.some(({ fixes }) => fixes.some((fix) => undoes(slip, fix))));
  });

  test('the first fix undoes the slip', () => {
    const certain = harmful.filter(({ piece }) => piece !== 'cue name');
    expectShare(certain, 0.93, (slip) => undoes(slip, slip.problems[0]?.fixes[0]));
  });

  test('one slip gives one problem, broken jumps and space indents aside', () => {
    const causes = (problems) => problems.filter(({ code }) => code !== 'unknown_jump' && code !== 'space_indent');
    expectShare(slips, 0.99, ({ problems }) => causes(problems).length <= 1);
  });

  test('a first fix adds no error, in any file', () => {
    const errorsIn = (problems, id) => problems.filter((each) => each.fileId === id && isError(each)).length;
    expectShare(slips, 1, ({ texts, problems }) =>
      problems.every(({ fixes: [first] }) => {
        const after = problemsIn(fixed(texts, first));
        return Object.keys(texts).every((id) => errorsIn(after, id) <= errorsIn(problems, id));
      }),
    );
  });
});

test.each([2, 3, 4, 6, 8].map((width) => ' '.repeat(width)).concat('\u00a0\u00a0', '\u2003'))(
  'the first fix restores a script that is indented with %j',
  (unit) => {
    const spaced = MARKET.replaceAll('\t', unit);
    const options = { globals: GLOBALS, others: { 'inn.dialogue': INN } };
    expect(afterFirstFix(spaced, options)).toBe(MARKET);
  },
);

const SOUND = [
  '~ start',
  'Mira: We go now.',
  'Mira: Go on.',
  'ミラ: Hello, {{name}}.',
  'do give("key")',
  'do give("map")',
  'set gold = 5',
  'if not met and gold >= 16',
  '\tMira: [if met]Again?[/if]',
  'match gold',
  '\twhen > 5',
  '\t\t=> END',
  '- Stay [if met /] => npc_talk',
  '',
  '~ npc_talk',
  '=> start',
  '',
  '~ bread',
  '=> END',
  '~ mclean',
].join('\n');

test.each([
  ['=> END', '=> ENDDD'],
  ['=> END', '=> END👍'],
  ['=> END', '=> EN.D'],
  ['=> END', 'END'],
  ['=> END', '=>E ND'],
  ['=> start', '=> startstart'],
  ['=> start', '⇨ start'],
  ['=> start', '====> start'],
  ['=> npc_talk', '➡️ npc_talk'],
  ['=> npc_talk', '≥ npc_talk'],
  ['=> npc_talk', '=-> npc_talk'],
  ['~ start', '~ #tart'],
  ['~ bread', '~ bread bread'],
  ['~ bread', '~bread'],
  ['~ bread', '～ ｂｒｅａｄ'],
  ['~ npc_talk', '~npc_talk'],
  ['~ mclean', '~mclean'],
  ['do give', 'dog ive'],
  ['do give', 'do👍 give'],
  ['set gold', 'setbgold'],
  ['set gold', 'set: gold'],
  ['set gold', 'set.gold'],
  ['= 5', '= 5 .'],
  ['and gold', 'andbgold'],
  ['set gold', 'set \u00a0gold'],
  ['"key"', "''key''"],
  ['if not', 'if note'],
  [' and ', ' a!d '],
  ['>= 16', '>=,16'],
  ['when >', 'wheat >'],
  ['when >', 'whennnn >'],
  ['{{', '{{{{'],
  ['}}', '}}}}'],
  ['[if met]', '[if0 met]'],
  [' /]', ' /] /]'],
  ['Mira: Go', 'Mira Go'],
  ['Mira: Go', 'Mira, Go'],
  ['ミラ: ', 'ミラ:'],
  ['ミラ: ', 'ミラ:\u3000'],
])('the first fix restores %j from %j', (meant, typed) => {
  const text = SOUND.replace(meant, typed);
  const [first] = lint(text).filter(({ code }) => !ABOUT_THE_STORY.includes(code));
  expect(applyEdits(text, first.fixes[0].edits)).toBe(SOUND);
});

test('a slip is reported whatever was linted before', () => {
  const text = '-Mira: Hello there.\n- No';
  const linter = new Linter();
  for (const before of ['', '[#calm]-Mira: Hi', 'Mira: Hi\n-Mira: Hi']) {
    lint(before, { linter });
    for (const options of [{ linter }, {}]) expect(afterFirstFix(text, options)).toBe('- Mira: Hello there.\n- No');
  }
});

test('a name in the Cast is a speaker, in a file where it has no line yet', () => {
  const linter = new Linter();
  expect(lint('@mira; hello', { linter })).toEqual([]);
  expect(afterFirstFix('@mira; hello', { linter, cast: ['@mira'] })).toBe('@mira: hello');
});

test.each(['set gold = gold++', 'Mira: {{gold coins}}'])('%j gets no fix, since any would change its sense', (line) => {
  expect(lint(line, { globals: SHORTCUTS }).map(({ fixes }) => fixes)).toEqual([[]]);
});

test.each([
  'so we go',
  'If only.',
  'Set sail',
  'Match point',
  'While you were out',
  'Import duty',
  'to be or not',
  'Mira! Over here!',
  'Mira, I need you.',
  'Mira walks in.',
  'Mira, Tom is here.',
  'Night falls.\nMira Levenor, 19, lives here.',
  'set: a dark room',
  'North ➡️ south',
  'END',
  '~~~~ Later ~~~~',
  'Aw :)',
  ': The door creaks.',
  '[#calm] The door creaks.',
  '* sigh *',
  '...',
  '100% sure.',
  '@mira: hello',
  '你获得了【{{gold}}】金币',
  '好感：维持不变',
  'The law of [{{gold}}] coins.',
  '[left]1) Measure it.[/left]',
  'Go north -> the mill',
  'Your total = {{gold}}',
  'The note reads:',
  'Warning: \nKeep out.',
  'Mira:\n- Yes\n- No',
  '=======',
  '<<<<<<< The End >>>>>>>',
  '[voice:mira_01] Hello. [go north_gate]',
])('prose stays quiet: %j', (prose) => {
  expect(lint(`~ start\n# A note\n${prose}\nMira: Hello.\n${prose}\n=> END`)).toEqual([]);
});

test('dialogue that opens with dashes stays quiet before a menu', () => {
  expect(lint('— Halt.\n— Who is there?\n— A friend.\n— Prove it.\n- Show the ring\n- Run')).toEqual([]);
});
