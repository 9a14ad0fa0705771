import {
  BLE_ID,
  createNativeError,
  scriptBleModule,
  type ScriptedCharacteristic,
} from "../../test/support/scripted-ble-module";
import { AppState, PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createBleSensorSource } from "./ble-sensor-source";

const OBD_LAYOUT: ScriptedCharacteristic[] = [
  ["fff0", "fff1", "notify"],
  ["fff0", "fff2", "write", "writeWithoutResponse"],
];
const BYTES = Uint8Array.of(0x00, 0xd3, 0xff);

const grantedPermissions = new Set<string>();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getNordicUuid = (prefix: string) => `${prefix}-b5a3-f393-e0a9-e50e24dcca9e`;

function setAndroidVersion(apiLevel: number) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

function grantPermissions() {
  Object.values(PermissionsAndroid.PERMISSIONS).forEach((name) => grantedPermissions.add(name));
}

function startConnecting(source = createBleSensorSource()) {
  const listener = { onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  return { listener, link: source.connect(BLE_ID, listener) };
}

async function openLink() {
  const result = startConnecting();
  await flushPromises();
  return result;
}

async function startScan() {
  const listener = { onAdvertisement: jest.fn(), onFailure: jest.fn() };
  const stopScan = createBleSensorSource().scan(listener);
  await flushPromises();
  return { listener, stopScan };
}

async function watchState(source = createBleSensorSource()) {
  const onState = jest.fn();
  const stopWatching = source.watchState(onState);
  await flushPromises();
  return { onState, stopWatching };
}

let ble: ReturnType<typeof scriptBleModule>;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick"] });
  ble = scriptBleModule(OBD_LAYOUT);
  grantPermissions();
  jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove: jest.fn() }).mockClear();
  if (Platform.OS !== "android") return;
  setAndroidVersion(34);
  jest
    .spyOn(PermissionsAndroid, "check")
    .mockImplementation(async (name) => grantedPermissions.has(name));
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockClear()
    .mockImplementation(async (names) => {
      names.forEach((name) => grantedPermissions.add(name));
      return {};
    });
});

afterEach(async () => {
  jest.clearAllTimers();
  await new BleManager().destroy();
});

describe("state", () => {
  test("creates the native client only on first use", () => {
    createBleSensorSource();

    expect(ble.native.createClient).not.toHaveBeenCalled();
  });

  test.each([
    ["PoweredOn", "on"],
    ["PoweredOff", "off"],
    ["Unauthorized", "denied"],
    ["Unsupported", "unsupported"],
    ["Resetting", "unknown"],
  ])("reports %s as %s", async (nativeState, expectedState) => {
    const { onState } = await watchState();

    ble.emitState(nativeState);
    await flushPromises();

    expect(onState.mock.calls).toEqual([["on"], [expectedState]]);
  });

  test("reports nothing after unsubscribing", async () => {
    const { onState, stopWatching } = await watchState();

    ble.emitState("PoweredOff");
    stopWatching();
    await flushPromises();

    expect(onState.mock.calls).toEqual([["on"]]);
  });
});

