import type { ChartPoint } from "./chart-paths";

export const CURSOR_INDEXES = [0, 1] as const;
export type CursorIndex = (typeof CURSOR_INDEXES)[number];
export const CURSOR_LABELS = ["A", "B"] as const;

export const HANDLE_SIZE = 26;
const MIN_HANDLE_DISTANCE = HANDLE_SIZE + 2;

/** Returns the index of the point nearest to `x`. `points` must be sorted by x. */
export function findNearestPointIndex(points: readonly ChartPoint[], x: number): number {
  "worklet";
  let low = 0;
  let high = points.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (points[middle].x <= x) low = middle;
    else high = middle;
  }
  return x - points[low].x <= points[high].x - x ? low : high;
}

/** Returns the center of each cursor's handle. Handles move apart where they would overlap. */
export function getHandlePixels(firstPixel: number, secondPixel: number): [number, number] {
  "worklet";
  const overlap = Math.max(0, MIN_HANDLE_DISTANCE - Math.abs(secondPixel - firstPixel));
  const offset = firstPixel <= secondPixel ? overlap / 2 : -overlap / 2;
  return [firstPixel - offset, secondPixel + offset];
}

/** Returns the cursor whose handle is nearest to a touch, so each has its own side of the plot. */
export function findNearestCursor(
  firstPixel: number,
  secondPixel: number,
  touchPixel: number,
): CursorIndex {
  "worklet";
  const handlePixels = getHandlePixels(firstPixel, secondPixel);
  return Math.abs(touchPixel - handlePixels[0]) <= Math.abs(touchPixel - handlePixels[1]) ? 0 : 1;
}
