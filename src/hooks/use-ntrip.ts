import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";
import { getNtripConfig } from "@/database/queries/ntrip-configs";
import {
  deleteNtripSettings,
  loadNtripSettings,
  saveNtripSettings,
  type NtripSettings,
} from "@/services/ntrip/ntrip-settings";
import type { NtripFailureCause, NtripStatus } from "@/services/ntrip/ntrip-status";
import { useAppRuntime } from "./use-app-runtime";
import { useDatabaseMutation, useDatabaseQuery, type DatabaseMutation } from "./use-database";
import { useDeviceServices } from "./use-device-services";

export function useNtripState(sensorId: string): NtripStatus["state"] | undefined {
  return useStore(useAppRuntime().ntripStore, ({ statuses }) => statuses[sensorId]?.state);
}

/** Returns null unless the corrections of `sensorId` are unavailable. */
export function useNtripFailure(sensorId: string): NtripFailureCause | null {
  return useStore(useAppRuntime().ntripStore, ({ statuses }) => {
    const status = statuses[sensorId];
    return status?.state === "unavailable" ? status.cause : null;
  });
}

export function useRetryNtrip(sensorId: string): () => void {
  const { corrections } = useAppRuntime();
  return () => corrections.restartClient(sensorId);
}

/** The saved settings without the password. */
export function useNtripConfig(sensorId: string): UseQueryResult<NtripSettings["config"] | null> {
  return useDatabaseQuery(["ntripConfig", sensorId], (database) =>
    getNtripConfig(database, sensorId),
  );
}

export function useNtripSettings(sensorId: string): UseQueryResult<NtripSettings | null> {
  const { database } = useAppRuntime();
  const { secureStore } = useDeviceServices();
  return useQuery({
    queryKey: ["ntripSettings", sensorId],
    queryFn: () => loadNtripSettings({ database, secureStore }, sensorId),
    // The password leaves the cache as soon as the form closes.
    gcTime: 0,
  });
}

/** Saves the settings, or deletes them when given null, and applies the change to the stream. */
export function useWriteNtripSettings(sensorId: string): DatabaseMutation<NtripSettings | null> {
  const { corrections } = useAppRuntime();
  const { secureStore } = useDeviceServices();
  return useDatabaseMutation(async (database, settings: NtripSettings | null) => {
    if (settings) await saveNtripSettings({ database, secureStore }, sensorId, settings);
    else await deleteNtripSettings({ database, secureStore }, sensorId);
    corrections.restartClient(sensorId);
  });
}
