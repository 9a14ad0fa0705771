import type { SourceKind, SpeedSample } from "@/timing/types";
import type { Unsubscribe } from "./device/system";

export interface SpeedSourceListener {
  onSample(sample: SpeedSample): void;
  onDisconnect(): void;
}

/** Phone GPS or one connected sensor. Any number of listeners can subscribe. */
export interface SpeedSource {
  kind: SourceKind;
  subscribe(listener: SpeedSourceListener): Unsubscribe;
}
