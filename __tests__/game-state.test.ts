import { stateRows } from '@/components/project/game-state/rows';
import { Names } from '@/lib/game';
import { speakersIn, speakersToOffer } from '@/lib/lint/cast';
import { scriptMembersOf, signatureOfRead } from '@/lib/game-state/script-members';
import { readProject } from '@/lib/project';
import { useProject } from '@/store/project-store';
import { casting, declaring, deleteMember, hasOwnStub } from '@/store/state-actions';
import { lanternGame, lanternTexts } from './support/lantern-game';
import { importAndOpen, installServices } from './support/services';
import { zipOf } from './support/zips';

const property = (name) => ({ id: name, kind: 'property', name, type: 'int', params: [] });
const global = (autoloadName, ...names) => ({ id: `#${autoloadName}`, autoloadName, members: names.map(property) });

describe('the Game State tab', () => {
  const globals = [global('GameState', 'gold', 'luck'), global('', 'door'), global('Quests', 'stage')];
  const names = new Names(globals, lanternGame());
  const rowsWith = (...open) => stateRows(globals, names, new Set(open));

  test("lists the writer's own globals, then the Scene, then the game's autoloads folded", () => {
    const kinds = rowsWith().map(({ kind }) => kind);
    expect(kinds.join(' ')).toMatch(/^global buttons member scene game( autoload)+$/);
    expect(rowsWith()[0]).toMatchObject({ global: globals[2], isMissingFromGame: true });
  });

  test('tells the members that the programmer has written since from those still to write', () => {
    const rows = rowsWith('GameState');
    const at = rows.findIndex(({ autoload }) => autoload?.name === 'GameState');
    expect(rows.slice(at, at + 4)).toMatchObject([
      { count: 11, added: 1 },
      { stubId: '#GameState' },
      { member: { name: 'gold' }, isInScript: true },
      { member: { name: 'luck' }, isInScript: false },
    ]);
    expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
  });

  test('shows what a script declares as a writer would read it', () => {
    expect(scriptMembersOf('GameState', names).map(signatureOfRead)).toEqual(
      expect.arrayContaining(['lamp_lit(hour: int)', 'Mood', 'mood: Mood', 'give(item: String, count: int = …)']),
    );
  });
});

describe('declaring', () => {
  const declared = () =>
    useProject.getState().globals.map((each) => [each.autoloadName, each.language, each.members.length]);

  beforeEach(async () => {
    await installServices();
    const files = lanternTexts();
    await importAndOpen({ 'game.zip': await zipOf(files) });
  });

  test("makes each group that it needs, and only the writer's own has a stub", async () => {
    const step = declaring(
      ['Ledger', '', 'Quests', 'Quests'].map((autoloadName) => ({ autoloadName, member: property('stage') })),
    );
    await step.apply();
    expect(declared().sort()).toEqual([
      ['', 'gdscript', 1],
      ['Ledger', 'csharp', 1],
      ['Quests', 'gdscript', 1],
    ]);
    expect(useProject.getState().globals.filter(hasOwnStub)).toMatchObject([{ autoloadName: 'Quests' }]);
    await step.undo();
    expect(declared()).toEqual([]);
  });

  test('changes nothing when one name is refused, and names it', async () => {
    const step = declaring(['stage', 'name'].map((name) => ({ autoloadName: 'Quests', member: property(name) })));
    await expect(step.apply()).rejects.toThrow('name cannot be declared. Every Node already has');
    expect(declared()).toEqual([]);
  });

  test('the Scene group goes with its last member, so that it leaves no check of names switched on', async () => {
    await declaring(['', 'Quests'].map((autoloadName) => ({ autoloadName, member: property('stage') }))).apply();
    for (const { members } of useProject.getState().globals) await deleteMember(members[0].id);
    expect(declared()).toEqual([['Quests', 'gdscript', 0]]);
  });

  test('speakers join the Cast once, each in a colour of its own', async () => {
    await casting(['Keeper']).apply();
    await casting(['Keeper', 'Chandler']).apply();
    const { characters } = useProject.getState();
    expect(characters.map(({ name }) => name)).toEqual(['Chandler', 'Keeper']);
    expect(characters[0].colorHex).not.toBe(characters[1].colorHex);
  });
});

test('the Cast is offered the speakers of all files, less its own, the misspelt, the computed and those it would refuse', () => {
  const texts = [
    'Tom: a\nBernard: b\n'.repeat(4),
    `Bernard: c\nBernrad: d\nAnn: e\nMira: f\n{{who}}: h\n${'x'.repeat(41)}: g`,
  ];
  const project = readProject(
    texts.map((content, id) => ({ id: `${id}`, path: `${id}.dialogue`, content })),
    4,
  );
  expect(speakersToOffer(project, speakersIn(project), ['Mira'])).toEqual(['Bernard', 'Tom', 'Ann']);
});
