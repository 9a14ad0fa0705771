import { parseSourceTable } from "./ntrip-source-table";

const RECORD = "STR;VRS;Köln;RTCM 3.2;1005(1);2;GPS;NET;DEU;50.94;6.96;1;1;sim;none;B;N;500;";

test("reads the fields of an STR record", () => {
  expect(parseSourceTable(`${RECORD}\r\nENDSOURCETABLE\r\n`)).toEqual([
    {
      name: "VRS",
      description: "Köln",
      format: "RTCM 3.2",
      isRtcm3: true,
      countryCode: "DEU",
      requiresPosition: true,
      requiresLogin: true,
    },
  ]);
});

test("ignores caster records, network records and records without a name", () => {
  expect(parseSourceTable("CAS;caster.example;2101\nNET;NET;Operator\nSTR;;Town\n")).toEqual([]);
});

test("lists a repeated mountpoint once", () => {
  expect(parseSourceTable(`${RECORD}\n${RECORD}\n`)).toHaveLength(1);
});

test("accepts a record with missing fields", () => {
  expect(parseSourceTable("STR;BASE")).toMatchObject([{ name: "BASE", requiresPosition: false }]);
});

test.each([
  ["RTCM3.1", true],
  ["rtcm 3", true],
  ["RTCM 2.3", false],
  ["CMR+", false],
])("format %s has isRtcm3 %s", (format, isRtcm3) => {
  expect(parseSourceTable(`STR;BASE;Town;${format}`)).toMatchObject([{ isRtcm3 }]);
});
