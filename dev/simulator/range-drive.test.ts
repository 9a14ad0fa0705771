import type { SpeedRange } from "@/timing/speed-range";
import { createConfig, listCompleteRuns } from "../../test/support/timing-samples";
import { GNSS_PROFILES } from "./gnss-sensor";
import { createDriveForRange } from "./range-drive";
import { sampleDrive } from "./sample-drive";

const RANGE: SpeedRange = { fromSpeed: 0, toSpeed: 100, unit: "kmh" };

test.each([
  [0, 10],
  [0, 400],
  [399, 400],
  [400, 0],
  [60, 40],
])("drives one complete run of %i-%i km/h", (fromKmh, toKmh) => {
  const config = createConfig(fromKmh, toKmh);
  const drive = createDriveForRange(config.range, { seed: 1, performance: { powerWPerKg: 50 } });

  expect(listCompleteRuns(sampleDrive(drive, GNSS_PROFILES.gnss10Hz, 1), config)).toHaveLength(1);
});

test("is parked before and after its duration", () => {
  const drive = createDriveForRange(RANGE, { seed: 1 });

  expect([-1000, drive.durationMs + 1000].map(drive.getSpeedMps)).toEqual([0, 0]);
});

test("the same seed gives the same samples", () => {
  const [first, second] = [7, 7].map((seed) =>
    sampleDrive(createDriveForRange(RANGE, { seed }), GNSS_PROFILES.phone, seed),
  );

  expect(first).toEqual(second);
});
