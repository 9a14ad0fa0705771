import * as fc from "fast-check";
import { GNSS_PROFILES } from "../../dev/simulator/gnss-sensor";
import { OBD_PROFILE } from "../../dev/simulator/obd-sensor";
import { createDriveForRange } from "../../dev/simulator/range-drive";
import { sampleDrive } from "../../dev/simulator/sample-drive";
import { getTrueDurationMs } from "../../dev/simulator/true-duration";
import {
  createConfig,
  createRampSamples,
  listCompleteRuns,
} from "../../test/support/timing-samples";
import { replaySamples } from "./replay-samples";
import { SOURCE_KINDS, type RunResult, type SpeedSample } from "./types";

const OPTIONS = { seed: 1, numRuns: 150 };

const seedArbitrary = fc.integer({ min: 0, max: 1_000_000 });
const speedsArbitrary = fc.constantFrom([0, 100], [0, 60], [60, 120], [100, 0], [100, 40]);
const sensorArbitrary = fc.constantFrom(
  { source: "gnss", profile: GNSS_PROFILES.gnss25Hz } as const,
  { source: "gnss", profile: GNSS_PROFILES.gnss10Hz } as const,
  { source: "obd", profile: OBD_PROFILE } as const,
);
const settingsArbitrary = fc.record({
  rolloutFt: fc.constantFrom(0, 1),
  smoothing: fc.integer({ min: 0, max: 5 }),
  startThresholdKmh: fc.constantFrom(0.5, 1, 5),
});

/** A noisy drive on an external sensor, with any settings. */
const recordingArbitrary = fc
  .tuple(speedsArbitrary, sensorArbitrary, settingsArbitrary, seedArbitrary)
  .map(([[fromKmh, toKmh], { source, profile }, settings, seed]) => {
    const config = createConfig(fromKmh, toKmh, { ...settings, source });
    const drive = createDriveForRange(config.range, { seed });
    return { config, drive, getSamples: () => sampleDrive(drive, profile, seed) };
  });

/** Any stream at all: a random walk with jumps, gaps and times that go backward. */
const streamArbitrary = fc
  .array(
    fc.record({
      stepMs: fc.constantFrom(40, 100, 100, 100, 1000, 1000, 1, 0, -500, 1600),
      stepKmh: fc.oneof(fc.integer({ min: -4, max: 6 }), fc.integer({ min: -30, max: 30 })),
    }),
    { maxLength: 60, size: "max" },
  )
  .map((steps) => {
    let [timeMs, speedKmh] = [0, 0];
    return steps.map(({ stepMs, stepKmh }): SpeedSample => {
      timeMs += stepMs;
      speedKmh = Math.max(0, speedKmh + stepKmh);
      return { timeMs, speedMps: speedKmh / 3.6 };
    });
  });

const anyConfigArbitrary = fc
  .tuple(
    fc.uniqueArray(fc.constantFrom(0, 0, 0.5, 2, 10, 30), { minLength: 2, maxLength: 2 }),
    settingsArbitrary,
    fc.constantFrom(...SOURCE_KINDS),
  )
  .map(([[fromKmh, toKmh], settings, source]) =>
    createConfig(fromKmh, toKmh, { ...settings, source }),
  );

function listNumbers(run: RunResult): number[] {
  const { startTimeMs, durationMs, distanceM, peakG, uncertaintyMs, sampleRateHz, trace } = run;
  const traceNumbers = trace.flatMap(({ tMs, speedMps }) => [tMs, speedMps]);
  return [
    startTimeMs,
    durationMs,
    distanceM,
    peakG,
    uncertaintyMs ?? 0,
    sampleRateHz,
    ...traceNumbers,
  ];
}

test("any stream gives only finite numbers", () => {
  fc.assert(
    fc.property(streamArbitrary, anyConfigArbitrary, (samples, config) => {
      expect(replaySamples(samples, config).flatMap(listNumbers).every(Number.isFinite)).toBe(true);
    }),
    OPTIONS,
  );
});

test("any stream gives traces whose times increase through 0 to durationMs", () => {
  fc.assert(
    fc.property(streamArbitrary, anyConfigArbitrary, (samples, config) => {
      for (const { trace, durationMs } of replaySamples(samples, config)) {
        const timesMs = trace.map(({ tMs }) => tMs);
        const boundedMs = [0, ...timesMs, durationMs].filter((tMs) => tMs <= durationMs);
        expect(timesMs).toEqual([...new Set(boundedMs)].sort((first, second) => first - second));
      }
    }),
    OPTIONS,
  );
});

