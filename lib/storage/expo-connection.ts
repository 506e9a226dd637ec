import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection, SqlValue } from './connection';

const DATABASE_NAME = 'projects.db';

export async function openExpoConnection(): Promise<Connection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    exec: (script) => database.execAsync(script),
    async query(text, params) {
      const statement = await database.prepareAsync(text);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
