import { randomUUID } from "node:crypto";
import initSqlJs from "sql.js";
import { createDatabase } from "@/database/client";
import type { SqlConnection } from "@/database/connection";
import { seedDatabase } from "@/database/seed";

/** Opens real SQLite in memory: empty, or a copy of the database file in `fileBytes`. */
export async function openMemoryConnection(fileBytes?: Uint8Array): Promise<SqlConnection> {
  const sqlite = new (await initSqlJs()).Database(fileBytes);
  return {
    executeScript: async (sql) => void sqlite.exec(sql),
    queryRows: async (sql, parameters) => sqlite.exec(sql, parameters)[0]?.values ?? [],
  };
}

/** Returns a migrated database in its first-launch state, with metric units. */
export async function openMemoryDatabase(connection?: SqlConnection) {
  const database = await createDatabase(connection ?? (await openMemoryConnection()));
  await seedDatabase(database, { regionCode: "DE", createId: randomUUID });
  return database;
}
