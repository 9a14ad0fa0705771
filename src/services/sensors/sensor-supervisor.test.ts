import { FAKE_DEVICES } from "../../../dev/sensors/fake-devices";
import {
  advanceTime,
  CONNECT_DURATION_MS,
  startSensorHarness,
} from "../../../test/support/sensor-harness";

const { obd, gnss } = FAKE_DEVICES;

test("reports a dropped link once to the speed source and to the store", async () => {
  const { sensorSource, store, pairDevice, recordSamples } = await startSensorHarness();
  const sensorId = await pairDevice(obd);
  const { onDisconnect } = recordSamples(sensorId);

  sensorSource.dropConnection();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
  expect(store.getState().connections[sensorId]).toEqual({ status: "waiting", cause: "linkLost" });
  expect(store.getState().telemetry).toEqual({});
});

test("reports a disconnect to a listener that subscribes after the link was lost", async () => {
  const { sensorSource, pairDevice, getConnection } = await startSensorHarness();
  const { speedSource } = getConnection(await pairDevice(gnss));
  const onDisconnect = jest.fn();
  sensorSource.dropConnection();

  speedSource.subscribe({ onSample: () => undefined, onDisconnect });
  await advanceTime(0);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test("keeps the other sensor connected when one link drops", async () => {
  const { sensorSource, pairDevice, recordSamples } = await startSensorHarness();
  await pairDevice(obd);
  const { samples } = recordSamples(await pairDevice(gnss));

  sensorSource.dropConnection(obd.bleId);
  await advanceTime(1000);

  expect(samples).toHaveLength(10);
});

test("doubles the delay between attempts up to 15 s", async () => {
  const { sensorSource, store, pairDevice } = await startSensorHarness();
  const sensorId = await pairDevice(gnss);
  const delaysMs: number[] = [];
  let failedAtMs = 0;
  store.subscribe(({ connections }) => {
    if (connections[sensorId].status === "waiting") failedAtMs = performance.now();
    else delaysMs.push(performance.now() - failedAtMs);
  });

  sensorSource.setInRange(gnss.bleId, false);
  await advanceTime(50_000);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test("connect skips the pending backoff delay", async () => {
  const { manager, sensorSource, store, pairDevice } = await startSensorHarness();
  const sensorId = await pairDevice(gnss);
  sensorSource.setInRange(gnss.bleId, false);
  await advanceTime(20_000);
  sensorSource.setInRange(gnss.bleId, true);

  manager.connect(sensorId);
  await advanceTime(500);

  expect(store.getState().connections[sensorId].status).toBe("connected");
});

test.each([obd, gnss])("$name streams after 50 reconnections without a leak", async (device) => {
  const { sensorSource, pairDevice, recordSamples } = await startSensorHarness();
  const sensorId = await pairDevice(device);
  const timerCount = jest.getTimerCount();
  const subscriptionCount = sensorSource.getSubscriptionCount();

  for (let index = 0; index < 50; index++) {
    sensorSource.dropConnection();
    await advanceTime(1000 + CONNECT_DURATION_MS);
  }
  const { samples } = recordSamples(sensorId);
  await advanceTime(1000);

  expect(samples.length).toBeGreaterThanOrEqual(10);
  expect(jest.getTimerCount()).toBe(timerCount);
  expect(sensorSource.getSubscriptionCount()).toBe(subscriptionCount);
});

test.each(["off", "denied"] as const)("does not retry while Bluetooth is %s", async (state) => {
  const { sensorSource, store, pairDevice } = await startSensorHarness();
  const sensorId = await pairDevice(gnss);

  sensorSource.setBluetoothState(state);

  expect(store.getState().connections[sensorId]).toEqual({
    status: "waiting",
    cause: "bluetoothUnavailable",
  });
  expect(jest.getTimerCount()).toBe(0);
});

test("reconnects when Bluetooth is switched back on", async () => {
  const { sensorSource, store, pairDevice } = await startSensorHarness();
  const sensorId = await pairDevice(gnss);
  sensorSource.setBluetoothState("off");

  sensorSource.setBluetoothState("on");
  await advanceTime(500);

  expect(store.getState().connections[sensorId].status).toBe("connected");
});

test("does not reconnect a sensor that the user disconnected", async () => {
  const { manager, sensorSource, store, pairDevice } = await startSensorHarness();
  const sensorId = await pairDevice(gnss);

  manager.disconnect(sensorId);
  sensorSource.setBluetoothState("off");
  sensorSource.setBluetoothState("on");
  await advanceTime(60_000);

  expect(store.getState().connections[sensorId]).toEqual({ status: "disconnected" });
});
