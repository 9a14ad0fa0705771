import {
  createBrakingSamples,
  createConfig,
  createRampSamples,
  createSamples,
  listCompleteRuns,
  removeSamples,
  replaceSpeed,
} from "../../test/support/timing-samples";
import { MAX_RUN_DURATION_MS } from "./limits";
import { replaySamples } from "./replay-samples";

const ZERO_TO_100_KMH = createConfig(0, 100);
const PHONE_LAUNCH = createConfig(0, 100, { source: "internal" });
const PHONE_BRAKING = createConfig(100, 0, { source: "internal" });
const OBD_LAUNCH = createConfig(0, 100, { source: "obd" });
const COMPLETE_LAUNCH = [{ status: "complete", durationMs: 5556 }];

describe("start condition", () => {
  test("does not start when armed inside the range", () => {
    const samples = createRampSamples({ fromKmh: 90 });

    expect(replaySamples(samples, createConfig(80, 120))).toEqual([]);
  });

  test("does not start across a sample gap", () => {
    const samples = removeSamples(createRampSamples(), { fromMs: 6500, toMs: 7800 });

    expect(replaySamples(samples, createConfig(80, 120))).toEqual([]);
  });
});

describe("false starts", () => {
  test("saves nothing for jitter above the threshold while parked", () => {
    const samples = createSamples([0, 1.6, 0.2, 2, 0, 0, 9, 27, 45, 63, 81, 99, 117, 135], 1000);

    expect(replaySamples(samples, PHONE_LAUNCH)).toMatchObject(COMPLETE_LAUNCH);
  });

  test("times the launch after a creep and a stop", () => {
    const creep = createSamples([0, 1, 2, 3, 4, 4, 3, 2, 1, 0], 100);
    const samples = [...creep, ...createRampSamples().slice(creep.length)];

    expect(replaySamples(samples, ZERO_TO_100_KMH)).toMatchObject(COMPLETE_LAUNCH);
  });

  test("does not time a launch out of a creep", () => {
    const samples = [{ timeMs: -100, speedMps: 0 }, ...createRampSamples({ fromKmh: 3 })];

    expect(replaySamples(samples, ZERO_TO_100_KMH)).toEqual([]);
  });

  test("starts at the last crossing after hovering around the start speed", () => {
    const samples = createSamples([79, 80.5, 79.5, 81, 79, 81, 83, 85, 87, 89, 91, 93], 500);

    const runs = replaySamples(samples, createConfig(80, 90, { smoothing: 0 }));

    expect(runs).toMatchObject([{ startTimeMs: 2250, durationMs: 2500 }]);
  });
});

describe("aborts", () => {
  test("aborts on a reversal of more than 5 km/h", () => {
    const samples = createSamples([0, 0, 15, 30, 45, 50, 47, 44.9, 44], 1000);

    expect(replaySamples(samples, ZERO_TO_100_KMH)).toMatchObject([
      { status: "aborted", abortReason: "reversal", uncertaintyMs: null },
    ]);
  });

  test("allows a reversal of exactly 5 km/h", () => {
    const samples = createSamples([0, 0, 15, 30, 41, 39, 36, 45, 55, 65], 1000);

    expect(replaySamples(samples, createConfig(0, 50))).toMatchObject([{ status: "complete" }]);
  });

  test("aborts when the sample gap exceeds 1000 ms", () => {
    const samples = removeSamples(createRampSamples(), { fromMs: 5000, toMs: 6100 });

    expect(replaySamples(samples, ZERO_TO_100_KMH)).toMatchObject([
      { abortReason: "sampleGap", durationMs: 1970 },
    ]);
  });

  test("allows phone fixes slightly more than 1 s apart", () => {
    const samples = createRampSamples({ rateHz: 1000 / 1025 });

    expect(replaySamples(samples, PHONE_LAUNCH)).toMatchObject(COMPLETE_LAUNCH);
  });

  test("aborts when one phone fix is missing", () => {
    const samples = removeSamples(createRampSamples({ rateHz: 1 }), { fromMs: 5000, toMs: 7000 });

    expect(replaySamples(samples, PHONE_LAUNCH)).toMatchObject([{ abortReason: "sampleGap" }]);
  });

  test("aborts at the maximum run duration", () => {
    const cruise = new Array(MAX_RUN_DURATION_MS / 1000 + 5).fill(30);

    const runs = replaySamples(createSamples([0, 0, 15, ...cruise], 1000), ZERO_TO_100_KMH);

    expect(runs).toMatchObject([{ abortReason: "maxDuration" }]);
  });
});

describe("finalizing", () => {
  test("completes when the driver brakes right after the target", () => {
    const samples = createSamples([0, 0, 12, 30, 48, 66, 84, 102, 75], 1000);

    expect(replaySamples(samples, PHONE_LAUNCH)).toMatchObject(COMPLETE_LAUNCH);
  });

  test("completes when a sample gap follows the target", () => {
    const samples = removeSamples(createRampSamples(), { fromMs: 8600, toMs: 10_000 });

    expect(replaySamples(samples, ZERO_TO_100_KMH)).toMatchObject(COMPLETE_LAUNCH);
  });

  test("does not complete on a spike that is the last sample", () => {
    const samples = createSamples([0, 0, 12, 30, 48, 110], 1000);

    expect(replaySamples(samples, PHONE_LAUNCH)).toMatchObject([{ abortReason: "disconnect" }]);
  });
});

