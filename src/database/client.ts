import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { runInTransaction, type SqlConnection, type SqlValue } from "./connection";
import { applyMigrations } from "./migrate";

export type Database = SqliteRemoteDatabase;

interface Query {
  sql: string;
  params: SqlValue[];
  method: string;
}

/**
 * Migrates the database and returns its client. Write several statements with `batch()`, which is
 * one transaction. Queries and batches share a queue, so nothing interleaves with a transaction.
 */
export async function createDatabase(connection: SqlConnection): Promise<Database> {
  await applyMigrations(connection);
  // Enabled after the migrations, because rebuilding a table would otherwise cascade its deletes.
  await connection.executeScript("PRAGMA foreign_keys = ON");

  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function executeQuery({ sql, params, method }: Query): Promise<{ rows: unknown[] }> {
    const rows = await connection.queryRows(sql, params);
    // Method "get" expects a single row, or undefined when no row matches.
    return { rows: method === "get" ? rows[0] : rows };
  }

  async function executeQueries(queries: Query[]): Promise<{ rows: unknown[] }[]> {
    const results = [];
    for (const query of queries) results.push(await executeQuery(query));
    return results;
  }

  return drizzle(
    (sql, params, method) => enqueueTask(() => executeQuery({ sql, params, method })),
    (queries) => enqueueTask(() => runInTransaction(connection, () => executeQueries(queries))),
  );
}
