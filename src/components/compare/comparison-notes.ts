import type { RunWithTrace } from "@/database/queries/run-traces";
import { isSameRange } from "@/timing/speed-range";
import type { RunComparison } from "./build-comparison";

export type ComparisonNote =
  "sharedRange" | "withinUncertainty" | "rollout" | "sources" | "aborted" | "flagged";

export function hasMixedValues(
  { entries }: RunComparison,
  field: keyof Pick<RunWithTrace, "direction" | "rolloutFt" | "source" | "vehicleId">,
): boolean {
  return entries.some(({ run }) => run[field] !== entries[0].run[field]);
}

export function hasMixedRanges({ entries }: RunComparison): boolean {
  return entries.some(({ run }) => !isSameRange(run, entries[0].run));
}

/** Returns the caveats that apply to the comparison, most important first. */
export function listComparisonNotes(comparison: RunComparison): ComparisonNote[] {
  const { sharedRange, entries } = comparison;
  const conditions: [ComparisonNote, boolean][] = [
    ["sharedRange", sharedRange !== null && hasMixedRanges(comparison)],
    ["withinUncertainty", entries.some(({ delta }) => delta?.isWithinUncertainty)],
    // Rollout only moves the start of the clock, so it has no effect between two nonzero speeds.
    ["rollout", sharedRange?.fromSpeed === 0 && hasMixedValues(comparison, "rolloutFt")],
    ["sources", sharedRange !== null && hasMixedValues(comparison, "source")],
    ["aborted", entries.some(({ run }) => run.status === "aborted")],
    ["flagged", entries.some(({ run }) => run.qualityFlags.length > 0)],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([note]) => note);
}
