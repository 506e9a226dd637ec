import { checkAutoloadName, checkMember } from '@/lib/game-state/name-rules';
import { checkCharacterName, checkFileName, checkProjectName } from '@/lib/model/validation';
import { checkParams, checkReturnType, checkType, formatParams, parseParams } from '@/lib/game-state/signature';

const GAME = {
  autoloads: [{ name: 'Ledger' }],
  classes: [
    { id: 'lantern.gd', name: 'Lantern' },
    { id: 'lantern.gd::Wick', name: 'Wick' },
    { id: 'Ledger.cs', name: 'Ledger' },
  ],
};

/** `signal died` */
const named = (text) => ({
  kind: 'property',
  name: text,
  ...(text.includes(' ') && { kind: text.split(' ')[0], name: text.split(' ')[1] }),
});
const checkMemberName = (name, others, autoloadName) => checkMember(named(name), others.map(named), autoloadName);

test.each([
  [checkProjectName(''), 'Enter a name'],
  [checkProjectName('x'.repeat(61)), '60'],
  [checkFileName('my scene', []), 'only letters'],
  [checkFileName('x'.repeat(65), []), '64'],
  [checkFileName('Intro', ['intro']), 'already'],
  [checkCharacterName('Unit:7', [], 4), 'colon'],
  [checkCharacterName('Mira', ['Mira'], 4), 'already'],
  [checkAutoloadName('2nd', []), 'digit'],
  [checkAutoloadName('Input', []), 'Godot'],
  [checkAutoloadName('Node', []), 'types'],
  [checkAutoloadName('namespace', []), 'keyword'],
  [checkMemberName('name', [], 'A'), 'Node'],
  [checkMemberName('_ready', [], 'A'), 'Node'],
  [checkMemberName('_get_configuration_warnings', [], 'A'), 'Node'],
  [checkMemberName('NOTIFICATION_READY', [], 'A'), 'Node'],
  [checkMemberName('ProcessMode', [], 'A'), 'Node'],
  [checkMemberName('Skin', [], 'A'), 'types'],
  [checkMemberName('EditorPlugin', [], 'A'), 'types'],
  [checkAutoloadName('Expression', []), 'types'],
  [checkMemberName('match', [], 'A'), 'keyword'],
  [checkMemberName('😀', [], 'A'), 'letters'],
  [checkMemberName('gold', ['gold'], 'A'), 'already'],
  [checkMemberName('Name', [], 'A'), 'C#'],
  [checkMemberName('method GetTree', [], 'A'), 'C#'],
  [checkMemberName('method _Ready', [], 'A'), 'C#'],
  [checkMemberName('method ToString', [], 'A'), 'C#'],
  [checkMemberName('signal lock', [], 'A'), 'keyword'],
  [checkMemberName('SignalName', [], 'A'), 'C#'],
  [checkMemberName('diedEventHandler', ['signal died'], 'A'), 'signal "died"'],
  [checkMemberName('signal died', ['method diedEventHandler'], 'A'), 'method "diedEventHandler"'],
  [checkMemberName('add_item', ['signal item'], 'A'), 'signal "item"'],
  [checkMemberName('signal A', [], 'AEventHandler'), 'its global'],
  [checkMemberName('not', [], ''), 'keyword'],
  [checkAutoloadName('Owner', []), 'C#'],
  [checkAutoloadName('gold', [], [named('gold')]), 'members'],
  [checkMemberName('größe', [], 'A'), 'cannot read "ö"'],
  [checkMemberName('gro\u0308sse', [], ''), 'cannot read "ö"'],
  [checkAutoloadName('상태', []), 'cannot read "상"'],
  [checkFileName('größe', []), 'not "ö"'],
  [checkAutoloadName('Lantern', [], [], GAME), 'class named "Lantern"'],
  [checkParams('2nd', 'method'), 'digit'],
  [checkParams('a: String = :(, b: String = :)', 'method'), 'Put each text in quotes'],
  [checkParams("a: String = it's, b: String = he's", 'method'), 'Put each text in quotes'],
  [checkType('void'), 'method'],
  [checkType('int[String]'), 'such as'],
  [checkType('Dictionary[String]'), 'such as'],
  [checkParams('a, a', 'method'), 'Two parameters'],
  [checkParams('a: int = 1, b: int', 'method'), 'Parameter 2: It needs a default'],
  [checkParams('a: int = "x"', 'method'), 'Parameter 1: This is not a value of type int'],
  [checkParams('Godot', 'method'), 'C#'],
  [checkParams('a =', 'method'), 'after "="'],
  [checkParams('a: int = 1', 'signal'), 'signal'],
])('refusal %# says what is wrong: %s', (complaint, mentioned) => {
  expect(complaint).toContain(mentioned);
});

test('sound values pass', () => {
  const complaints = [
    checkProjectName('😀'.repeat(60)),
    checkFileName('act-1_b', ['act']),
    checkMemberName('золото', [], 'A'),
    checkMemberName('method get_gold', ['gold'], 'A'),
    checkMemberName('method add_item', ['signal item'], 'A'),
    checkMemberName('AnimationPlayer', [], ''),
    checkAutoloadName('Wick', [], [], GAME),
    checkAutoloadName('Ledger', [], [], GAME),
    checkParams('größe: int', 'method'),
    checkReturnType('void'),
    checkType('Array[Item]'),
    checkParams('', 'method'),
    checkParams('item: String, count: int = 1, at := Vector2(1, 2)', 'method'),
  ];
  expect(complaints.filter(Boolean)).toEqual([]);
});

test('parameters are split at top-level commas', () => {
  expect(parseParams('a: Dictionary[String, int], b,')).toEqual([
    { name: 'a', type: 'Dictionary[String, int]' },
    { name: 'b', type: '' },
  ]);
});

test.each([':)', ':(', '>:[', '}:-)'])('a default of %s swallows no parameter', (face) => {
  expect(parseParams(`face: String = ${face}, at := Vector2(1, 2), secs: float = 1.0`)).toEqual([
    { name: 'face', type: 'String', defaultValue: face },
    { name: 'at', type: '', defaultValue: 'Vector2(1, 2)' },
    { name: 'secs', type: 'float', defaultValue: '1.0' },
  ]);
});

test('a default may hold commas, colons and equals signs, and is written back as it was', () => {
  const text = 'say: String = "a, b: c = d", at: Vector2 = Vector2(1, 2), rest = {a = 1, b = [2, 3]}';
  expect(parseParams(text).map(({ defaultValue }) => defaultValue)).toEqual([
    '"a, b: c = d"',
    'Vector2(1, 2)',
    '{a = 1, b = [2, 3]}',
  ]);
  expect(formatParams(parseParams(text))).toBe(text);
});

test.each([
  '#1 Fan',
  'if only',
  'elsewhere',
  '- Dash',
  '% Lucky',
  '~ Wave',
  'do Re Mi',
  '| Pipe',
  'A => B',
  '[#x] Y',
  '[done] Y',
  'Y [if x]',
  '{{a b}}',
  'Y\\',
  'using it',
  '$> Y',
  '\\Z',
])('the Cast refuses %j, whose chip would not write a speaker', (name) =>
  expect(checkCharacterName(name, [], 4)).toContain('speaker'),
);

test.each(['If Only', 'iffy', 'Fan #1', '???', '{{player}}', 'Dr. Wren (old)', '商人'])('the Cast takes %j', (name) =>
  expect(checkCharacterName(name, [], 4)).toBeUndefined(),
);
