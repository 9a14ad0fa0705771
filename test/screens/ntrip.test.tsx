import { fireEvent, screen } from "expo-router/testing-library";
import { strToU8 } from "fflate";
import { ntripConfigs } from "@/database/schema";
import { TEST_CASTER } from "../../dev/ntrip/caster-simulator";
import { ACCELERATION_FEED } from "../../dev/scenarios";
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressDialogButton,
  pressElement,
  typeText,
} from "../support/render-app";
import { applyDeviceChange, createSensorTestApp } from "../support/sensor-app";

/** The simulated receiver reports a float solution for its first 3 s of corrections. */
const CONVERGENCE_DURATION_MS = 4500;

async function openNewCasterForm() {
  const app = await createSensorTestApp();
  await app.launchAndConnect(`/sensor/${await app.addSensor("rtk")}`);
  await pressButton(/Add an NTRIP caster/);
  return app;
}

async function openReceiverWithCaster() {
  const app = await createSensorTestApp();
  const sensorId = await app.addSensor("rtk");
  await app.addCaster(sensorId);
  await app.launchAndConnect(`/sensor/${sensorId}`);
  return app;
}

async function saveCaster(password = TEST_CASTER.password) {
  await typeText("Host", TEST_CASTER.host);
  await typeText("Mountpoint", TEST_CASTER.mountpoint);
  await typeText("User name", TEST_CASTER.username);
  await typeText("Password", password);
  await pressButton("Save");
}

test("a good login reaches a fixed solution", async () => {
  await openNewCasterForm();

  await saveCaster();
  await advanceTime(CONVERGENCE_DURATION_MS);

  for (const text of ["Receiving corrections", "Fixed", "RTK receiver"]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test("a wrong password shows Corrections unavailable with the cause", async () => {
  await openNewCasterForm();

  await saveCaster("wrong");

  expect(screen.getByText("Corrections unavailable")).toBeVisible();
  expect(screen.getByText(/rejected your user name or password/)).toBeVisible();
});

test("Retry reconnects after a rejected login", async () => {
  const app = await openReceiverWithCaster();
  await applyDeviceChange(() => app.services.tcp.setFailure("unauthorized"));
  await advanceTime(3000);
  app.services.tcp.setFailure(null);

  await pressButton("Retry");

  expect(screen.getByText("Receiving corrections")).toBeVisible();
});

test("the fix type falls back while the phone is offline", async () => {
  const app = await openReceiverWithCaster();
  await advanceTime(CONVERGENCE_DURATION_MS);

  await applyDeviceChange(() => app.services.network.setOnline(false));
  await advanceTime(6500);

  expect(screen.getByText(/Your phone is offline/)).toBeVisible();
  expect(screen.getByText("3D")).toBeVisible();
});

test("a run records while corrections are unavailable", async () => {
  const app = await createSensorTestApp();
  await app.addCaster(await app.addSensor("rtk"));
  app.services.tcp.setFailure("refused");
  await app.launchAndConnect("/sensors");
  expect(screen.getByText("Corrections unavailable")).toBeVisible();
  await pressElement(screen.getByRole("menuitem", { name: "Home", includeHiddenElements: true }));

  await app.driveRun(ACCELERATION_FEED);

  expect(await app.listRuns()).toMatchObject([{ status: "complete", fixType: "3d" }]);
});

test("the password is stored only in the secure store", async () => {
  const app = await openNewCasterForm();

  await saveCaster();

  const { secureStore } = app.services;
  expect(await Promise.all(secureStore.listKeys().map(secureStore.getItem))).toEqual([
    TEST_CASTER.password,
  ]);
  const rows = await app.database.select().from(ntripConfigs);
  expect(rows).toMatchObject([{ host: TEST_CASTER.host, isPositionUploadEnabled: false }]);
  expect(JSON.stringify(rows)).not.toContain(TEST_CASTER.password);
});

test("forgetting the sensor deletes its password", async () => {
  const app = await openReceiverWithCaster();

  await pressButton("Forget sensor");
  await pressDialogButton("Forget");

  expect(app.services.secureStore.listKeys()).toEqual([]);
});

test("removing the caster closes its stream and deletes its password", async () => {
  const app = await openReceiverWithCaster();
  await pressButton(/Receiving corrections/);

  await pressButton("Remove caster");
  await pressDialogButton("Remove");

  expect(screen.getByText("Add an NTRIP caster")).toBeVisible();
  expect(app.services.tcp.getOpenConnectionCount()).toBe(0);
  expect(app.services.secureStore.listKeys()).toEqual([]);
});

test("choosing a network mountpoint from the list explains position upload", async () => {
  await openNewCasterForm();
  await typeText("Host", TEST_CASTER.host);

  await pressButton("Browse mountpoints");
  await pressElement(screen.getByRole("radio", { name: /NEAREST/ }));

  expect(screen.getByLabelText("Mountpoint")).toHaveDisplayValue(TEST_CASTER.positionMountpoint);
  expect(screen.getByText(/only while “Send my position” is on/)).toBeVisible();
  expect(screen.getByRole("switch", { name: /Send my position/ })).not.toBeChecked();
});

test("a search narrows a long source table", async () => {
  const app = await openNewCasterForm();
  const records = Array.from(
    { length: 500 },
    (_, index) => `STR;BASE${index};Town ${index};RTCM 3.2`,
  );
  const response = ["SOURCETABLE 200 OK", "", ...records, "ENDSOURCETABLE", ""].join("\r\n");
  jest.spyOn(app.services.tcp, "connect").mockImplementation((_address, handlers) => {
    setTimeout(() => handlers.onData(strToU8(response)));
    return { write: jest.fn(), close: jest.fn() };
  });
  await typeText("Host", TEST_CASTER.host);
  await pressButton("Browse mountpoints");

  await typeText("Search mountpoints", " TOWN 499");

  expect(screen.getByRole("radio")).toHaveTextContent(/BASE499/);
});

test("saving does not download the open source table again", async () => {
  const app = await openNewCasterForm();
  await typeText("Host", TEST_CASTER.host);
  await pressButton("Browse mountpoints");

  await saveCaster();

  const messages = app.services.tcp.getReceivedMessages();
  expect(messages.filter((message) => message.startsWith("GET / "))).toHaveLength(1);
});

test("browsing without a host shows the field's error", async () => {
  await openNewCasterForm();

  await pressButton("Browse mountpoints");

  expect(screen.getByText("Enter the caster’s host.")).toBeVisible();
});

test("a pasted URL is split into host, port and mountpoint", async () => {
  await openNewCasterForm();

  await typeText("Host", " ntrip://Caster.example:2102/CIRCUIT");
  fireEvent(screen.getByLabelText("Host"), "blur");
  await flushUpdates();

  const values = ["Host", "Port", "Mountpoint"].map(
    (label) => screen.getByLabelText(label).props.value,
  );
  expect(values).toEqual(["caster.example", "2102", "CIRCUIT"]);
});

test("leaving an edited form asks for confirmation", async () => {
  await openNewCasterForm();
  await typeText("Host", TEST_CASTER.host);

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});
