import { fromByteArray } from "base64-js";
import { DeviceEventEmitter, NativeModules } from "react-native";

export const BLE_ID = "AA:BB:CC:DD:EE:FF";

export type ScriptedProperty = "notify" | "write" | "writeWithoutResponse";
export type ScriptedCharacteristic = [service: string, uuid: string, ...ScriptedProperty[]];

export function createNativeError(errorCode: number): Error {
  return new Error(JSON.stringify({ errorCode }));
}

function expandUuid(uuid: string): string {
  return uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
}

/**
 * Installed as the native side of react-native-ble-plx, so that the library's own JavaScript runs.
 * Import this file before the library.
 */
const nativeModule = {
  ScanEvent: "ScanEvent",
  ReadEvent: "ReadEvent",
  StateChangeEvent: "StateChangeEvent",
  DisconnectionEvent: "DisconnectionEvent",
};
NativeModules.BlePlx = nativeModule;

/** Scripts one device. Each characteristic's native id is its index in `layout`. */
export function scriptBleModule(layout: ScriptedCharacteristic[]) {
  const device = { id: BLE_ID, mtu: 23 };
  const serviceUuids = [...new Set(layout.map(([service]) => service))];
  const characteristics = layout.map(([service, uuid, ...properties], id) => ({
    id,
    uuid: expandUuid(uuid),
    serviceID: serviceUuids.indexOf(service),
    serviceUUID: expandUuid(service),
    isNotifiable: properties.includes("notify"),
    isIndicatable: false,
    isWritableWithResponse: properties.includes("write"),
    isWritableWithoutResponse: properties.includes("writeWithoutResponse"),
  }));
  let monitor: { transactionId: string; reject(error: Error): void } | undefined;

  const native = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: jest.fn(async () => undefined),
    state: jest.fn(async () => "PoweredOn"),
    startDeviceScan: jest.fn(async () => undefined),
    stopDeviceScan: jest.fn(async () => undefined),
    isDeviceConnected: jest.fn(async () => false),
    connectToDevice: jest.fn(async () => device),
    cancelDeviceConnection: jest.fn(async () => {
      DeviceEventEmitter.emit(nativeModule.DisconnectionEvent, [null, device]);
      return device;
    }),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => device),
    servicesForDevice: jest.fn(async () =>
      serviceUuids.map((uuid, id) => ({ id, uuid: expandUuid(uuid) })),
    ),
    characteristicsForService: jest.fn(async (serviceId: number) =>
      characteristics.filter(({ serviceID }) => serviceID === serviceId),
    ),
    requestConnectionPriorityForDevice: jest.fn(async () => device),
    requestMTUForDevice: jest.fn(async (_id: string, mtu: number) => ({ ...device, mtu })),
    writeCharacteristic: jest.fn(async (id: number) => characteristics[id]),
    monitorCharacteristic: jest.fn(
      (_id: number, transactionId: string) =>
        new Promise((_resolve, reject) => (monitor = { transactionId, reject })),
    ),
    cancelTransaction: jest.fn(async () => monitor?.reject(createNativeError(2))),
  };
  Object.assign(nativeModule, native);

  return {
    native,
    emitState: (state: string) => DeviceEventEmitter.emit(nativeModule.StateChangeEvent, state),
    emitAdvertisement: (advertisement: object) =>
      DeviceEventEmitter.emit(nativeModule.ScanEvent, [null, advertisement]),
    emitScanError: (errorCode: number) =>
      DeviceEventEmitter.emit(nativeModule.ScanEvent, [createNativeError(errorCode).message, null]),
    emitNotification(bytes: Uint8Array | null) {
      const value = bytes && fromByteArray(bytes);
      DeviceEventEmitter.emit(nativeModule.ReadEvent, [null, { value }, monitor?.transactionId]);
    },
    /** A link loss arrives both as a monitor error and as a disconnect event. */
    loseLink() {
      monitor?.reject(createNativeError(201));
      DeviceEventEmitter.emit(nativeModule.DisconnectionEvent, [null, device]);
    },
  };
}
