import { inspect } from "node:util";
import { sql } from "drizzle-orm";
import { ntripConfigs, sensors } from "@/database/schema";
import { createFakeSecureStore } from "../../../dev/fake-secure-store";
import { openMemoryDatabase } from "../../../test/support/memory-database";
import {
  deleteAllNtripSettings,
  deleteNtripSettings,
  loadNtripSettings,
  saveNtripSettings,
} from "./ntrip-settings";

const SETTINGS = {
  config: {
    host: "caster.example",
    port: 2101,
    mountpoint: "BASE",
    username: "driver",
    enabled: true,
    isPositionUploadEnabled: false,
  },
  password: "first-secret",
};
const CHANGED_SETTINGS = {
  config: { ...SETTINGS.config, host: "other.example" },
  password: "second-secret",
};

/** Returns storage in which sensor "a" has `SETTINGS` and sensor "b" has none. */
async function createStorage() {
  const storage = { database: await openMemoryDatabase(), secureStore: createFakeSecureStore() };
  await storage.database
    .insert(sensors)
    .values(
      ["a", "b"].map((id) => ({ id, bleId: id, name: id, kind: "rtk" as const, preferred: false })),
    );
  await saveNtripSettings(storage, "a", SETTINGS);
  return storage;
}

test("returns null for a sensor without settings", async () => {
  expect(await loadNtripSettings(await createStorage(), "b")).toBeNull();
});

test("replaces the saved settings", async () => {
  const storage = await createStorage();

  await saveNtripSettings(storage, "a", CHANGED_SETTINGS);

  expect(await loadNtripSettings(storage, "a")).toEqual(CHANGED_SETTINGS);
});

test("keeps the password out of the database", async () => {
  const { database } = await createStorage();

  expect(await database.select().from(ntripConfigs)).toEqual([
    { sensorId: "a", ...SETTINGS.config },
  ]);
});

test("deletes the stored password when the new password is empty", async () => {
  const storage = await createStorage();

  await saveNtripSettings(storage, "a", { ...SETTINGS, password: "" });

  expect(storage.secureStore.listKeys()).toEqual([]);
});

test("keeps the previous password when the database write fails", async () => {
  const storage = await createStorage();
  await storage.database.run(sql`PRAGMA query_only = ON`);

  await expect(saveNtripSettings(storage, "a", CHANGED_SETTINGS)).rejects.toThrow();

  expect(await loadNtripSettings(storage, "a")).toEqual(SETTINGS);
});

test("keeps the password out of a database error", async () => {
  const error = await saveNtripSettings(await createStorage(), "unknown", SETTINGS).catch(inspect);

  expect(error).toContain("FOREIGN KEY");
  expect(error).not.toContain(SETTINGS.password);
});

test("deletes the config together with its password", async () => {
  const storage = await createStorage();

  await deleteNtripSettings(storage, "a");

  expect(await loadNtripSettings(storage, "a")).toBeNull();
  expect(storage.secureStore.listKeys()).toEqual([]);
});

test("deletes the passwords of all sensors", async () => {
  const storage = await createStorage();
  await saveNtripSettings(storage, "b", SETTINGS);

  await deleteAllNtripSettings(storage);

  expect(storage.secureStore.listKeys()).toEqual([]);
});
