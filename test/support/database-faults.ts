import type { SqlConnection } from "@/database/connection";

/** Makes SQLite itself fail each such write to `table`. Returns a function that removes the fault. */
export async function failWrites(
  connection: SqlConnection,
  operation: "INSERT" | "UPDATE" | "DELETE",
  table: string,
) {
  await connection.executeScript(
    `CREATE TEMP TRIGGER fault BEFORE ${operation} ON ${table}
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  return () => connection.executeScript("DROP TRIGGER fault");
}
