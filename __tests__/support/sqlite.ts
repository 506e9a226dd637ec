import initSqlJs from 'sql.js';

/** Real SQLite, in memory. `failOn` makes the next matching statement fail, as a full disk would. */
export async function openSqlite(bytes) {
  const database = new (await initSqlJs()).Database(bytes);
  const run = (statement, params) => {
    if (connection.failOn?.(statement, params)) throw new Error(`database or disk is full: ${statement} ${params}`);
    connection.log.push(statement);
    return database.exec(statement, params)[0]?.values ?? [];
  };
  const connection = {
    log: [],
    failOn: null,
    exec: async (script) => void run(script),
    query: async (statement, params) => run(statement, params),
    bytes: () => database.export(),
  };
  return connection;
}
