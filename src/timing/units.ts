export const SPEED_UNITS = ["kmh", "mph"] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

const MPS_PER_UNIT: Record<SpeedUnit, number> = { kmh: 1 / 3.6, mph: 0.44704 };

export const STANDARD_GRAVITY_MPS2 = 9.80665;
export const METERS_PER_FOOT = 0.3048;
export const CENTIMETERS_PER_INCH = 2.54;
export const KILOGRAMS_PER_POUND = 0.45359237;

export function convertToMps(speed: number, unit: SpeedUnit): number {
  return speed * MPS_PER_UNIT[unit];
}

export function convertFromMps(speedMps: number, unit: SpeedUnit): number {
  return speedMps / MPS_PER_UNIT[unit];
}
