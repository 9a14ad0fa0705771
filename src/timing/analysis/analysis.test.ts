import {
  createBrakingSamples,
  createConfig,
  createRampSamples,
  removeSamples,
} from "../../../test/support/timing-samples";
import { getGCurve } from "../g-curve";
import { replaySamples } from "../replay-samples";
import type { SpeedRange } from "../speed-range";
import type { RunConfig, RunResult, SpeedSample } from "../types";
import {
  getSharedRange,
  getTimeDifferenceCurve,
  isDifferenceWithinUncertainty,
} from "./comparison";
import { getMfddMps2 } from "./mfdd";
import { getRolloutTimes } from "./rollout-times";
import { getRoadSlope } from "./slope";
import { getSplits, listSplitSpeeds } from "./splits";
import { getSubrangeMetrics } from "./subrange";
import { getTimeAtSpeedMs } from "./time-at-speed";

function createRun(samples: SpeedSample[], config: RunConfig): RunResult & { range: SpeedRange } {
  return { ...replaySamples(samples, config)[0], range: config.range };
}

function createRange(fromSpeed: number, toSpeed: number): SpeedRange {
  return { fromSpeed, toSpeed, unit: "kmh" };
}

const launch = createRun(createRampSamples(), createConfig(0, 100));
const rolloutLaunch = createRun(createRampSamples(), createConfig(0, 100, { rolloutFt: 1 }));
const abortedLaunch = createRun(
  removeSamples(createRampSamples(), { fromMs: 6000 }),
  createConfig(0, 100),
);
const braking = createRun(createBrakingSamples(), createConfig(100, 0));

describe("getTimeAtSpeedMs", () => {
  test("interpolates a crossing", () => {
    expect(getTimeAtSpeedMs(launch.trace, launch.range, 10)).toBeCloseTo(2000);
  });

  test.each([launch, rolloutLaunch, braking])(
    "maps the ends of range $range to 0 and durationMs",
    ({ trace, range, durationMs }) => {
      const timesMs = [range.fromSpeed, range.toSpeed].map((speedKmh) =>
        getTimeAtSpeedMs(trace, range, speedKmh / 3.6),
      );

      expect(timesMs).toEqual([0, durationMs]);
    },
  );

  test("returns null outside the range", () => {
    expect(getTimeAtSpeedMs(braking.trace, braking.range, 30)).toBeNull();
  });

  test("returns null for a speed that an aborted run did not reach", () => {
    expect(getTimeAtSpeedMs(abortedLaunch.trace, abortedLaunch.range, 20)).toBeNull();
  });
});

describe("getSubrangeMetrics", () => {
  test("measures between two times in either order", () => {
    expect(getSubrangeMetrics(launch.trace, 4000, 2000)).toEqual({
      durationMs: 2000,
      distanceM: expect.closeTo(30),
      averageG: expect.closeTo(0.51),
    });
  });

  test.each([launch, rolloutLaunch, braking])(
    "equals the headline result at both ends of range $range",
    ({ trace, durationMs, distanceM }) => {
      expect(getSubrangeMetrics(trace, 0, durationMs)).toMatchObject({ durationMs, distanceM });
    },
  );

  test("is zero for equal times", () => {
    expect(getSubrangeMetrics(launch.trace, 970, 970)).toEqual({
      durationMs: 0,
      distanceM: 0,
      averageG: 0,
    });
  });
});

describe("splits", () => {
  test.each<[SpeedRange, number[]]>([
    [createRange(0, 100), [20, 40, 60, 80, 100]],
    [createRange(50, 90), [60, 80, 90]],
    [createRange(60, 0), [40, 20, 0]],
    [{ fromSpeed: 30, toSpeed: 60, unit: "mph" }, [40, 50, 60]],
  ])("range %j splits at %j", (range, expectedSpeeds) => {
    expect(listSplitSpeeds(range)).toEqual(expectedSpeeds);
  });

  test("gives cumulative time, interval time and distance", () => {
    expect(getSplits(launch.trace, launch.range)[1]).toEqual({
      speed: 40,
      tMs: expect.closeTo(2222, 0),
      intervalMs: expect.closeTo(1111, 0),
      distanceM: expect.closeTo(12.35, 1),
    });
  });

  test("lists only the speeds that an aborted run reached", () => {
    expect(getSplits(abortedLaunch.trace, abortedLaunch.range)).toMatchObject([
      { speed: 20 },
      { speed: 40 },
    ]);
  });
});

