import { withoutPauses } from '@/lib/pausing';
import { ProjectReader, readProject } from '@/lib/project';

const filesOf = (texts) => Object.entries(texts).map(([path, content]) => ({ id: path, path, content }));

function destination(texts, target, uids) {
  const project = readProject(filesOf(texts), 4, uids);
  const { kind, script, cue } = project.resolveJump(project.scripts[0], target);
  return kind === 'cue' ? `${script.path}:${cue.index + 1}` : kind;
}

test.each([
  ['start', 'main.dialogue:4'],
  ['END!', 'end'],
  ['{{next}}', 'computed'],
  ['inn/greet', 'story/inn.dialogue:1'],
  ['inn/gate', 'missing'],
  ['gone/anywhere', 'unchecked'],
  ['other/greet', 'missing'],
])('a jump to %j leads to %s', (target, expected) => {
  const imports = [
    '"res://story/inn.dialogue" as inn',
    '"res://yard.dialogue" as inn',
    '"res://gone.dialogue" as gone',
  ];
  const texts = {
    'main.dialogue': `${imports.map((rest) => `import ${rest}\n`).join('')}~ start\n~ start`,
    'old/inn.dialogue': '\n~ greet',
    'story/inn.dialogue': '~ greet',
    'yard.dialogue': '~ gate',
  };
  expect(destination(texts, target)).toBe(expected);
});

test('an import finds its file by a uid, and in either Unicode form', () => {
  const cafe = { 'cafe\u0301.dialogue': '~ greet' };
  const byUid = { 'main.dialogue': 'import "uid://b1" as inn', ...cafe };
  expect(destination({ 'main.dialogue': 'import "res://café.dialogue" as inn', ...cafe }, 'inn/greet')).toMatch(/:1$/);
  expect(destination(byUid, 'inn/greet', { 'uid://b1': 'café.dialogue' })).toMatch(/:1$/);
  expect(destination(byUid, 'inn/greet')).toBe('unchecked');
});

test('an edit keeps the other files, sections and links', () => {
  const reader = new ProjectReader();
  const read = (last) =>
    withoutPauses(reader.read(filesOf({ a: `import "res://b" as bb\n~ one\n~ two\n${last}`, b: '~ three' }), 4));
  const [before, after] = [read('A.'), read('B.')];
  expect(after.links).toBe(before.links);
  expect(after.script('b')).toBe(before.script('b'));
  expect(after.script('a').parts[1].section).toBe(before.script('a').parts[1].section);
  expect(read('B.')).toBe(after);
});
