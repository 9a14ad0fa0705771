import type { Clock } from "@/services/device/system";

/** What a simulated sensor measures. */
export interface FakeVehicle {
  clock: Clock;
  /** The true speed at a time on the clock's monotonic scale. */
  getSpeedMps(monotonicMs: number): number;
  isNoiseEnabled: boolean;
  isIgnitionOn(): boolean;
}

/** The device's side of one connection. */
export interface FakePeripheral {
  handleWrite(bytes: Uint8Array): void;
  stop(): void;
}

export type StartFakePeripheral = (
  vehicle: FakeVehicle,
  sendBytes: (bytes: Uint8Array) => void,
) => FakePeripheral;
