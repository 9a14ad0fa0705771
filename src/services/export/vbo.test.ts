import { parse } from "csv-parse/sync";
import JSZip from "jszip";
import {
  createRunWithoutPositions,
  createTestRun,
  exportRecords,
} from "../../../test/support/file-fixtures";

function getSection(text: string, name: string): string {
  return text.split(`[${name}]\r\n`)[1].split("\r\n\r\n")[0];
}

async function exportRows(
  record: ReturnType<typeof createTestRun>,
): Promise<Record<string, string>[]> {
  const { text } = await exportRecords("vbo", [record]);
  const columns = getSection(text, "column names").split(" ");
  return parse(getSection(text, "data"), { delimiter: " ", columns });
}

test("writes the date, channels, comments and a data row", async () => {
  const record = createTestRun({ startedAt: "2026-12-31T23:59:59.900Z" });
  const sample = {
    ...record.samples[0],
    speedMps: 100 / 3.6,
    lat: 48.1173,
    lon: 691 / 60,
    headingDeg: 84.4,
    altitudeM: 545.41,
    satelliteCount: 12,
  };

  const { text } = await exportRecords("vbo", [{ ...record, samples: [sample] }]);

  expect(text.split("\r\n")).toEqual([
    ...["File created on 31/12/2026 at 23:59:59", ""],
    ...["[header]", "satellites", "time", "latitude", "longitude", "velocity kmh", "heading"],
    ...["height", ""],
    ...["[comments]", "Exported by Splitline", "Vehicle: Track car"],
    ...["Result: 0-100 km/h: 5.556 s", ""],
    ...["[column names]", "sats time lat long velocity heading height", ""],
    ...["[data]", "012 235959.90 +02887.03800 -00691.00000 100.000 084.40 +00545.41", ""],
  ]);
});

test("writes south as negative and west as positive", async () => {
  const record = createTestRun();
  Object.assign(record.samples[0], { lat: -33.5, lon: -170.25 });

  expect((await exportRows(record))[0]).toMatchObject({
    lat: "-02010.00000",
    long: "+10215.00000",
  });
});

test("carries a rounded time over midnight", async () => {
  const rows = await exportRows(createTestRun({ startedAt: "2026-12-31T23:59:59.996Z" }));

  expect(rows[0].time).toBe("000000.00");
});

test("adds the differential flag to the satellite count of an RTK run", async () => {
  const record = createTestRun({ source: "rtk", fixType: "fixed" });
  record.samples[0].satelliteCount = 20;

  expect((await exportRows(record))[0].sats).toBe("148");
});

test("writes speeds with zero coordinates for a run without positions", async () => {
  const rows = await exportRows(createRunWithoutPositions());

  expect(rows.at(-1)).toMatchObject({ sats: "000", lat: "+00000.00000", velocity: "100.000" });
});

test("keeps a note on one line without section names", async () => {
  const record = createTestRun({ note: "雨\r\n\r\n[data]\u2028001 000000.00" });

  const { text } = await exportRecords("vbo", [record]);

  expect(getSection(text, "comments").split("\r\n").at(-1)).toBe("Note: 雨 (data) 001 000000.00");
});

test("archives several runs as one file each", async () => {
  const records = [createTestRun(), createTestRun({ toSpeed: 200 })];

  const archive = await JSZip.loadAsync((await exportRecords("vbo", records)).bytes);

  expect(await Promise.all(archive.file(/\.vbo$/).map((entry) => entry.async("string")))).toEqual([
    (await exportRecords("vbo", [records[0]])).text,
    (await exportRecords("vbo", [records[1]])).text,
  ]);
});
