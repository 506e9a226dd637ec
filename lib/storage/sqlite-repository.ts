import { Mutex } from 'async-mutex';
import { eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { inTransaction, type Connection } from './connection';
import { migrate, MIGRATIONS } from './migrate';
import type { ChildCollection, Collection, Repository, Tables } from './repository';
import { characters, files, games, globals, ignores, importedFiles, lastImports, members, projects } from './schema';

type KeyedTable = SQLiteTable & { id: SQLiteColumn };
type RowOf<Table extends KeyedTable> = Table['$inferSelect'] & { id: string };

const ROWS_PER_STATEMENT = 50;
const ADDED_ORDER = sql`rowid`;

/** For each column that any of the rows changes, the value that it has by a row's id. */
function changedColumns(table: KeyedTable, rows: readonly [string, Record<string, unknown>][]): [string, SQL][] {
  return Object.entries(getTableColumns(table)).flatMap(([key, column]): [string, SQL][] => {
    const cases = rows.flatMap(([id, { [key]: value }]) =>
      value === undefined ? [] : sql`when ${id} then ${sql.param(value, column)}`,
    );
    return cases.length > 0 ? [[key, sql`case ${table.id} ${sql.join(cases, sql` `)} else ${column} end`]] : [];
  });
}

function collection<Table extends KeyedTable>(db: SqliteRemoteDatabase, typed: Table): Collection<RowOf<Table>> {
  const table: KeyedTable = typed;
  const columns = Object.entries(getTableColumns(table));
  const replaced = Object.fromEntries(
    columns.map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
  return {
    get: async (id) => (await db.select().from(table).where(eq(table.id, id)))[0] as RowOf<Table> | undefined,
    async save(...records) {
      for (let from = 0; from < records.length; from += ROWS_PER_STATEMENT) {
        await db
          .insert(table)
          .values(records.slice(from, from + ROWS_PER_STATEMENT))
          .onConflictDoUpdate({ target: table.id, set: replaced });
      }
    },
    update: async (id, changes) => void (await db.update(table).set(changes).where(eq(table.id, id))),
    async updateEach(changes) {
      const all = [...changes];
      for (let from = 0; from < all.length; from += ROWS_PER_STATEMENT) {
        const rows = all.slice(from, from + ROWS_PER_STATEMENT);
        const changed = changedColumns(table, rows);
        const ids = rows.map(([id]) => id);
        if (changed.length > 0) await db.update(table).set(Object.fromEntries(changed)).where(inArray(table.id, ids));
      }
    },
    delete: async (id) => void (await db.delete(table).where(eq(table.id, id))),
  };
}

function children<Table extends KeyedTable>(
  db: SqliteRemoteDatabase,
  table: Table,
  parent: SQLiteColumn,
): ChildCollection<RowOf<Table>> {
  return {
    ...collection(db, table),
    list: async (parentId) =>
      (await db
        .select()
        .from(table as KeyedTable)
        .where(eq(parent, parentId))
        .orderBy(ADDED_ORDER)) as RowOf<Table>[],
  };
}

function tablesOf(db: SqliteRemoteDatabase): Tables {
  const { content: _content, ...summary } = getTableColumns(files);
  const fileCount = db.$count(files, eq(files.projectId, projects.id));
  return {
    projects: {
      ...collection(db, projects),
      list: () =>
        db
          .select({ ...getTableColumns(projects), fileCount })
          .from(projects)
          .orderBy(ADDED_ORDER),
    },
    files: {
      ...children(db, files, files.projectId),
      listSummaries: (projectId) =>
        db.select(summary).from(files).where(eq(files.projectId, projectId)).orderBy(ADDED_ORDER),
    },
    characters: children(db, characters, characters.projectId),
    globals: children(db, globals, globals.projectId),
    members: children(db, members, members.globalId),
    games: collection(db, games),
    ignores: {
      ...collection(db, ignores),
      listInProject: (projectId) =>
        db
          .select(getTableColumns(ignores))
          .from(ignores)
          .innerJoin(files, eq(files.id, ignores.fileId))
          .where(eq(files.projectId, projectId)),
    },
    lastImports: collection(db, lastImports),
    importedFiles: children(db, importedFiles, importedFiles.projectId),
  };
}

/** Drizzle's own expo-sqlite driver cuts long results short on the web, so its proxy driver is used everywhere. */
export async function openSqliteRepository(connection: Connection, migrations = MIGRATIONS): Promise<Repository> {
  // Larger pages make a write of many files quicker. Only a new database takes them.
  await connection.exec('PRAGMA page_size = 32768');
  // Foreign keys come on afterwards: a migration that rebuilds a table would otherwise delete its children.
  await connection.exec('PRAGMA foreign_keys = OFF');
  await migrate(connection, migrations);
  await connection.exec('PRAGMA foreign_keys = ON');
  const tables = tablesOf(drizzle(async (statement, params) => ({ rows: await connection.query(statement, params) })));
  const queue = new Mutex();
  return {
    read: (work) => queue.runExclusive(() => work(tables)),
    write: (work) => queue.runExclusive(() => inTransaction(connection, () => work(tables))),
  };
}
