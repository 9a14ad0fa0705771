import { createClock } from "@/adapters/clock";
import { createNtripStore } from "@/store/ntrip-store";
import { TEST_CASTER } from "../../../dev/ntrip/caster-simulator";
import { createFakeNetworkMonitor } from "../../../dev/ntrip/fake-network-monitor";
import { createMemoryCaster } from "../../../dev/ntrip/memory-caster";
import { FAKE_DEVICES } from "../../../dev/sensors/fake-devices";
import { createTestNtripSettings } from "../../../test/support/ntrip-settings";
import {
  advanceTime,
  CONNECT_DURATION_MS,
  startSensorHarness,
} from "../../../test/support/sensor-harness";
import { createCorrectionsService } from "./corrections-service";
import { saveNtripSettings, type NtripSettings } from "./ntrip-settings";

afterEach(() => jest.useRealTimers());

/** Pairs the RTK receiver, saves its settings and starts the service. */
async function startService(overrides: Partial<NtripSettings["config"]> = {}) {
  const harness = await startSensorHarness();
  const sensorId = await harness.pairDevice(FAKE_DEVICES.rtk);
  await saveNtripSettings(harness, sensorId, createTestNtripSettings(overrides));

  const tcp = createMemoryCaster();
  const network = createFakeNetworkMonitor();
  const ntripStore = createNtripStore();
  const service = createCorrectionsService({
    ...harness,
    tcp,
    network,
    ntripStore,
    clock: createClock(),
    sensorStore: harness.store,
  });
  const stopService = service.start();
  await advanceTime(1);

  return {
    ...harness,
    sensorId,
    tcp,
    network,
    service,
    stopService,
    getStatus: () => ntripStore.getState().statuses[sensorId],
    async reconnectSensor() {
      harness.sensorSource.dropConnection();
      await advanceTime(CONNECT_DURATION_MS);
    },
  };
}

test("does not contact the caster while corrections are disabled", async () => {
  const { tcp } = await startService({ enabled: false });

  expect(tcp.getReceivedMessages()).toEqual([]);
});

test("uploads the receiver's position when position upload is enabled", async () => {
  const { getStatus } = await startService({
    mountpoint: TEST_CASTER.positionMountpoint,
    isPositionUploadEnabled: true,
  });

  await advanceTime(2000);

  expect(getStatus()).toMatchObject({ state: "streaming" });
});

test("has one stream after repeated reconnections of the receiver", async () => {
  const { tcp, reconnectSensor, getStatus } = await startService();

  for (let index = 0; index < 5; index++) await reconnectSensor();

  expect(getStatus()).toMatchObject({ state: "streaming" });
  expect(tcp.getOpenConnectionCount()).toBe(1);
});

test("has one stream after restarts that overlap", async () => {
  const { tcp, service, sensorId } = await startService();

  service.restartClient(sensorId);
  service.restartClient(sensorId);
  await advanceTime(1);

  expect(tcp.getOpenConnectionCount()).toBe(1);
});

test("does not repeat a rejected login when the receiver reconnects", async () => {
  const { tcp, reconnectSensor, getStatus } = await startService({ username: "unknown" });

  await reconnectSensor();

  expect(getStatus()).toMatchObject({ state: "unavailable", cause: "unauthorized" });
  expect(tcp.getReceivedMessages()).toHaveLength(1);
});

test("reports settingsUnreadable when the secure store rejects", async () => {
  const { secureStore, service, sensorId, getStatus } = await startService();
  jest.spyOn(secureStore, "getItem").mockRejectedValue(new Error("Keychain is locked"));

  service.restartClient(sensorId);
  await advanceTime(1);

  expect(getStatus()).toMatchObject({ state: "unavailable", cause: "settingsUnreadable" });
});

test("reads unreadable settings again when the receiver reconnects", async () => {
  const { secureStore, reconnectSensor, getStatus } = await startService();
  jest.spyOn(secureStore, "getItem").mockRejectedValueOnce(new Error("Keychain is locked"));
  await reconnectSensor();

  await reconnectSensor();

  expect(getStatus()).toMatchObject({ state: "streaming" });
});

test.each([
  ["disconnect", ({ manager, sensorId }) => manager.disconnect(sensorId)],
  ["forget", ({ manager, sensorId }) => manager.forget(sensorId)],
  ["stop", ({ stopService }) => stopService()],
])("releases the socket, listener and status on %s", async (_name, endStream) => {
  const context = await startService();
  expect(context.getStatus()).toMatchObject({ state: "streaming" });

  await endStream(context);

  expect(context.tcp.getOpenConnectionCount()).toBe(0);
  expect(context.network.getListenerCount()).toBe(0);
  expect(context.getStatus()).toBeUndefined();
});
