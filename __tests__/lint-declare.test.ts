import { Names } from '@/lib/game';
import { findUndeclared } from '@/lib/lint/undeclared';
import { readProject } from '@/lib/project';
import { applyEdits } from '@/lib/text/edits';
import { lanternGame } from './support/lantern-game';
import { brief, GLOBALS, lint, SHORTCUTS } from './support/lint';

const declares = (text, options) => lint(text, options)[0].fixes.filter(({ kind }) => kind === 'declare');

const signature = ({ autoloadName, member }) => {
  if (!member) return autoloadName;
  const params = member.params.map(({ type, defaultValue }) => (defaultValue ? `${type} = ${defaultValue}` : type));
  const list = member.kind === 'property' ? '' : `(${params.join(', ')})`;
  return `${autoloadName || 'Scene'}: ${member.kind} ${member.name}${list} ${member.type}`.trim();
};

function withDeclared(globals, declarations) {
  const all = structuredClone(globals);
  for (const { autoloadName, member } of declarations) {
    if (!all.some((each) => each.autoloadName === autoloadName)) all.push({ autoloadName, members: [] });
    if (member) all.find((each) => each.autoloadName === autoloadName).members.push(member);
  }
  return all;
}

describe('Declare', () => {
  const CASES = [
    ['do take_gold(5, "why")', 'Scene: method take_gold(int, String) void'],
    ['if is_night()\n\tA.', 'Scene: method is_night() bool'],
    ['if Quests.mood > 0.5\n\tA.', 'Quests: property mood float'],
    ['using Quests\nset met = true', 'Quests: property met bool'],
    ['using Quests\ndo gordon.stop()', 'Scene: property gordon Variant'],
    ['do Quests.fade_finished', 'Quests: signal fade_finished()'],
    ['set seen["inn"] = 1', 'Scene: property seen Dictionary'],
    ['do Audio.rang.emit("bell")', 'Audio: signal rang(String)'],
    ['{{Audio.name}}', 'Audio'],
    ['using Audio', 'Audio'],
    ['do shake(2)\ndo shake(0.5, "hard")', 'Scene: method shake(float, String = "") void'],
    ['if visits\n\tA.\nif visits > 2\n\tB.', 'Scene: property visits Variant'],
    ['if Quests.main\n\t{{Quests.main.title}}', 'Quests: property main Variant'],
    ['do roll()\nset GameState.gold = roll()', 'Scene: method roll() int'],
  ];

  test.each(CASES)('guesses from %j', (text, expected) => {
    expect(signature(declares(text, { globals: GLOBALS })[0].declarations[0])).toBe(expected);
  });

  test.each(CASES)('leaves no problem behind in %j, whichever home is chosen', (text) => {
    for (const globals of [GLOBALS, SHORTCUTS])
      for (const { declarations, edits } of declares(text, { globals }))
        expect(brief(lint(applyEdits(text, edits), { globals: withDeclared(globals, declarations) }))).toEqual([]);
  });

  test('puts a bare value on a shortcut, which outlasts the scene', () => {
    expect(declares('set silver = 1', { globals: SHORTCUTS })[0].title).toBe('Declare GameState.silver');
  });

  test('adds to an autoload that was read', () => {
    const [game, text] = [lanternGame(), 'set GameState.silver = 1'];
    const globals = withDeclared([], declares(text, { game })[0].declarations);
    expect(lint(`${text}\nset GameState.gold = 1`, { game, globals })).toEqual([]);
  });

  test.each(['do emit("rang")', 'do randi()', 'do GameState.func()'])('is not offered for %j', (text) => {
    expect(declares(text, { globals: GLOBALS })).toEqual([]);
  });
});

describe('the names found in the scripts', () => {
  const filesOf = (texts) => texts.map((content, at) => ({ id: `f${at}`, path: `f${at}.dialogue`, content }));
  const find = (texts, globals = []) => findUndeclared(readProject(filesOf(texts), 4), new Names(globals));

  test('are listed with no globals declared, the most used first', async () => {
    const found = await find([
      'do gordon.stop()\nset Progress.day = 1',
      '~ a\nA.\nif Progress.day > 1\n\tdo play("x")',
    ]);
    expect(found.map(({ label, declaration }) => [label, signature(declaration)])).toEqual([
      ['Progress.day', 'Progress: property day int'],
      ['gordon', 'Scene: property gordon Variant'],
      ['play', 'Scene: method play(String) void'],
    ]);
    expect(found[0].uses).toEqual([
      { fileId: 'f0', line: 2 },
      { fileId: 'f1', line: 3 },
    ]);
  });

  test('leave no problem once they are all declared', async () => {
    const texts = [
      'using Inn\nset rooms = 2\ndo ring()\ndo Audio.play("a")\ndo follow(Audio)',
      'do ring(3)\ndo Audio.play("a", 0.5)\ndo Inn.closed.emit()\nset GameState.silver += 1',
    ];
    const declarations = (await find(texts, GLOBALS)).map(({ declaration }) => declaration);
    const globals = withDeclared(GLOBALS, declarations);
    expect(texts.flatMap((text) => brief(lint(text, { globals })))).toEqual([]);
  });

  test.each([
    ['{{visits}}{{visits}}{{vistis}}', { vistis: 'visits' }],
    ['{{Inn.rooms}}{{Inn.rooms}}{{Inn.roms}}', { 'Inn.roms': 'Inn.rooms' }],
    ['{{Tavern.rooms}}{{Tavern.beds}}{{Tavren.beds}}', { 'Tavren.beds': 'Tavern.beds' }],
    ['{{GameState.glod}}{{haskey}}', { 'GameState.glod': 'GameState.gold', haskey: 'has_key' }],
    ['{{gordon}}{{gordon}}{{gordan}}', { gordan: 'gordon' }],
    ['{{door_1}}{{door_1}}{{door_1}}{{door_2}}', {}],
    ['{{get_mood()}}{{get_mood()}}{{set_mood()}}', {}],
  ])('mark the likely slips in %s', async (text, expected) => {
    const slips = (await find([text], GLOBALS)).filter(({ likelyMeant }) => likelyMeant);
    expect(Object.fromEntries(slips.map(({ label, likelyMeant }) => [label, likelyMeant]))).toEqual(expected);
  });
});
