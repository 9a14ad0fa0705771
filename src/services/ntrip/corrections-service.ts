import type { Database } from "@/database/client";
import type { NtripStore } from "@/store/ntrip-store";
import type { SensorState, SensorStore } from "@/store/sensor-store";
import type { NetworkMonitor, TcpClient } from "../device/network";
import type { SecureStore } from "../device/secure-store";
import type { Clock, Unsubscribe } from "../device/system";
import type { SensorConnection } from "../sensors/types";
import { startNtripClient } from "./ntrip-client";
import { loadNtripSettings } from "./ntrip-settings";
import type { NtripStatus } from "./ntrip-status";

const UNREADABLE_SETTINGS_STATUS: NtripStatus = {
  state: "unavailable",
  cause: "settingsUnreadable",
  willRetry: false,
  lastCorrectionMonotonicMs: null,
};

interface CorrectionsServiceOptions {
  database: Database;
  secureStore: SecureStore;
  tcp: TcpClient;
  network: NetworkMonitor;
  clock: Clock;
  sensorStore: SensorStore;
  ntripStore: NtripStore;
}

/** Runs one NTRIP client for each connected receiver whose settings are enabled. */
export interface CorrectionsService {
  /** Follows the sensor connections. The returned function stops every client. */
  start(): Unsubscribe;
  /** Clears the last failure and reloads the settings. Call it after they change, or to retry. */
  restartClient(sensorId: string): void;
}

/** Lasts as long as one connection of a receiver. */
interface Session {
  connection: SensorConnection;
  stopClient?: Unsubscribe;
}

function getReceiverConnections(state: SensorState): Map<string, SensorConnection> {
  const connections = new Map<string, SensorConnection>();
  for (const { id, kind } of state.sensors) {
    const connectionState = state.connections[id];
    if (kind !== "obd" && connectionState?.status === "connected") {
      connections.set(id, connectionState.connection);
    }
  }
  return connections;
}

export function createCorrectionsService(options: CorrectionsServiceOptions): CorrectionsService {
  const { tcp, network, clock, sensorStore, ntripStore } = options;
  const sessions = new Map<string, Session>();
  /** Kept across reconnections of the receiver, because casters ban repeated bad requests. */
  const permanentFailures = new Map<string, NtripStatus>();

  function publishStatus(sensorId: string, status: NtripStatus | undefined): void {
    ntripStore.setState(({ statuses }) => ({ statuses: { ...statuses, [sensorId]: status } }));
  }

  function handleClientStatus(sensorId: string, status: NtripStatus): void {
    if (status.state === "unavailable" && !status.willRetry) {
      permanentFailures.set(sensorId, status);
    }
    publishStatus(sensorId, status);
  }

  async function startSession(sensorId: string, connection: SensorConnection): Promise<void> {
    const session: Session = { connection };
    sessions.set(sensorId, session);
    const permanentFailure = permanentFailures.get(sensorId);
    if (permanentFailure) return publishStatus(sensorId, permanentFailure);

    const settings = await loadNtripSettings(options, sensorId).catch(() => "unreadable" as const);
    // The session was stopped or replaced during the read.
    if (sessions.get(sensorId) !== session) return;
    if (settings === "unreadable") return publishStatus(sensorId, UNREADABLE_SETTINGS_STATUS);
    if (!settings?.config.enabled) return;

    session.stopClient = startNtripClient({
      ...settings,
      tcp,
      network,
      clock,
      writeCorrections: connection.writeCorrections,
      getGgaSentence: connection.getGgaSentence,
      onStatus: (status) => handleClientStatus(sensorId, status),
    });
  }

  function stopSession(sensorId: string): void {
    sessions.get(sensorId)?.stopClient?.();
    sessions.delete(sensorId);
    publishStatus(sensorId, undefined);
  }

  function syncSessions(): void {
    const connections = getReceiverConnections(sensorStore.getState());
    for (const [sensorId, { connection }] of sessions) {
      if (connections.get(sensorId) !== connection) stopSession(sensorId);
    }
    for (const [sensorId, connection] of connections) {
      if (!sessions.has(sensorId)) void startSession(sensorId, connection);
    }
  }

  return {
    start() {
      const unsubscribe = sensorStore.subscribe(syncSessions);
      syncSessions();
      return () => {
        unsubscribe();
        [...sessions.keys()].forEach(stopSession);
        permanentFailures.clear();
      };
    },
    restartClient(sensorId) {
      const session = sessions.get(sensorId);
      permanentFailures.delete(sensorId);
      stopSession(sensorId);
      if (session) void startSession(sensorId, session.connection);
    },
  };
}
