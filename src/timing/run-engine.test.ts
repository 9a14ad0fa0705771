import {
  createConfig,
  createRampSamples,
  createSamples,
  removeSamples,
  replaceSpeed,
} from "../../test/support/timing-samples";
import { createRunEngine } from "./run-engine";
import type { RunEngine, SpeedSample, TracePoint } from "./types";

function createEngineWithSamples(samples: SpeedSample[], config = createConfig(0, 100)): RunEngine {
  const engine = createRunEngine(config);
  samples.forEach(engine.addSample);
  return engine;
}

function listSamplesUntil(timeMs: number): SpeedSample[] {
  return removeSamples(createRampSamples(), { fromMs: timeMs });
}

function getLiveTrace(engine: RunEngine): readonly TracePoint[] {
  const state = engine.getState();
  if (!("liveTrace" in state)) throw new Error(`Expected a run in progress, got ${state.phase}.`);
  return state.liveTrace;
}

test.each([
  { fromKmh: 0, toKmh: 100, speedKmh: 0.5, isStartConditionMet: true },
  { fromKmh: 0, toKmh: 100, speedKmh: 20, isStartConditionMet: false },
  { fromKmh: 80, toKmh: 120, speedKmh: 79, isStartConditionMet: true },
  { fromKmh: 80, toKmh: 120, speedKmh: 80, isStartConditionMet: false },
  { fromKmh: 100, toKmh: 0, speedKmh: 101, isStartConditionMet: true },
  { fromKmh: 100, toKmh: 0, speedKmh: 100, isStartConditionMet: false },
])(
  "isStartConditionMet is $isStartConditionMet for $fromKmh-$toKmh km/h at $speedKmh km/h",
  ({ fromKmh, toKmh, speedKmh, isStartConditionMet }) => {
    const engine = createEngineWithSamples(
      createSamples([speedKmh], 100),
      createConfig(fromKmh, toKmh),
    );

    expect(engine.getState()).toEqual({ phase: "armed", isStartConditionMet });
  },
);

test("reports the elapsed time while running", () => {
  const engine = createEngineWithSamples(listSamplesUntil(5000));

  expect(engine.getState()).toMatchObject({ phase: "running", elapsedMs: 1970 });
});

test("stops the elapsed time at the target crossing", () => {
  const engine = createEngineWithSamples(listSamplesUntil(8900));

  expect(engine.getState()).toMatchObject({ phase: "finalizing", elapsedMs: 5556 });
});

test("appends to the live trace in place", () => {
  const engine = createEngineWithSamples(listSamplesUntil(5000));
  const liveTrace = getLiveTrace(engine);

  engine.addSample({ timeMs: 5100, speedMps: 10.35 });

  expect(liveTrace.at(-1)).toEqual({ tMs: expect.closeTo(2070), speedMps: 10.35 });
});

test("creates a new live trace after a false start", () => {
  const samples = createSamples([0, 2, 0, 2], 1000);
  const engine = createEngineWithSamples(samples.slice(0, 2));
  const firstTrace = getLiveTrace(engine);

  samples.slice(2).forEach(engine.addSample);

  expect(getLiveTrace(engine)).not.toBe(firstTrace);
});

test("removes an outlier from the live trace", () => {
  const engine = createEngineWithSamples(replaceSpeed(listSamplesUntil(5100), 5000, 44));

  expect(getLiveTrace(engine).at(-2)?.tMs).toBeCloseTo(1870);
});

test("an interruption clears the start condition while armed", () => {
  const engine = createEngineWithSamples(listSamplesUntil(1000));

  engine.interrupt("sampleGap");

  expect(engine.getState()).toEqual({ phase: "armed", isStartConditionMet: false });
});

describe.each(["disconnect", "sampleGap", "background"] as const)("interrupt(%s)", (reason) => {
  test("aborts a running run", () => {
    const engine = createEngineWithSamples(listSamplesUntil(5000));

    engine.interrupt(reason);

    expect(engine.getState()).toMatchObject({ result: { abortReason: reason, durationMs: 1970 } });
  });

  test("completes a finalizing run", () => {
    const engine = createEngineWithSamples(listSamplesUntil(8600));

    engine.interrupt(reason);

    expect(engine.getState()).toMatchObject({ result: { status: "complete", durationMs: 5556 } });
  });
});

test("ignores input once finished", () => {
  const engine = createEngineWithSamples(createRampSamples());
  const finishedState = engine.getState();

  engine.addSample({ timeMs: 60_000, speedMps: 0 });
  engine.interrupt("disconnect");

  expect(engine.getState()).toBe(finishedState);
});

test("times a launch after an hour armed", () => {
  const hourMs = 3_600_000;
  const parked = createSamples(new Array(hourMs / 100).fill(0), 100);
  const launch = createRampSamples().map((sample) => ({
    ...sample,
    timeMs: sample.timeMs + hourMs,
  }));

  const engine = createEngineWithSamples([...parked, ...launch]);

  expect(engine.getState()).toMatchObject({ result: { durationMs: 5556 } });
});
