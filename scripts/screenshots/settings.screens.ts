import { expect } from "@playwright/test";
import { test } from "../support/preview-app";

test("Settings, About and licenses", async ({ app: { t, capture, getText, openRoute } }) => {
  await openRoute("/settings");
  await capture("settings");
  await getText(t("settings.deleteAll.explanation")).scrollIntoViewIfNeeded();
  await capture("settings-end");
  await getText(t("settings.deleteAll.explanation")).click();
  await capture("settings-delete-all");
  await getText(t("common.cancel")).click();
  await openRoute("/about");
  await capture("about");
  await getText(t("about.licenses")).click();
  await capture("licenses");
  await getText("DM Mono").click();
  await capture("license-text");
});

test("Backup and restore", async ({ app }) => {
  const { page, t, capture, getButton, getText } = app;
  async function chooseFile(
    file: string | { name: string; mimeType: string; buffer: Buffer },
  ): Promise<void> {
    const chooser = page.waitForEvent("filechooser");
    await getButton(t("backup.restore.action")).click();
    await (await chooser).setFiles(file);
  }

  await app.loadSampleData();
  await app.openRoute("/backup");
  await capture("backup");
  await chooseFile({ name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("notes") });
  await expect(getText(t("backup.restore.failures.foreign"))).toBeVisible();
  await capture("backup-foreign-file");
  await chooseFile("test/fixtures/backup-v1.jsonl");
  await capture("backup-confirm-restore");
  await getButton(t("backup.restore.confirm")).click();
  await expect(getButton(t("backup.restore.action"))).toBeVisible();
  await capture("backup-restored");
});

test("Live run with auto re-arm", async ({ app }) => {
  const { page, t } = app;
  await app.loadSampleData();
  await app.openRoute("/settings");
  await app.getText(t("settings.autoRearm.explanation")).click();
  await app.openRoute("/");
  await app.startFirstRun();
  await expect(app.getText(t("live.runNumber", { number: 2 }))).toBeVisible({ timeout: 90_000 });
  await expect(page.getByTestId("latest-result")).toBeVisible();
  await app.capture("live-auto-rearm");
});
