import { convertToMps } from "@/timing/units";
import { getSpeedLimits, getSteppedSpeed } from "./cursor-speeds";

function createTrace(speedsKmh: number[]) {
  return speedsKmh.map((speed, index) => ({
    tMs: index * 1000,
    speedMps: convertToMps(speed, "kmh"),
  }));
}

describe("getSpeedLimits", () => {
  test("returns the whole range for a complete run", () => {
    const range = { fromSpeed: 0, toSpeed: 96.56, unit: "kmh" } as const;

    expect(getSpeedLimits(createTrace([0, 96.56]), range)).toEqual({ min: 0, max: 96.56 });
  });

  test("ends at the highest speed of an aborted acceleration run", () => {
    const range = { fromSpeed: 0, toSpeed: 100, unit: "kmh" } as const;

    expect(getSpeedLimits(createTrace([0, 60.7, 54]), range)).toEqual({ min: 0, max: 60 });
  });

  test("begins at the lowest speed of an aborted braking run", () => {
    const range = { fromSpeed: 100, toSpeed: 0, unit: "kmh" } as const;

    expect(getSpeedLimits(createTrace([100, 40.2, 47]), range)).toEqual({ min: 41, max: 100 });
  });
});

describe("getSteppedSpeed", () => {
  const limits = { min: 0, max: 62 };

  test.each([
    [40, 1, 45],
    [40, -1, 35],
    [41.3, 1, 45],
    [41.3, -1, 40],
    [60, 1, 62],
    [62, 1, null],
    [0, -1, null],
  ] as const)("steps %d with sign %d to %s", (speed, sign, expectedSpeed) => {
    expect(getSteppedSpeed(speed, sign, limits)).toBe(expectedSpeed);
  });
});
