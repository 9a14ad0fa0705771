import type { FixType } from "@/timing/types";

export interface FixStatus {
  fixType: FixType;
  satelliteCount?: number;
  accuracyCm?: number;
  /** True when `accuracyCm` is derived from HDOP or the fix type instead of reported. */
  isAccuracyEstimated?: boolean;
}

export interface ReceiverStatus extends FixStatus {
  correctionAgeS?: number;
  /** The latest GGA sentence that had a fix, from "$" to the checksum, without CR LF. */
  ggaSentence?: string;
}
