import { deleteSensor, listSensors } from "@/database/queries/sensors";
import { FAKE_DEVICES } from "../../../dev/sensors/fake-devices";
import { openMemoryConnection } from "../../../test/support/memory-database";
import { createTestNtripSettings } from "../../../test/support/ntrip-settings";
import {
  advanceTime,
  CONNECT_DURATION_MS,
  startSensorHarness,
} from "../../../test/support/sensor-harness";
import { saveNtripSettings } from "../ntrip/ntrip-settings";
import { SCAN_DURATION_MS } from "./sensor-scanner";

const { obd, gnss, rtk, raceBox } = FAKE_DEVICES;

describe("launch", () => {
  test("does not touch Bluetooth without a paired sensor", async () => {
    const { sensorSource, store } = await startSensorHarness();

    await advanceTime(1000);

    expect(sensorSource.getSubscriptionCount()).toBe(0);
    expect(store.getState()).toMatchObject({ isLoaded: true, bluetoothState: "unknown" });
  });

  test("connects the paired sensors", async () => {
    const { manager, store, pairDevice } = await startSensorHarness();
    const sensorId = await pairDevice(gnss);
    manager.dispose();

    await manager.start();
    await advanceTime(CONNECT_DURATION_MS);

    expect(store.getState().connections[sensorId].status).toBe("connected");
  });
});

