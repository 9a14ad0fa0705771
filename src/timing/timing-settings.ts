import type { TimingSettings } from "./types";

export const MIN_START_THRESHOLD_KMH = 0.5;
export const MAX_START_THRESHOLD_KMH = 5;
export const MAX_SMOOTHING = 5;

export const DEFAULT_TIMING_SETTINGS: TimingSettings = {
  startThresholdKmh: 1,
  rolloutFt: 0,
  smoothing: 3,
};
