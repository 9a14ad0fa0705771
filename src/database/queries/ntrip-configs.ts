import { eq, getTableColumns } from "drizzle-orm";
import type { Database } from "../client";
import { ntripConfigs, type NtripConfig } from "../schema";

export async function getNtripConfig(
  database: Database,
  sensorId: string,
): Promise<Omit<NtripConfig, "sensorId"> | null> {
  const { sensorId: sensorIdColumn, ...configColumns } = getTableColumns(ntripConfigs);
  const [config] = await database
    .select(configColumns)
    .from(ntripConfigs)
    .where(eq(sensorIdColumn, sensorId));
  return config ?? null;
}

export async function listNtripSensorIds(database: Database): Promise<string[]> {
  const rows = await database.select({ sensorId: ntripConfigs.sensorId }).from(ntripConfigs);
  return rows.map(({ sensorId }) => sensorId);
}

export async function upsertNtripConfig(database: Database, config: NtripConfig): Promise<void> {
  await database
    .insert(ntripConfigs)
    .values(config)
    .onConflictDoUpdate({ target: ntripConfigs.sensorId, set: config });
}

export async function deleteNtripConfig(database: Database, sensorId: string): Promise<void> {
  await database.delete(ntripConfigs).where(eq(ntripConfigs.sensorId, sensorId));
}
