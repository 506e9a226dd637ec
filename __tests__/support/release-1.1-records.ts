import { character, file, member, project, stateGlobal } from './sample-records';

const LEARNT = {
  autoloads: [{ name: 'Weather', scriptPath: 'weather.gd', shortcut: true }],
  classes: [{ id: 'weather.gd', parent: 'Node', members: [{ kind: 'property', name: 'is_stormy', type: 'bool' }] }],
  passedKeys: ['visitor'],
  nodes: [{ name: 'Gate', nodeClass: 'Node2D' }],
  dialogueUids: { 'uid://shop': 'story/商店 1.0.dialogue' },
  customTags: ['flicker'],
  addonCalls: [],
};

/** What `fixtures/release-1.1.db` holds: something other than the default in every column that release 1 lacked. */
export const RELEASE_1_1 = {
  projects: [
    {
      ...project,
      folderAlignment: { inProject: 'story', inSource: '' },
      isRooted: true,
      leftBehind: [{ path: 'story/café.dialogue', hash: 'def' }],
      stubHashes: ['fed'],
      fileCount: 2,
    },
  ],
  files: [
    { ...file, sharedHash: 'abd', cursor: 12 },
    {
      ...file,
      id: 'spare',
      name: '商店 1.0_mine',
      content: '~ start\nMira: [wiat=1]\nMira: {{Weather.is_stormy}} [wiat=2]',
      lineCount: 3,
      sourcePath: null,
      syncedHash: null,
      takenHash: null,
      isSecondVersion: true,
    },
  ],
  characters: [character],
  globals: [
    { ...stateGlobal, shortcut: true },
    { ...stateGlobal, id: 'scene', autoloadName: '' },
  ],
  members: [{ ...member, params: [...member.params, { name: 'count', type: 'int', defaultValue: '1' }] }],
  games: [{ id: 'p', readAt: 1_800_000_000_400, learnt: JSON.stringify(LEARNT) }],
  ignores: [
    { id: 'i', fileId: 'spare', check: 'misspelt-tag', subject: '[wiat=1]', lineText: 'Mira: [wiat=1]', line: 2 },
  ],
};
