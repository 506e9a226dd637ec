import { withoutPauses } from '@/lib/pausing';
import { resultOf } from '@/lib/problems';
import { ProjectReader } from '@/lib/project';

const TEXT = '~ a\nOne.\n~ b\nTwo.\n~ c\n\tThree.\nFour.\nFive.';
const project = withoutPauses(
  new ProjectReader().read(
    ['a', 'b', 'c'].map((id) => ({ id, path: id, content: TEXT })),
    4,
  ),
);
const change = (old, text, fileId = 'a') => ({
  fileId,
  start: TEXT.indexOf(old),
  end: TEXT.indexOf(old) + old.length,
  text,
});
const resultWith = (...edits) => resultOf({ kind: 'edit', title: 'Mend', edits }, project);
const drawn = (...edits) =>
  resultWith(...edits).files[0].changes.lines.map(
    ({ kind, number, parts }) => `${number} ${kind} ${parts.map(({ text }) => text).join('')}`,
  );

test.each([
  ['the first line', [change('~ a', '~ z')], ['1 removed ~ a', '1 added ~ z']],
  ['a cue line', [change('~ c', '~ z')], ['5 removed ~ c', '5 added ~ z']],
  ['the last line', [change('Five', 'Six')], ['8 removed Five.', '8 added Six.']],
  [
    'an indent, with its neighbours',
    [change('\t', '')],
    ['5 kept ~ c', '6 removed \tThree.', '6 added Three.', '7 kept Four.'],
  ],
  [
    'two far lines',
    [change('Four', '4'), change('One', '1')],
    ['2 removed One.', '2 added 1.', '7 removed Four.', '7 added 4.'],
  ],
])("a fix's result numbers %s as the file does", (_, edits, lines) => expect(drawn(...edits)).toEqual(lines));

test('files past the second are only counted', () => {
  const { files, otherFiles } = resultWith(...['a', 'b', 'c'].map((id) => change('One', '1', id)));
  expect([files.map(({ fileId }) => fileId), otherFiles]).toEqual([['a', 'b'], 1]);
});
