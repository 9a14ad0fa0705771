import type { TFunction } from "i18next";
import type { Run } from "@/database/schema";
import { MISSING_VALUE, type Formatter } from "@/i18n/formatter";
import type { ColorToken } from "@/theme/tokens";
import type { SpeedRange } from "@/timing/speed-range";
import type { ComparisonEntry, RunComparison } from "./build-comparison";
import { listComparisonNotes } from "./comparison-notes";

export function getRunTitle(run: Run, formatter: Formatter): string {
  return run.name ?? formatter.formatDayAndTime(run.startedAt);
}

export function formatSharedRange(
  { sharedRange }: RunComparison,
  formatter: Formatter,
  t: TFunction,
): string {
  return sharedRange ? formatter.formatRange(sharedRange) : t("compare.mixedRanges");
}

export function formatSplitRange({ fromSpeed, toSpeed }: SpeedRange, formatter: Formatter): string {
  return `${formatter.formatInput(fromSpeed)}–${formatter.formatInput(toSpeed)}`;
}

export function formatResultTime({ result }: ComparisonEntry, formatter: Formatter): string {
  return result
    ? formatter.formatQuantity(formatter.getDuration(result.durationMs))
    : MISSING_VALUE;
}

export interface DeltaDescription {
  text: string;
  tone: ColorToken;
}

/** Returns the text of the delta column, or null if the entry has nothing to show there. */
export function describeDelta(
  { delta, isBaseline, run }: ComparisonEntry,
  formatter: Formatter,
  t: TFunction,
): DeltaDescription | null {
  if (isBaseline) return { text: t("compare.baseline"), tone: "label" };
  if (!delta) {
    return run.status === "aborted" ? { text: t("run.aborted"), tone: "destructive" } : null;
  }
  const text = formatter.formatQuantity(formatter.getDurationDelta(delta.durationMs));
  if (delta.isWithinUncertainty) return { text: `≈ ${text}`, tone: "secondary" };
  if (delta.durationMs === 0) return { text, tone: "secondary" };
  return { text, tone: delta.durationMs < 0 ? "accent" : "destructive" };
}

/** A distance has no stored uncertainty, so its delta is not colored as better or worse. */
export function describeDistanceDelta(
  { delta }: ComparisonEntry,
  formatter: Formatter,
): DeltaDescription | null {
  if (!delta) return null;
  const distance = formatter.formatQuantity(formatter.getDistance(delta.distanceM));
  return { text: delta.distanceM > 0 ? `+${distance}` : distance, tone: "secondary" };
}

export function listNoteMessages(
  comparison: RunComparison,
  formatter: Formatter,
  t: TFunction,
): string[] {
  const range = formatSharedRange(comparison, formatter, t);
  return listComparisonNotes(comparison).map((note) => t(`compare.notes.${note}`, { range }));
}
