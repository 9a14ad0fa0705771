import { lightFormat } from "date-fns/lightFormat";
import type { Run } from "@/database/schema";

export interface NamedRun extends Pick<
  Run,
  "name" | "startedAt" | "fromSpeed" | "toSpeed" | "unit"
> {
  vehicleName: string;
}

/** At 4 bytes per code point, the whole name stays below the common limit of 255 bytes. */
const MAX_LABEL_CODE_POINTS = 40;

/** Formats in the phone's time zone, so that the name matches the time shown in the app. */
export function formatFileTimestamp(time: string | number): string {
  return lightFormat(new Date(time), "yyyy-MM-dd_HHmmss");
}

/** Keeps letters and digits of any script and replaces everything else with hyphens. */
function sanitizeLabel(text: string): string {
  const words = text.normalize("NFC").match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return [...words.join("-")].slice(0, MAX_LABEL_CODE_POINTS).join("").replace(/-$/, "");
}

function createRunFileStem(run: NamedRun): string {
  const label = sanitizeLabel(`${run.vehicleName} ${run.name ?? ""}`);
  const range = `${run.fromSpeed}-${run.toSpeed}${run.unit}`;
  return [formatFileTimestamp(run.startedAt), label, range].filter(Boolean).join("_");
}

/** Returns a file name without its extension. Several runs are dated by the newest. */
export function createSelectionFileStem(runs: NamedRun[]): string {
  if (runs.length === 1) return `splitline_${createRunFileStem(runs[0])}`;
  const newestEpochMs = runs.reduce((max, run) => Math.max(max, Date.parse(run.startedAt)), 0);
  return `splitline_${formatFileTimestamp(newestEpochMs)}_${runs.length}-runs`;
}

/** Returns a function that names archive entries uniquely, also on case-insensitive systems. */
export function createEntryNamer(extension: string): (run: NamedRun) => string {
  const countByStem = new Map<string, number>();
  return (run) => {
    const stem = createRunFileStem(run);
    const key = stem.toUpperCase();
    const count = (countByStem.get(key) ?? 0) + 1;
    countByStem.set(key, count);
    return count === 1 ? `${stem}.${extension}` : `${stem}_${count}.${extension}`;
  };
}
