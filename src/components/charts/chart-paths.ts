import { convertToPixel, type Scale } from "./chart-scale";

export interface ChartPoint {
  x: number;
  y: number;
}

/** Returns SVG path data with at most about one point for each pixel of width. */
export function createLinePath(
  points: readonly ChartPoint[],
  xScale: Scale,
  yScale: Scale,
): string {
  const stride = Math.max(
    1,
    Math.floor(points.length / Math.abs(xScale.pixels[1] - xScale.pixels[0])),
  );
  return points
    .filter((_, index) => index % stride === 0 || index === points.length - 1)
    .map(({ x, y }, index) => {
      const command = index === 0 ? "M" : "L";
      return `${command}${convertToPixel(xScale, x).toFixed(1)} ${convertToPixel(yScale, y).toFixed(1)}`;
    })
    .join("");
}
