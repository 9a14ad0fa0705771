export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Returns each row as an array in column order. */
  queryRows(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
}

export async function runInTransaction<T>(
  connection: SqlConnection,
  task: () => Promise<T>,
): Promise<T> {
  await connection.executeScript("BEGIN");
  try {
    const result = await task();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back; the ROLLBACK error would mask the cause.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
