import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { test, type PreviewApp } from "../../scripts/support/preview-app";

const PNG_SIGNATURE = "89504e470d0a1a0a";
/** Offsets of the image size in the PNG's IHDR chunk. */
const [WIDTH_OFFSET, HEIGHT_OFFSET] = [16, 20];
const CARD_WIDTH = 360;
const PIXEL_RATIO = 3;

test.use({ deviceScaleFactor: PIXEL_RATIO });

async function openShareScreen(app: PreviewApp, runNames: string[]) {
  await app.loadSampleData();
  await app.openRoute("/compare");
  const sheet = app.page.getByTestId("sheet");
  for (const name of runNames) {
    await app.getButton(/^Add run/).click();
    await sheet.getByRole("button", { name }).click();
    await expect(sheet).toBeHidden();
  }
  await app.getButton("Share or export").click();
  await app.getButton(/^Share as image/).click();
}

async function downloadImage({ page, getButton }: PreviewApp, fileName: string) {
  const [download] = await Promise.all([page.waitForEvent("download"), getButton("Share").click()]);
  const path = test.info().outputPath(fileName);
  await download.saveAs(path);
  const bytes = await readFile(path);
  return {
    signature: bytes.toString("hex", 0, 8),
    width: bytes.readUInt32BE(WIDTH_OFFSET),
    height: bytes.readUInt32BE(HEIGHT_OFFSET),
  };
}

test("a run is shared as a PNG of the card's width", async ({ app }) => {
  await openShareScreen(app, ["Stage 1"]);

  const image = await downloadImage(app, "run.png");

  expect(image).toMatchObject({ signature: PNG_SIGNATURE, width: CARD_WIDTH * PIXEL_RATIO });
});

test("a comparison's image has the same size on a narrow phone", async ({ app }) => {
  await openShareScreen(app, ["Stock", "New intake", "Stage 1"]);
  const expectedImage = await downloadImage(app, "comparison.png");

  await app.page.setViewportSize({ width: 320, height: 568 });

  expect(await downloadImage(app, "comparison-narrow.png")).toEqual(expectedImage);
});
