import { expect } from "@playwright/test";
import { TEST_CASTER } from "../../dev/ntrip/caster-simulator";
import { FAKE_DEVICES } from "../../dev/sensors/fake-devices";
import { fillCasterForm, pairDevice } from "../../test/support/sensor-preview";
import { test } from "../support/preview-app";

test("scanning and pairing", async ({ app }) => {
  const { page, t, capture, getButton, getText, openRoute } = app;
  await openRoute("/sensors");
  await capture("sensors-introduction");
  await getButton(t("sensors.startScan")).click();
  await capture("sensors-scanning", 1500);

  await page.evaluate(
    (bleIds) => bleIds.forEach((id) => splitlineDev.hardware.sensorSource.setInRange(id, false)),
    Object.values(FAKE_DEVICES).map(({ bleId }) => bleId),
  );
  await getText(FAKE_DEVICES.obd.name).click();
  await capture("sensors-pairing-failed", 1000);
  await getButton(t("sensors.startScan")).click();
  await expect(getText(t("sensors.nothingFound"))).toBeVisible();
  await capture("sensors-nothing-found");
  await page.evaluate(() => splitlineDev.hardware.sensorSource.setBluetoothState("denied"));
  await capture("sensors-denied");
});

test("RTK receiver and corrections", async ({ app }) => {
  const { page, t, capture, getButton, getText, openRoute } = app;
  await app.loadSampleData();
  await openRoute("/sensors");
  await pairDevice(app, FAKE_DEVICES.rtk);
  await page.getByText(FAKE_DEVICES.rtk.name, { exact: true }).last().click();
  await getText(t("ntrip.setUp")).click();
  await getButton(t("common.save")).click();
  await capture("ntrip-invalid", 3000);
  await fillCasterForm(app);
  await capture("ntrip-login");
  await getButton(t("ntrip.mountpoints.browse")).click();
  await getText(TEST_CASTER.legacyMountpoint).scrollIntoViewIfNeeded();
  await capture("ntrip-mountpoints");
  await getButton(t("common.save")).click();
  await expect(getText(t("ntrip.states.streaming"))).toBeVisible();
  await getButton(t("common.back")).click();
  await getButton(t("sensors.startScan")).click();
  await capture("sensors", 4000);

  await page.getByText(FAKE_DEVICES.rtk.name, { exact: true }).last().click();
  await page.getByRole("switch").click();
  await capture("sensor-rtk");
  await getButton(t("sensors.console.pause")).click();
  await getText(t("sensors.console.hint")).scrollIntoViewIfNeeded();
  await capture("sensor-console-paused");
  await page.evaluate(() => splitlineDev.hardware.tcp.setFailure("unauthorized"));
  await expect(getText(t("ntrip.failures.unauthorized"))).toBeVisible();
  await getText(t("ntrip.failures.unauthorized")).scrollIntoViewIfNeeded();
  await capture("sensor-corrections-unavailable", 4000);
  await getButton(t("common.back")).click();
  await capture("sensors-corrections-unavailable");
});

test("OBD adapter", async ({ app }) => {
  const { page, t, capture, getButton, getText, openRoute } = app;
  await openRoute("/sensors");
  await pairDevice(app, FAKE_DEVICES.obd);
  await pairDevice(app, FAKE_DEVICES.gnss);
  await getText(t("sensors.source.chosenAutomatically")).scrollIntoViewIfNeeded();
  await capture("sensors-two-paired", 5000);
  await getText(t("sensors.source.chosenAutomatically")).click();
  await capture("sensors-source-sheet");
  await getButton(t("common.close")).click();
  await page.getByText(FAKE_DEVICES.obd.name, { exact: true }).last().click();
  await capture("sensor-obd", 1500);
  await page.evaluate(() => splitlineDev.hardware.sensorSource.setIgnition(false));
  await expect(getText(t("sensors.ignitionOff.title"))).toBeVisible();
  await capture("sensor-ignition-off");
  await page.evaluate(
    (bleId) => splitlineDev.hardware.sensorSource.setInRange(bleId, false),
    FAKE_DEVICES.obd.bleId,
  );
  await capture("sensor-reconnecting", 2000);
  await getButton(t("sensors.forget.label")).click();
  await capture("sensor-forget");
  await getButton(t("sensors.forget.confirm")).click();
  await page.evaluate(() => splitlineDev.hardware.sensorSource.setBluetoothState("off"));
  await capture("sensors-bluetooth-off");
});

test("Accessories", async ({ app: { t, capture, getText, openRoute } }) => {
  await openRoute("/accessories");
  await capture("accessories");
  await getText(t("accessories.families.closedProtocol.note")).scrollIntoViewIfNeeded();
  await capture("accessories-incompatible");
});
