import * as fc from 'fast-check';
import { Names } from '@/lib/game';
import { contextOf, membersInReach, referencesTo, typeOf } from '@/lib/typing';
import { readProject } from '@/lib/project';
import { readExpression, treeOf } from '@/lib/script';
import { applyEdits } from '@/lib/text/edits';
import { afterFirstFix, GLOBALS, lint } from './support/lint';
import { anyVersion, SEEDED } from './support/scripts';
import { TYPED_GAME } from './support/typed-game';

const inGame = (version = 4) => ({ game: TYPED_GAME, version });
const withBody = (line) => (line.startsWith('if ') ? `${line}\n\tYes.` : line);
const checksOf = (line, version) => lint(withBody(line), inGame(version)).map(({ check }) => check);

test.each([
  'if not items',
  'if items and met',
  'if title',
  'if not met == true',
  'if gold > 5 == met',
  'if met and gold > 1 or luck < 0.5',
  'if gold == luck or title == &"sir"',
  'if hero == null or "hp" in hero',
  'if anything == 7 and anything == "seven"',
  'if flags.has("a") and flags["b"] > 1',
  'if anything and anything.has("key")',
  'if mood > Mood.CALM and mood != 1',
  'set gold = luck * 1.5',
  'set gold = 5 -3',
  'set met = gold',
  'set hero = null',
  'set spot = Vector2.UP * gold',
  'set flags.size = 1',
  'set flags = {a = 1, "b": (met or met)}',
  'set title = "%s: %d%%" % [title, gold]',
  'set gold = 1, luck = 2',
  'do door_opened.connect(rest)',
  'do serve.call("soup")',
  'do Inn.call("serve", "soup")',
  'do wait("ui_accept")',
  'do rest() [gold]',
  'set title = anything % met',
])('%j is sound in both versions', (line) => {
  expect([checksOf(line, 4), checksOf(line, 3)]).toEqual([[], []]);
});

test.each([
  ['if title.length() == title', 'unlike-comparison'],
  ['if flags.get("gold", 0) == title', 'unlike-comparison'],
  ['if counts["a"] == words[0]', 'unlike-comparison'],
  ['if gold in title', 'unlike-comparison'],
  ['if not not items', 'collection-condition'],
  ['set hero.hp = [1]', 'unlike-assignment'],
  ['set items = items.append("key")', 'no-value'],
  ['set counts["a"] = words[0]', 'unlike-element'],
  ['set words = title.split(" ")', 'untyped-collection'],
  ['set title = title.format(gold)', 'unlike-argument'],
  ['set cell = Vector2i.ZERO', 'sealed-value'],
  ['do Inn.call("serve")', 'argument-count'],
  ['do Inn.call("srve", "soup")', 'unknown-member'],
  ['do Inn.emit_signal("paid", title)', 'unlike-argument'],
  ['do serve(door_opened)', 'awaited-signal'],
  ['set anything += true', 'unlike-arithmetic'],
  ['do rest() [glod]', 'unknown-name'],
])('%j is one %s', (line, check) => {
  expect(checksOf(line)).toEqual([check]);
});

test.each([
  'while gold > title\n\tYes.',
  'if met\n\tYes.\nelif gold > title\n\tNo.',
  'match gold > title\n\twhen true\n\t\tYes.',
  'match gold\n\twhen > title\n\t\tYes.',
  'Mira: {{gold > title}}',
  '{{gold > title}}: Yes.',
  'Mira: [if gold > title]Yes.[/if]',
  'Mira: Yes.[set met = gold > title]',
  '- Yes [if gold > title /]',
  '% [if gold > title /] Yes.\n% No.',
  '=> {{str(gold > title)}}',
])('code is checked in %j', (text) => {
  expect(lint(text, inGame()).map(({ check }) => check)).toEqual(['unlike-comparison']);
});

test.each([
  ['if -luck < 2 or met and not gold > 1', 'if -1 * luck < 2 or (met and not (gold > 1))'],
  ['if not 1 < gold < 9', 'if not (1 < gold and gold < 9)'],
  ['if met or 1 < gold < 9', 'if met or (1 < gold and gold < 9)'],
  ['if (gold => 6)', 'if (gold >= 6)'],
  ['if title != "sir" or "madam"', 'if title != "sir" and title != "madam"'],
  ['if met and title == "sir" or "madam"', 'if met and (title == "sir" or title == "madam")'],
  ['if title == ("sir" or "madam")', 'if (title == "sir" or title == "madam")'],
  ['if "key" and "lamp" in items', 'if "key" in items and "lamp" in items'],
  ['set title = "Day " + gold + " of " + luck', 'set title = "Day " + str(gold) + " of " + str(luck)'],
  ['set gold * 2 + 1', 'set gold = gold * 2 + 1'],
  ['set Inn.mood = "angry"', 'set Inn.mood = Inn.Mood.ANGRY'],
])('one fix mends all of %j', (line, fixed) => {
  expect(afterFirstFix(withBody(line), inGame())).toBe(withBody(fixed));
  expect(checksOf(fixed)).toEqual([]);
});

