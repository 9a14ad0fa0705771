import { strToU8 } from "fflate";
import { listSensors } from "@/database/queries/sensors";
import { FAKE_DEVICES } from "../../../dev/sensors/fake-devices";
import { advanceTime, startSensorHarness } from "../../../test/support/sensor-harness";
import { MAX_CONSOLE_LINE_COUNT } from "./console-buffer";
import type { SensorConnection } from "./types";

const { obd, gnss, rtk, raceBox } = FAKE_DEVICES;
const BAD_CHECKSUM_LINE = "$GNRMC,120003.05,A,4807.038,N,01131.000,E,99.0,84.4,100127,,,A*00";

async function sendCorrections(connection: SensorConnection, durationS: number): Promise<void> {
  for (let second = 0; second < durationS; second++) {
    await connection.writeCorrections(new Uint8Array(600).fill(0xd3));
    await advanceTime(1000);
  }
}

describe("samples", () => {
  test.each([obd, gnss, rtk, raceBox])("$name reports the vehicle's speed", async (device) => {
    const { pairDevice, recordSamples } = await startSensorHarness();
    const { samples } = recordSamples(await pairDevice(device));

    await advanceTime(200);

    expect(samples[0].speedMps).toBeCloseTo(10, 2);
  });

  test("ignores a line with a bad checksum", async () => {
    const { sensorSource, pairDevice, recordSamples } = await startSensorHarness();
    const { samples } = recordSamples(await pairDevice(gnss));

    sensorSource.injectBytes(gnss.bleId, strToU8(`${BAD_CHECKSUM_LINE}\r\n`));
    await advanceTime(300);

    expect(samples.map(({ speedMps }) => Math.round(speedMps))).toEqual([10, 10, 10]);
  });
});

describe("telemetry", () => {
  test.each([
    [obd, { protocol: "obd", obdStatus: "streaming", sampleRateHz: 16.7 }],
    [gnss, { sampleRateHz: 10, fixType: "3d", satelliteCount: 14, isAccuracyEstimated: true }],
    [raceBox, { sampleRateHz: 25, fixType: "3d", accuracyCm: 80, isAccuracyEstimated: false }],
  ])("describes device %#", async (device, expectedTelemetry) => {
    const { store, pairDevice } = await startSensorHarness();
    const sensorId = await pairDevice(device);

    await advanceTime(3000);

    expect(store.getState().telemetry[sensorId]).toMatchObject(expectedTelemetry);
  });

  test("updates the store at most twice a second", async () => {
    const { store, pairDevice, getConnection } = await startSensorHarness();
    const connection = getConnection(await pairDevice(rtk));
    await sendCorrections(connection, 5);
    const onChange = jest.fn();
    store.subscribe(onChange);

    await sendCorrections(connection, 5);

    expect(onChange).toHaveBeenCalledTimes(10);
  });
});

describe("OBD", () => {
  test("reports no data and no samples while the ignition is off", async () => {
    const { sensorSource, store, pairDevice, recordSamples } = await startSensorHarness();
    const sensorId = await pairDevice(obd);
    const { samples } = recordSamples(sensorId);

    sensorSource.setIgnition(false);
    await advanceTime(30_000);

    expect(samples).toEqual([]);
    expect(store.getState().telemetry[sensorId]).toMatchObject({
      obdStatus: "noData",
      sampleRateHz: 0,
    });
  });

  test("resumes on the same connection when the ignition is switched on", async () => {
    const { sensorSource, pairDevice, recordSamples } = await startSensorHarness();
    const { samples } = recordSamples(await pairDevice(obd));
    sensorSource.setIgnition(false);
    await advanceTime(30_000);

    sensorSource.setIgnition(true);
    await advanceTime(6000);

    expect(samples.at(-1)?.speedMps).toBeCloseTo(10);
  });

  test("resumes after an unrequested banner", async () => {
    const { sensorSource, pairDevice, recordSamples } = await startSensorHarness();
    const { samples } = recordSamples(await pairDevice(obd));

    sensorSource.injectBytes(obd.bleId, strToU8("\r\rELM327 v1.5\r\r>"));
    await advanceTime(3000);

    expect(samples.at(-1)?.speedMps).toBeCloseTo(10);
  });
});

