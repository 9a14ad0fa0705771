import type { AccelerometerSample, SpeedSample } from "@/timing/types";
import type { Unsubscribe } from "./system";

export type LocationAccess = "undetermined" | "denied" | "approximate" | "servicesOff" | "granted";

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt, if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** A fix's `timeMs` is its epoch timestamp. Fixes without a speed are not reported. */
  watchFixes(onFix: (fix: SpeedSample) => void, onError: () => void): Unsubscribe;
}

export interface Accelerometer {
  /** Reports at 100 Hz with epoch timestamps. A phone without the sensor reports nothing. */
  watchSamples(onSample: (sample: AccelerometerSample) => void): Unsubscribe;
}
