export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns `first` at `fraction` 0 and `second` at 1, and extrapolates beyond them. */
export function interpolate(first: number, second: number, fraction: number): number {
  return first + (second - first) * fraction;
}
