import { RELEASE_1_1 } from './release-1.1-records';

const {
  projects: [project],
  files: [file, secondVersion],
  games: [game],
  ignores,
} = RELEASE_1_1;

const gate = { name: 'Gate', scriptPath: 'gate.gd', nodeClass: 'Node2D' };

const usage = {
  starts: [{ path: file.sourcePath, cue: 'haggle', from: 'gate.gd' }],
  reaches: [
    { path: file.sourcePath, known: { objects: [gate], keys: [gate], starters: ['gate.gd'], isInAnyScene: false } },
  ],
  sceneRoots: [gate],
  passedNodes: [gate],
  contexts: [gate],
  dialoguePaths: [file.sourcePath],
  quotedWords: 'haggle gate_opened',
  words: 'is_stormy',
};

/** What `fixtures/release-1.2.db` holds: something other than the default in every column that release 1.1 lacked. */
export const RELEASE_1_2 = {
  ...RELEASE_1_1,
  projects: [
    {
      ...project,
      gameName: 'The Inn',
      lastImportAt: 1_800_000_000_500,
      leftBehind: [{ ...project.leftBehind[0], name: 'café', seenTexts: ['0123'] }],
    },
  ],
  files: [
    { ...file, takenHash: 'abe', seenTexts: ['4567', '89ab'], uid: 'uid://shop' },
    { ...secondVersion, realName: 'loose.dialogue' },
  ],
  games: [{ ...game, learnt: JSON.stringify({ ...JSON.parse(game.learnt), usage }) }],
  lastImports: [
    {
      id: 'p',
      project: { before: { gameName: null }, after: { gameName: 'The Inn' } },
      isRebased: true,
      gameReadAt: game.readAt,
      gameLearnt: game.learnt,
    },
  ],
  importedFiles: [
    {
      id: file.id,
      projectId: 'p',
      name: file.name,
      fields: { before: { takenHash: null }, after: { takenHash: 'abe' } },
      textHash: 'abe',
      ignores,
      replacedText: '~ start\nミラ: Before.',
    },
  ],
};
