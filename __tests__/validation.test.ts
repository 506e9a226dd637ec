import {
  checkAutoloadName,
  checkCharacterName,
  checkFileName,
  checkMemberName,
  checkParams,
  checkProjectName,
  parseParams,
} from '@/lib/model/validation';

test.each([
  [checkProjectName(''), 'Enter a name'],
  [checkProjectName('x'.repeat(61)), '60'],
  [checkFileName('my scene', []), 'only letters'],
  [checkFileName('x'.repeat(65), []), '64'],
  [checkFileName('Intro', ['intro']), 'already'],
  [checkCharacterName('Unit:7', []), 'colon'],
  [checkCharacterName('Mira', ['Mira']), 'already'],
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
  [checkParams('a, a'), 'Two parameters'],
  [checkParams('a: int = 1'), 'Parameter 1'],
])('refusal %# says what is wrong: %s', (complaint, mentioned) => {
  expect(complaint).toContain(mentioned);
});

test('sound values pass', () => {
  const complaints = [
    checkProjectName('😀'.repeat(60)),
    checkFileName('act-1_b', ['act']),
    checkMemberName('золото', [], 'A'),
    checkParams(''),
  ];
  expect(complaints.filter(Boolean)).toEqual([]);
});

test('parameters are split at top-level commas', () => {
  expect(parseParams('a: Dictionary[String, int], b,')).toEqual([
    { name: 'a', type: 'Dictionary[String, int]' },
    { name: 'b', type: '' },
  ]);
});
