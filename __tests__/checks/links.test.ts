import { readGame } from '@/lib/game';
import { readProject } from '@/lib/project';
import { applyEdits } from '@/lib/text/edits';
import { snapshotChecks } from '../support/check-snapshot';
import { afterFirstFix, lint } from '../support/lint';

const inn = { others: { 'inn.dialogue': '~ greet\nMira: Hello. [ID:hello]', 'yard.dialogue': '~ gate' } };
const game = readGame([
  { path: 'project.godot', text: '' },
  { path: 'main.dialogue', text: '' },
  { path: 'talk/inn.dialogue', text: '' },
  { path: 'talk/inn.dialogue.import', text: '[remap]\nuid="uid://b1"\n' },
]);
const inGame = { game, others: { 'talk/inn.dialogue': '~ greet' } };
const starter = 'func talk():\n\tDialogueManager.show_dialogue_balloon(load("res://main.dialogue"), "greet")';
const started = { game: readGame([{ path: 'actors/npc.gd', text: starter }]) };
const importer = { others: { 'other.dialogue': 'import "res://main.dialogue" as inn\n=> inn/Tavern' } };

snapshotChecks(
  ['links'],
  [
    [
      'renamed-cue',
      '~ Cellar',
      { ...importer, renamedCues: [{ fileId: 'main.dialogue', from: 'Tavern', to: 'Cellar' }] },
    ],
    ['unknown-cue', '~ start\n=> tavren\n~ tavern\nMira: In.'],
    ['unknown-cue', '~ start\n=> tavern\n~ Tavern\nMira: In.'],
    ['unknown-cue', '~ start\n=> tavern\n~ Tavern\nMira: In.', importer],
    ['unknown-cue', 'import "res://inn.dialogue" as inn\n=> inn/gret', inn],
    ['unknown-cue', '~ start\nMira: Again.\n=> start # once more'],
    ['unknown-cue', '~ start\nMira: Cause => its effect'],
    ['unknown-cue', 'import "res://inn.dialogue" as inn\n=> greet', inn],
    ['unknown-cue', '~ start\n=> greet', inn],
    ['unknown-cue', '~ start\n=> inn/greet', inn],
    ['unknown-cue', '~ start\n- A => hall\n- B => hall\n~ throne_room\nMira: In.'],
    ['started-cue', '~ greeet\nMira: Hi.', started],
    ['started-cue', '~ hello\nMira: Hi.', started],
    ['misplaced-import', 'import "res://quests/inn.dialogue" as inn\n=> inn/greet', inGame],
    ['uid-import', 'import "uid://b1" as inn\n=> inn/greet', inGame],
    ['uid-import', 'import "uid://b1" as inn\n=> inn/greet', { ...inGame, version: 3 }],
    ['missing-import', 'import "res://yrad.dialogue" as yard', inn],
    ['padded-cue', '=> yard\n~  yard'],
    ['duplicate-cue', '~ start\n~ start\n~ start_2\n~ start'],
    ['missing-import', 'import "res://gone.dialogue" as gone\n=> gone/anywhere'],
    ['self-import', 'import "res://main.dialogue" as me'],
    ['repeated-import', 'import "res://inn.dialogue" as inn\nimport "res://inn.dialogue" as inn', inn],
    ['repeated-alias', 'import "res://inn.dialogue" as inn\nimport "res://yard.dialogue" as inn', inn],
    ['repeated-id', 'Mira: Hi. [ID:hello]\nMira: Ho. [ID:hello]', inn],
  ],
);

test('a cue that another file jumps to is not offered a new name', () => {
  const text = '=> tavern\n~ Tavern';
  expect(afterFirstFix(text, importer)).toBe('=> Tavern\n~ Tavern');
  expect(lint(text, importer)[0].fixes.map(({ title }) => title)).not.toContain('Rename the cue to "tavern"');
});

test('an import means the file with the longest matching end of its path', () => {
  const paths = ['game/a/intro.dialogue', 'game/b/intro.dialogue', 'my_outro.dialogue'];
  const files = paths.map((path) => ({ id: path, path, content: 'import "res://b/intro.dialogue" as intro' }));
  const project = readProject(files, 4);
  expect(project.scriptAt('res://b/intro.dialogue').path).toBe(paths[1]);
  expect(project.scriptAt('res://outro.dialogue')).toBeUndefined();
});

test.each([
  ['=> END. ', '=> END'],
  ['=> END 🙂', '=> END'],
  ['~ start\nA.\n=> start right now', '~ start\nA.\n=> start'],
])('what strays in after the target of %j is removed', (text, fixed) => {
  expect(afterFirstFix(text)).toBe(fixed);
});

test('any cue can be chosen for the jumps to one that is gone, in every file', () => {
  const text = '~ start\n=> hall\n~ kitchen\nA.\n~ great_hall\nB.\n~ cellar\nC.';
  const other = 'import "res://main.dialogue" as inn\n=> inn/hall';
  const [{ choices }] = lint(text, { others: { 'other.dialogue': other } });
  expect(choices.fixes.map(({ title }) => title.split('"')[1])).toEqual(['great_hall', 'kitchen', 'cellar', 'start']);
  const { edits, isGuess } = choices.fixes[2];
  const after = (before, id) =>
    applyEdits(
      before,
      edits.filter(({ fileId }) => fileId === id),
    );
  expect([isGuess, after(text, 'main.dialogue').split('\n')[1], after(other, 'other.dialogue').split('\n')[1]]).toEqual(
    [true, '=> cellar', '=> inn/cellar'],
  );
});

test('stays quiet about the folders of an import until the game has been read', () => {
  expect(lint('import "res://quests/inn.dialogue" as inn\n=> inn/greet', { others: inGame.others })).toEqual([]);
});
