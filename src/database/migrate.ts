import migrationBundle from "../../drizzle/migrations";
import { runInTransaction, type SqlConnection } from "./connection";

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`Database schema version ${schemaVersion} exceeds supported version ${supportedVersion}`);
  }
}

/** Applies each pending migration in its own transaction. `user_version` counts those applied. */
export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const { entries } = migrationBundle.journal;
  const scripts: Record<string, string> = migrationBundle.migrations;
  const [[schemaVersion]] = (await connection.queryRows("PRAGMA user_version", [])) as number[][];
  if (schemaVersion > entries.length) throw new NewerDatabaseError(schemaVersion, entries.length);

  for (const { idx } of entries.slice(schemaVersion)) {
    const script = scripts[`m${String(idx).padStart(4, "0")}`];
    await runInTransaction(connection, () =>
      connection.executeScript(`${script};\nPRAGMA user_version = ${idx + 1}`),
    );
  }
}
