import { mean, range as listIndexes } from "d3-array";
import { GNSS_PROFILES } from "../../../dev/simulator/gnss-sensor";
import { OBD_PROFILE } from "../../../dev/simulator/obd-sensor";
import { createRandom } from "../../../dev/simulator/random";
import { createDriveForRange } from "../../../dev/simulator/range-drive";
import { sampleDrive } from "../../../dev/simulator/sample-drive";
import { getTrueDurationMs } from "../../../dev/simulator/true-duration";
import {
  createConfig,
  createSamples,
  listCompleteRuns,
} from "../../../test/support/timing-samples";
import type { SpeedPoint } from "../numerics/speed-line";
import { refineCrossingMs } from "./crossing";
import { estimateNoiseMps } from "./noise";
import { smoothPoints } from "./smoothing";

const SETTINGS = { source: "gnss", smoothing: 3 } as const;

function createPoints(getSpeedMps: (timeS: number) => number): SpeedPoint[] {
  return listIndexes(0, 20_000, 40).map((timeMs) => ({
    timeMs,
    speedMps: getSpeedMps(timeMs / 1000),
  }));
}

test("smoothing reproduces a parabola", () => {
  const points = createPoints((timeS) => 1 + 4 * timeS - 0.1 * timeS ** 2);

  expect(smoothPoints(points, SETTINGS, 0.05).map((point) => point.speedMps)).toEqual(
    points.map((point) => expect.closeTo(point.speedMps, 6)),
  );
});

test("smoothing more than halves the noise at a steady speed", () => {
  const random = createRandom(1);

  const smoothed = smoothPoints(
    createPoints(() => 20 + random.getNormal(0.1)),
    SETTINGS,
    0.1,
  );

  expect(Math.sqrt(Number(mean(smoothed, (point) => (point.speedMps - 20) ** 2)))).toBeLessThan(
    0.05,
  );
});

test("estimates the noise regardless of the acceleration", () => {
  const random = createRandom(1);

  expect(estimateNoiseMps(createPoints((timeS) => 3 * timeS + random.getNormal(0.2)))).toBeCloseTo(
    0.2,
    1,
  );
});

test("smoothing moves a crossing by at most two sample intervals", () => {
  const smoothed = createSamples([90, 92, 94, 96, 98, 99, 101], 100);

  expect(refineCrossingMs(createSamples([99, 101], 100), 1, smoothed, 100 / 3.6)).toBeCloseTo(250);
});

test("smoothing refines a later raw crossing when noise made the first one", () => {
  const samples = createSamples([99.5, 100.1, 99.7, 99.8, 99.8, 99.9, 100.3, 101], 40);
  const smoothed = createSamples([99.6, 99.7, 99.8, 99.8, 99.8, 99.9, 100.1, 101], 40);

  expect(refineCrossingMs(samples, 1, smoothed, 100 / 3.6)).toBeCloseTo(220);
});

test("smoothing ignores a raw crossing more than 500 ms from the detected one", () => {
  const samples = createSamples([99, 101, 99, 99, 99, 99, 99, 99, 101], 100);
  const smoothed = createSamples([99, 99, 99, 99, 99, 99, 99, 99, 101], 100);

  expect(refineCrossingMs(samples, 1, smoothed, 100 / 3.6)).toBeCloseTo(250);
});

test("smoothing keeps a crossing that only the raw samples made", () => {
  const smoothed = createSamples([98, 99, 98], 100);

  expect(refineCrossingMs(createSamples([99, 101], 100), 1, smoothed, 100 / 3.6)).toBeCloseTo(50);
});

test.each([
  { name: "GNSS 25 Hz", source: "gnss", profile: GNSS_PROFILES.gnss25Hz },
  { name: "GNSS 10 Hz", source: "gnss", profile: GNSS_PROFILES.gnss10Hz },
  { name: "OBD", source: "obd", profile: OBD_PROFILE },
  { name: "phone GPS", source: "internal", profile: GNSS_PROFILES.phone },
] as const)("the uncertainty covers 90-99 % of errors on $name", ({ source, profile }) => {
  const configs = [
    createConfig(0, 100, { source }),
    createConfig(80, 120, { source }),
    createConfig(100, 0, { source }),
  ];

  const coverage = mean(listIndexes(300), (seed) => {
    const config = configs[seed % configs.length];
    const drive = createDriveForRange(config.range, { seed });
    const [run] = listCompleteRuns(sampleDrive(drive, profile, seed + 1000), config);
    const errorMs = run.durationMs - getTrueDurationMs(drive, config.range);
    return Number(Math.abs(errorMs) <= Number(run.uncertaintyMs));
  });

  expect(coverage).toBeGreaterThanOrEqual(0.9);
  expect(coverage).toBeLessThanOrEqual(0.99);
});