test("constant acceleration is timed to within 1 ms at any rate", () => {
  const accelerationArbitrary = fc.double({ min: 2, max: 11, noNaN: true });
  fc.assert(
    fc.property(
      speedsArbitrary,
      accelerationArbitrary,
      fc.constantFrom(4, 5, 10, 20, 25),
      ([fromKmh, toKmh], accelerationMps2, rateHz) => {
        const ramp = fromKmh < toKmh ? { fromKmh: 0, toKmh: 200 } : { fromKmh: 200, toKmh: 0 };
        const samples = createRampSamples({ ...ramp, accelerationMps2, rateHz });
        const expectedMs = (1000 * Math.abs(toKmh - fromKmh)) / 3.6 / accelerationMps2;

        const [run] = replaySamples(samples, createConfig(fromKmh, toKmh));

        expect(Math.abs(run.durationMs - expectedMs)).toBeLessThanOrEqual(1);
      },
    ),
    OPTIONS,
  );
});

test("a noisy drive gives one complete run near the true time", () => {
  fc.assert(
    fc.property(recordingArbitrary, ({ config, drive, getSamples }) => {
      const rolloutFt = config.range.fromSpeed === 0 ? config.rolloutFt : 0;
      const trueMs = getTrueDurationMs(drive, config.range, rolloutFt);

      const runs = listCompleteRuns(getSamples(), config);

      expect(runs).toHaveLength(1);
      expect(Math.abs(runs[0].durationMs - trueMs)).toBeLessThan(
        50 + 3 * Number(runs[0].uncertaintyMs),
      );
    }),
    OPTIONS,
  );
});

test("the stored samples, exported with three decimals, replay to within 1 ms", () => {
  fc.assert(
    fc.property(recordingArbitrary, ({ config, getSamples }) => {
      const received = getSamples().map((sample) => ({
        ...sample,
        timeMs: sample.timeMs * 1.0001 + 1.8e12,
      }));
      const [run] = listCompleteRuns(received, config);
      const exported = run.samples.map(({ timeMs, speedMps }) => ({
        timeMs: Math.round(timeMs - run.startTimeMs),
        speedMps: Number(speedMps.toFixed(3)),
      }));

      const [replayed] = listCompleteRuns(exported, config);

      expect(Math.abs(replayed.durationMs - run.durationMs)).toBeLessThanOrEqual(1);
    }),
    OPTIONS,
  );
});

describe.each([
  // Smaller errors are indistinguishable from noise, or at 1 Hz from a gear shift.
  { source: "gnss", rateHz: 25, minErrorKmh: 3 },
  { source: "gnss", rateHz: 10, minErrorKmh: 4 },
  { source: "internal", rateHz: 1, minErrorKmh: 25 },
] as const)("at $rateHz Hz", ({ source, rateHz, minErrorKmh }) => {
  test("a bad sample never produces a complete run with a wrong time", () => {
    const errorArbitrary = fc
      .tuple(
        fc.oneof(fc.integer({ min: 0, max: 15 }), fc.integer({ min: 0, max: 200 })),
        fc.constantFrom(1, -1),
      )
      .map(([excessKmh, sign]) => (sign * (minErrorKmh + excessKmh)) / 3.6);
    fc.assert(
      fc.property(
        speedsArbitrary,
        fc.nat(),
        errorArbitrary,
        ([fromKmh, toKmh], position, errorMps) => {
          const ramp = fromKmh < toKmh ? { fromKmh: 0, toKmh: 150 } : { fromKmh: 150, toKmh: 0 };
          const samples = createRampSamples({ ...ramp, rateHz });
          samples[position % samples.length].speedMps += errorMps;
          const expectedMs = (1000 * Math.abs(toKmh - fromKmh)) / 3.6 / 5;

          for (const run of listCompleteRuns(samples, createConfig(fromKmh, toKmh, { source }))) {
            expect(Math.abs(run.durationMs - expectedMs)).toBeLessThanOrEqual(20);
          }
        },
      ),
      { ...OPTIONS, numRuns: 500 },
    );
  });
});