test("the g curve of a braking run is negative and peaks at peakG", () => {
  expect(Math.min(...getGCurve(braking.trace).map(({ g }) => g))).toBe(-braking.peakG);
});

describe("getMfddMps2", () => {
  test("equals a constant deceleration", () => {
    expect(getMfddMps2(braking.trace, braking.range)).toBeCloseTo(8);
  });

  test.each([launch, createRun(createBrakingSamples(), createConfig(100, 50))])(
    "is null for range $range",
    ({ trace, range }) => {
      expect(getMfddMps2(trace, range)).toBeNull();
    },
  );
});

describe("getRolloutTimes", () => {
  test.each([launch, rolloutLaunch])(
    "gives both times when rolloutFt is $rolloutFt",
    ({ trace, range }) => {
      expect(getRolloutTimes(trace, range)).toEqual({
        withoutRolloutMs: expect.closeTo(5556, -0.5),
        withRolloutMs: expect.closeTo(5206, -0.5),
      });
    },
  );

  test("is null without a standing start", () => {
    expect(getRolloutTimes(braking.trace, braking.range)).toBeNull();
  });
});

describe("getRoadSlope", () => {
  function getSlope(
    percent: number,
    verticalAccuracyCm: number | null,
  ): ReturnType<typeof getRoadSlope> {
    const samples = launch.trace.map(({ tMs }) => {
      const distanceM = 2.5 * (tMs / 1000) ** 2;
      return { tMs, altitudeM: 500 + (distanceM * percent) / 100, verticalAccuracyCm };
    });
    return getRoadSlope(launch.trace, samples);
  }

  test.each([
    [2, false],
    [-0.9, false],
    [-1.1, true],
  ])("a slope of %d percent has isDownhill %s", (percent, isDownhill) => {
    expect(getSlope(percent, 5)).toEqual({ percent: expect.closeTo(percent), isDownhill });
  });

  test.each([300, null])("is null when verticalAccuracyCm is %s", (verticalAccuracyCm) => {
    expect(getSlope(2, verticalAccuracyCm)).toBeNull();
  });
});

describe("comparison", () => {
  test.each([
    [createRange(0, 100), createRange(80, 120), createRange(80, 100)],
    [createRange(100, 0), createRange(120, 50), createRange(100, 50)],
    [createRange(0, 100), createRange(100, 200), null],
    [createRange(0, 100), createRange(100, 0), null],
  ])("%j and %j share %j", (first, second, expectedRange) => {
    expect(getSharedRange([first, second])).toEqual(expectedRange);
  });

  test("converts the shared range to the unit of the first", () => {
    const sharedRange = getSharedRange([
      createRange(0, 100),
      { fromSpeed: 0, toSpeed: 60, unit: "mph" },
    ]);

    expect(sharedRange).toEqual(createRange(0, expect.closeTo(96.56)));
  });

  test("the time difference grows from 0 at the start of the shared range", () => {
    const slower = createRun(createRampSamples({ accelerationMps2: 4 }), createConfig(28, 120));

    const curve = getTimeDifferenceCurve(slower, launch, createRange(28, 100));

    expect([curve[0].differenceMs, curve.at(-1)?.differenceMs]).toEqual([
      0,
      expect.closeTo(1000, -0.5),
    ]);
  });

  test.each([
    [5050, 40, true],
    [5051, 40, false],
    [5000, null, false],
  ])(
    "5000 ± 30 ms against %i ± %s ms is within uncertainty: %s",
    (durationMs, uncertaintyMs, expected) => {
      const baseline = { durationMs: 5000, uncertaintyMs: 30 };

      expect(isDifferenceWithinUncertainty(baseline, { durationMs, uncertaintyMs })).toBe(expected);
    },
  );
});
