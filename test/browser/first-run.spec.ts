import { expect } from "@playwright/test";
import { test } from "../../scripts/support/preview-app";

test("a new user adds a vehicle, times 0-100 km/h and finds the run after a relaunch", async ({
  app,
}) => {
  const { page, getButton, getText } = app;
  await page.evaluate(() => splitlineDev.store.setState({ scenario: "acceleration" }));

  await getButton("Add vehicle").click();
  await page.getByLabel("Name", { exact: true }).fill("Track car");
  await getButton("Save").click();
  await getButton("Range").click();
  await page.getByRole("radio", { name: /^0–100 km\/h/ }).click();
  await app.startFirstRun();
  await expect(getText("Running")).toBeVisible();

  // The simulated phone adds noise to a true time of 5.56 s.
  const runTime = page.getByTestId("run-time");
  await expect(runTime).toHaveText(/^5\.[4-7]\d$/);
  const timeText = await runTime.innerText();
  await page.goto("/results");
  await expect(getText(timeText)).toBeVisible();
});