test.each(['do Inn.gold', 'set gold = -title', 'set gold = gold["x"]', 'if title > 3', 'if 1 < roll_dice(6) < 4'])(
  '%j gets no fix that would go wrong too',
  (line) => {
    expect(lint(withBody(line), inGame()).map(({ fixes }) => fixes)).toEqual([[]]);
  },
);

test('what has no known type gets no word', () => {
  expect(lint('if items\n\tset gold = "low"\n\tdo give(1, 2)')).toEqual([]);
});

test('no fix of code that compiles makes the compiler refuse it', () => {
  const atom = fc.constantFrom(
    ...'gold luck met title items flags mood hero rest() items.size 1 "7" true [1]'.split(' '),
  );
  const operator = fc.constantFrom(...'+ - / % == != < in and or'.split(' '));
  const { code } = fc.letrec((tie) => ({
    code: fc.oneof(
      { maxDepth: 3 },
      atom,
      fc.tuple(tie('code'), operator, tie('code')).map((parts) => parts.join(' ')),
      fc
        .tuple(fc.constantFrom('not X', '-X', '(X)', 'count(X)', 'str(X, 1)', 'items[X]'), tie('code'))
        .map(([form, inner]) => form.replace('X', () => inner)),
    ),
  }));
  const line = fc.tuple(fc.constantFrom('if ', 'set gold = ', 'do '), code).map((parts) => withBody(parts.join('')));
  const isRefused = (problems) => problems.some(({ severity }) => severity === 'error');
  fc.assert(
    fc.property(line, anyVersion, (text, version) => {
      const problems = lint(text, inGame(version));
      fc.pre(!isRefused(problems));
      for (const { edits = [] } of problems.flatMap(({ fixes }) => fixes))
        expect(isRefused(lint(applyEdits(text, edits), inGame(version)))).toBe(false);
    }),
    SEEDED,
  );
});

describe('the type of an expression', () => {
  const names = new Names([], TYPED_GAME);
  const typeIn = (source) =>
    typeOf(treeOf(readExpression(source, false)), { version: 4, names, scope: names.scope([]) });

  test.each([
    ['gold / 2', 'int'],
    ['gold * luck', 'float'],
    ['words[0].to_upper()', 'String'],
    ['Inn.hero', 'Hero'],
    ['Mood.CALM', 'Mood'],
    ['anything.size()', 'Variant'],
    ['gold +', 'Variant'],
  ])('%j is %s', (source, name) => {
    expect(typeIn(source).name).toBe(name);
  });

  test('offers only the members that the addon can reach', () => {
    const namesOn = (source, version) => membersInReach(typeIn(source), version).map(({ name }) => name);
    expect(namesOn('items', 4)).toEqual(expect.arrayContaining(['size', 'Count']));
    expect(namesOn('items', 3)).not.toContain('Count');
    expect(namesOn('cell', 4)).toEqual([]);
  });
});

describe('references', () => {
  const content = [
    'using GameState',
    '~ gold',
    'Mira: gold, {{gold}} and {{Quests.gold}}. [if GameState.gold > hero.gold]"gold"[/if]',
    'set gold = "gold" +',
    'do GameState.emit_signal("door_opened")',
  ].join('\n');
  const project = readProject([{ id: 'a', path: 'a.dialogue', content }], 4);
  const [script] = project.scripts;
  const marked = (referent) =>
    applyEdits(
      content,
      referencesTo(script, referent, contextOf(script, project, new Names(GLOBALS))).map((span) => ({
        ...span,
        text: '@',
      })),
    ).split('\n');

  test('to a member are its uses in code, whether or not that compiles', () => {
    expect(marked({ global: 'GameState', member: 'gold' }).slice(1, 4)).toEqual([
      '~ gold',
      'Mira: gold, {{@}} and {{Quests.gold}}. [if GameState.@ > hero.gold]"gold"[/if]',
      'set @ = "gold" +',
    ]);
    expect(marked({ global: 'GameState', member: 'door_opened' })[4]).toBe('do GameState.emit_signal("@")');
  });

  test('to a global include its "using" line', () => {
    expect(marked({ global: 'GameState' }).join('\n')).toBe(content.replaceAll('GameState', '@'));
  });
});
