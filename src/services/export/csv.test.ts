import { parse } from "csv-parse/sync";
import * as fc from "fast-check";
import JSZip from "jszip";
import type { Run } from "@/database/schema";
import {
  createRunWithoutPositions,
  createTestRun,
  exportRecords,
} from "../../../test/support/file-fixtures";
import { formatDecimal } from "./format-decimal";

function parseRows(text: string): Record<string, string>[] {
  return parse(text, { columns: true, bom: true });
}

async function exportArchive(records: Parameters<typeof exportRecords>[1]) {
  const archive = await JSZip.loadAsync((await exportRecords("csv", records)).bytes, {
    checkCRC32: true,
  });
  const readEntry = (name: string) => archive.files[name].async("string");
  return { archive, readEntry, summary: parseRows(await readEntry("summary.csv")) };
}

async function exportSummaryRow(overrides: Partial<Run>): Promise<Record<string, string>> {
  return (await exportArchive([createTestRun(overrides), createTestRun()])).summary[0];
}

describe("one run", () => {
  test("begins with the sample header and no byte order mark", async () => {
    const { text } = await exportRecords("csv", [createTestRun()]);

    expect(text.split("\r\n")[0]).toBe("t_ms,speed_mps,lat,lon,accuracy_cm");
  });

  test("has one row per sample with its exact time and speed", async () => {
    const record = createTestRun();

    const rows = parseRows((await exportRecords("csv", [record])).text);

    expect(rows.map((row) => [Number(row.t_ms), Number(row.speed_mps)])).toEqual(
      record.samples.map((sample) => [sample.tMs, sample.speedMps]),
    );
  });

  test("writes negative and very small values as plain numbers", async () => {
    const record = createTestRun();
    Object.assign(record.samples[0], { tMs: -2000, speedMps: 2.5e-7, lat: -33.5, lon: -4e-8 });

    const { text } = await exportRecords("csv", [record]);

    expect(text.split("\r\n")[1]).toBe("-2000,0.00000025,-33.5,-0.00000004,150");
  });

  test("leaves missing positions and accuracy empty", async () => {
    const { text } = await exportRecords("csv", [createRunWithoutPositions()]);

    expect(text.split("\r\n")[1]).toBe("0,0,,,");
  });
});

describe("several runs", () => {
  test("the archive holds the single-run file for each summary row", async () => {
    const records = [createTestRun({ durationMs: 600_000 }), createTestRun({ toSpeed: 200 })];

    const { summary, readEntry } = await exportArchive(records);

    expect(await Promise.all(summary.map((row) => readEntry(row.file)))).toEqual([
      (await exportRecords("csv", [records[0]])).text,
      (await exportRecords("csv", [records[1]])).text,
    ]);
  });

  test("runs with the same time and Japanese name get distinct entries", async () => {
    const records = [createTestRun({ name: "筑波" }), createTestRun({ name: "筑波" })];

    const { archive } = await exportArchive(records);

    expect(Object.keys(archive.files)).toEqual([
      expect.stringMatching(/_Track-car-筑波_0-100kmh\.csv$/),
      expect.stringMatching(/_Track-car-筑波_0-100kmh_2\.csv$/),
      "summary.csv",
    ]);
  });

  test("the summary states each run's result", async () => {
    expect(await exportSummaryRow({})).toMatchObject({
      started_at: "2027-01-10T14:32:00.000Z",
      vehicle: "Track car",
      from_speed: "0",
      to_speed: "100",
      unit: "kmh",
      status: "complete",
      duration_ms: "5556",
      distance_m: "77.17",
      peak_g: "0.51",
    });
  });

  test("the summary keeps commas, quotes and line breaks in a note", async () => {
    const note = 'Wet, "cold"\n2 °C';

    expect((await exportSummaryRow({ note })).note).toBe(note);
  });

  test.each(["=1+1", "+1", "-1+A1", "@SUM(A1)", " =1", "\t=1", "=1\n+2", "＝1"])(
    "the summary marks the name %j as text",
    async (name) => {
      expect((await exportSummaryRow({ name })).name).toBe(`'${name}`);
    },
  );
});

test("formatDecimal writes any measurable value without an exponent", () => {
  fc.assert(
    fc.property(fc.double({ min: -1e15, max: 1e15, noNaN: true }), (value) => {
      const text = formatDecimal(value);

      expect(text).toMatch(/^-?\d+(\.\d+)?$/);
      expect(Number(text)).toBeCloseTo(value, 19);
    }),
  );
});
