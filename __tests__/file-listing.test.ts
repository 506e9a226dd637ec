import { listByFolder } from '@/lib/files/listing';

const file = (name, sourcePath = null) => ({ id: name, name, sourcePath });
const FILES = [
  file('Café', 'act10/Café.dialogue'),
  file('inn', 'act2/town/inn.dialogue'),
  file('intro', 'act2/intro.dialogue'),
  file('intro_2', 'act10/intro.dialogue'),
  file('logbook'),
];
const listed = (filter, files = FILES) =>
  listByFolder(files, filter).map((row) => row.file?.name ?? `${row.folder}/ ${row.count}`);

test('files stand under their folders, which are in the order of their numbers', () => {
  expect(listed('').join(', ')).toBe('/ 1, logbook, act2/ 1, intro, act2/town/ 1, inn, act10/ 2, Café, intro_2');
});

test('a project with no folders has no headings', () => {
  expect(listed('', [file('a'), file('b', 'b.dialogue')])).toEqual(['a', 'b']);
});

test.each([
  ['TOWN', ['act2/town/ 1', 'inn']],
  [' intro  act10 ', ['act10/ 1', 'intro_2']],
  ['act2/in', ['act2/ 1', 'intro']],
  ['cafe\u0301', ['act10/ 1', 'Café']],
  ['log', ['/ 1', 'logbook']],
  ['inn.dialogue', ['act2/town/ 1', 'inn']],
  ['(', []],
])('the filter %j', (filter, rows) => expect(listed(filter)).toEqual(rows));
