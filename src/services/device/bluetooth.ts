import type { Unsubscribe } from "./system";

export type BluetoothState = "unknown" | "unsupported" | "denied" | "off" | "on";

export interface Advertisement {
  bleId: string;
  name: string | null;
  rssiDbm: number | null;
}

/** Android 11 and older cannot scan without the location permission and location services. */
export type ScanFailure = "locationDenied" | "locationOff" | "scanFailed";

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has stopped. */
  onFailure(cause: ScanFailure): void;
}

export type LinkFailure = "unreachable" | "noSerialService" | "linkLost";

export interface SerialLinkListener {
  onOpen(): void;
  onData(bytes: Uint8Array): void;
  /** Called at most once, when the link fails to open or is lost. Never called after `close()`. */
  onClose(cause: LinkFailure): void;
}

/** A byte stream over one notifying and one writable BLE characteristic. */
export interface SerialLink {
  /** At most MTU − 3 once the link is open. */
  getMaxWriteSize(): number;
  /** Writes at most `getMaxWriteSize()` bytes. Rejects unless the link is open and writable. */
  write(bytes: Uint8Array): Promise<void>;
  /** Cancels the connection attempt or disconnects. */
  close(): void;
}

/**
 * The phone's Bluetooth LE radio. The first call to any method shows the iOS permission prompt.
 * Listeners are always called asynchronously.
 */
export interface SensorSource {
  /** Shows the system prompt, if still allowed. Never rejects: `watchState` reports the outcome. */
  requestPermission(): Promise<void>;
  /** Reports the current state, then each change. */
  watchState(onState: (state: BluetoothState) => void): Unsubscribe;
  scan(listener: ScanListener): Unsubscribe;
  connect(bleId: string, listener: SerialLinkListener): SerialLink;
}
