import type { SourceKind } from "./types";

export const MAX_RUN_DURATION_MS = 10 * 60 * 1000;

const SAMPLE_GAP_LIMIT_MS = 1000;
/** Phone fixes nominally 1 s apart often arrive 1001-1030 ms apart. A missing fix still aborts. */
const PHONE_JITTER_TOLERANCE_MS = 500;

/** Returns the longest interval between two valid samples that does not abort a run. */
export function getSampleGapLimitMs(source: SourceKind): number {
  return SAMPLE_GAP_LIMIT_MS + (source === "internal" ? PHONE_JITTER_TOLERANCE_MS : 0);
}
