import { Cancelled } from '@/lib/files/job';
import { useProject } from '@/store/project-store';
import { saveStubToFolder } from '@/store/save-actions';
import { services } from '@/store/services';
import { Step } from '@/store/step';
import { analysed } from '@/store/workspace-store';
import { lanternGame, lanternTexts } from './support/lantern-game';
import { disk, fillDisk, held, pickFolder, told, under, updateFromFolder } from './support/round-trip';
import { importAndOpen, importMore, installServices, openAsProject, writer } from './support/services';
import { zipOf } from './support/zips';

const LANTERN = lanternTexts();
const STATE = 'autoload/game_state.gd';

const learnt = () => JSON.parse(useProject.getState().game?.learnt ?? 'null');
const memberNames = (path) =>
  learnt()
    .classes.find(({ id }) => id === path)
    .members.map(({ name }) => name);

function openFolder(files, linked = 'game') {
  fillDisk(under('game', files));
  pickFolder(linked);
  return openAsProject('folder');
}

beforeEach(() => installServices());

test.each([
  ['its folder', () => openFolder(LANTERN)],
  ['the folder above it', () => openFolder(under('lantern', LANTERN))],
  ['a zip', async () => importAndOpen({ 'game.zip': await zipOf(LANTERN) })],
  [
    'a zip with a backup that Godot ignores',
    async () => importAndOpen({ 'game.zip': await zipOf({ ...LANTERN, 'old/.gdignore': '', 'old/a.gd': 'var a' }) }),
  ],
  ['a zip with a wrapper', async () => importAndOpen({ 'game.zip': await zipOf(under('lantern-main', LANTERN)) })],
  [
    'a folder that also holds a demo game and a cache',
    () => openFolder({ ...LANTERN, 'demo/project.godot': '', 'demo/a.gd': 'var a', '.godot/b.gd': 'var b' }),
  ],
])('a game is learnt from %s, and only its dialogue is kept', async (_, open) => {
  await open();
  expect(learnt()).toEqual(lanternGame());
  expect(Object.keys(await held())).toEqual(['dialogue/harbour.dialogue', 'dialogue/shop.dialogue']);
  expect(useProject.getState().game.learnt).not.toMatch(/\bfunc \w+\(|\bextends [A-Z]/);
});

test('an update learns the game again, though no dialogue has changed', async () => {
  await openFolder(LANTERN);
  const before = (await analysed()).names;
  fillDisk({ [`game/${STATE}`]: 'extends Node\nvar silver := 0' });
  await updateFromFolder();
  expect(memberNames(STATE)).toEqual(['silver']);
  expect((await analysed()).names).not.toBe(before);
});

test.each([
  ['only dialogue', { 'dialogue/shop.dialogue': 'New' }, null],
  ['no scripts', { 'project.godot': '', 'dialogue/shop.dialogue': 'New' }, 'This zip holds none of them.'],
  [
    'a damaged project.godot',
    { ...LANTERN, 'project.godot': '\0', 'dialogue/shop.dialogue': 'New' },
    'Its project.godot could not be read. It is not plain text.',
  ],
])('a later zip with %s updates the dialogue and keeps what was learnt', async (_, files, reason) => {
  await openFolder(LANTERN);
  const { reading } = await importMore({ 'later.zip': await zipOf(files) });
  expect([reading && reading.refusal.reason, learnt()]).toEqual([reason, lanternGame()]);
  expect(await held()).toHaveProperty(['dialogue/shop.dialogue'], 'New');
});

test('a script in a Windows code page is read, and one that is not text is named', async () => {
  const { reading } = await openFolder({
    ...LANTERN,
    [STATE]: Buffer.from('extends Node\n# café\nvar silver := 0', 'latin1'),
    'autoload/Ledger.cs': Buffer.from(LANTERN['autoload/Ledger.cs'], 'utf16le'),
  });
  expect([memberNames(STATE), reading.unread]).toEqual([
    ['silver'],
    [{ path: 'autoload/Ledger.cs', reason: 'It is not plain text.' }],
  ]);
});

test('a long script is read whole, wherever its characters fall', async () => {
  const padded = (name) => `extends Node\n${'# padding\n'.repeat(26_212)}var ${name} := 0`;
  // The name's bytes lie across the end of the first quarter of a megabyte.
  await openFolder({ ...LANTERN, [STATE]: padded('商店商店') });
  expect(memberNames(STATE)).toEqual(['商店商店']);
});

test.each(['Looking', 'Reading dialogue', 'Reading game', 'Learning', 'Comparing'])(
  'an update that is cancelled at "%s" changes nothing',
  async (stage) => {
    await openFolder(LANTERN);
    const before = [await held(), learnt()];
    fillDisk(under('game', { [STATE]: 'var silver', 'dialogue/shop.dialogue': 'New', 'dialogue/inn.dialogue': '' }));
    const tell = (doing) => {
      if (doing.startsWith(stage)) throw new Cancelled();
    };
    await expect(updateFromFolder({ tell })).rejects.toThrow(Cancelled);
    expect([await held(), learnt()]).toEqual(before);
  },
);

test('a stub never replaces a script that was read, whatever the writer answers', async () => {
  await openFolder(LANTERN);
  const { id: projectId } = useProject.getState().project;
  const ledger = { id: services.newId(), projectId, autoloadName: 'Ledger', language: 'csharp' };
  await new Step({ write: (tables) => tables.globals.save(ledger) }).apply();
  const report = await saveStubToFolder({ ...ledger, members: [] }, writer({ writes: async (writes) => writes }));
  expect(told(report)).toEqual([expect.stringMatching(/^skipped autoload\/Ledger.cs: .* a stub never replaces/)]);
  expect(disk()).toEqual(under('game', LANTERN));
});
