import { AppState } from "react-native";
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  type BleError,
  type State,
} from "react-native-ble-plx";
import type { BluetoothState, ScanFailure, SensorSource } from "@/services/device/bluetooth";
import { hasBlePermissions, requestBlePermissions } from "./ble-permissions";
import { openBleSerialLink } from "./ble-serial-link";

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  Unknown: "unknown",
  Resetting: "unknown",
  Unsupported: "unsupported",
  Unauthorized: "denied",
  PoweredOff: "off",
  PoweredOn: "on",
};

/** Android defaults to a slow scan, and iOS reports a device's signal strength only once. */
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

function getScanFailure({ errorCode }: BleError): ScanFailure {
  return errorCode === BleErrorCode.LocationServicesDisabled ? "locationOff" : "scanFailed";
}

export function createBleSensorSource(): SensorSource {
  const pendingTeardowns = new Map<string, Promise<void>>();
  const permissionListeners = new Set<() => void>();
  let manager: BleManager | undefined;

  /** Created on first use, because creating it shows the iOS permission prompt. */
  function getManager(): BleManager {
    return (manager ??= new BleManager());
  }

  const watchState: SensorSource["watchState"] = (onState) => {
    let adapterState: BluetoothState = "unknown";

    // Android never reports "Unauthorized", so the permissions are checked on each change.
    async function reportState(): Promise<void> {
      const isPermitted = await hasBlePermissions("connect");
      if (!permissionListeners.has(reportState)) return;
      onState(isPermitted || adapterState === "unsupported" ? adapterState : "denied");
    }

    permissionListeners.add(reportState);
    const stateSubscription = getManager().onStateChange((state) => {
      adapterState = BLUETOOTH_STATES[state];
      void reportState();
    }, true);
    // The user may have granted the permissions in the system settings.
    const appSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void reportState();
    });

    return () => {
      permissionListeners.delete(reportState);
      stateSubscription.remove();
      appSubscription.remove();
    };
  };

  const scan: SensorSource["scan"] = (listener) => {
    let isStopped = false;

    function stopScan(): void {
      if (isStopped) return;
      isStopped = true;
      // Rejects only if the radio is unavailable, and then no scan is running.
      getManager()
        .stopDeviceScan()
        .catch(() => undefined);
    }

    function failScan(cause: ScanFailure): void {
      if (isStopped) return;
      stopScan();
      listener.onFailure(cause);
    }

    async function startScan(): Promise<void> {
      if (!(await hasBlePermissions("scan"))) return failScan("locationDenied");
      if (isStopped) return;
      // No service filter: a device need not advertise its serial service.
      await getManager().startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
        if (error) return failScan(getScanFailure(error));
        if (!device) return;
        // `name` can be the system's cached name, whereas `localName` was just advertised.
        const name = device.localName ?? device.name;
        listener.onAdvertisement({ bleId: device.id, name, rssiDbm: device.rssi });
      });
    }

    startScan().catch((error: BleError) => failScan(getScanFailure(error)));
    return stopScan;
  };

  return {
    async requestPermission() {
      await requestBlePermissions();
      permissionListeners.forEach((listener) => listener());
    },
    watchState,
    scan,
    connect: (bleId, listener) =>
      openBleSerialLink({ manager: getManager(), bleId, listener, pendingTeardowns }),
  };
}
