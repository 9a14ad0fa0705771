import type { Series } from "@/components/charts/chart-series";
import type { Run } from "@/database/schema";

export type SeriesStyle = Pick<Series, "tone" | "dashes">;

/** Line caps are round, so a dash of length 0.5 is a dot. */
const SERIES_STYLES: SeriesStyle[] = [
  { tone: "series" },
  { tone: "accent", dashes: [7, 5] },
  { tone: "braking", dashes: [0.5, 4.5] },
  { tone: "warning", dashes: [10, 5, 0.5, 5] },
];

/** Assigns styles by date, so that they survive a change of baseline and match the shared image. */
export function getSeriesStyle(run: Run, runs: readonly Run[]): SeriesStyle {
  const olderRuns = runs.filter((other) => other.startedAt + other.id < run.startedAt + run.id);
  return SERIES_STYLES[olderRuns.length];
}
