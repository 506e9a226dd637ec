import { groupBy } from '@/lib/collections';
import { UserError } from '@/lib/model/user-error';
import type { Collection, Tables } from '@/lib/storage/repository';
import { readGlobals, useProject, type OpenProject } from './project-store';

/** Parents come before their children. */
const TABLES = ['projects', 'characters', 'globals', 'members'] as const;

type Row = { id: string; name?: string; autoloadName?: string; globalId?: string };

type TableName = (typeof TABLES)[number];

interface TableRow {
  table: TableName;
  row: Row;
}

type Records = Map<string, TableRow>;

/** A row is missing on the side where it does not exist. */
export interface RecordChange {
  table: TableName;
  id: string;
  from: Row | undefined;
  to: Row | undefined;
}

/** The records that the writer edits, by id. Of the project, that is only its addon version. */
function recordsOf({ project, characters, globals }: Pick<OpenProject, 'project' | 'characters' | 'globals'>): Records {
  const records: Records = new Map();
  const add = <Added extends Row>(table: TableName, row: Added): unknown => records.set(row.id, { table, row });
  if (project) add('projects', { id: project.id, addonVersion: project.addonVersion });
  for (const character of characters) add('characters', character);
  for (const { members, ...global } of globals) {
    add('globals', global);
    for (const member of members) add('members', member);
  }
  return records;
}

const readRecords = async (tables: Tables, projectId: string): Promise<Records> =>
  recordsOf({
    project: (await tables.projects.get(projectId)) ?? null,
    characters: await tables.characters.list(projectId),
    globals: await readGlobals(tables, projectId),
  });

/** The order of a row's fields depends on how it was written. */
const fingerprint = (row: Row | undefined): string => JSON.stringify(Object.entries(row ?? {}).sort());

/** Does the work, and gives what it did to the records. */
export async function watchRecords(
  tables: Tables,
  projectId: string,
  work: () => Promise<unknown>,
): Promise<RecordChange[]> {
  const before = await readRecords(tables, projectId);
  await work();
  const after = await readRecords(tables, projectId);
  return [...new Map([...before, ...after])]
    .map(([id, { table }]) => ({ table, id, from: before.get(id)?.row, to: after.get(id)?.row }))
    .filter(({ from, to }) => fingerprint(from) !== fingerprint(to));
}

async function writeChanges(tables: Tables, changes: readonly RecordChange[]): Promise<void> {
  const byTable = groupBy(changes, ({ table }) => table);
  for (const table of TABLES) {
    const rows: Collection<Row> = tables[table];
    const added: Row[] = [];
    for (const { id, from, to } of byTable.get(table) ?? []) {
      if (!to) await rows.delete(id);
      else if (from) await rows.update(id, to);
      else added.push(to);
    }
    await rows.save(...added);
  }
}

/** Two records with the same key cannot stand together. */
const nameKey = ({ table, row }: TableRow): string => `${table} ${row.globalId} ${row.autoloadName ?? row.name}`;

/** What has changed, if these changes would overwrite a later edit, repeat a name or part a member from its global. */
function obstacleTo(changes: readonly RecordChange[], records: Records): string | undefined {
  for (const { table, id, from, to } of changes) {
    if (fingerprint(records.get(id)?.row) !== fingerprint(from))
      return table === 'projects' ? 'addon version' : 'Game State or Cast';
    if (to) records.set(id, { table, row: to });
    else records.delete(id);
  }
  const outcome = [...records.values()];
  const hasOrphan = outcome.some(({ row }) => row.globalId !== undefined && !records.has(row.globalId));
  return hasOrphan || new Set(outcome.map(nameKey)).size < outcome.length ? 'Game State or Cast' : undefined;
}

/** By the open project as it is shown. */
export const canReplay = (changes: readonly RecordChange[]): boolean =>
  changes.length === 0 || !obstacleTo(changes, recordsOf(useProject.getState()));

/** Makes exactly these changes, or refuses. */
export async function replayRecords(
  tables: Tables,
  projectId: string,
  changes: readonly RecordChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const obstacle = obstacleTo(changes, await readRecords(tables, projectId));
  if (obstacle) throw new UserError(`The ${obstacle} has changed since then, so nothing was changed.`);
  await writeChanges(tables, changes);
}
