import type { Sample } from "@/database/schema";
import { convertFromMps } from "@/timing/units";
import {
  formatResult,
  listChronologicalSamples,
  type ExportedRun,
  type Timed,
} from "./exported-run";

const CHANNELS = [
  "satellites",
  "time",
  "latitude",
  "longitude",
  "velocity kmh",
  "heading",
  "height",
];
const COLUMN_NAMES = "sats time lat long velocity heading height";
const TIME_RESOLUTION_MS = 10;
const MINUTES_PER_DEGREE = 60;
/** The two high bits of the satellite count are flags: brake trigger and differential fix. */
const MAX_SATELLITE_COUNT = 63;
const DIFFERENTIAL_FLAG = 128;

function formatUnsigned(value: number, width: number, fractionDigits: number): string {
  return Math.abs(value).toFixed(fractionDigits).padStart(width, "0");
}

function formatSigned(value: number, width: number, fractionDigits: number): string {
  return (value < 0 ? "-" : "+") + formatUnsigned(value, width, fractionDigits);
}

function formatDataRow(sample: Timed<Sample>, satelliteFlags: number): string {
  const satelliteCount = Math.min(sample.satelliteCount ?? 0, MAX_SATELLITE_COUNT);
  return [
    formatUnsigned(satelliteCount + satelliteFlags, 3, 0),
    // HHMMSS.SS in UTC.
    new Date(sample.epochMs).toISOString().slice(11, 22).replace(/:/g, ""),
    formatSigned((sample.lat ?? 0) * MINUTES_PER_DEGREE, 11, 5),
    // West is positive in VBO.
    formatSigned((sample.lon ?? 0) * -MINUTES_PER_DEGREE, 11, 5),
    formatUnsigned(convertFromMps(sample.speedMps, "kmh"), 7, 3),
    formatUnsigned(sample.headingDeg ?? 0, 6, 2),
    formatSigned(sample.altitudeM ?? 0, 8, 2),
  ].join(" ");
}

/** Returns one line without square brackets, so that no reader finds a section name in it. */
function formatComment(label: string, text: string): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, " ").trim();
  return `${label}: ${line.replace(/\[/g, "(").replace(/]/g, ")")}`;
}

export function formatVbo({ run, vehicle, samples }: ExportedRun): string {
  const [year, month, day, time] = run.startedAt.slice(0, 19).split(/[-T]/);
  const isDifferential = run.fixType === "float" || run.fixType === "fixed";
  const comments = [
    "Exported by Splitline",
    formatComment("Vehicle", vehicle.name),
    // The only non-ASCII characters in the file are then the user's own.
    formatComment("Result", formatResult(run).replace("–", "-")),
    run.name && formatComment("Name", run.name),
    run.note && formatComment("Note", run.note),
  ].filter(Boolean);
  const rows = listChronologicalSamples(run, samples, TIME_RESOLUTION_MS)
    .filter((sample) => sample.speedMps >= 0)
    .map((sample) => formatDataRow(sample, isDifferential ? DIFFERENTIAL_FLAG : 0));
  const sections = [
    // Data rows have no date, so readers take it from this line.
    [`File created on ${day}/${month}/${year} at ${time}`],
    ["[header]", ...CHANNELS],
    ["[comments]", ...comments],
    ["[column names]", COLUMN_NAMES],
    ["[data]", ...rows],
  ];
  return sections.map((lines) => `${lines.join("\r\n")}\r\n`).join("\r\n");
}
