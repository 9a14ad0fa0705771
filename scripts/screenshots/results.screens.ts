import { expect } from "@playwright/test";

import { test, type PreviewApp } from "../support/preview-app";

async function chooseOption(
  { page, getButton }: PreviewApp,
  chip: string,
  option: string,
): Promise<void> {
  await getButton(chip).click();
  await page.getByRole("radio", { name: option }).click();
  await expect(page.getByTestId("sheet")).toHaveCount(0);
}

test("Results and its filters", async ({ app }) => {
  const { page, t, capture, getButton, getText, openRoute } = app;
  await openRoute("/results");
  await capture("results-empty");
  await openRoute("/");
  await app.loadSampleData();
  await openRoute("/results");
  await capture("results");
  await getText(t("results.abortedRuns", { count: 2 })).click();
  await capture("results-aborted-expanded");

  await getButton(t("results.bestTimes")).click();
  await capture("results-best-times");
  await getButton(t("results.bestTimes")).click();
  await chooseOption(app, t("results.allVehicles"), "Track car");
  await getButton(t("results.allRanges")).click();
  await capture("results-range-sheet");
  await page.getByRole("radio", { name: "0–100" }).click();
  await capture("results-trend");
  await chooseOption(app, `0–100 ${t("units.kmh")}`, "0–200");
  await chooseOption(app, "Track car", "Daily");
  await capture("results-no-matches");
});

test("swipe to delete", async ({ app }) => {
  const { page, t, capture, getText, openRoute } = app;
  await app.loadSampleData();
  await openRoute("/results");
  const row = page.getByTestId("run-list").getByRole("button", { name: "New intake" });
  await row.hover();
  const { x, y, width } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 30, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 130, y + 20, { steps: 5 });
  await capture("results-swipe");
  await page.mouse.move(x + width - 230, y + 20, { steps: 5 });
  await page.mouse.up();
  await expect(getText(t("run.deleted"))).toBeVisible();
  await capture("results-undo");
});

test("selection and Export", async ({ app }) => {
  const { page, t, capture, getButton, getText, openRoute } = app;
  await app.loadSampleData();
  await openRoute("/results");
  await getButton(t("results.selection.start")).click();
  await page.getByRole("checkbox", { name: "New intake" }).click();
  await getButton(t("run.compare")).click();
  await capture("results-selection");
  await getButton(t("run.export")).click();
  await capture("export-one-run", 6000);
  await getButton(t("common.back")).click();

  await getButton(t("results.selection.start")).click();
  await getButton(t("results.selection.selectAll")).click();
  await getButton(t("common.delete")).click();
  await capture("results-delete");
  await getButton(t("common.cancel")).click();
  await getButton(t("run.export")).click();
  await getButton(t("export.start", { format: "CSV" })).click();
  await expect(getText(/_csv\.zip/)).toBeVisible();
  await capture("export-many-runs");
  await openRoute("/export?runIds=deleted");
  await capture("export-no-runs");
});