describe("invalid samples", () => {
  test.each([NaN, -1, Infinity, 0, 255])("drops a speed of %d km/h in a run", (speedKmh) => {
    const samples = replaceSpeed(createRampSamples(), 6000, speedKmh);

    expect(replaySamples(samples, ZERO_TO_100_KMH)).toMatchObject(COMPLETE_LAUNCH);
  });

  test("drops a sample whose time does not advance", () => {
    const samples = createRampSamples();
    samples.splice(60, 0, samples[40]);

    expect(replaySamples(samples, ZERO_TO_100_KMH)).toMatchObject(COMPLETE_LAUNCH);
  });

  test("drops repeated deliveries of a phone fix", () => {
    const samples = createRampSamples({ rateHz: 1 }).flatMap((fix) =>
      [0, 2, 30].map((delayMs) => ({ ...fix, timeMs: fix.timeMs + delayMs })),
    );

    expect(replaySamples(samples, PHONE_LAUNCH)).toMatchObject(COMPLETE_LAUNCH);
  });

  test("drops a spike past the target that its neighbors contradict", () => {
    const samples = replaceSpeed(createRampSamples(), 8200, 101);

    expect(replaySamples(samples, ZERO_TO_100_KMH)).toMatchObject(COMPLETE_LAUNCH);
  });

  test("recovers from an invalid first sample", () => {
    const samples = replaceSpeed(createRampSamples(), 0, 255);

    expect(replaySamples(samples, ZERO_TO_100_KMH)).toMatchObject(COMPLETE_LAUNCH);
  });

  test("an invalid first sample does not start a braking run", () => {
    const samples = createSamples([255, 0, 0, 0, 0, 0, 0], 100);

    expect(replaySamples(samples, createConfig(100, 0, { source: "obd" }))).toEqual([]);
  });

  test.each([
    ["a false zero", [118, 118, 106, 94, 82, 70, 58, 0, 34, 22, 10, 0, 0]],
    ["two false zeros", [118, 118, 106, 94, 82, 70, 58, 46, 0, 0, 10, 0, 0]],
    ["a false zero at walking speed", [108, 108, 90, 72, 54, 36, 22, 15, 0, 8, 4, 0, 0]],
  ])("%s does not complete a phone braking run", (_, speedsKmh) => {
    expect(listCompleteRuns(createSamples(speedsKmh, 1000), PHONE_BRAKING)).toEqual([]);
  });

  test.each([
    ["a spike past the target", [0, 0, 10, 28, 46, 112, 82, 100, 118]],
    ["a spike that the next fix does not undo", [0, 0, 12, 30, 48, 66, 101, 102, 120]],
    ["a dropout to zero at speed", [40, 38, 0, 0, 20, 110, 112, 108]],
  ])("%s does not complete a phone launch", (_, speedsKmh) => {
    expect(listCompleteRuns(createSamples(speedsKmh, 1000), PHONE_LAUNCH)).toEqual([]);
  });

  test("stores a rejected sample as received", () => {
    const [run] = replaySamples(
      replaceSpeed(createBrakingSamples(), 6000, 252),
      createConfig(100, 0),
    );

    expect(run.samples).toContainEqual({ timeMs: 6000, speedMps: expect.closeTo(70) });
  });
});

describe("quality", () => {
  test.each([
    [500, []],
    [501, ["poorAccuracy"]],
  ])("an accuracy of %i cm in one sample gives the flags %j", (worstCm, qualityFlags) => {
    const samples = createRampSamples().map((sample) => ({
      ...sample,
      accuracyCm: sample.timeMs === 6000 ? worstCm : 100,
    }));

    const runs = replaySamples(samples, ZERO_TO_100_KMH);

    expect(runs).toMatchObject([{ accuracyCm: worstCm, qualityFlags }]);
  });

  test("reports the worst fix type of the run", () => {
    const samples = createRampSamples().map((sample) => ({
      ...sample,
      fixType: sample.timeMs === 6000 ? ("float" as const) : ("fixed" as const),
    }));

    expect(replaySamples(samples, ZERO_TO_100_KMH)).toMatchObject([{ fixType: "float" }]);
  });

  test("flags fewer than three samples in the range", () => {
    const runs = replaySamples(createRampSamples({ rateHz: 1 }), createConfig(40, 80));

    expect(runs).toMatchObject([{ qualityFlags: ["fewSamples"] }]);
  });

  test("flags a rejected OBD sample at the launch as wheel slip", () => {
    const runs = replaySamples(replaceSpeed(createRampSamples(), 3300, 40), OBD_LAUNCH);

    expect(runs).toMatchObject([{ qualityFlags: ["wheelSlip"] }]);
  });

  test("flags OBD speed that rises faster than tires grip as wheel slip", () => {
    const runs = replaySamples(createRampSamples({ accelerationMps2: 17 }), OBD_LAUNCH);

    expect(runs).toMatchObject([{ qualityFlags: ["wheelSlip"] }]);
  });

  test("does not flag a rejected OBD sample far from both crossings", () => {
    const runs = replaySamples(replaceSpeed(createRampSamples(), 1500, 255), OBD_LAUNCH);

    expect(runs).toMatchObject([{ qualityFlags: [] }]);
  });
});
