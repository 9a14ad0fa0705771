import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { GNSS_PROFILES } from "../../dev/simulator/gnss-sensor";
import { createDriveForRange } from "../../dev/simulator/range-drive";
import { sampleAccelerometer, sampleDrive } from "../../dev/simulator/sample-drive";
import {
  createConfig,
  createRampSamples,
  listCompleteRuns,
} from "../../test/support/timing-samples";
import type { SpeedSample } from "@/timing/types";
import { replayFile } from "./replay-file";

const directory = mkdtempSync(join(tmpdir(), "replay-"));
afterAll(() => rmSync(directory, { recursive: true }));

function writeLines(fileName: string, lines: string[]): string {
  const filePath = join(directory, fileName);
  writeFileSync(filePath, `${lines.join("\r\n")}\r\n`);
  return filePath;
}

function writeSpeedCsv(fileName: string, samples: SpeedSample[]): string {
  const rows = samples.map(({ timeMs, speedMps }) => `${timeMs},${speedMps},,,`);
  return writeLines(fileName, ["t_ms,speed_mps,lat,lon,accuracy_cm", ...rows]);
}

test("returns one record per run of a CSV file", () => {
  const file = writeSpeedCsv("ramp.csv", createRampSamples());

  expect(replayFile(file, createConfig(0, 100))).toMatchObject([
    { file, status: "complete", durationMs: 5556, qualityFlags: [], abortReason: null },
  ]);
});

test("uses the accelerometer file beside a CSV file", () => {
  const config = createConfig(0, 100, { source: "internal" });
  const drive = createDriveForRange(config.range, { seed: 1 });
  const fixes = sampleDrive(drive, GNSS_PROFILES.phone, 2);
  const readings = sampleAccelerometer(drive, 3);
  const rows = readings.map(({ timeMs, xMps2, yMps2, zMps2 }) =>
    [timeMs, xMps2, yMps2, zMps2].join(),
  );
  writeLines("phone.accelerometer.csv", ["t_ms,x_mps2,y_mps2,z_mps2", ...rows]);
  const [{ durationMs, uncertaintyMs }] = listCompleteRuns(fixes, config, readings);

  expect(replayFile(writeSpeedCsv("phone.csv", fixes), config)).toMatchObject([
    { durationMs, uncertaintyMs },
  ]);
});

test("decodes any other file as a receiver's bytes", () => {
  const file = writeLines("receiver.nmea", [
    "$GPRMC,123519,A,4807.038,N,01131.000,E,022.4,084.4,230394,003.1,W*6A",
  ]);

  expect(replayFile(file, null)).toMatchObject([
    { speedMps: expect.closeTo(11.52), lat: expect.closeTo(48.117) },
  ]);
});

test("names the file that has no navigation message", () => {
  const file = writeLines("notes.txt", ["hello"]);

  expect(() => replayFile(file, null)).toThrow(
    `${file}: no NMEA, UBX or RaceBox navigation message`,
  );
});
