import path from "node:path";
import { chromium } from "@playwright/test";
import { findChromium } from "../support/find-chromium";

const GREEN = "#10D58A";
const WHITE = "#FFFFFF";
const BLACK = "#0E0E11";

/** Keeps the mark inside the central 61 %, which no Android launcher mask crops. */
const ADAPTIVE_SCALE = 0.58;

/** An italic S in two halves, split at its center. The canvas spans -512 to 512 on both axes. */
function drawMark(scale: number, upperColor: string, lowerColor: string): string {
  const halfPath = "M262-222H-92a111 111 0 0 0 0 222H-19";
  return `<g transform="scale(${scale}) skewX(-16)" fill="none" stroke-width="134">
    <path d="${halfPath}" stroke="${upperColor}"/>
    <path d="${halfPath}" stroke="${lowerColor}" transform="rotate(180)"/>
  </g>`;
}

const BACKGROUND_GRADIENT = `<linearGradient id="background" x2="0" y2="1">
  <stop stop-color="#0C1A15"/><stop offset="0.8" stop-color="#000000"/>
</linearGradient>`;
const SQUARE = `<rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>`;
// The border separates the tile from the black canvas of the dark theme.
const TILE = `<rect x="-504" y="-504" width="1008" height="1008" rx="228"
  fill="url(#background)" stroke="#2E2E36" stroke-width="16"/>`;

const IMAGES = [
  { name: "icon", sizePx: 1024, content: SQUARE + drawMark(0.96, GREEN, WHITE) },
  { name: "adaptive-foreground", sizePx: 1024, content: drawMark(ADAPTIVE_SCALE, GREEN, WHITE) },
  { name: "adaptive-monochrome", sizePx: 1024, content: drawMark(ADAPTIVE_SCALE, WHITE, WHITE) },
  { name: "splash-light", sizePx: 1024, content: drawMark(1, GREEN, BLACK) },
  { name: "splash-dark", sizePx: 1024, content: drawMark(1, GREEN, WHITE) },
  { name: "logo", sizePx: 384, content: TILE + drawMark(0.96, GREEN, WHITE) },
  { name: "favicon", sizePx: 96, content: TILE + drawMark(1.1, GREEN, WHITE) },
];

export async function writeImages(outputDirectory: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { name, sizePx, content } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<svg viewBox="-512 -512 1024 1024" style="position: fixed; inset: 0">${BACKGROUND_GRADIENT}${content}</svg>`,
      );
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}
