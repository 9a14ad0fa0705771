import type { TFunction } from "i18next";
import type { ConnectionFailure, ConnectionState } from "@/services/sensors/types";

/** Returns the same cause during a retry as before it, so the text does not flicker. */
export function getConnectionFailure(state: ConnectionState): ConnectionFailure | null {
  if (state.status === "waiting") return state.cause;
  return state.status === "connecting" ? state.lastFailure : null;
}

export function describeConnection(state: ConnectionState, t: TFunction): string {
  const failure = getConnectionFailure(state);
  if (failure === "bluetoothUnavailable") return t("sensors.states.waitingForBluetooth");
  if (failure || state.status === "waiting") return t("sensors.states.reconnecting");
  return t(`sensors.states.${state.status}`);
}
