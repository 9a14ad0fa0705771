import type { RunWithTrace } from "@/database/queries/run-traces";
import { roundDurationMs } from "@/i18n/formatter";
import { getSharedRange, isDifferenceWithinUncertainty } from "@/timing/analysis/comparison";
import { getTimeAtSpeedMs } from "@/timing/analysis/time-at-speed";
import { isSameRange, type SpeedRange } from "@/timing/speed-range";
import { getDistanceM } from "@/timing/trace";
import { convertToMps } from "@/timing/units";
import {
  assignStyleSlots,
  getSeriesStyle,
  type SeriesStyle,
  type StyleSlots,
} from "./series-styles";

export interface Segment {
  /** Rounded as it is displayed, so a delta equals the difference of the times on screen. */
  durationMs: number;
  distanceM: number;
}

interface Delta extends Segment {
  isWithinUncertainty: boolean;
}

export interface ComparisonEntry {
  run: RunWithTrace;
  style: SeriesStyle;
  /** The shared range, or the run's own if there is none. */
  range: SpeedRange;
  /** Null if the run was aborted before the end of `range`. */
  result: Segment | null;
  /** Null unless `range` is the whole run, which is what the stored uncertainty describes. */
  uncertaintyMs: number | null;
  isBaseline: boolean;
  /** Null for the baseline, and wherever one of the two results is missing. */
  delta: Delta | null;
}

export interface RunComparison {
  sharedRange: SpeedRange | null;
  entries: ComparisonEntry[];
}

/** Returns the times at which `run` entered and left `range`, each null if it was not reached. */
export function getCrossingTimesMs(
  run: RunWithTrace,
  { fromSpeed, toSpeed, unit }: SpeedRange,
): [startMs: number | null, endMs: number | null] {
  return [
    getTimeAtSpeedMs(run.trace, run, convertToMps(fromSpeed, unit)),
    getTimeAtSpeedMs(run.trace, run, convertToMps(toSpeed, unit)),
  ];
}

export function measureSegment(run: RunWithTrace, range: SpeedRange): Segment | null {
  const [startMs, endMs] = getCrossingTimesMs(run, range);
  if (startMs === null || endMs === null) return null;
  return {
    durationMs: roundDurationMs(endMs - startMs),
    distanceM: getDistanceM(run.trace, startMs, endMs),
  };
}

function measureDelta(run: RunWithTrace, baseline: RunWithTrace, range: SpeedRange): Delta | null {
  const [result, baselineResult] = [measureSegment(run, range), measureSegment(baseline, range)];
  if (!result || !baselineResult) return null;
  return {
    durationMs: result.durationMs - baselineResult.durationMs,
    distanceM: result.distanceM - baselineResult.distanceM,
    // For a part of a run, the uncertainty of the whole run is the best available estimate.
    isWithinUncertainty: isDifferenceWithinUncertainty(
      { durationMs: result.durationMs, uncertaintyMs: run.uncertaintyMs },
      { durationMs: baselineResult.durationMs, uncertaintyMs: baseline.uncertaintyMs },
    ),
  };
}

/** Compares one to four `runs` over the speeds that they share. The first is the baseline. */
export function buildComparison(
  runs: readonly RunWithTrace[],
  styleSlots: StyleSlots = assignStyleSlots(runs.map(({ id }) => id)),
): RunComparison {
  const [baseline] = runs;
  const sharedRange = getSharedRange(runs);
  const entries = runs.map((run): ComparisonEntry => {
    const range = sharedRange ?? run;
    const isBaseline = run === baseline;
    return {
      run,
      style: getSeriesStyle(run.id, styleSlots),
      range,
      result: measureSegment(run, range),
      uncertaintyMs: isSameRange(run, range) ? run.uncertaintyMs : null,
      isBaseline,
      delta: sharedRange && !isBaseline ? measureDelta(run, baseline, sharedRange) : null,
    };
  });
  return { sharedRange, entries };
}