describe("RTK", () => {
  test("goes from float to fixed while corrections are written", async () => {
    const { pairDevice, getConnection, recordSamples } = await startSensorHarness();
    const sensorId = await pairDevice(rtk);
    const { samples } = recordSamples(sensorId);

    await sendCorrections(getConnection(sensorId), 5);

    expect([...new Set(samples.map(({ fixType }) => fixType))]).toEqual(["float", "fixed"]);
  });

  test("promotes the sensor and its speed source to rtk", async () => {
    const { database, store, pairDevice, getConnection } = await startSensorHarness();
    const connection = getConnection(await pairDevice(rtk));

    await sendCorrections(connection, 1);

    expect(connection.speedSource.kind).toBe("rtk");
    expect(store.getState().sensors).toMatchObject([{ kind: "rtk" }]);
    expect(await listSensors(database)).toMatchObject([{ kind: "rtk" }]);
  });

  test("falls back to a 3D fix when corrections stop", async () => {
    const { store, pairDevice, getConnection } = await startSensorHarness();
    const sensorId = await pairDevice(rtk);
    await sendCorrections(getConnection(sensorId), 5);

    await advanceTime(6000);

    expect(store.getState().telemetry[sensorId]).toMatchObject({ fixType: "3d" });
  });

  test("stays rtk after reconnecting without corrections", async () => {
    const { sensorSource, pairDevice, getConnection } = await startSensorHarness();
    const sensorId = await pairDevice(rtk);
    await sendCorrections(getConnection(sensorId), 1);

    sensorSource.dropConnection();
    await advanceTime(2000);

    expect(getConnection(sensorId).speedSource.kind).toBe("rtk");
  });

  test("provides the latest GGA sentence", async () => {
    const { pairDevice, getConnection } = await startSensorHarness();

    const sentence = getConnection(await pairDevice(rtk)).getGgaSentence();

    expect(sentence).toMatch(/^\$GNGGA,120003\.00,.*\*[\dA-F]{2}$/);
  });
});

describe("console", () => {
  test("delivers lines in batches", async () => {
    const { pairDevice, getConnection } = await startSensorHarness();
    const listener = jest.fn();
    getConnection(await pairDevice(rtk)).subscribeToConsole(listener);

    await advanceTime(1000);

    expect(listener.mock.calls.length).toBeLessThanOrEqual(4);
    expect(listener.mock.lastCall[0].length).toBeGreaterThan(40);
  });

  test("keeps a bounded number of lines", async () => {
    const { pairDevice, getConnection } = await startSensorHarness();
    const listener = jest.fn();
    getConnection(await pairDevice(rtk)).subscribeToConsole(listener);

    await advanceTime(10_000);

    expect(listener.mock.lastCall[0]).toHaveLength(MAX_CONSOLE_LINE_COUNT);
  });

  test("shows OBD commands and replies", async () => {
    const { pairDevice, getConnection } = await startSensorHarness();
    const listener = jest.fn();
    getConnection(await pairDevice(obd)).subscribeToConsole(listener);

    await advanceTime(500);

    expect(listener.mock.lastCall[0].slice(0, 2)).toEqual([
      { id: 0, kind: "received", text: "7E803410D24" },
      { id: 1, kind: "sent", text: "010D1" },
    ]);
  });

  test("stops after unsubscribing", async () => {
    const { pairDevice, getConnection } = await startSensorHarness();
    const listener = jest.fn();
    const unsubscribe = getConnection(await pairDevice(rtk)).subscribeToConsole(listener);
    await advanceTime(100);

    unsubscribe();
    await advanceTime(1000);

    expect(listener).not.toHaveBeenCalled();
  });
});
