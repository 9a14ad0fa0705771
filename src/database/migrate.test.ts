import { openMemoryConnection, openMemoryDatabase } from "../../test/support/memory-database";
import { applyMigrations, NewerDatabaseError } from "./migrate";

const listTableNames = async (connection) =>
  (await connection.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'", [])).flat();

test("rolls back a migration that fails part-way", async () => {
  const connection = await openMemoryConnection();
  // The first migration creates this table last.
  await connection.executeScript("CREATE TABLE vehicles (id)");

  await expect(applyMigrations(connection)).rejects.toThrow("already exists");

  expect(await listTableNames(connection)).toEqual(["vehicles"]);
});

test("does nothing for a database that is up to date", async () => {
  const connection = await openMemoryConnection();
  await openMemoryDatabase(connection);

  await applyMigrations(connection);

  expect(await connection.queryRows("SELECT count(*) FROM app_settings", [])).toEqual([[1]]);
});

test("refuses a database from a newer version without changing it", async () => {
  const connection = await openMemoryConnection();
  await connection.executeScript("PRAGMA user_version = 99");

  await expect(applyMigrations(connection)).rejects.toThrow(NewerDatabaseError);

  expect(await listTableNames(connection)).toEqual([]);
});
