import { createPhoneGpsStore } from "@/store/phone-gps-store";
import { createPhoneGps } from "./phone-gps";

const NOW_MS = 100_000;

async function createGrantedGps() {
  const stopWatcher = jest.fn();
  const location = { getAccess: async () => "granted", watchFixes: jest.fn(() => stopWatcher) };
  const gps = createPhoneGps(
    { location, clock: { getEpochMs: () => NOW_MS } },
    createPhoneGpsStore(),
  );
  await gps.refreshStatus();
  const emitFix = (timeMs) => location.watchFixes.mock.lastCall[0]({ timeMs, speedMps: 1 });
  return { source: gps.source, stopWatcher, emitFix };
}

test("drops a cached first fix", async () => {
  const { source, emitFix } = await createGrantedGps();
  const onSample = jest.fn();
  source.subscribe({ onSample });

  emitFix(NOW_MS - 60_000);

  expect(onSample).not.toHaveBeenCalled();
});

test("keeps later fixes when the phone's clock is ahead of GPS time", async () => {
  const { source, emitFix } = await createGrantedGps();
  const onSample = jest.fn();
  source.subscribe({ onSample });

  emitFix(NOW_MS - 60_000);
  emitFix(NOW_MS - 59_000);

  expect(onSample).toHaveBeenCalledTimes(1);
});

test("keeps the watcher running while another listener remains", async () => {
  const { source, stopWatcher } = await createGrantedGps();
  const unsubscribe = source.subscribe({});
  source.subscribe({});

  unsubscribe();

  expect(stopWatcher).not.toHaveBeenCalled();
});

test("delivers no fix to a listener that was removed during the delivery", async () => {
  const { source, emitFix } = await createGrantedGps();
  const onSample = jest.fn();
  source.subscribe({ onSample: () => unsubscribe() });
  const unsubscribe = source.subscribe({ onSample });

  emitFix(NOW_MS);

  expect(onSample).not.toHaveBeenCalled();
});

test("reports a disconnect to a listener that subscribes after access was revoked", async () => {
  const gps = createPhoneGps(
    { location: { getAccess: async () => "denied" } },
    createPhoneGpsStore(),
  );
  await gps.refreshStatus();
  const onDisconnect = jest.fn();

  gps.source.subscribe({ onDisconnect });
  await Promise.resolve();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});
