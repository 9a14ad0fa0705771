import type { Sensor } from "@/database/schema";
import type { ConsoleLine } from "@/protocols/console-line";
import type { ObdStatus } from "@/protocols/elm327-session";
import type { ReceiverStatus } from "@/protocols/receiver-status";
import type { LinkFailure, ScanFailure } from "../device/bluetooth";
import type { Unsubscribe } from "../device/system";
import type { SpeedSource } from "../speed-source";

export type SensorKind = Sensor["kind"];

/**
 * "unrecognized": the device sent neither navigation messages nor an ELM327 banner.
 * "noResponse": an OBD adapter stopped answering while its link stayed up.
 */
export type ConnectionFailure =
  LinkFailure | "bluetoothUnavailable" | "unrecognized" | "noResponse";

export interface ConsoleEntry extends ConsoleLine {
  /** Increases with each line, so it can serve as a list key. */
  id: number;
}

/** One connection of a sensor. A reconnection creates a new object. */
export interface SensorConnection {
  /** Its `kind` changes from "gnss" to "rtk" at the first float or fixed solution. */
  speedSource: SpeedSource & { kind: SensorKind };
  /** Reports the most recent lines, oldest first, a few times a second. */
  subscribeToConsole(listener: (entries: ConsoleEntry[]) => void): Unsubscribe;
  /** Writes in call order, split to the link's write size. Rejects for an OBD adapter. */
  writeCorrections(bytes: Uint8Array): Promise<void>;
  /** Returns the latest GGA sentence with a fix, without CR LF. */
  getGgaSentence(): string | null;
}

export type ConnectionState =
  /** The user disconnected the sensor. It stays so until `connect` or the next launch. */
  | { status: "disconnected" }
  | { status: "connecting"; lastFailure: ConnectionFailure | null }
  /** The next attempt follows a backoff delay, or Bluetooth becoming available. */
  | { status: "waiting"; cause: ConnectionFailure }
  | { status: "connected"; connection: SensorConnection };

export type ProtocolStatus =
  | { protocol: "obd"; obdStatus: ObdStatus }
  | ({ protocol: "gnss" } & Omit<ReceiverStatus, "ggaSentence">);

/** `sampleRateHz` is measured, and 0 while no samples arrive. */
export type SensorTelemetry = ProtocolStatus & { sampleRateHz: number };

export interface ScanResult {
  bleId: string;
  name: string;
  rssiDbm: number | null;
  /** From the name alone. Null for a name that suggests no sensor. */
  guessedKind: SensorKind | null;
}

export type ScanState =
  /** "waiting": the scan starts as soon as Bluetooth is on and permitted. */
  | { status: "idle" | "waiting" | "scanning" | "finished" }
  | { status: "failed"; cause: ScanFailure };

export type PairingFailure = ConnectionFailure | "saveFailed";

export type PairingState =
  | { status: "idle" }
  | { status: "pairing"; bleId: string }
  | { status: "failed"; bleId: string; cause: PairingFailure };
