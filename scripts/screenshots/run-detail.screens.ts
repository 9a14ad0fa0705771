import { expect } from "@playwright/test";
import { test, type PreviewApp } from "../support/preview-app";

const TOAST_TIMEOUT_MS = 6000;

/** Opens one of Home's recent runs. */
async function openRun(app: PreviewApp, rowText: string): Promise<void> {
  await app.page.getByRole("button").filter({ hasText: rowText }).last().click();
  await expect(app.getButton(app.t("run.runAgain"))).toBeVisible();
}

async function scrollToText(app: PreviewApp, text: string): Promise<void> {
  await app.getText(text).evaluate((element) => element.scrollIntoView());
}

async function typeCursorSpeed(app: PreviewApp, name: string, speed: string): Promise<void> {
  const { page, t } = app;
  await page.getByRole("slider", { name: t("cursors.name", { name }) }).click();
  await page.getByRole("textbox", { name: t("runDetail.speed") }).fill(speed);
  await app.getButton(t("common.done")).click();
}

test("an acceleration run and its cursors", async ({ app }) => {
  const { page, t, capture, getButton } = app;
  await app.loadSampleData();
  await openRun(app, "New intake");
  await capture("detail");
  await getButton(t("cursors.title")).click();
  await typeCursorSpeed(app, "A", "40");
  await typeCursorSpeed(app, "B", "80");
  await page
    .getByRole("img")
    .filter({ hasText: t("units.kmh") })
    .first()
    .scrollIntoViewIfNeeded();
  await capture("detail-cursors");
  await typeCursorSpeed(app, "A", "120");
  await capture("detail-cursor-invalid");
  await getButton(t("common.cancel")).click();
  await typeCursorSpeed(app, "A", "80.25");
  await capture("detail-cursors-close");
  await scrollToText(app, t("runDetail.splits"));
  await capture("detail-splits");
});

test("the sheets and dialogs of a run", async ({ app }) => {
  const { page, t, capture, getButton } = app;
  await app.loadSampleData();
  await openRun(app, "New intake");
  await page.getByRole("button").filter({ hasText: /^±/ }).click();
  await capture("detail-uncertainty");
  await getButton(t("common.close")).click();
  await getButton(t("runDetail.menu")).click();
  await capture("detail-menu");
  await getButton(t("runText.note.title")).click();
  await page.getByRole("textbox").fill("Dry track, 14 °C, half a tank. Launch at 3500 rpm.");
  await capture("detail-note");
  await getButton(t("common.cancel")).click();
  await capture("detail-discard");
  await getButton(t("discard.confirm")).click();
  await getButton(t("runDetail.menu")).click();
  await getButton(t("runDetail.delete")).click();
  await expect(app.getText(t("run.deleted"))).toBeVisible();
  await capture("detail-deleted");
  await app.openRoute("/run/missing");
  await capture("detail-not-found");
});

test("a braking run and an aborted run", async ({ app }) => {
  const { t, capture, getButton } = app;
  await app.loadSampleData();
  await openRun(app, "New intake");
  await getButton(t("run.compare")).click();
  await getButton(t("common.back")).click();
  await openRun(app, "100–0");
  await capture("detail-braking", TOAST_TIMEOUT_MS);
  await getButton(t("run.compare")).click();
  await scrollToText(app, t("runDetail.splits"));
  await capture("detail-braking-marked");
  await getButton(t("common.back")).click();
  await openRun(app, t("run.aborted"));
  await capture("detail-aborted", TOAST_TIMEOUT_MS);
});

test("a phone run with poor accuracy", async ({ app }) => {
  const { page, t, capture } = app;
  await app.loadSampleData();
  await app.openRoute("/results");
  await page
    .getByRole("img", { name: t("run.flagged") })
    .last()
    .click();
  await capture("detail-flagged");
  await scrollToText(app, t("runDetail.recording"));
  await capture("detail-recording");
});
