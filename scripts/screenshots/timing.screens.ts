import { expect } from "@playwright/test";

import { test } from "../support/preview-app";

test("first launch and vehicles", async ({ app: { page, t, capture, getButton, openRoute } }) => {
  await capture("home-first-launch");
  await getButton(t("navigation.openMenu")).click();
  await capture("drawer");
  await page.getByRole("menuitem", { name: t("navigation.vehicles") }).click();
  await capture("vehicles-empty");
  await getButton(t("vehicle.add")).click();
  await getButton(t("common.save")).click();
  await page.getByLabel(t("vehicle.fields.make"), { exact: true }).fill("m");
  await capture("vehicle-form");
  await getButton(t("common.back")).click();
  await capture("vehicle-discard");
  await getButton(t("common.cancel")).click();
  await page
    .getByLabel(t("vehicle.fields.name"), { exact: true })
    .fill("Weekend Nürburgring project car, stage 3");
  await getButton(t("common.save")).click();
  await expect(page.getByRole("radio")).toBeVisible();
  await openRoute("/");
  await capture("home-permission");
  await getButton(t("home.allowLocation")).click();
  await capture("home-waiting", 200);
  await openRoute("/missing");
  await capture("not-found");
});

test("Home, vehicles and ranges with runs", async ({ app }) => {
  const { page, t, capture, getButton, openRoute } = app;
  await app.loadSampleData();
  await capture("home", 2500);
  await getButton(t("home.switchVehicle", { name: "Track car" })).click();
  await capture("home-vehicle-sheet");
  await getButton(t("home.manageVehicles")).click();
  await capture("vehicles");
  await getButton(t("vehicle.editLabel", { name: "Track car" })).click();
  await getButton(t("vehicle.delete")).click();
  await capture("vehicle-delete");
  await getButton(t("common.cancel")).click();
  await openRoute("/range");
  await capture("range");
  await page.getByLabel(t("range.fromSpeed"), { exact: true }).fill("100");
  await capture("range-invalid");
});

test("Home without location", async ({ app }) => {
  await app.loadSampleData();
  for (const access of ["denied", "approximate", "servicesOff"] as const) {
    await app.page.evaluate((value) => {
      splitlineDev.hardware.location.setAccess(value);
      splitlineDev.relaunchApp();
    }, access);
    await app.capture(`home-location-${access}`);
  }
});

test("Live run", async ({ app }) => {
  const { page, t, capture, getButton, getText } = app;
  await app.loadSampleData();
  await getButton(t("home.start")).click();
  await capture("safety-notice");
  await getButton(t("safety.accept")).click();
  await expect(getText(t("live.standing.ready.title"))).toBeVisible();
  await capture("live-armed", 100);
  await expect(page.getByTestId("gauge-speed")).toHaveText(/^[678]\d$/);
  await capture("live-running", 0);
  await page.evaluate(() => splitlineDev.hardware.location.setHasSignal(false));
  await expect(getText(t("live.savedAsAborted"))).toBeVisible();
  await capture("live-aborted");
});

test("Live run that cannot be saved", async ({ app }) => {
  await app.loadSampleData();
  await app.page.evaluate(async () => {
    const database = await splitlineDev.services.openDatabase();
    await database.run(
      "CREATE TEMP TRIGGER fault BEFORE INSERT ON runs BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END",
    );
  });
  await app.startFirstRun();
  await expect(app.getText(app.t("live.saveFailedTitle"))).toBeVisible();
  await app.capture("live-save-failed");
});

test("database that cannot be opened", async ({ app }) => {
  await app.page.evaluate(() => {
    splitlineDev.services.openDatabase = () => Promise.reject(new Error("disk I/O error"));
    splitlineDev.relaunchApp();
  });
  await expect(app.getText(app.t("errors.startupFailed"))).toBeVisible();
  await app.capture("startup-failed");
});
