import type { Series } from "@/components/charts/chart-series";

export type SeriesStyle = Pick<Series, "tone" | "dashes">;

/** Line caps are round, so a dash of length 0.5 is a dot. */
const SERIES_STYLES: SeriesStyle[] = [
  { tone: "series" },
  { tone: "accent", dashes: [7, 5] },
  { tone: "braking", dashes: [0.5, 4.5] },
  { tone: "warning", dashes: [10, 5, 0.5, 5] },
];

/** The id of the run that uses each series style, or null where a style is unused. */
export type StyleSlots = readonly (string | null)[];

/** Keeps each of `runIds` in its slot of `previousSlots`, and gives a new run the first free one. */
export function assignStyleSlots(runIds: string[], previousSlots: StyleSlots = []): StyleSlots {
  const slots = SERIES_STYLES.map(
    (_, index) => runIds.find((runId) => runId === previousSlots[index]) ?? null,
  );
  for (const runId of runIds) {
    if (!slots.includes(runId)) slots[slots.indexOf(null)] = runId;
  }
  return slots;
}

export function getSeriesStyle(runId: string, slots: StyleSlots): SeriesStyle {
  return SERIES_STYLES[slots.indexOf(runId)];
}
