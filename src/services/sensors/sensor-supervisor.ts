import type { BluetoothState } from "../device/bluetooth";
import { createRetryTimer } from "../retry-timer";
import { openSensorLink, type SensorLinkOptions } from "./sensor-link";
import type { ConnectionFailure, ConnectionState, SensorKind } from "./types";

const BACKOFF_LIMITS = { initialDelayMs: 1000, maxDelayMs: 15_000 };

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
  const retryTimer = createRetryTimer(BACKOFF_LIMITS);
  let knownKind = options.knownKind;
  let isEnabled = false;
  let closeLink: (() => void) | undefined;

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
      onFailure: handleFailure,
      onConnect(connection, kind) {
        retryTimer.resetDelay();
        confirmKind(kind);
        onState({ status: "connected", connection });
      },
    });
    onState({ status: "connecting", lastFailure });
  }

  function handleFailure(cause: ConnectionFailure): void {
    closeLink = undefined;
    // A listener's onDisconnect can have called disconnect().
    if (!isEnabled) return;
    retryTimer.scheduleRetry(() => openLink(cause));
    onState({ status: "waiting", cause });
  }

  function releaseLink(): void {
    retryTimer.cancelRetry();
    retryTimer.resetDelay();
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
