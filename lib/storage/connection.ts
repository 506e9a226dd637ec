export type SqlValue = string | number | null;

/** The little that the repository needs of SQLite. */
export interface Connection {
  /** Runs statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement, and gives its rows as arrays. */
  query(statement: string, params: SqlValue[]): Promise<SqlValue[][]>;
}

export async function inTransaction(connection: Connection, work: () => Promise<unknown>): Promise<void> {
  await connection.exec('BEGIN');
  try {
    await work();
    await connection.exec('COMMIT');
  } catch (error) {
    // After some failures, such as a full disk, SQLite has already rolled back.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
