import { fromByteArray, toByteArray } from "base64-js";
import {
  ConnectionPriority,
  type BleManager,
  type Characteristic,
  type Device,
  type Subscription,
} from "react-native-ble-plx";
import type { LinkFailure, SerialLink, SerialLinkListener } from "@/services/device/bluetooth";
import { selectSerialCharacteristics } from "./ble-profiles";

const CONNECT_TIMEOUT_MS = 10_000;
/** Also covers service discovery and the MTU exchange, which the library does not limit. */
const OPEN_TIMEOUT_MS = 25_000;
const DEFAULT_MTU = 23;
/** The most that fits one link-layer packet. Android 14 negotiates up to 517 regardless. */
const REQUESTED_MTU = 247;
const ATT_HEADER_SIZE = 3;

interface BleSerialLinkOptions {
  manager: BleManager;
  bleId: string;
  listener: SerialLinkListener;
  /** By device. A new link waits for its entry, or the old link's cancellation would end it. */
  pendingTeardowns: Map<string, Promise<void>>;
}

async function discoverCharacteristics(device: Device): Promise<Characteristic[]> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  return (await Promise.all(services.map((service) => service.characteristics()))).flat();
}

/** Both requests take effect on Android only, and a device may refuse either. Returns the MTU. */
async function tuneConnection(device: Device): Promise<number> {
  await device.requestConnectionPriority(ConnectionPriority.High).catch(() => undefined);
  const { mtu } = await device.requestMTU(REQUESTED_MTU).catch(() => device);
  return Math.min(mtu || DEFAULT_MTU, REQUESTED_MTU);
}

/** Prefers writes with response, whose acknowledgement is the only flow control on iOS. */
function createWriter(characteristic: Characteristic): SerialLink["write"] {
  let shouldAwaitResponse = characteristic.isWritableWithResponse;
  return async (bytes) => {
    const value = fromByteArray(bytes);
    try {
      if (shouldAwaitResponse) await characteristic.writeWithResponse(value);
      else await characteristic.writeWithoutResponse(value);
    } catch (error) {
      // Some HM-10 clones declare both write types and refuse the one with response.
      if (characteristic.isWritableWithoutResponse) shouldAwaitResponse = false;
      throw error;
    }
  };
}

export function openBleSerialLink(options: BleSerialLinkOptions): SerialLink {
  const { manager, bleId, listener, pendingTeardowns } = options;
  const subscriptions: Subscription[] = [];
  const openTimer = setTimeout(() => failLink("unreachable"), OPEN_TIMEOUT_MS);
  let connectingDevice: Promise<Device> | undefined;
  let isConnected = false;
  let isOpen = false;
  let isClosed = false;
  let mtu = DEFAULT_MTU;
  let writeBytes: SerialLink["write"] | undefined;

  async function openLink(): Promise<void> {
    await pendingTeardowns.get(bleId);
    if (isClosed) return;
    connectingDevice = manager.connectToDevice(bleId, { timeout: CONNECT_TIMEOUT_MS });
    const device = await connectingDevice;
    if (isClosed) return;
    isConnected = true;
    // Subscribed only now, because the event also follows an earlier attempt's failure.
    subscriptions.push(device.onDisconnected(handleLinkLoss));

    const characteristics = selectSerialCharacteristics(await discoverCharacteristics(device));
    if (!characteristics) return failLink("noSerialService");
    if (isClosed) return;
    mtu = await tuneConnection(device);
    if (isClosed) return;

    subscriptions.push(characteristics.notify.monitor(handleNotification));
    writeBytes = characteristics.write && createWriter(characteristics.write);
    isOpen = true;
    clearTimeout(openTimer);
    listener.onOpen();
  }

  function handleNotification(error: Error | null, characteristic: Characteristic | null): void {
    // Any error ends the subscription, and the link is useless without it.
    if (error) handleLinkLoss();
    else if (!isClosed && characteristic?.value) listener.onData(toByteArray(characteristic.value));
  }

  function handleLinkLoss(): void {
    failLink(isOpen ? "linkLost" : "unreachable");
  }

  /** The library rejects if the device is not connected, which is the goal. */
  function cancelConnection(): Promise<unknown> {
    return manager.cancelDeviceConnection(bleId).catch(() => undefined);
  }

  async function disconnectDevice(): Promise<void> {
    if (!connectingDevice) return;
    const wasConnected = isConnected;
    await cancelConnection();
    // On Android the library starts connecting asynchronously, so a cancellation can precede it.
    if (!wasConnected) await connectingDevice.then(cancelConnection, () => undefined);
  }

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    writeBytes = undefined;
    clearTimeout(openTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    pendingTeardowns.set(bleId, disconnectDevice());
  }

  /** A link loss arrives as a disconnect event and as a monitor error. The first one is reported. */
  function failLink(cause: LinkFailure): void {
    if (isClosed) return;
    close();
    listener.onClose(cause);
  }

  openLink().catch(handleLinkLoss);

  return {
    getMaxWriteSize: () => mtu - ATT_HEADER_SIZE,
    write: (bytes) =>
      writeBytes?.(bytes) ??
      Promise.reject(new Error(`The link to bleId ${bleId} is not writable.`)),
    close,
  };
}
