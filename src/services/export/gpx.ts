import {
  formatResult,
  hasPosition,
  listChronologicalSamples,
  type ExportedRun,
  type PositionedSample,
  type RunWriter,
  type Timed,
} from "./exported-run";
import { formatCoordinate, formatDecimal } from "./format-decimal";
import type { AppendContent } from "./share-file";

// GPX 1.1 has no speed element; version 2 of Garmin's extension provides one.
const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Splitline" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
`;

/** The complement of XML 1.0's Char production. No character reference can represent these. */
const ILLEGAL_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXml(text: string): string {
  return text
    .replace(ILLEGAL_XML_CHARACTERS, "")
    .replace(/&/g, "&amp;")
    .replace(/</g, "&lt;")
    .replace(/>/g, "&gt;");
}

function formatTextElement(name: string, text: string | null): string {
  return text ? `<${name}>${escapeXml(text)}</${name}>` : "";
}

function formatNumberElement(name: string, value: number | null, fractionDigits: number): string {
  return value === null ? "" : `<${name}>${formatDecimal(value, fractionDigits)}</${name}>`;
}

/** The GPX schema fixes the order of the child elements. */
function formatTrackPoint(sample: Timed<PositionedSample>): string {
  return [
    `<trkpt lat="${formatCoordinate(sample.lat)}" lon="${formatCoordinate(sample.lon)}">`,
    formatNumberElement("ele", sample.altitudeM, 3),
    `<time>${new Date(sample.epochMs).toISOString()}</time>`,
    formatNumberElement("sat", sample.satelliteCount, 0),
    "<extensions><gpxtpx:TrackPointExtension>",
    formatNumberElement("gpxtpx:speed", sample.speedMps, 4),
    formatNumberElement("gpxtpx:course", sample.headingDeg, 2),
    "</gpxtpx:TrackPointExtension></extensions></trkpt>\n",
  ].join("");
}

function formatTrack(exportedRun: ExportedRun): string {
  const { run, vehicle } = exportedRun;
  const description = `${vehicle.name}, ${formatResult(run)}`;
  const samples = exportedRun.samples.filter(hasPosition);
  const points = listChronologicalSamples(run, samples, 1).map(formatTrackPoint);
  return [
    "<trk>",
    formatTextElement("name", run.name || description),
    formatTextElement("cmt", run.note),
    formatTextElement("desc", description),
    formatTextElement("src", run.source),
    `<trkseg>\n${points.join("")}</trkseg></trk>\n`,
  ].join("");
}

/** Writes one track per run. */
export async function createGpxWriter(append: AppendContent): Promise<RunWriter> {
  await append(GPX_START);
  return {
    writeRun: (exportedRun) => append(formatTrack(exportedRun)),
    finish: () => append("</gpx>\n"),
  };
}
