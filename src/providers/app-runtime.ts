import { QueryClient } from "@tanstack/react-query";
import type { Database } from "@/database/client";
import { insertRunRecord } from "@/database/queries/run-records";
import { listExistingRunIds } from "@/database/queries/runs";
import { seedDatabase } from "@/database/seed";
import type { DeviceServices } from "@/services/device-services";
import type { Unsubscribe } from "@/services/device/system";
import {
  createCorrectionsService,
  type CorrectionsService,
} from "@/services/ntrip/corrections-service";
import { createPhoneGps, type PhoneGps } from "@/services/phone-gps";
import { startRunFeedback } from "@/services/recorder/run-feedback";
import { createRunRecorder, type RunRecorder } from "@/services/recorder/run-recorder";
import { createSensorManager, type SensorManager } from "@/services/sensors/sensor-manager";
import { createCompareStore, type CompareStore } from "@/store/compare-store";
import { createNtripStore, type NtripStore } from "@/store/ntrip-store";
import { createPhoneGpsStore, type PhoneGpsStore } from "@/store/phone-gps-store";
import { createRunStore, type RunStore } from "@/store/run-store";
import { createSensorStore, type SensorStore } from "@/store/sensor-store";
import { createToastStore, type ToastStore } from "@/store/toast-store";
import { preloadQueries } from "./preloaded-queries";

/** The stores and long-lived services of one mounted app. */
export interface AppRuntime {
  database: Database;
  queryClient: QueryClient;
  toastStore: ToastStore;
  compareStore: CompareStore;
  phoneGpsStore: PhoneGpsStore;
  phoneGps: PhoneGps;
  sensorStore: SensorStore;
  sensorManager: SensorManager;
  ntripStore: NtripStore;
  corrections: CorrectionsService;
  runStore: RunStore;
  recorder: RunRecorder;
  /** Call after any write: reloads the queries and drops deleted runs from the comparison. */
  refreshData(): Promise<void>;
  /** Starts the background work. The returned function stops all of it. */
  start(): Unsubscribe;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it is available offline and changes only through this app's writes.
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 60_000, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export async function createAppRuntime(services: DeviceServices): Promise<AppRuntime> {
  const database = await services.openDatabase();
  await seedDatabase(database, {
    regionCode: services.system.getLocale().regionCode,
    createId: services.createId,
  });

  const queryClient = createQueryClient();
  const phoneGpsStore = createPhoneGpsStore();
  const phoneGps = createPhoneGps(services, phoneGpsStore);
  await Promise.all([preloadQueries(queryClient, database), phoneGps.refreshStatus()]);

  const sensorStore = createSensorStore();
  const sensorManager = createSensorManager({ ...services, database, store: sensorStore });
  const ntripStore = createNtripStore();
  const corrections = createCorrectionsService({ ...services, database, sensorStore, ntripStore });

  const compareStore = createCompareStore();
  async function refreshData(): Promise<void> {
    const comparedIds = compareStore.getState().runIds;
    // A failed read must not fail the write that preceded it; the queries show their own errors.
    const existingIds = await listExistingRunIds(database, comparedIds).catch(() => comparedIds);
    if (existingIds.length < comparedIds.length) {
      compareStore.setState({ runIds: comparedIds.filter((id) => existingIds.includes(id)) });
    }
    await queryClient.invalidateQueries();
  }

  const runStore = createRunStore();
  const recorder = createRunRecorder({
    services,
    store: runStore,
    async saveRecord(record) {
      await insertRunRecord(database, record);
      await refreshData();
    },
  });

  function start(): Unsubscribe {
    void sensorManager.start();
    const stopCorrections = corrections.start();
    const stopFeedback = startRunFeedback(services, runStore);
    const stopLifecycle = services.appLifecycle.subscribe((state) => {
      // The user may have changed the permission in the system settings.
      if (state === "active") void phoneGps.refreshStatus();
      // Android pauses timers in the background, including the one that ends a scan.
      else sensorManager.finishScan();
    });
    return () => {
      recorder.reset();
      stopCorrections();
      sensorManager.dispose();
      stopFeedback();
      stopLifecycle();
      queryClient.clear();
    };
  }

  return {
    database,
    queryClient,
    toastStore: createToastStore(),
    compareStore,
    phoneGpsStore,
    phoneGps,
    sensorStore,
    sensorManager,
    ntripStore,
    corrections,
    runStore,
    recorder,
    refreshData,
    start,
  };
}
