import type { BluetoothState } from "../device/bluetooth";
import { openSensorLink, type SensorLinkOptions } from "./sensor-link";
import type { ConnectionFailure, ConnectionState, SensorKind } from "./types";

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

interface SensorSupervisorOptions extends Pick<
  SensorLinkOptions,
  "sensorSource" | "clock" | "bleId" | "knownKind" | "onTelemetry"
> {
  getBluetoothState(): BluetoothState;
  onState(state: ConnectionState): void;
  /** Called after each connection, and when a receiver is promoted to "rtk". */
  onKindConfirmed(kind: SensorKind): void;
}

export interface SensorSupervisor {
  /** Keeps the sensor connected from now on. Skips a pending backoff delay. */
  connect(): void;
  disconnect(): void;
  handleBluetoothChange(): void;
}

/** Reconnects one sensor with exponential backoff. */
export function createSensorSupervisor(options: SensorSupervisorOptions): SensorSupervisor {
  const { sensorSource, clock, bleId, onState, onTelemetry } = options;
  let knownKind = options.knownKind;
  let isEnabled = false;
  let closeLink: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function confirmKind(kind: SensorKind): void {
    knownKind = kind;
    options.onKindConfirmed(kind);
  }

  function openLink(lastFailure: ConnectionFailure | null): void {
    closeLink = openSensorLink({
      sensorSource,
      clock,
      bleId,
      knownKind,
      onTelemetry,
      onKindChange: confirmKind,
      onFailure: scheduleRetry,
      onConnect(connection, kind) {
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
        confirmKind(kind);
        onState({ status: "connected", connection });
      },
    });
    onState({ status: "connecting", lastFailure });
  }

  function scheduleRetry(cause: ConnectionFailure): void {
    closeLink = undefined;
    // A listener's onDisconnect can have called disconnect().
    if (!isEnabled) return;
    retryTimer = setTimeout(() => openLink(cause), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    onState({ status: "waiting", cause });
  }

  function releaseLink(): void {
    clearTimeout(retryTimer);
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    closeLink?.();
    closeLink = undefined;
  }

  function updateLink(): void {
    const bluetoothState = options.getBluetoothState();
    if (!isEnabled || (closeLink && bluetoothState === "on")) return;
    releaseLink();
    if (bluetoothState === "on") openLink(null);
    else if (bluetoothState === "unknown") onState({ status: "connecting", lastFailure: null });
    else onState({ status: "waiting", cause: "bluetoothUnavailable" });
  }

  return {
    connect() {
      isEnabled = true;
      updateLink();
    },
    disconnect() {
      isEnabled = false;
      releaseLink();
      onState({ status: "disconnected" });
    },
    handleBluetoothChange: updateLink,
  };
}
