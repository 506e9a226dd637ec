import { Names } from '@/lib/game';
import { readProject } from '@/lib/project';
import { planRename } from '@/lib/refactor';
import { applyEdits } from '@/lib/text/edits';
import { lanternGame } from './support/lantern-game';

const group = (autoloadName, ...members) => ({
  autoloadName,
  members: members.map((text) => {
    const [name, kind = 'property'] = text.split(' ').reverse();
    return { kind, name, type: '', params: [] };
  }),
});
const GLOBALS = [
  group('State', 'gold', 'method give', 'signal rang'),
  group('Bank', 'gold', 'coins'),
  group('', 'door', 'method wave'),
];

/** `«old|new»` marks what changes. Nothing else may. */
async function expectRename(rename, marked, { globals = GLOBALS, game, joined = 0, lost = 0 } = {}) {
  const [before, after] = ['$1', '$2'].map((side) => marked.replace(/«(.*?)\|(.*?)»/g, side));
  const project = readProject([{ id: 'a', path: 'a.dialogue', content: before }], 4);
  const { edits, ...counts } = await planRename(rename, project, new Names(globals, game));
  expect({ text: applyEdits(before, edits), ...counts }).toEqual({ text: after, joined, lost });
}

const member = (global, from, to) => ({ kind: 'member', global, from, to });

test('a member changes wherever code stands, and not in prose, strings, comments or another owner', () =>
  expectRename(
    member('State', 'gold', 'purse'),
    [
      'using State',
      '~ gold',
      '# gold',
      'Mira: I have {{«gold|purse»}} gold[if State.«gold|purse» > 1], you {{Bank.gold}}[/if]. [#gold]',
      'if «gold|purse» > golden and door.gold # gold',
      '\tset State?.«gold|purse» += Bank.gold',
      '- Pay gold [if «gold|purse» > 2 /] => gold',
      '% [if «gold|purse» /] Mira: [set «gold|purse» = {gold = "gold"}]',
      'match «gold|purse»',
      '\twhen 1',
      '\t\tdo give("gold", «gold|purse»',
    ].join('\n'),
  ));

test("a bare name that means another global's member stays", () =>
  expectRename(member('State', 'gold', 'purse'), 'using Bank\nset gold = State.«gold|purse»'));

test('a signal changes where it is emitted by name', () =>
  expectRename(
    member('State', 'rang', 'tolled'),
    'do State.«rang|tolled».emit()\ndo State.emit_signal("«rang|tolled»")\ndo State.give("rang")',
  ));

test.each([
  ['another global in use', 'gold', 'coins', 'using State\nusing Bank\nset «gold|State.coins» = State.«gold|coins»'],
  ['an autoload', 'gold', 'Bank', 'using State\nset «gold|State.Bank» = 1'],
  ["one of the addon's own", 'give', 'wait', 'using State\ndo «give|State.wait»()'],
])('a bare use gains its global where %s has the new name', (_, from, to, marked) =>
  expectRename(member('State', from, to), marked),
);

test('uses of the new name that are there already are counted', () =>
  expectRename(member('State', 'gold', 'purse'), 'set State.«gold|purse» = State.purse', { joined: 1 }));

test("the Scene's names change too, and those that something else would take are counted", async () => {
  await expectRename(member('', 'door', 'gate'), 'do «door|gate».open(Bank.door)');
  await expectRename(member('', 'wave', 'wait'), 'do «wave|wait»()', { lost: 1 });
});

test("a member that the game's script has by now keeps its uses", async () => {
  const game = lanternGame();
  const globals = [group('GameState', 'gold', 'luck'), group('', 'keeper')];
  await expectRename(member('GameState', 'gold', 'purse'), 'set GameState.gold = 1', { globals, game });
  await expectRename(member('', 'keeper', 'warden'), 'do keeper.wave()', { globals, game });
  await expectRename(member('GameState', 'luck', 'oil'), 'set GameState.«luck|oil» = 1', { globals, game });
});

test('a global changes in code and in using lines', () =>
  expectRename(
    { kind: 'global', from: 'State', to: 'World' },
    'using «State|World»\nState: The State has {{«State|World».gold}}.\nset door.State = «State|World»\n=> State',
  ));

test('a character changes as a speaker, and nowhere else', () =>
  expectRename(
    { kind: 'character', from: 'Mira', to: 'Old Wren' },
    [
      '~ Mira',
      '«Mira|Old Wren»: I am Mira: the first.',
      '| «Mira|Old Wren» : At once.',
      '% «Mira|Old Wren»: Maybe.',
      '- «Mira|Old Wren»: An answer => Mira',
      '\t[#Mira] «Mira|Old Wren» [#mood=a:b]:[#x] Tagged.',
      '«Mi[#x]ra|Old Wren[#x]»: Split.',
      '# Mira: a note',
      'Mirabel: Mira\\: hello.',
      'Mira\\: not a speaker',
      'do greet("Mira: hi")',
      'Old Wren: Here already.',
    ].join('\n'),
    { joined: 1 },
  ));
