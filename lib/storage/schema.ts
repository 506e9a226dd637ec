import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type {
  Alignment,
  FieldChanges,
  FileSummary,
  IgnoredWarning,
  LeftBehind,
  Param,
  StoredProject,
} from '@/lib/model/records';
import type { AddonVersion } from '@/lib/script';

export const projects = sqliteTable('projects', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  addonVersion: integer('addon_version').$type<AddonVersion>().notNull(),
  folderUri: text('folder_uri'),
  folderName: text('folder_name'),
  folderLastSaved: integer('folder_last_saved'),
  folderAlignment: text('folder_alignment', { mode: 'json' }).$type<Alignment>(),
  isRooted: integer('is_rooted', { mode: 'boolean' }).notNull().default(false),
  leftBehind: text('left_behind', { mode: 'json' }).$type<LeftBehind[]>().notNull().default([]),
  gameName: text('game_name'),
  stubHashes: text('stub_hashes', { mode: 'json' }).$type<string[]>().notNull().default([]),
  lastImportAt: integer('last_import_at'),
  lastOpenedFileId: text('last_opened_file_id'),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

const toProject = [() => projects.id, { onDelete: 'cascade' }] as const;

export const files = sqliteTable(
  'dialogue_files',
  {
    id: text('id').primaryKey(),
    projectId: text('project_id')
      .notNull()
      .references(...toProject),
    name: text('name').notNull(),
    sourcePath: text('source_path'),
    realName: text('real_name'),
    uid: text('uid'),
    syncedHash: text('synced_hash'),
    sharedHash: text('shared_hash'),
    takenHash: text('taken_hash'),
    seenTexts: text('seen_texts', { mode: 'json' }).$type<string[]>().notNull().default([]),
    isSecondVersion: integer('is_spare', { mode: 'boolean' }).notNull().default(false),
    lineCount: integer('line_count').notNull(),
    errorCount: integer('error_count').notNull(),
    warningCount: integer('warning_count').notNull(),
    cursor: integer('cursor').notNull().default(0),
    updatedAt: integer('updated_at').notNull(),
    // Last, so that SQLite reads the other columns without walking the text's pages.
    content: text('content').notNull(),
  },
  (table) => [uniqueIndex('file_name_in_project').on(table.projectId, table.name)],
);

export const characters = sqliteTable(
  'characters',
  {
    id: text('id').primaryKey(),
    projectId: text('project_id')
      .notNull()
      .references(...toProject),
    name: text('name').notNull(),
    colorHex: text('color_hex').notNull(),
    note: text('note').notNull(),
  },
  (table) => [uniqueIndex('character_name_in_project').on(table.projectId, table.name)],
);

export const globals = sqliteTable(
  'state_globals',
  {
    id: text('id').primaryKey(),
    projectId: text('project_id')
      .notNull()
      .references(...toProject),
    autoloadName: text('autoload_name').notNull(),
    language: text('language', { enum: ['gdscript', 'csharp'] }).notNull(),
    shortcut: integer('shortcut', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('globals_of_project').on(table.projectId)],
);

export const members = sqliteTable(
  'state_members',
  {
    id: text('id').primaryKey(),
    globalId: text('global_id')
      .notNull()
      .references(() => globals.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: ['property', 'method', 'signal'] }).notNull(),
    name: text('name').notNull(),
    type: text('type').notNull(),
    params: text('params', { mode: 'json' }).$type<Param[]>().notNull(),
    defaultValue: text('default_value'),
    doc: text('doc').notNull(),
  },
  (table) => [uniqueIndex('member_name_in_global').on(table.globalId, table.name)],
);

export const games = sqliteTable('games', {
  id: text('id')
    .primaryKey()
    .references(...toProject),
  readAt: integer('read_at').notNull(),
  learnt: text('learnt').notNull(),
});

export const ignores = sqliteTable(
  'ignored_warnings',
  {
    id: text('id').primaryKey(),
    fileId: text('file_id')
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    check: text('check_name').notNull(),
    subject: text('subject').notNull(),
    lineText: text('line_text').notNull(),
    line: integer('line').notNull(),
  },
  (table) => [index('ignores_of_file').on(table.fileId)],
);

export const lastImports = sqliteTable('last_imports', {
  id: text('id')
    .primaryKey()
    .references(...toProject),
  project: text('project', { mode: 'json' }).$type<FieldChanges<StoredProject>>().notNull(),
  isRebased: integer('is_rebased', { mode: 'boolean' }).notNull(),
  gameReadAt: integer('game_read_at'),
  gameLearnt: text('game_learnt'),
});

export const importedFiles = sqliteTable(
  'imported_files',
  {
    id: text('id').primaryKey(),
    projectId: text('project_id')
      .notNull()
      .references(() => lastImports.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    fields: text('fields', { mode: 'json' }).$type<FieldChanges<FileSummary>>(),
    textHash: text('text_hash'),
    ignores: text('ignores', { mode: 'json' }).$type<IgnoredWarning[]>().notNull(),
    replacedText: text('replaced_text'),
  },
  (table) => [index('imported_files_of_project').on(table.projectId)],
);
