import { readFileSync } from "node:fs";
import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { createDatabase } from "@/database/client";
import { getSettings } from "@/database/queries/settings";
import { runs, samples, vehicles } from "@/database/schema";
import { TRANSLATIONS } from "@/i18n/translations";
import { ACCELERATION_FEED } from "../../dev/scenarios";
import { failWrites } from "../support/database-faults";
import { driveRun } from "../support/driving";
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  navigateTo,
  pressButton,
  pressDialogButton,
  pressElement,
} from "../support/render-app";

let app;
beforeEach(async () => {
  app = await createTestApp();
});

async function pickValue(title: string, value: string) {
  if (Platform.OS === "ios") await pressButton(new RegExp(`^${title}`));
  fireEvent(screen.getByLabelText(title), "valueChange", value);
  await flushUpdates();
}

const toggleSwitch = (name: RegExp) => pressElement(screen.getByRole("switch", { name }));

describe("Settings", () => {
  test("switches Home to an imperial range with imperial units", async () => {
    await app.launch("/settings");

    await pickValue("Units", "mph");
    await navigateTo("/");

    expect(screen.getByText("0–60 mph, accel")).toBeVisible();
  });

  test("changes the language at once", async () => {
    await app.launch("/settings");

    await pickValue("Language", "ja");

    expect(screen.getByRole("heading", { name: "設定" })).toBeVisible();
  });

  test("follows a Traditional Chinese device by default", async () => {
    app = await createTestApp({ languageTag: "zh-TW" });

    await app.launch("/settings");

    expect(screen.getByText(TRANSLATIONS["zh-Hant"].settings.language.explanation)).toBeVisible();
  });

  test("applies the theme to native controls", async () => {
    await app.launch("/settings");

    await pressElement(screen.getByRole("radio", { name: "Light" }));

    expect(app.services.system.applyTheme).toHaveBeenLastCalledWith("light");
  });

  test.each([
    ["Increase: Start threshold", { startThresholdKmh: 1.5 }],
    ["Decrease: Smoothing", { smoothing: 2 }],
  ])("stores the change from %j", async (buttonName, expectedSettings) => {
    await app.launch("/settings");

    await pressButton(buttonName);

    expect(await getSettings(app.database)).toMatchObject(expectedSettings);
  });

  test("applies rollout to the next run and not to a saved one", async () => {
    const { id: vehicleId } = await app.addVehicle();
    await app.addRun({ vehicleId });
    await app.launch("/settings");

    await toggleSwitch(/1 ft rollout/);
    await navigateTo("/");
    await driveRun(app, ACCELERATION_FEED);

    expect(await app.database.select().from(runs).orderBy(runs.rolloutFt)).toMatchObject([
      { rolloutFt: 0, durationMs: 5556 },
      { rolloutFt: 1, durationMs: expect.closeTo(5206, -1) },
    ]);
  });

  test("shows the cause of a failed write", async () => {
    await failWrites(app.connection, "UPDATE", "app_settings");
    await app.launch("/settings");

    await toggleSwitch(/Sound/);

    expect(screen.getByText("Couldn’t save the change: database or disk is full")).toBeVisible();
  });

  test("deletes all data after a confirmation", async () => {
    await app.addRun({ vehicleId: (await app.addVehicle()).id });
    await app.launch("/settings");

    await pressButton(/Delete all data/);
    await pressDialogButton("Delete");

    for (const table of [vehicles, runs, samples]) expect(await app.database.$count(table)).toBe(0);
  });
});

describe("Backup and restore", () => {
  const BACKUP_BYTES = readFileSync("test/fixtures/backup-v1.jsonl");

  async function chooseFile(bytes: Uint8Array) {
    app.services.files.setNextDocument({ name: "backup.jsonl", bytes });
    await pressButton("Choose a backup file");
    await advanceTime(100);
  }

  test("opens the share sheet with the backup file", async () => {
    await app.launch("/backup");

    await pressButton("Create backup");
    await advanceTime(100);

    expect(app.services.files.sharedFiles).toMatchObject([
      { name: expect.stringMatching(/\.jsonl$/) },
    ]);
  });

  test("shows the restored runs on screen", async () => {
    // An install with a vehicle keeps its own language instead of taking the backup's.
    await app.addVehicle();
    await app.launch("/backup");
    await chooseFile(BACKUP_BYTES);

    await pressDialogButton("Restore");
    await advanceTime(100);

    const runCount = await app.database.$count(runs);
    expect(runCount).toBeGreaterThan(0);
    expect(screen.getByLabelText(`Runs: ${runCount}`)).toBeVisible();
  });

  test("changes nothing when the confirmation is cancelled", async () => {
    await app.launch("/backup");
    await chooseFile(BACKUP_BYTES);

    await pressDialogButton("Cancel");

    expect(await app.database.$count(vehicles)).toBe(0);
  });

  test("names the line at which a truncated file ends", async () => {
    await app.launch("/backup");

    await chooseFile(BACKUP_BYTES.subarray(0, BACKUP_BYTES.indexOf("\n") + 20));

    expect(screen.getByText(/The file is incomplete: it ends at line 2/)).toBeVisible();
  });
});

describe("startup", () => {
  test("shows the cause when the database cannot open, and recovers on Retry", async () => {
    app.services.openDatabase = jest
      .fn()
      .mockRejectedValueOnce(new Error("disk I/O error"))
      .mockResolvedValue(app.database);
    await app.launch();
    expect(screen.getByText("disk I/O error")).toBeVisible();

    await pressButton("Retry");

    expect(screen.getByRole("button", { name: "Start" })).toBeVisible();
  });

  test("asks for an update when the database is from a newer version", async () => {
    await app.connection.executeScript("PRAGMA user_version = 99");
    app.services.openDatabase = () => createDatabase(app.connection);

    await app.launch();

    expect(screen.getByText(/saved by a newer version of Splitline/)).toBeVisible();
  });
});

test("keeps a vehicle and its runs when deleting them fails part-way", async () => {
  const { id: vehicleId } = await app.addVehicle();
  const { sampleCount } = await app.addRun({ vehicleId });
  await failWrites(app.connection, "DELETE", "run_traces");
  await app.launch(`/vehicle/${vehicleId}`);

  await pressButton("Delete vehicle");
  await pressDialogButton("Delete");

  expect(await app.database.$count(vehicles)).toBe(1);
  expect(await app.database.$count(samples)).toBe(sampleCount);
});
