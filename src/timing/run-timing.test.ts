import {
  createBrakingSamples,
  createConfig,
  createRampSamples,
  createSamples,
  RAMP_START_MS,
  removeSamples,
} from "../../test/support/timing-samples";
import { replaySamples } from "./replay-samples";
import type { SpeedSample } from "./types";

const ZERO_TO_100_KMH = createConfig(0, 100);
const BRAKING_FROM_100_KMH = createConfig(100, 0);

function roundToWholeKmh(samples: SpeedSample[]): SpeedSample[] {
  return samples.map((sample) => ({
    ...sample,
    speedMps: Math.round(sample.speedMps * 3.6) / 3.6,
  }));
}

describe.each([1, 10, 25])("at %i Hz", (rateHz) => {
  test("times 0-100 km/h at 5 m/s²", () => {
    const runs = replaySamples(createRampSamples({ rateHz }), ZERO_TO_100_KMH);

    expect(runs).toMatchObject([
      {
        status: "complete",
        startTimeMs: RAMP_START_MS,
        durationMs: 5556,
        distanceM: expect.closeTo(77.2, 1),
        peakG: expect.closeTo(0.51, 2),
        sampleRateHz: rateHz,
        qualityFlags: [],
      },
    ]);
  });

  test("times 100-0 km/h at 8 m/s²", () => {
    const runs = replaySamples(createBrakingSamples(rateHz), BRAKING_FROM_100_KMH);

    expect(runs).toMatchObject([{ durationMs: 3472, distanceM: expect.closeTo(48.2, 1) }]);
  });

  test("times a rolling start", () => {
    const runs = replaySamples(createRampSamples({ rateHz }), createConfig(40, 80));

    expect(runs).toMatchObject([{ durationMs: 2222 }]);
  });

  test("starts the clock after a 1 ft rollout", () => {
    const runs = replaySamples(
      createRampSamples({ rateHz }),
      createConfig(0, 100, { rolloutFt: 1 }),
    );

    expect(runs).toMatchObject([{ durationMs: 5206, rolloutFt: 1 }]);
  });
});

test("times a range in mph", () => {
  const config = { ...ZERO_TO_100_KMH, range: { fromSpeed: 0, toSpeed: 60, unit: "mph" as const } };

  expect(replaySamples(createRampSamples(), config)).toMatchObject([{ durationMs: 5364 }]);
});

test("times braking to a nonzero speed", () => {
  const runs = replaySamples(createBrakingSamples(), createConfig(100, 50));

  expect(runs).toMatchObject([{ durationMs: 1736 }]);
});

test("times OBD speeds in whole km/h to within 40 ms", () => {
  const samples = roundToWholeKmh(createRampSamples({ rateHz: 12.5 }));

  const [run] = replaySamples(samples, createConfig(0, 100, { source: "obd" }));

  expect(Math.abs(run.durationMs - 5556)).toBeLessThanOrEqual(40);
});

test("whole km/h steps do not inflate peakG without smoothing", () => {
  const samples = roundToWholeKmh(createRampSamples({ rateHz: 12.5 }));

  const [run] = replaySamples(samples, createConfig(0, 100, { source: "obd", smoothing: 0 }));

  expect(run.peakG).toBeCloseTo(0.51, 1);
});

test.each([0, 1, 2, 3, 4, 5])("smoothing level %i adds no delay", (smoothing) => {
  const runs = replaySamples(createRampSamples(), createConfig(0, 100, { smoothing }));

  expect(runs).toMatchObject([{ durationMs: 5556 }]);
});

test("smoothing level 0 interpolates the raw samples", () => {
  const samples = createSamples([46, 47.5, 49, 51, 52, 54, 55, 57, 59.5, 61.5, 62, 64], 100);

  const runs = replaySamples(samples, createConfig(50, 60, { smoothing: 0 }));

  expect(runs).toMatchObject([{ startTimeMs: 250, durationMs: 575 }]);
});

test.each([0.5, 5])(
  "a start threshold of %d km/h does not move the launch",
  (startThresholdKmh) => {
    const samples = createRampSamples({ accelerationMps2: 2 });

    const runs = replaySamples(samples, createConfig(0, 100, { startThresholdKmh }));

    expect(runs).toMatchObject([{ startTimeMs: RAMP_START_MS }]);
  },
);

test("extrapolates the launch at most 0.3 s beyond the last stationary sample", () => {
  const samples = createSamples([0, 0, 0, 20, 30, 40, 50, 60], 1000);

  expect(replaySamples(samples, createConfig(0, 45))).toMatchObject([{ startTimeMs: 1700 }]);
});

test("ignores one noisy fix above the threshold just before the launch", () => {
  const samples = createSamples([0, 0, 1.4, 9, 27, 45, 63], 1000);

  expect(replaySamples(samples, createConfig(0, 40))).toMatchObject([{ startTimeMs: 2500 }]);
});

test.each([0.8, 1.2, 2])("times the stop when the speed stays at %d km/h", (restKmh) => {
  const samples = createBrakingSamples().map((sample) => ({
    ...sample,
    speedMps: Math.max(sample.speedMps, restKmh / 3.6),
  }));

  expect(replaySamples(samples, BRAKING_FROM_100_KMH)).toMatchObject([{ durationMs: 3472 }]);
});

test("times a gentle stop that ends 0.7 s after its detection", () => {
  const samples = createRampSamples({ fromKmh: 30, toKmh: 0, accelerationMps2: 1 });

  expect(replaySamples(samples, createConfig(18, 0))).toMatchObject([{ durationMs: 5000 }]);
});

test("applies no rollout to a rolling start", () => {
  const runs = replaySamples(createRampSamples(), createConfig(40, 80, { rolloutFt: 1 }));

  expect(runs).toMatchObject([{ durationMs: 2222, rolloutFt: 0 }]);
});

test("applies no rollout to a run shorter than the rollout", () => {
  const runs = replaySamples(createRampSamples(), createConfig(0, 5, { rolloutFt: 1 }));

  expect(runs).toMatchObject([{ durationMs: 278, rolloutFt: 0 }]);
});

test("with rollout the trace begins at the launch, before time 0", () => {
  const [run] = replaySamples(createRampSamples(), createConfig(0, 100, { rolloutFt: 1 }));

  expect(run.trace[0]).toEqual({ tMs: -349, speedMps: 0 });
});

test("stores samples from 2 s before the start to 0.6 s after the finish", () => {
  const [{ samples }] = replaySamples(createRampSamples(), ZERO_TO_100_KMH);

  expect([samples[0].timeMs, samples.at(-1)?.timeMs]).toEqual([1100, 9200]);
});

test("times each run of a recording", () => {
  const first = removeSamples(createRampSamples(), { fromMs: 10_000 });
  const second = first.map((sample) => ({ ...sample, timeMs: sample.timeMs + 60_000 }));

  const runs = replaySamples([...first, ...second], ZERO_TO_100_KMH);

  expect(runs).toMatchObject([{ durationMs: 5556 }, { durationMs: 5556 }]);
});
