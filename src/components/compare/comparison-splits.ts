import { min } from "d3-array";
import { listSplitSpeeds } from "@/timing/analysis/splits";
import type { SpeedRange } from "@/timing/speed-range";
import { measureSegment, type ComparisonEntry, type Segment } from "./build-comparison";

export interface SplitCell {
  entry: ComparisonEntry;
  /** Null if the run was aborted before the end of the split. */
  segment: Segment | null;
  isFastest: boolean;
}

export interface SplitRow {
  range: SpeedRange;
  cells: SplitCell[];
}

/** Returns at most `maxCount` evenly spaced items, always including the last. */
export function downsampleSplits<Item>(items: Item[], maxCount: number): Item[] {
  const stride = Math.max(1, Math.ceil(items.length / maxCount));
  return items.filter((_, index) => (index + 1) % stride === 0 || index === items.length - 1);
}

function listSplitCells(entries: ComparisonEntry[], range: SpeedRange): SplitCell[] {
  const segments = entries.map(({ run }) => measureSegment(run, range));
  const fastestMs = min(segments, (segment) => segment?.durationMs);
  const hasSlowerRun = segments.some((segment) => segment && segment.durationMs !== fastestMs);
  return segments.map((segment, index) => ({
    entry: entries[index],
    segment,
    isFastest: hasSlowerRun && segment?.durationMs === fastestMs,
  }));
}

/** Measures each run between consecutive round speeds of `sharedRange`. */
export function listSplitRows(
  entries: ComparisonEntry[],
  sharedRange: SpeedRange,
  maxRowCount = Infinity,
): SplitRow[] {
  const speeds = downsampleSplits(listSplitSpeeds(sharedRange), maxRowCount);
  return speeds.map((toSpeed, index) => {
    const fromSpeed = index === 0 ? sharedRange.fromSpeed : speeds[index - 1];
    const range = { fromSpeed, toSpeed, unit: sharedRange.unit };
    return { range, cells: listSplitCells(entries, range) };
  });
}
