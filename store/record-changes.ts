import { groupBy } from '@/lib/collections';
import { UserError } from '@/lib/model/user-error';
import type { Collection, Tables } from '@/lib/storage/repository';
import { readGlobals } from './project-store';

/** Parents come before their children. */
const TABLES = ['projects', 'characters', 'globals', 'members'] as const;

type Row = { id: string; name?: string; autoloadName?: string; globalId?: string };

interface Placed {
  table: (typeof TABLES)[number];
  row: Row;
}

/** A row is missing on the side where it does not exist. */
export interface RecordChange {
  table: Placed['table'];
  id: string;
  from: Row | undefined;
  to: Row | undefined;
}

/** The records that the writer edits, by id. Of the project, that is only its addon version. */
async function readRecords(tables: Tables, projectId: string): Promise<Map<string, Placed>> {
  const records = new Map<string, Placed>();
  const add = <Added extends Row>(table: Placed['table'], row: Added): unknown => records.set(row.id, { table, row });
  add('projects', { id: projectId, addonVersion: (await tables.projects.get(projectId))?.addonVersion });
  for (const character of await tables.characters.list(projectId)) add('characters', character);
  for (const { members, ...global } of await readGlobals(tables, projectId)) {
    add('globals', global);
    for (const member of members) add('members', member);
  }
  return records;
}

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
const nameKey = ({ table, row }: Placed): string => `${table} ${row.globalId} ${row.autoloadName ?? row.name}`;

function refuse(what: string): never {
  throw new UserError(`The ${what} has changed since then, so nothing was changed.`);
}

/** Makes exactly these changes, unless that would overwrite a later edit, repeat a name or part a member from its global. */
export async function replayRecords(
  tables: Tables,
  projectId: string,
  changes: readonly RecordChange[],
): Promise<void> {
  const records = await readRecords(tables, projectId);
  for (const { table, id, from, to } of changes) {
    if (fingerprint(records.get(id)?.row) !== fingerprint(from))
      refuse(table === 'projects' ? 'addon version' : 'Game State or Cast');
    if (to) records.set(id, { table, row: to });
    else records.delete(id);
  }
  const outcome = [...records.values()];
  const hasOrphan = outcome.some(({ row }) => row.globalId !== undefined && !records.has(row.globalId));
  if (hasOrphan || new Set(outcome.map(nameKey)).size < outcome.length) refuse('Game State or Cast');
  await writeChanges(tables, changes);
}
