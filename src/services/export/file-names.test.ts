import * as fc from "fast-check";
import { createEntryNamer, createSelectionFileStem, type NamedRun } from "./file-names";

const RUN: NamedRun = {
  vehicleName: "Track car",
  name: null,
  startedAt: new Date(2027, 0, 10, 14, 32, 5).toISOString(),
  fromSpeed: 0,
  toSpeed: 100,
  unit: "kmh",
};

test.each([
  ["Track car", "splitline_2027-01-10_143205_Track-car_0-100kmh"],
  ["スカイライン　GT-R", "splitline_2027-01-10_143205_スカイライン-GT-R_0-100kmh"],
  ["Citroe\u0308n", "splitline_2027-01-10_143205_Citroën_0-100kmh"],
  ["../a\\b:c?", "splitline_2027-01-10_143205_a-b-c_0-100kmh"],
  ["🏎️", "splitline_2027-01-10_143205_0-100kmh"],
])("names a run of the vehicle %j", (vehicleName, expectedStem) => {
  expect(createSelectionFileStem([{ ...RUN, vehicleName }])).toBe(expectedStem);
});

test("names several runs by the newest and their count", () => {
  const olderRun = { ...RUN, startedAt: "2026-05-01T10:00:00.000Z" };

  expect(createSelectionFileStem([olderRun, RUN])).toBe("splitline_2027-01-10_143205_2-runs");
});

test("no name contains a character that file systems reserve", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary-ascii" }), (name) => {
      expect(createSelectionFileStem([{ ...RUN, name }])).toMatch(/^[\w-]+$/);
    }),
  );
});

test("a long name of 4-byte characters stays below 255 bytes", () => {
  const stem = createSelectionFileStem([{ ...RUN, vehicleName: "𠮷".repeat(200) }]);

  expect(Buffer.byteLength(`${stem}.json`)).toBeLessThan(255);
});

test("numbers entries that differ only in letter case", () => {
  const createEntryName = createEntryNamer("csv");

  expect(["wet", "WET"].map((name) => createEntryName({ ...RUN, name }))).toEqual([
    "2027-01-10_143205_Track-car-wet_0-100kmh.csv",
    "2027-01-10_143205_Track-car-WET_0-100kmh_2.csv",
  ]);
});
