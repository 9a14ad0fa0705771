import { ntripConfigs, runs, sensors } from "@/database/schema";
import { createMemoryFileService } from "../../../dev/files/memory-file-service";
import {
  BACKUP_CLOCK,
  createBackupText,
  createTestRun,
  openDatabaseWithRuns,
  validateContent,
} from "../../../test/support/file-fixtures";
import { createBackup } from "./create-backup";

async function createBackupOptions() {
  const database = await openDatabaseWithRuns([createTestRun(), createTestRun()]);
  return { database, files: createMemoryFileService(), clock: BACKUP_CLOCK };
}

test("writes a header, one line per record and an end record", async () => {
  const text = await createBackupText(await openDatabaseWithRuns([createTestRun()]));

  expect(
    text
      .trimEnd()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { format: "splitline-backup", version: 1, createdAt: "2027-01-11T08:00:00.000Z" },
    { type: "vehicle" },
    ...Array(4).fill({ type: "preset" }),
    { type: "settings" },
    { type: "run" },
    { type: "end", recordCount: 7 },
  ]);
});

test("omits sensors and caster accounts", async () => {
  const database = await openDatabaseWithRuns([]);
  await database
    .insert(sensors)
    .values({ id: "s", bleId: "secret", name: "secret", kind: "rtk", preferred: true });
  await database.insert(ntripConfigs).values({
    sensorId: "s",
    host: "secret.example",
    port: 2101,
    mountpoint: "secret",
    username: "secret",
    enabled: true,
  });

  expect(await createBackupText(database)).not.toContain("secret");
});

test("writes a valid file when runs are deleted during the backup", async () => {
  const options = await createBackupOptions();

  await createBackup({
    ...options,
    onProgress: () => void options.database.delete(runs).execute(),
  });

  expect(await validateContent(options.database, options.files.sharedFiles[0].bytes)).toMatchObject(
    { status: "success", value: { contents: { runIds: [] } } },
  );
});

test("discards a partial file when the disk is full", async () => {
  const options = await createBackupOptions();
  options.files.setMaxFileSize(20_000);

  expect(await createBackup(options)).toMatchObject({ failure: { cause: "writeFailed" } });
  expect(options.files.getCacheFileCount()).toBe(0);
});

test("shares nothing when cancelled", async () => {
  const options = await createBackupOptions();

  const result = await createBackup({ ...options, signal: AbortSignal.abort() });

  expect([result, options.files.sharedFiles]).toEqual([{ status: "cancelled" }, []]);
});
