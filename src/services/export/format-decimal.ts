/** `String` switches to exponent notation below this magnitude. */
const MIN_PLAIN_MAGNITUDE = 1e-6;

/**
 * Formats with a decimal point, without trailing zeros and without an exponent. Without
 * `maxFractionDigits` the text parses back to the same double, down to a magnitude of 1e-6.
 */
export function formatDecimal(value: number, maxFractionDigits?: number): string {
  const rounded =
    maxFractionDigits === undefined ? value : Number(value.toFixed(maxFractionDigits));
  if (Math.abs(rounded) >= MIN_PLAIN_MAGNITUDE) return String(rounded);
  return rounded.toFixed(20).replace(/\.?0+$/, "");
}

/** 1e-9 degrees is 0.1 mm, finer than an RTK fix. */
export function formatCoordinate(degrees: number): string {
  return formatDecimal(degrees, 9);
}
