import { findUndeclared, withChoices } from '@/lib/found';
import { Names } from '@/lib/game';
import { withoutPauses } from '@/lib/pausing';
import { readProject } from '@/lib/project';
import { conformanceRows, hasConformance, realGame } from './support/conformance';
import { signature, withDeclared } from './support/declarations';
import { brief, GLOBALS, lint } from './support/lint';

function find(texts, globals = [], version = 4) {
  const files = [texts].flat().map((content, at) => ({ id: `f${at}`, path: `f${at}.dialogue`, content }));
  return withoutPauses(findUndeclared(readProject(files, version), new Names(globals)));
}

const declared = (found, choices = []) =>
  withChoices(found, new Map(choices)).flatMap(({ chosen }) => chosen?.declaration ?? []);

/** `a* | b`, with a star on what would be declared. */
const rows = (found, choices = []) =>
  withChoices(found, new Map(choices)).map(({ spellings, chosen, likelyMeant }) =>
    [spellings.map((each) => each.label + (each === chosen ? '*' : '')).join(' | '), likelyMeant]
      .filter(Boolean)
      .join(' for '),
  );

const problemsAfter = (texts, globals = []) =>
  texts.map((text) => brief(lint(text, { globals: withDeclared(globals, declared(find(texts, globals))) })));

const times = (count, name) => `{{${name}}}`.repeat(count);

test('names are listed with no globals declared, the most used first', () => {
  const found = find(['do gordon.stop()\nset Progress.day = 1', '~ a\nA.\nif Progress.day > 1\n\tdo play("x")']);
  expect(declared(found).map(signature)).toEqual([
    'Progress: property day int',
    'Scene: property gordon Variant',
    'Scene: method play(String) void',
  ]);
  expect(found[0].spellings[0].uses).toMatchObject([
    { fileId: 'f0', line: 2 },
    { fileId: 'f1', line: 3 },
  ]);
});

test('declaring them all leaves no problem', () => {
  const texts = [
    'using Inn\nusing Music\nset rooms = 2\ndo ring()\ndo Audio.play("a")\ndo follow(Audio)',
    'do ring(3)\ndo Audio.play("a", 0.5)\ndo Inn.closed.emit()\nset GameState.silver += 1',
  ];
  expect(problemsAfter(texts, GLOBALS)).toEqual([[], []]);
});

describe('one row for each member', () => {
  test('is typed to suit its bare uses and its dotted ones', () => {
    const texts = [
      'using Town\nset trust = 1\ndo pay(1)',
      'set Town.trust += 0.5\ndo Town.pay(2, "why")\nif Town.pay(1)\n\tA.',
    ];
    expect(declared(find(texts)).map(signature)).toEqual([
      'Town: method pay(int, String = "") bool',
      'Town: property trust float',
    ]);
    expect(problemsAfter(texts)).toEqual([[], []]);
  });

  test.each(['set Town.gold = 1', 'using Town\nset gold = 1'])(
    'beside %j, a missing "using" is not hidden',
    (other) => {
      const texts = [other, 'set gold += 1'];
      expect(find(texts)).toMatchObject([{ spellings: [{ label: 'Town.gold', filesLackingUsing: 1 }] }]);
      expect(problemsAfter(texts)).toEqual([[], ['1 missing_using warning']]);
    },
  );

  test("a name that two globals have goes to the one in the file's using line", () => {
    const texts = ['set Inn.open = true\nset Inn.open = false\nset Shop.open = 1', 'using Shop\nset open = 2'];
    expect(declared(find(texts)).map(signature)).toEqual(['Inn: property open bool', 'Shop: property open int']);
  });

  test("a bare call is not taken for a global's property", () => {
    expect(rows(find('set Inn.rest = 1\ndo rest()'))).toEqual(['Inn.rest*', 'rest*']);
  });
});

test.each([
  ['{{met_mira}}{{met_mria}}', ['met_mira | met_mria']],
  ['Mira: {{met_mria}}{{met_mira}}', ['met_mria | met_mira*']],
  [`Mira: ${times(3, 'met_mria')}{{met_mira}}`, ['met_mria | met_mira']],
  [times(2, 'reputaton') + times(3, 'reputation'), ['reputation | reputaton']],
  [times(1, 'vistis') + times(3, 'visits'), ['visits* | vistis']],
  [times(3, 'reputation') + '{{reputaton}}{{repuattion}}', ['reputation* | reputaton | repuattion']],
  ['{{GameState.glod}}{{gold}}', ['GameState.glod | GameState.gold']],
  ['{{hasKey}}{{has_key}}', ['hasKey | has_key']],
  ['{{Gamestate.gold}}{{GameState.gold}}', ['Gamestate | GameState']],
  [times(5, 'Gamestate.a') + times(5, 'GameState.b'), ['Gamestate | GameState']],
  [times(3, 'Tavern.rooms') + '{{Tavren.beds}}', ['Tavern* | Tavren', 'Tavern.rooms*']],
  [times(3, 'Tavern.rooms') + '{{tavern.rooms}}', ['Tavern* | tavern', 'Tavern.rooms*']],
])('a near pair is one choice in %s', (text, expected) => expect(rows(find(text))).toEqual(expected));

test("choosing a global's spelling declares it with its members, and nothing of the other", () => {
  const found = find('{{Gamestate.gold}}{{GameState.trust}}');
  expect(declared(found, [[found[0].key, 'GameState']]).map(signature)).toEqual([
    'GameState',
    'GameState: property trust Variant',
  ]);
});

test.each([
  ['{{GameState.glod}}', ['GameState.glod for GameState.gold']],
  [times(9, 'haskey'), ['haskey for has_key']],
  ['{{GameStaet.gold}}', ['GameStaet for GameState']],
  ['{{Gamestate.gold}}', ['Gamestate for GameState']],
])('a slip for a declared name starts unticked in %s', (text, expected) => {
  expect(rows(find(text, GLOBALS))).toEqual(expected);
});

test.each([
  '{{door_1}}{{door_1}}{{door_1}}{{door_2}}',
  '{{plan_a}}{{plan_b}}',
  '{{get_mood()}}{{get_mood()}}{{set_mood()}}',
  '{{Inn.rooms}}{{Inn.rooms}}{{Shop.roms}}',
  '{{is_open}}{{isOpen()}}',
  'Ben: {{saw_bear}} A bear, with a beard. {{saw_beard}}',
  times(5, 'trail') + times(6, 'trial'),
])('names that merely look alike are both ticked in %s', (text) => {
  expect(rows(find(text))).toEqual([expect.stringMatching(/^[\w.]+\*$/), expect.stringMatching(/^[\w.]+\*$/)]);
});

(hasConformance ? test : test.skip)('no name of the public games is held back', () => {
  const found = conformanceRows('real.jsonl').flatMap(({ project, addon }) =>
    find(Object.values(realGame(project)), [], addon),
  );
  expect(found.length).toBeGreaterThan(50);
  expect(rows(found.filter(({ spellings, suggested }) => spellings.length > 1 || !suggested))).toEqual([]);
});
