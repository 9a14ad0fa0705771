import { XMLParser, XMLValidator } from "fast-xml-parser";
import {
  createRunWithoutPositions,
  createTestRun,
  exportRecords,
} from "../../../test/support/file-fixtures";

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  parseTagValue: false,
  isArray: (name) => name === "trk" || name === "trkpt",
});

async function exportGpx(records: Parameters<typeof exportRecords>[1]) {
  const { text } = await exportRecords("gpx", records);
  expect(XMLValidator.validate(text)).toBe(true);
  return parser.parse(text).gpx;
}

test("declares GPX 1.1 and the speed extension", async () => {
  expect(await exportGpx([createTestRun()])).toMatchObject({
    version: "1.1",
    creator: "Splitline",
    xmlns: "http://www.topografix.com/GPX/1/1",
    "xmlns:gpxtpx": "http://www.garmin.com/xmlschemas/TrackPointExtension/v2",
  });
});

test("writes a track point's values in schema order", async () => {
  const record = createTestRun();
  Object.assign(record.samples[1], { altitudeM: -3.25, satelliteCount: 12, headingDeg: 84.4 });

  const point = (await exportGpx([record])).trk[0].trkseg.trkpt[1];

  expect(Object.entries(point)).toEqual([
    ["ele", "-3.25"],
    ["time", "2027-01-10T14:32:00.100Z"],
    ["sat", "12"],
    [
      "extensions",
      { "gpxtpx:TrackPointExtension": { "gpxtpx:speed": "0.5", "gpxtpx:course": "84.4" } },
    ],
    ["lat", "48.11731"],
    ["lon", "11.5167"],
  ]);
});

test("omits samples without a position", async () => {
  const record = createTestRun();
  record.samples[3].lat = null;

  const { trk } = await exportGpx([record]);

  expect(trk[0].trkseg.trkpt).toHaveLength(record.samples.length - 1);
});

test("orders track points by time and omits repeated times", async () => {
  const record = createTestRun({ durationMs: 300 });
  [200, -100, 200, 300].forEach((tMs, index) => (record.samples[index].tMs = tMs));

  const { trk } = await exportGpx([record]);

  expect(trk[0].trkseg.trkpt.map((point: { time: string }) => point.time)).toEqual([
    "2027-01-10T14:31:59.900Z",
    "2027-01-10T14:32:00.200Z",
    "2027-01-10T14:32:00.300Z",
  ]);
});

test("writes one track for each run with positions", async () => {
  const records = [createTestRun(), createRunWithoutPositions(), createTestRun({ name: "Wet" })];

  const { trk } = await exportGpx(records);

  expect(trk.map((track: { name: string }) => track.name)).toEqual([
    "Track car, 0–100 km/h: 5.556 s",
    "Wet",
  ]);
});

test("keeps markup and emoji in a name as text", async () => {
  const name = `</name><a b="c"> &amp; ]]> 🏁`;

  expect((await exportGpx([createTestRun({ name })])).trk[0].name).toBe(name);
});

test("removes characters that XML cannot represent", async () => {
  const record = createTestRun({ note: "a\u0001b\u001Bc\uFFFFd\ne" });

  expect((await exportGpx([record])).trk[0].cmt).toBe("abcd\ne");
});