if (Platform.OS === "android") {
  describe("Android permissions", () => {
    beforeEach(() => grantedPermissions.clear());

    test.each([
      [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
      [30, ["android.permission.ACCESS_FINE_LOCATION"]],
    ])("API level %d requests %j", async (apiLevel, expectedPermissions) => {
      setAndroidVersion(apiLevel);

      await createBleSensorSource().requestPermission();

      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    });

    test("reports denied until the prompt grants the permissions", async () => {
      const source = createBleSensorSource();
      const { onState } = await watchState(source);

      await source.requestPermission();
      await flushPromises();

      expect(onState.mock.calls).toEqual([["denied"], ["on"]]);
    });

    test("notices permissions granted in the system settings", async () => {
      const { onState } = await watchState();
      const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.calls[0];

      grantPermissions();
      onAppStateChange("active");
      await flushPromises();

      expect(onState).toHaveBeenLastCalledWith("on");
    });

    test("API level 30 can connect without the location permission", async () => {
      setAndroidVersion(30);

      const { onState } = await watchState();

      expect(onState).toHaveBeenLastCalledWith("on");
    });

    test("API level 30 cannot scan without the location permission", async () => {
      setAndroidVersion(30);

      const { listener } = await startScan();

      expect(listener.onFailure).toHaveBeenCalledWith("locationDenied");
    });
  });
}

describe("scan", () => {
  test.each([
    [{ name: null, localName: "OBDII" }],
    [{ name: "OBDII", localName: null }],
    [{ name: "Cached name", localName: "OBDII" }],
  ])("takes the name from %j", async (names) => {
    const { listener } = await startScan();

    ble.emitAdvertisement({ id: BLE_ID, rssi: -60, ...names });

    expect(listener.onAdvertisement).toHaveBeenCalledWith({
      bleId: BLE_ID,
      name: "OBDII",
      rssiDbm: -60,
    });
  });

  test.each([
    [601, "locationOff"],
    [600, "scanFailed"],
  ])("stops and reports error %d as %s", async (errorCode, expectedCause) => {
    const { listener } = await startScan();

    ble.emitScanError(errorCode);

    expect(listener.onFailure.mock.calls).toEqual([[expectedCause]]);
    expect(ble.native.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  test("does not start if it is stopped at once", async () => {
    createBleSensorSource().scan({ onAdvertisement: jest.fn(), onFailure: jest.fn() })();

    await flushPromises();

    expect(ble.native.startDeviceScan).not.toHaveBeenCalled();
  });
});

describe("profiles", () => {
  const VENDOR_SERVICE = "49535343-fe7d-4ae5-8fa9-9fafd205e455";
  const UBLOX_SERVICE = "2456e1b9-26e2-8f83-e744-f34f01e9d701";
  const COMMAND_SERVICE: ScriptedCharacteristic[] = [
    [getNordicUuid("7e400001"), getNordicUuid("7e400003"), "notify"],
    [getNordicUuid("7e400001"), getNordicUuid("7e400002"), "write"],
  ];

  test.each<[string, ScriptedCharacteristic[], number, number]>([
    ["FFF0", OBD_LAYOUT, 0, 1],
    ["FFE0 with one characteristic", [["ffe0", "ffe1", "notify", "write"]], 0, 0],
    [
      "FFE0 with FFE2",
      [
        ["ffe0", "ffe1", "notify"],
        ["ffe0", "ffe2", "write"],
      ],
      0,
      1,
    ],
    [
      "18F0",
      [
        ["18f0", "2af1", "write"],
        ["18f0", "2af0", "notify"],
      ],
      1,
      0,
    ],
    [
      "Nordic UART beside a look-alike",
      [
        ...COMMAND_SERVICE,
        [getNordicUuid("6e400001"), getNordicUuid("6e400003"), "notify"],
        [getNordicUuid("6e400001"), getNordicUuid("6e400002"), "write"],
      ],
      2,
      3,
    ],
    [
      "the u-blox FIFO, not its credits",
      [
        [UBLOX_SERVICE, "2456e1b9-26e2-8f83-e744-f34f01e9d704", "notify", "write"],
        [UBLOX_SERVICE, "2456e1b9-26e2-8f83-e744-f34f01e9d703", "notify", "write"],
      ],
      1,
      1,
    ],
    [
      "an unknown vendor service",
      [
        ["1801", "2a05", "notify", "write"],
        [VENDOR_SERVICE, "aaa1", "write"],
        [VENDOR_SERVICE, "aaa2", "notify"],
      ],
      2,
      1,
    ],
  ])("selects %s", async (_, layout, notifyIndex, writeIndex) => {
    ble = scriptBleModule(layout);
    const { link } = await openLink();

    await link.write(BYTES);

    expect(ble.native.monitorCharacteristic.mock.calls[0][0]).toBe(notifyIndex);
    expect(ble.native.writeCharacteristic.mock.calls[0][0]).toBe(writeIndex);
  });

  test("opens a BonoGPS as a link that cannot be written", async () => {
    ble = scriptBleModule([["1819", "2a67", "notify"]]);

    const { link, listener } = await openLink();

    expect(listener.onOpen).toHaveBeenCalled();
    await expect(link.write(BYTES)).rejects.toThrow("not writable");
  });

  test("disconnects from a device without a serial service", async () => {
    ble = scriptBleModule([["180f", "2a19", "notify"], ...COMMAND_SERVICE]);

    const { listener } = await openLink();

    expect(listener.onClose.mock.calls).toEqual([["noSerialService"]]);
    expect(ble.native.cancelDeviceConnection).toHaveBeenCalled();
  });
});

describe("link", () => {
  test("delivers notifications as bytes and skips null values", async () => {
    const { listener } = await openLink();

    ble.emitNotification(null);
    ble.emitNotification(BYTES);

    expect(listener.onData.mock.calls).toEqual([[BYTES]]);
  });

  test("requests high connection priority", async () => {
    await openLink();

    expect(ble.native.requestConnectionPriorityForDevice).toHaveBeenCalledWith(
      BLE_ID,
      1,
      expect.any(String),
    );
  });

  test.each([
    [185, 182],
    [517, 244],
  ])("MTU %d gives a write size of %d", async (mtu, expectedSize) => {
    ble.native.requestMTUForDevice.mockResolvedValue({ id: BLE_ID, mtu });

    const { link } = await openLink();

    expect(link.getMaxWriteSize()).toBe(expectedSize);
  });

  test("opens with the default MTU if the device refuses a larger one", async () => {
    ble.native.requestMTUForDevice.mockRejectedValue(createNativeError(206));

    const { link, listener } = await openLink();

    expect(listener.onOpen).toHaveBeenCalled();
    expect(link.getMaxWriteSize()).toBe(20);
  });

  test.each([
    ["write", true],
    ["writeWithoutResponse", false],
  ] as const)("uses the %s property", async (property, hasResponse) => {
    ble = scriptBleModule([["ffe0", "ffe1", "notify", property]]);
    const { link } = await openLink();

    await link.write(BYTES);

    expect(ble.native.writeCharacteristic).toHaveBeenCalledWith(
      0,
      "ANP/",
      hasResponse,
      expect.any(String),
    );
  });

  test("writes without response after a write with response is refused", async () => {
    ble.native.writeCharacteristic.mockRejectedValueOnce(createNativeError(401));
    const { link } = await openLink();

    await expect(link.write(BYTES)).rejects.toMatchObject({ errorCode: 401 });
    await link.write(BYTES);

    expect(ble.native.writeCharacteristic.mock.calls.map((call) => call[2])).toEqual([true, false]);
  });

  test("reports a link loss once", async () => {
    const { listener } = await openLink();

    ble.loseLink();
    await flushPromises();

    expect(listener.onClose.mock.calls).toEqual([["linkLost"]]);
  });

  test("reports a failed connection as unreachable", async () => {
    ble.native.connectToDevice.mockRejectedValue(createNativeError(3));

    const { listener } = await openLink();

    expect(listener.onClose.mock.calls).toEqual([["unreachable"]]);
  });

  test("times out when service discovery never finishes", async () => {
    ble.native.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(
      new Promise(jest.fn()),
    );
    const { listener } = await openLink();

    await jest.advanceTimersByTimeAsync(25_000);

    expect(listener.onClose.mock.calls).toEqual([["unreachable"]]);
  });

  test("close disconnects without calling the listener", async () => {
    const { link, listener } = await openLink();

    link.close();
    ble.emitNotification(BYTES);
    await flushPromises();

    expect(ble.native.cancelDeviceConnection).toHaveBeenCalledTimes(1);
    expect(listener.onClose).not.toHaveBeenCalled();
    expect(listener.onData).not.toHaveBeenCalled();
  });

  test("cancels a connection that completes after close", async () => {
    let completeConnection = (_device: object) => {};
    ble.native.connectToDevice.mockReturnValue(
      new Promise((resolve) => (completeConnection = resolve)),
    );
    const { link } = await openLink();
    link.close();
    ble.native.cancelDeviceConnection.mockClear();

    completeConnection({ id: BLE_ID });
    await flushPromises();

    expect(ble.native.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  test("reconnects only after the previous link has been cancelled", async () => {
    const source = createBleSensorSource();
    const { link } = startConnecting(source);
    await flushPromises();
    ble.native.cancelDeviceConnection.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 100, {})),
    );

    link.close();
    const { listener } = startConnecting(source);
    await flushPromises();
    expect(listener.onOpen).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(100);

    expect(listener.onOpen).toHaveBeenCalled();
  });
});
