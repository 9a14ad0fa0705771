import { sql } from "drizzle-orm";
import { screen, within } from "expo-router/testing-library";
import { strToU8 } from "fflate";
import { getSettings } from "@/database/queries/settings";
import { sensors } from "@/database/schema";
import { SCAN_DURATION_MS } from "@/services/sensors/sensor-scanner";
import { FAKE_DEVICES } from "../../dev/sensors/fake-devices";
import { advanceTime, pressButton, pressDialogButton, pressElement } from "../support/render-app";
import { applyDeviceChange, createSensorTestApp } from "../support/sensor-app";
import { CONNECT_DURATION_MS } from "../support/sensor-harness";

async function scanForSensors() {
  await pressButton("Scan for sensors");
  await advanceTime(1000);
}

function readConsoleLines() {
  return within(screen.getByTestId("console"))
    .getAllByText(/^\$.*\*/)
    .map((line) => line.props.children[1]);
}

describe("scanning", () => {
  test("explains the Bluetooth permission before it is requested", async () => {
    const app = await createSensorTestApp();
    const requestPermission = jest.spyOn(app.services.sensorSource, "requestPermission");

    await app.launch("/sensors");

    expect(screen.getByText(/may ask for Bluetooth access/)).toBeVisible();
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test("lists a nearby device with its type guess and signal strength", async () => {
    const app = await createSensorTestApp();
    await app.launch("/sensors");

    await scanForSensors();

    const row = screen.getByRole("button", { name: /OBDII/ });
    expect(within(row).getByText("OBD adapter · −54 dBm")).toBeVisible();
  });

  test("a paired device moves from Nearby to Paired", async () => {
    const app = await createSensorTestApp();
    await app.launch("/sensors");
    await scanForSensors();

    await pressButton(/OBDII/);
    await advanceTime(CONNECT_DURATION_MS);

    expect(screen.getByText("OBD adapter · Connected")).toBeVisible();
    expect(screen.queryByText(/OBD adapter · −54/)).toBeNull();
  });

  test("a failed pairing shows its cause", async () => {
    const app = await createSensorTestApp();
    await app.launch("/sensors");
    await scanForSensors();
    app.services.sensorSource.setInRange(FAKE_DEVICES.obd.bleId, false);

    await pressButton(/OBDII/);
    await advanceTime(1000);

    expect(screen.getByText(/The sensor doesn’t answer/)).toBeVisible();
  });

  test("a scan without results says so", async () => {
    const app = await createSensorTestApp();
    for (const { bleId } of Object.values(FAKE_DEVICES)) {
      app.services.sensorSource.setInRange(bleId, false);
    }
    await app.launch("/sensors");

    await pressButton("Scan for sensors");
    await advanceTime(SCAN_DURATION_MS);

    expect(screen.getByText("No sensors found")).toBeVisible();
  });

  test("the scan stops when the screen loses focus", async () => {
    const app = await createSensorTestApp();
    const stopScan = jest.fn();
    jest.spyOn(app.services.sensorSource, "scan").mockReturnValue(stopScan);
    await app.launch("/sensors");
    await scanForSensors();

    await pressButton("Compatible accessories");

    expect(screen.getByText("Look for Bluetooth LE")).toBeVisible();
    expect(stopScan).toHaveBeenCalledTimes(1);
  });

  test("results of an earlier visit are not listed", async () => {
    const app = await createSensorTestApp();
    await app.launch("/sensors");
    await scanForSensors();

    await pressButton("Compatible accessories");
    await pressButton("Pair a sensor");

    expect(screen).toHavePathname("/sensors");
    expect(screen.queryByText("OBDII")).toBeNull();
  });

  test.each([
    ["off", "Bluetooth is off"],
    ["denied", "Bluetooth access is off"],
    ["unsupported", "No Bluetooth LE on this phone"],
  ] as const)("Bluetooth state %s shows a banner", async (state, title) => {
    const app = await createSensorTestApp();
    app.services.sensorSource.setBluetoothState(state);
    await app.launch("/sensors");

    await scanForSensors();

    expect(screen.getByText(title)).toBeVisible();
  });

  test("a scan that needs location services links to their settings", async () => {
    const app = await createSensorTestApp();
    jest.spyOn(app.services.sensorSource, "scan").mockImplementation(({ onFailure }) => {
      const timer = setTimeout(() => onFailure("locationOff"));
      return () => clearTimeout(timer);
    });
    await app.launch("/sensors");
    await scanForSensors();

    await pressButton("Open settings");

    expect(app.services.system.openLocationSettings).toHaveBeenCalled();
  });
});

test("Retry loads the paired sensors after a failed read", async () => {
  const app = await createSensorTestApp();
  await app.addSensor("obd");
  await app.database.run(sql`ALTER TABLE sensors RENAME TO hidden_sensors`);
  await app.launch("/sensors");
  await app.database.run(sql`ALTER TABLE hidden_sensors RENAME TO sensors`);

  await pressButton("Retry");

  expect(screen.getByText("OBDII")).toBeVisible();
});

describe("source preference", () => {
  test("preferring phone GPS overrides a connected sensor", async () => {
    const app = await createSensorTestApp();
    await app.addSensor("obd");
    await app.launchAndConnect("/sensors");

    await pressButton("Prefer");

    expect(screen.getByText("In use: Phone GPS")).toBeVisible();
  });

  test("preferring a sensor clears the preference for phone GPS", async () => {
    const app = await createSensorTestApp();
    await app.addSensor("obd");
    await app.addSensor("gnss");
    await app.launchAndConnect("/sensors");
    await pressButton("Prefer");

    await pressButton(/In use/);
    await pressElement(screen.getByRole("radio", { name: /BonoGPS/ }));

    expect(screen.getByText("In use: BonoGPS-4F2A")).toBeVisible();
    expect((await getSettings(app.database)).isPhoneGpsPreferred).toBe(false);
  });

  test("Use automatic restores the source priority", async () => {
    const app = await createSensorTestApp();
    await app.addSensor("obd");
    await app.launchAndConnect("/sensors");
    await pressButton("Prefer");

    await pressButton("Use automatic");

    expect(screen.getByText("In use: OBDII")).toBeVisible();
  });
});

describe("sensor detail", () => {
  test("shows the measured rate and marks an estimated accuracy", async () => {
    const app = await createSensorTestApp();

    await app.launchAndConnect(`/sensor/${await app.addSensor("gnss")}`);

    expect(screen.getByText(/^10\sHz$/)).toBeVisible();
    expect(screen.getByText("Accuracy (est.)")).toBeVisible();
  });

  test("suggests the ignition when the vehicle does not answer", async () => {
    const app = await createSensorTestApp();
    await app.launchAndConnect(`/sensor/${await app.addSensor("obd")}`);

    app.services.sensorSource.setIgnition(false);
    await advanceTime(5000);

    expect(screen.getByText("Is the ignition off?")).toBeVisible();
  });

  test("a disconnected sensor stays disconnected", async () => {
    const app = await createSensorTestApp();
    await app.launchAndConnect(`/sensor/${await app.addSensor("gnss")}`);

    await pressButton("Disconnect");
    await advanceTime(CONNECT_DURATION_MS);

    expect(screen.getByText("Disconnected")).toBeVisible();
  });

  test("a paused console keeps its lines", async () => {
    const app = await createSensorTestApp();
    await app.launchAndConnect(`/sensor/${await app.addSensor("gnss")}`);
    await pressButton("Pause");
    const pausedLines = readConsoleLines();

    await advanceTime(1000);

    expect(readConsoleLines()).toEqual(pausedLines);
  });

  test("the console marks a line with a bad checksum", async () => {
    const app = await createSensorTestApp();
    await app.launchAndConnect(`/sensor/${await app.addSensor("gnss")}`);

    await applyDeviceChange(() =>
      app.services.sensorSource.injectBytes(FAKE_DEVICES.gnss.bleId, strToU8("$GNRMC,,V*00\r\n")),
    );
    await advanceTime(500);
    await pressButton("Pause");

    expect(screen.getByText("! $GNRMC,,V*00")).toBeVisible();
  });

  test("forgetting a sensor deletes it and returns to Sensors", async () => {
    const app = await createSensorTestApp();
    await app.addSensor("obd");
    await app.launchAndConnect("/sensors");
    await pressButton(/OBD adapter/);

    await pressButton("Forget sensor");
    await pressDialogButton("Forget");

    expect(screen).toHavePathname("/sensors");
    expect(await app.database.$count(sensors)).toBe(0);
  });

  test("a route to a deleted sensor says so", async () => {
    const app = await createSensorTestApp();

    await app.launch("/sensor/deleted");

    expect(screen.getByText("This sensor is no longer paired")).toBeVisible();
  });
});
