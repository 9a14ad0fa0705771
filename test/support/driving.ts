import { activateRange } from "@/database/queries/range-presets";
import type { Drive } from "../../dev/simulator/drive";
import { advanceTime, pressButton, type createTestApp } from "./render-app";

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

export async function selectRange(app: TestApp, fromSpeed: number, toSpeed: number) {
  await activateRange(app.database, { fromSpeed, toSpeed, unit: "kmh" }, app.services.createId());
}

/** Starts `drive`, presses Start, and lets `durationMs` of the drive pass. */
export async function driveRun(app: TestApp, drive: Drive, durationMs = drive.durationMs) {
  app.services.vehicle.startDrive(drive);
  await pressButton("Start");
  await advanceTime(durationMs);
}
