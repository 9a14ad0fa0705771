import type { Clock } from "@/services/device/system";
import type { Motion } from "../simulator/drive";

/** What a simulated sensor measures. Its motion is a function of epoch time. */
export interface FakeVehicle extends Motion {
  clock: Clock;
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
