import { randomUUID } from "node:crypto";
import { openMemoryConnection } from "../../test/support/memory-database";
import { createDatabase } from "./client";
import { listRangePresets } from "./queries/range-presets";
import { rangePresets } from "./schema";
import { seedDatabase } from "./seed";

async function openSeededDatabase(regionCode) {
  const database = await createDatabase(await openMemoryConnection());
  await seedDatabase(database, { regionCode, createId: randomUUID });
  return database;
}

test.each([
  ["US", "0–60 mph"],
  ["GB", "0–60 mph"],
  ["JP", "0–100 km/h"],
  [null, "0–100 km/h"],
])("starts region %s with the preset %s", async (regionCode, expectedLabel) => {
  const [preset] = await listRangePresets(await openSeededDatabase(regionCode));

  expect(preset.label).toBe(expectedLabel);
});

test("does not restore deleted presets at the next launch", async () => {
  const database = await openSeededDatabase("JP");
  await database.delete(rangePresets);

  await seedDatabase(database, { regionCode: "JP", createId: randomUUID });

  expect(await listRangePresets(database)).toEqual([]);
});
