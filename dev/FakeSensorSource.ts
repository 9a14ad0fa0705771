import { splitBytes } from "@/protocols/split-bytes";
import type {
  BluetoothState,
  LinkFailure,
  SensorSource,
  SerialLink,
  SerialLinkListener,
} from "@/services/device/bluetooth";
import { FAKE_DEVICES, type FakeDevice } from "./sensors/fake-devices";
import type { FakePeripheral, FakeVehicle } from "./sensors/fake-peripheral";

const CONNECT_DELAY_MS = 300;
const ADVERTISING_INTERVAL_MS = 200;

interface FakeSensorSourceOptions extends Pick<FakeVehicle, "clock" | "getSpeedMps"> {
  /** True by default. Without noise, receivers report the true speed and OBD rounds it. */
  isNoiseEnabled?: boolean;
}

/** Simulates the devices in `FAKE_DEVICES` at the byte level. */
export interface FakeSensorSource extends SensorSource {
  setBluetoothState(state: BluetoothState): void;
  /** Drops one device's link, or all links. The device stays available for a reconnection. */
  dropConnection(bleId?: string): void;
  /** A device out of range loses its link, does not advertise and cannot be connected. */
  setInRange(bleId: string, isInRange: boolean): void;
  setIgnition(isOn: boolean): void;
  /** Delivers bytes as though the connected device had sent them. */
  injectBytes(bleId: string, bytes: Uint8Array): void;
  getLinkCount(): number;
  /** Links, scans and state watchers that have not been released. */
  getSubscriptionCount(): number;
}

interface FakeLink {
  bleId: string;
  sendBytes(bytes: Uint8Array): void;
  fail(cause: LinkFailure): void;
}

export function createFakeSensorSource(options: FakeSensorSourceOptions): FakeSensorSource {
  const vehicle: FakeVehicle = {
    ...options,
    isNoiseEnabled: options.isNoiseEnabled ?? true,
    isIgnitionOn: () => isIgnitionOn,
  };
  const links = new Set<FakeLink>();
  const stateListeners = new Set<(state: BluetoothState) => void>();
  const outOfRangeIds = new Set<string>();
  let bluetoothState: BluetoothState = "on";
  let isIgnitionOn = true;
  let scanCount = 0;

  function listReachableDevices(): FakeDevice[] {
    if (bluetoothState !== "on") return [];
    return Object.values(FAKE_DEVICES).filter(({ bleId }) => !outOfRangeIds.has(bleId));
  }

  function listLinks(bleId?: string): FakeLink[] {
    return [...links].filter((link) => bleId === undefined || link.bleId === bleId);
  }

  function dropConnection(bleId?: string): void {
    listLinks(bleId).forEach((link) => link.fail("linkLost"));
  }

  function connectDevice(bleId: string, listener: SerialLinkListener): SerialLink {
    let peripheral: FakePeripheral | undefined;
    let maxChunkSize = 0;
    const connectTimer = setTimeout(openLink, CONNECT_DELAY_MS);
    const link: FakeLink = {
      bleId,
      sendBytes(bytes) {
        if (!peripheral) return;
        for (const chunk of splitBytes(bytes, maxChunkSize)) if (peripheral) listener.onData(chunk);
      },
      fail(cause) {
        closeLink();
        listener.onClose(cause);
      },
    };
    links.add(link);

    function openLink(): void {
      const device = listReachableDevices().find((candidate) => candidate.bleId === bleId);
      if (!device) return link.fail("unreachable");
      maxChunkSize = device.maxChunkSize;
      peripheral = device.start(vehicle, link.sendBytes);
      listener.onOpen();
    }

    function closeLink(): void {
      clearTimeout(connectTimer);
      peripheral?.stop();
      peripheral = undefined;
      links.delete(link);
    }

    async function writeBytes(bytes: Uint8Array): Promise<void> {
      if (!peripheral) throw new Error(`The link to bleId ${bleId} is not open.`);
      if (bytes.length > maxChunkSize) {
        throw new Error(`bytes.length ${bytes.length} exceeds maxChunkSize ${maxChunkSize}.`);
      }
      peripheral.handleWrite(bytes);
    }

    return { getMaxWriteSize: () => maxChunkSize, write: writeBytes, close: closeLink };
  }

  return {
    requestPermission: () => Promise.resolve(),
    watchState(onState) {
      stateListeners.add(onState);
      void Promise.resolve().then(() => stateListeners.has(onState) && onState(bluetoothState));
      return () => void stateListeners.delete(onState);
    },
    scan({ onAdvertisement }) {
      scanCount += 1;
      const timer = setInterval(() => {
        for (const { bleId, name, rssiDbm } of listReachableDevices()) {
          // A connected peripheral stops advertising.
          if (listLinks(bleId).length === 0) onAdvertisement({ bleId, name, rssiDbm });
        }
      }, ADVERTISING_INTERVAL_MS);
      return () => {
        scanCount -= 1;
        clearInterval(timer);
      };
    },
    connect: connectDevice,
    setBluetoothState(state) {
      bluetoothState = state;
      if (state !== "on") dropConnection();
      stateListeners.forEach((listener) => listener(state));
    },
    dropConnection,
    setInRange(bleId, isInRange) {
      if (isInRange) return void outOfRangeIds.delete(bleId);
      outOfRangeIds.add(bleId);
      dropConnection(bleId);
    },
    setIgnition(isOn) {
      isIgnitionOn = isOn;
    },
    injectBytes: (bleId, bytes) => listLinks(bleId).forEach((link) => link.sendBytes(bytes)),
    getLinkCount: () => links.size,
    getSubscriptionCount: () => links.size + scanCount + stateListeners.size,
  };
}
