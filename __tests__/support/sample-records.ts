export const project = {
  id: 'p',
  name: "Inn'); DROP TABLE projects;--",
  addonVersion: 3,
  folderUri: 'content://game',
  folderName: 'game',
  folderLastSaved: 1_800_000_000_300,
  folderAlignment: null,
  isRooted: false,
  leftBehind: [],
  gameName: null,
  stubHashes: [],
  lastImportAt: null,
  lastOpenedFileId: 'f',
  createdAt: 1_800_000_000_100,
  updatedAt: 1_800_000_000_200,
};

export const file = {
  id: 'f',
  projectId: 'p',
  name: '商店 1.0',
  content: `~ start\n${'\tミラ: "It\'s 😀" \\ \n'.repeat(300)}=> END`,
  sourcePath: 'story/商店 1.0.dialogue',
  syncedHash: 'abc',
  sharedHash: null,
  takenHash: null,
  seenTexts: [],
  realName: null,
  uid: null,
  isSecondVersion: false,
  lineCount: 302,
  errorCount: 1,
  warningCount: 2,
  cursor: 0,
  updatedAt: 1_800_000_000_200,
};

export const character = { id: 'c', projectId: 'p', name: 'Mira', colorHex: '#1CA9E0', note: 'Keeps\nthe inn' };

export const stateGlobal = {
  id: 'g',
  projectId: 'p',
  autoloadName: 'GameState',
  language: 'csharp',
  shortcut: false,
};

export const member = {
  id: 'm',
  globalId: 'g',
  kind: 'method',
  name: 'give',
  type: 'void',
  params: [{ name: 'item', type: 'String' }],
  defaultValue: null,
  doc: 'Hands it over',
};

export const ALL_RECORDS = {
  projects: [{ ...project, fileCount: 1 }],
  files: [file],
  characters: [character],
  globals: [stateGlobal],
  members: [member],
};

export const saveAll = (repository) =>
  repository.write(async (tables) => {
    await tables.projects.save(project);
    await tables.files.save(file);
    await tables.characters.save(character);
    await tables.globals.save(stateGlobal);
    await tables.members.save(member);
  });

export const readAll = (repository) =>
  repository.read(async (tables) => ({
    projects: await tables.projects.list(),
    files: await tables.files.list('p'),
    characters: await tables.characters.list('p'),
    globals: await tables.globals.list('p'),
    members: await tables.members.list('g'),
  }));