describe("scan", () => {
  test("lists each device once with its guessed kind and signal strength", async () => {
    const { manager, store } = await startSensorHarness();

    await manager.startScan();
    await advanceTime(2000);

    expect(store.getState().scanResults).toEqual([
      { bleId: obd.bleId, name: obd.name, rssiDbm: obd.rssiDbm, guessedKind: "obd" },
      { bleId: gnss.bleId, name: gnss.name, rssiDbm: gnss.rssiDbm, guessedKind: "gnss" },
      { bleId: rtk.bleId, name: rtk.name, rssiDbm: rtk.rssiDbm, guessedKind: "rtk" },
      { bleId: raceBox.bleId, name: raceBox.name, rssiDbm: raceBox.rssiDbm, guessedKind: "gnss" },
    ]);
  });

  test("stops by itself", async () => {
    const { manager, store } = await startSensorHarness();

    await manager.startScan();
    await advanceTime(SCAN_DURATION_MS);

    expect(store.getState().scan).toEqual({ status: "finished" });
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each(["off", "denied"] as const)("waits while Bluetooth is %s", async (bluetoothState) => {
    const { manager, store, sensorSource } = await startSensorHarness();
    sensorSource.setBluetoothState(bluetoothState);

    await manager.startScan();
    await advanceTime(1000);

    expect(store.getState()).toMatchObject({ bluetoothState, scan: { status: "waiting" } });
  });

  test("starts when Bluetooth is switched on", async () => {
    const { manager, store, sensorSource } = await startSensorHarness();
    sensorSource.setBluetoothState("off");
    await manager.startScan();
    await advanceTime(1000);

    sensorSource.setBluetoothState("on");

    expect(store.getState().scan).toEqual({ status: "scanning" });
  });

  test("resumes when Bluetooth returns after failing because it was switched off", async () => {
    const { manager, store, sensorSource } = await startSensorHarness();
    const scan = jest.spyOn(sensorSource, "scan");
    await manager.startScan();
    await advanceTime(1000);
    scan.mock.lastCall[0].onFailure("scanFailed");
    sensorSource.setBluetoothState("off");

    sensorSource.setBluetoothState("on");

    expect(store.getState().scan).toEqual({ status: "scanning" });
  });

  test("does not start if it was stopped during the permission prompt", async () => {
    const { manager, store } = await startSensorHarness();

    void manager.startScan();
    manager.stopScan();
    await advanceTime(1000);

    expect(store.getState()).toMatchObject({ scan: { status: "idle" }, scanResults: [] });
  });
});

describe("pairing", () => {
  test.each([
    ["an OBD adapter", obd, "obd"],
    ["an NMEA receiver", gnss, "gnss"],
    ["a RaceBox", raceBox, "gnss"],
    ["an RTK receiver without corrections", rtk, "gnss"],
    ["an OBD adapter named like a receiver", { ...obd, name: "GPS" }, "obd"],
    ["a receiver named like an OBD adapter", { ...gnss, name: "OBDII" }, "gnss"],
  ])("saves %s with the kind that its traffic shows", async (_, device, kind) => {
    const { database, pairDevice } = await startSensorHarness();

    await pairDevice(device);

    expect(await listSensors(database)).toMatchObject([{ bleId: device.bleId, kind }]);
  });

  test("reports an unreachable device and does not retry", async () => {
    const { manager, store, sensorSource } = await startSensorHarness();
    sensorSource.setInRange(gnss.bleId, false);

    void manager.pair(gnss);
    await advanceTime(CONNECT_DURATION_MS);

    expect(store.getState()).toMatchObject({
      pairing: { status: "failed", bleId: gnss.bleId, cause: "unreachable" },
      sensors: [],
    });
    expect(jest.getTimerCount()).toBe(0);
  });

  test("fails while Bluetooth is off", async () => {
    const { manager, sensorSource } = await startSensorHarness();
    sensorSource.setBluetoothState("off");

    const result = await manager.pair(gnss);

    expect(result).toEqual({ status: "failed", cause: "bluetoothUnavailable" });
  });

  test("saves one sensor after repeated taps", async () => {
    const { manager, database } = await startSensorHarness();

    void manager.pair(gnss);
    void manager.pair(gnss);
    await advanceTime(CONNECT_DURATION_MS);
    await manager.pair(gnss);

    expect(await listSensors(database)).toHaveLength(1);
  });

  test("saves nothing when cancelled", async () => {
    const { manager, database } = await startSensorHarness();
    const pairing = manager.pair(gnss);

    manager.cancelPairing();
    await advanceTime(CONNECT_DURATION_MS);

    expect(await pairing).toEqual({ status: "cancelled" });
    expect(await listSensors(database)).toEqual([]);
  });

  test("disconnects and reports a failed save", async () => {
    const connection = await openMemoryConnection();
    const { manager, store } = await startSensorHarness(connection);
    await connection.executeScript("PRAGMA query_only = ON");

    void manager.pair(gnss);
    await advanceTime(CONNECT_DURATION_MS);

    expect(store.getState()).toMatchObject({ pairing: { cause: "saveFailed" }, sensors: [] });
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("paired sensors", () => {
  test("keeps at most one sensor preferred", async () => {
    const { manager, database, store, pairDevice } = await startSensorHarness();
    await manager.setPreferred(await pairDevice(obd));

    await manager.setPreferred(await pairDevice(gnss));

    const expectedSensors = [{ preferred: false }, { preferred: true }];
    expect(await listSensors(database)).toMatchObject(expectedSensors);
    expect(store.getState().sensors).toMatchObject(expectedSensors);
  });

  test("clears the preferred sensor", async () => {
    const { manager, database, pairDevice } = await startSensorHarness();
    await manager.setPreferred(await pairDevice(obd));

    await manager.setPreferred(null);

    expect(await listSensors(database)).toMatchObject([{ preferred: false }]);
  });

  test("forgetting a sensor disconnects and deletes it", async () => {
    const { manager, database, store, pairDevice } = await startSensorHarness();

    await manager.forget(await pairDevice(gnss));

    const { sensors, connections, telemetry } = store.getState();
    expect([sensors, connections, telemetry]).toEqual([[], {}, {}]);
    expect(await listSensors(database)).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("forgetting a sensor deletes its NTRIP password", async () => {
    const { manager, database, secureStore, pairDevice } = await startSensorHarness();
    const sensorId = await pairDevice(rtk);
    await saveNtripSettings({ database, secureStore }, sensorId, createTestNtripSettings());

    await manager.forget(sensorId);

    expect(secureStore.listKeys()).toEqual([]);
  });

  test("keeps a sensor whose password could not be deleted", async () => {
    const { manager, database, secureStore, pairDevice } = await startSensorHarness();
    jest.spyOn(secureStore, "deleteItem").mockRejectedValue(new Error("Keychain is locked."));

    await expect(manager.forget(await pairDevice(rtk))).rejects.toThrow("Keychain");

    expect(await listSensors(database)).toHaveLength(1);
  });

  test("reloading removes deleted sensors and keeps the others' connections", async () => {
    const { manager, database, store, pairDevice, getConnection } = await startSensorHarness();
    const obdId = await pairDevice(obd);
    const connection = getConnection(obdId);
    await deleteSensor(database, await pairDevice(gnss));

    await manager.reloadSensors();

    expect(Object.keys(store.getState().connections)).toEqual([obdId]);
    expect(getConnection(obdId)).toBe(connection);
  });
});

describe("dispose", () => {
  test("releases links, backoff timers, the console, the scan and a pairing", async () => {
    const { manager, sensorSource, pairDevice, getConnection } = await startSensorHarness();
    getConnection(await pairDevice(obd)).subscribeToConsole(() => undefined);
    await pairDevice(gnss);
    sensorSource.setInRange(gnss.bleId, false);
    void manager.pair(rtk);
    await manager.startScan();
    await advanceTime(320);

    manager.dispose();

    expect(jest.getTimerCount()).toBe(0);
    expect(sensorSource.getSubscriptionCount()).toBe(0);
  });

  test("connects nothing if it is called while the sensors are loading", async () => {
    const { manager, sensorSource, pairDevice } = await startSensorHarness();
    await pairDevice(gnss);
    manager.dispose();

    void manager.start();
    manager.dispose();
    await advanceTime(CONNECT_DURATION_MS);

    expect(sensorSource.getSubscriptionCount()).toBe(0);
  });
});
