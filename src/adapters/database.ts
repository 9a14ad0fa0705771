import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { createDatabase, type Database } from "@/database/client";
import type { SqlConnection } from "@/database/connection";

function createConnection(sqlite: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => sqlite.execAsync(sql),
    async queryRows(sql, parameters) {
      const statement = await sqlite.prepareAsync(sql);
      try {
        // Raw rows preserve duplicate column names in joins; getAllAsync() objects do not.
        const result = await statement.executeForRawResultAsync(parameters);
        return (await result.getAllAsync()) as unknown[][];
      } finally {
        // sqlite3_finalize repeats a failed step's error code, which would mask its message.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}

async function openDatabase(fileName: string): Promise<Database> {
  const sqlite = await openDatabaseAsync(fileName);
  try {
    return await createDatabase(createConnection(sqlite));
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
}

/** Returns a function that opens `fileName` once and shares the connection. A failure is retried. */
export function createDatabaseOpener(fileName: string): () => Promise<Database> {
  let databasePromise: Promise<Database> | undefined;
  return () => {
    databasePromise ??= openDatabase(fileName).catch((error: unknown) => {
      databasePromise = undefined;
      throw error;
    });
    return databasePromise;
  };
}
