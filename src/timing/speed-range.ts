import { convertFromMps, convertToMps, type SpeedUnit } from "./units";

export const DIRECTIONS = ["accel", "decel"] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** A range as the user entered it: both speeds are in `unit`. */
export interface SpeedRange {
  fromSpeed: number;
  toSpeed: number;
  unit: SpeedUnit;
}

const MAX_SPEED_MPS = convertToMps(400, "kmh");

export function getDirection(range: SpeedRange): Direction {
  return range.fromSpeed < range.toSpeed ? "accel" : "decel";
}

/** Returns 1 for acceleration and -1 for braking. */
export function getDirectionSign(range: SpeedRange): number {
  return getDirection(range) === "accel" ? 1 : -1;
}

/** Returns 400 km/h in `unit`, rounded down to one decimal. */
export function getMaxSpeed(unit: SpeedUnit): number {
  return Math.floor(convertFromMps(MAX_SPEED_MPS, unit) * 10 + 1e-6) / 10;
}

export function getStandardRange(unit: SpeedUnit): SpeedRange {
  return { fromSpeed: 0, toSpeed: unit === "kmh" ? 100 : 60, unit };
}

export function isSameRange(first: SpeedRange, second: SpeedRange): boolean {
  return (
    first.fromSpeed === second.fromSpeed &&
    first.toSpeed === second.toSpeed &&
    first.unit === second.unit
  );
}
