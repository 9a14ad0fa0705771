import { unparse } from "papaparse";
import type { Run, Sample } from "@/database/schema";
import { formatCoordinate, formatDecimal } from "./format-decimal";

const SAMPLE_COLUMNS = ["t_ms", "speed_mps", "lat", "lon", "accuracy_cm"];

export function formatSamplesCsv(samples: Sample[]): string {
  const rows = samples.map(({ tMs, speedMps, lat, lon, accuracyCm }) => [
    tMs,
    // Not rounded: an OBD speed equals the target exactly, and rounding would move the crossing.
    formatDecimal(speedMps),
    lat === null ? null : formatCoordinate(lat),
    lon === null ? null : formatCoordinate(lon),
    accuracyCm === null ? null : formatDecimal(accuracyCm, 2),
  ]);
  return `${unparse([SAMPLE_COLUMNS, ...rows])}\r\n`;
}

export interface SummaryEntry {
  fileName: string;
  vehicleName: string;
  run: Run;
}

/** Excel assumes a legacy code page unless the file begins with a byte order mark. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa Parse's default pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

function createSummaryRow({ fileName, vehicleName, run }: SummaryEntry): Record<string, unknown> {
  return {
    file: fileName,
    started_at: run.startedAt,
    vehicle: vehicleName,
    name: run.name,
    from_speed: run.fromSpeed,
    to_speed: run.toSpeed,
    unit: run.unit,
    direction: run.direction,
    status: run.status,
    abort_reason: run.abortReason,
    duration_ms: run.durationMs,
    uncertainty_ms: run.uncertaintyMs,
    distance_m: formatDecimal(run.distanceM, 2),
    peak_g: formatDecimal(run.peakG, 3),
    rollout_ft: run.rolloutFt,
    smoothing: run.smoothing,
    source: run.source,
    sample_rate_hz: formatDecimal(run.sampleRateHz, 1),
    accuracy_cm: run.accuracyCm === null ? null : formatDecimal(run.accuracyCm, 2),
    fix_type: run.fixType,
    quality_flags: run.qualityFlags.join(" "),
    note: run.note,
  };
}

/** No summary figure is negative, so only the user's text can match `FORMULA_PATTERN`. */
export function formatSummaryCsv(entries: SummaryEntry[]): string {
  const csv = unparse(entries.map(createSummaryRow), { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
