import { UserError } from '@/lib/model/user-error';
import { inTransaction, type Connection } from './connection';
import generated from './migrations/migrations';

const scripts: Record<string, string> = generated.migrations;

export const MIGRATIONS: readonly string[] = Object.keys(scripts)
  .sort()
  .map((key) => scripts[key]);

/** `user_version` counts the migrations applied. A failure leaves the database as it was. */
export async function migrate(connection: Connection, migrations: readonly string[]): Promise<void> {
  const [[stored]] = await connection.query('PRAGMA user_version', []);
  const applied = Number(stored);
  if (applied > migrations.length) {
    throw new UserError(
      'Your projects were saved by a newer version of this app. Update it to open them. Nothing was changed.',
    );
  }
  if (applied === migrations.length) return;
  await inTransaction(connection, async () => {
    for (const script of migrations.slice(applied)) await connection.exec(script);
    await connection.exec(`PRAGMA user_version = ${migrations.length}`);
  }).catch((cause: unknown) => {
    throw new UserError('Your projects could not be prepared for this version of the app. Nothing was changed.', {
      cause,
    });
  });
}
