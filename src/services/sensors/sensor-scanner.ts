import type { SensorStore } from "@/store/sensor-store";
import type { Advertisement, SensorSource } from "../device/bluetooth";
import type { Unsubscribe } from "../device/system";
import { guessSensorKind } from "./guess-sensor-kind";
import type { ScanResult, ScanState } from "./types";

export const SCAN_DURATION_MS = 15_000;
/** Each nearby device advertises many times a second. */
const PUBLISH_INTERVAL_MS = 500;

export interface SensorScanner {
  /** Requests the permission, then scans as soon as Bluetooth is on. */
  start(): Promise<void>;
  /** Ends a running scan early and keeps its results. */
  finish(): void;
  /** Ends the scan and discards its results, except for a device that is being paired. */
  stop(): void;
  handleBluetoothChange(): void;
}

export function createSensorScanner(sensorSource: SensorSource, store: SensorStore): SensorScanner {
  const results = new Map<string, ScanResult>();
  let stopRadioScan: Unsubscribe | undefined;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  /** Not sorted by signal strength: rows would move while the user aims for one. */
  function publishResults(): void {
    clearTimeout(publishTimer);
    publishTimer = undefined;
    const scanResults = [...results.values()].sort(
      (first, second) => Number(!first.guessedKind) - Number(!second.guessedKind),
    );
    store.setState({ scanResults });
  }

  function addAdvertisement({ bleId, name, rssiDbm }: Advertisement): void {
    // The name can come in a scan response and be missing from the next advertisement.
    const knownName = name?.trim() || results.get(bleId)?.name;
    if (!knownName) return;
    results.set(bleId, {
      bleId,
      name: knownName,
      rssiDbm,
      guessedKind: guessSensorKind(knownName),
    });
    publishTimer ??= setTimeout(publishResults, PUBLISH_INTERVAL_MS);
  }

  function startRadioScan(): void {
    results.clear();
    stopTimer = setTimeout(finishScan, SCAN_DURATION_MS);
    stopRadioScan = sensorSource.scan({
      onAdvertisement: addAdvertisement,
      onFailure: (cause) => endScan({ status: "failed", cause }),
    });
    store.setState({ scan: { status: "scanning" }, scanResults: [] });
  }

  function endScan(scan: ScanState): void {
    clearTimeout(stopTimer);
    stopRadioScan?.();
    stopRadioScan = undefined;
    publishResults();
    store.setState({ scan });
  }

  function finishScan(): void {
    if (stopRadioScan) endScan({ status: "finished" });
  }

  function stopScan(): void {
    const { pairing } = store.getState();
    const pairingBleId = pairing.status === "pairing" ? pairing.bleId : null;
    for (const bleId of results.keys()) if (bleId !== pairingBleId) results.delete(bleId);
    endScan({ status: "idle" });
  }

  function handleBluetoothChange(): void {
    const { bluetoothState, scan } = store.getState();
    if (bluetoothState === "on") {
      if (scan.status === "waiting") startRadioScan();
    } else if (scan.status !== "idle") {
      // This includes "failed": a scan can fail before the radio reports that it is off.
      results.clear();
      endScan({ status: "waiting" });
    }
  }

  return {
    async start() {
      // Android allows five scan starts in 30 s, so a running scan is not restarted.
      if (stopRadioScan) return;
      store.setState({ scan: { status: "waiting" } });
      await sensorSource.requestPermission();
      handleBluetoothChange();
    },
    finish: finishScan,
    stop: stopScan,
    handleBluetoothChange,
  };
}
