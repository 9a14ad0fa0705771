import { openMemoryDatabase } from "../../../test/support/memory-database";
import { createLinearRunRecord, createVehicle } from "../../../test/support/run-fixtures";
import { vehicles } from "../schema";
import { getRunRecord, insertRunRecord } from "./run-records";

test("reads back a run with more samples than one INSERT holds", async () => {
  const database = await openMemoryDatabase();
  const vehicle = createVehicle();
  await database.insert(vehicles).values(vehicle);
  const record = createLinearRunRecord({ vehicleId: vehicle.id, durationMs: 350_000 });

  await insertRunRecord(database, record);

  expect(await getRunRecord(database, record.run.id)).toEqual(record);
});

test("returns null for an unknown run id", async () => {
  expect(await getRunRecord(await openMemoryDatabase(), "unknown")).toBeNull();
});
