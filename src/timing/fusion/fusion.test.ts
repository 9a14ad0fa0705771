import { mean, range as listIndexes } from "d3-array";
import type { MountOptions } from "../../../dev/simulator/accelerometer-sensor";
import { GNSS_PROFILES } from "../../../dev/simulator/gnss-sensor";
import { createDriveForRange } from "../../../dev/simulator/range-drive";
import { sampleAccelerometer, sampleDrive } from "../../../dev/simulator/sample-drive";
import { getTrueDurationMs } from "../../../dev/simulator/true-duration";
import { createConfig, listCompleteRuns } from "../../../test/support/timing-samples";
import type { AccelerometerSample, RunConfig, RunResult } from "../types";

const SEEDS = listIndexes(25);
const LAUNCH = createConfig(0, 100, { source: "internal" });
const RANGES = [
  { name: "0-100", config: LAUNCH },
  { name: "80-120", config: createConfig(80, 120, { source: "internal" }) },
  { name: "100-0", config: createConfig(100, 0, { source: "internal" }) },
];

interface Conditions extends MountOptions {
  lagMs?: number;
  transformSamples?(samples: AccelerometerSample[]): AccelerometerSample[];
}

interface Trial {
  run: RunResult;
  gpsOnlyRun: RunResult;
  trueMs: number;
}

function runTrial(config: RunConfig, seed: number, conditions: Conditions = {}): Trial {
  const { lagMs = 200, transformSamples = (samples) => samples } = conditions;
  const drive = createDriveForRange(config.range, { seed });
  const fixes = sampleDrive(drive, { ...GNSS_PROFILES.phone, lagMs }, seed);
  const accelerometerSamples = transformSamples(
    sampleAccelerometer(drive, seed + 1000, conditions),
  );
  return {
    run: listCompleteRuns(fixes, config, accelerometerSamples)[0],
    gpsOnlyRun: listCompleteRuns(fixes, config)[0],
    trueMs: getTrueDurationMs(drive, config.range),
  };
}

/** Returns the RMS error with the accelerometer as a share of the RMS error without it. */
function getErrorRatio(config: RunConfig, conditions: Conditions): number {
  const trials = SEEDS.map((seed) => runTrial(config, seed, conditions));
  const fusedSquare = mean(trials, ({ run, trueMs }) => (run.durationMs - trueMs) ** 2);
  const gpsSquare = mean(trials, ({ gpsOnlyRun, trueMs }) => (gpsOnlyRun.durationMs - trueMs) ** 2);
  return Math.sqrt(Number(fusedSquare) / Number(gpsSquare));
}

describe.each(RANGES)("$name km/h", ({ config }) => {
  test.each([0, 1500])("a mounted phone cuts the error when GPS lags by %i ms", (lagMs) => {
    expect(getErrorRatio(config, { lagMs })).toBeLessThan(0.7);
  });

  test.each([0.02, 0.05, 0.1])(
    "a loose mount that swings by %d rad does not raise the error",
    (swingRad) => {
      expect(getErrorRatio(config, { swingRad })).toBeLessThanOrEqual(1);
    },
  );

  test.each([0.25, 0.8])(
    "a handheld phone that swings by %d rad gives the GPS-only result",
    (swingRad) => {
      for (const seed of SEEDS.slice(0, 10)) {
        const { run, gpsOnlyRun } = runTrial(config, seed, { swingRad });
        expect(run).toEqual(gpsOnlyRun);
      }
    },
  );
});

test("reports that the accelerometer was used", () => {
  expect(runTrial(LAUNCH, 1).run.isAccelerometerUsed).toBe(true);
});

test("uses the accelerometer on a road that undulates by 0.05 g", () => {
  const addUndulation = (samples: AccelerometerSample[]): AccelerometerSample[] =>
    samples.map(({ timeMs, xMps2, yMps2, zMps2 }) => {
      const gain = 1 + 0.05 * Math.sin((2 * Math.PI * timeMs) / 1500);
      return { timeMs, xMps2: gain * xMps2, yMps2: gain * yMps2, zMps2: gain * zMps2 };
    });

  const { run } = runTrial(LAUNCH, 1, { transformSamples: addUndulation });

  expect(run.isAccelerometerUsed).toBe(true);
});

test("stores the GPS fixes as the run's samples", () => {
  const { run, gpsOnlyRun } = runTrial(LAUNCH, 1);

  expect(run.samples.slice(-5)).toEqual(gpsOnlyRun.samples.slice(-5));
});

test("the sign convention of the axes does not change the time", () => {
  const negateAxes = (samples: AccelerometerSample[]): AccelerometerSample[] =>
    samples.map(({ timeMs, xMps2, yMps2, zMps2 }) => ({
      timeMs,
      xMps2: -xMps2,
      yMps2: -yMps2,
      zMps2: -zMps2,
    }));

  const negated = runTrial(LAUNCH, 1, { transformSamples: negateAxes });

  expect(negated.run.durationMs).toBe(runTrial(LAUNCH, 1).run.durationMs);
});

test.each<[string, Conditions["transformSamples"]]>([
  ["runs at 5 Hz", (samples) => samples.filter((_, index) => index % 20 === 0)],
  ["pauses", (samples) => samples.filter(({ timeMs }) => timeMs < 5000 || timeMs > 5500)],
  ["starts after the launch", (samples) => samples.filter(({ timeMs }) => timeMs > 4000)],
  ["stops before the finish", (samples) => samples.filter(({ timeMs }) => timeMs < 6000)],
  ["is stuck", (samples) => samples.map(({ timeMs }) => ({ ...samples[0], timeMs }))],
  [
    "is 4 s off the GPS clock",
    (samples) => samples.map((sample) => ({ ...sample, timeMs: sample.timeMs - 4000 })),
  ],
  [
    "feels a bend",
    (samples) =>
      samples.map((sample) => ({
        ...sample,
        xMps2: sample.xMps2 + (sample.timeMs > 6000 ? 3 : 0),
      })),
  ],
])("gives the GPS-only result when the accelerometer %s", (_, transformSamples) => {
  const { run, gpsOnlyRun } = runTrial(LAUNCH, 1, { transformSamples });

  expect(run).toEqual(gpsOnlyRun);
});
