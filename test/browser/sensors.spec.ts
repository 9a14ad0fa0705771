import { expect } from "@playwright/test";
import { FAKE_DEVICES } from "../../dev/sensors/fake-devices";
import { test } from "../../scripts/support/preview-app";
import { pairDevice } from "../support/sensor-preview";

test("a paired receiver times a run", async ({ app }) => {
  const { page, t, getButton, openRoute } = app;
  await app.loadSampleData();
  await page.evaluate(() => splitlineDev.store.setState({ scenario: "acceleration" }));
  await getButton(t("navigation.sensors")).click();
  await pairDevice(app, FAKE_DEVICES.raceBox);
  await openRoute("/");

  await app.startFirstRun();

  await expect(page).toHaveURL(/\/run\//);
  await openRoute("/");
  await expect(page.getByRole("button", { name: /Today.*GNSS.*5\.[56]\d/ }).first()).toBeVisible();
});
