import { expect } from "@playwright/test";
import { test, type PreviewApp } from "../support/preview-app";

/** Adds the newest run that the picker lists with `text`. */
async function addRun(
  { page, t, getButton }: PreviewApp,
  usedCount: number,
  text: string | RegExp,
): Promise<void> {
  await getButton(t("compare.addRun", { used: usedCount, max: 4 })).click();
  await page.getByTestId("sheet").getByRole("button", { name: text }).first().click();
  await expect(page.getByTestId("sheet")).toBeHidden();
}

async function openShareScreen({ t, getButton }: PreviewApp): Promise<void> {
  await getButton(t("compare.shareMenu")).click();
  await getButton(new RegExp(`^${t("run.shareImage")}`)).click();
  await expect(getButton(t("shareCard.share"))).toBeVisible();
}

async function openCompare(app: PreviewApp): Promise<void> {
  await app.loadSampleData();
  await app.openRoute("/compare");
}

test("Compare with runs of one range", async ({ app }) => {
  const { page, t, capture, getButton } = app;
  await app.openRoute("/compare");
  await capture("compare-no-runs");
  await app.openRoute("/");
  await openCompare(app);
  await capture("compare-empty");
  await addRun(app, 0, "Stock");
  await capture("compare-one-run");
  await getButton(t("compare.addRun", { used: 1, max: 4 })).click();
  await capture("compare-picker");
  await page.getByTestId("sheet").getByRole("button", { name: "New intake" }).click();
  await expect(page.getByTestId("sheet")).toBeHidden();
  await addRun(app, 2, "Stage 1");
  await capture("compare");
  for (const view of ["delta", "g"] as const) {
    await page.getByRole("radio", { name: t(`compare.chart.views.${view}`), exact: true }).click();
    await capture(`compare-${view}`, 200);
  }
  await getButton(/^Stage 1/).click();
  await capture("compare-run-menu");
  await getButton(t("common.close")).click();
  await openShareScreen(app);
  await capture("share-comparison");
  await getButton(t("common.back")).click();
  await addRun(app, 3, /^0–200/);
  await getButton(t("compare.clear")).scrollIntoViewIfNeeded();
  await getButton(t("compare.addRun", { used: 4, max: 4 })).click();
  await capture("compare-four-runs");
});

test("Compare with braking runs", async ({ app }) => {
  const { page, t, capture } = app;
  await openCompare(app);
  await addRun(app, 0, /^100–0/);
  await openShareScreen(app);
  await capture("share-braking");
  await app.getButton(t("common.back")).click();
  await addRun(app, 1, /^100–0/);
  await page.getByRole("radio", { name: t("compare.chart.views.delta") }).click();
  await capture("compare-braking");
  await addRun(app, 2, "Stage 1");
  await capture("compare-mixed-directions");
});

test("Share one run", async ({ app }) => {
  await openCompare(app);
  await addRun(app, 0, "Stage 1");
  await openShareScreen(app);
  await app.capture("share-run");
});

test("Share an aborted run", async ({ app }) => {
  const { page, t, getButton } = app;
  await app.loadSampleData();
  await getButton(new RegExp(t("run.aborted"))).click();
  await expect(page).toHaveURL(/\/run\//);
  await app.openRoute(`/share?runIds=${new URL(page.url()).pathname.replace("/run/", "")}`);
  await app.capture("share-aborted");
});
