import type { Database } from "@/database/client";
import {
  deleteNtripConfig,
  getNtripConfig,
  listNtripSensorIds,
  upsertNtripConfig,
} from "@/database/queries/ntrip-configs";
import type { NtripConfig } from "@/database/schema";
import type { SecureStore } from "../device/secure-store";

/** The password is separate from `config`, so it is never a query parameter in a database error. */
export interface NtripSettings {
  config: Omit<NtripConfig, "sensorId">;
  password: string;
}

interface NtripStorage {
  database: Database;
  secureStore: SecureStore;
}

function getPasswordKey(sensorId: string): string {
  return `ntrip-password.${sensorId}`;
}

async function readPassword(secureStore: SecureStore, sensorId: string): Promise<string> {
  return (await secureStore.getItem(getPasswordKey(sensorId))) ?? "";
}

function writePassword(
  secureStore: SecureStore,
  sensorId: string,
  password: string,
): Promise<void> {
  const key = getPasswordKey(sensorId);
  return password === "" ? secureStore.deleteItem(key) : secureStore.setItem(key, password);
}

export async function loadNtripSettings(
  { database, secureStore }: NtripStorage,
  sensorId: string,
): Promise<NtripSettings | null> {
  const config = await getNtripConfig(database, sensorId);
  return config && { config, password: await readPassword(secureStore, sensorId) };
}

/** Saves the config and the password, or neither: a password must not go to another caster. */
export async function saveNtripSettings(
  { database, secureStore }: NtripStorage,
  sensorId: string,
  { config, password }: NtripSettings,
): Promise<void> {
  const previousPassword = await readPassword(secureStore, sensorId);
  await writePassword(secureStore, sensorId, password);
  try {
    await upsertNtripConfig(database, { ...config, sensorId });
  } catch (error) {
    await writePassword(secureStore, sensorId, previousPassword);
    throw error;
  }
}

/** Call this before deleting a sensor: the secure store cannot list orphaned entries. */
export async function deleteNtripSettings(
  { database, secureStore }: NtripStorage,
  sensorId: string,
): Promise<void> {
  await secureStore.deleteItem(getPasswordKey(sensorId));
  await deleteNtripConfig(database, sensorId);
}

export async function deleteAllNtripSettings(storage: NtripStorage): Promise<void> {
  for (const sensorId of await listNtripSensorIds(storage.database)) {
    await deleteNtripSettings(storage, sensorId);
  }
}
