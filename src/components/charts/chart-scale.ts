import { ticks, tickStep } from "d3-array";

export type Domain = readonly [min: number, max: number];

/** A linear mapping between data values and pixels. It is plain data, so worklets can use it. */
export interface Scale {
  domain: Domain;
  pixels: readonly [start: number, end: number];
}

export function convertToPixel({ domain, pixels }: Scale, value: number): number {
  "worklet";
  return pixels[0] + ((value - domain[0]) / (domain[1] - domain[0])) * (pixels[1] - pixels[0]);
}

export function convertFromPixel({ domain, pixels }: Scale, pixel: number): number {
  "worklet";
  return domain[0] + ((pixel - pixels[0]) / (pixels[1] - pixels[0])) * (domain[1] - domain[0]);
}

export interface Tick {
  value: number;
  fractionDigits: number;
}

/** Returns about `count` round values inside `domain`. */
export function createTicks([min, max]: Domain, count: number): Tick[] {
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(tickStep(min, max, count))));
  return ticks(min, max, count).map((value) => ({
    value,
    fractionDigits: Math.min(fractionDigits, 3),
  }));
}
