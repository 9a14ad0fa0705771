import type { FixType } from "@/timing/types";
import { convertToMps } from "@/timing/units";
import { getTimeOfDayMs } from "./time-of-day";

export const MPS_PER_KNOT = 1852 / 3600;

/** RMC and VTG mode letters: invalid, dead reckoning, manual input and simulated. */
const UNMEASURED_MODES = new Set(["N", "E", "M", "S"]);

/** By GGA quality. 0 (invalid), 6 (dead reckoning), 7 (manual) and 8 (simulated) are no fix. */
const FIX_TYPE_BY_QUALITY: (FixType | undefined)[] = ["none", "3d", "3d", "3d", "fixed", "float"];
const DIFFERENTIAL_QUALITY = 2;

/** Assumed errors for receivers that send no GST sentence. */
const STANDALONE_RANGE_ERROR_CM = 250;
const DIFFERENTIAL_RANGE_ERROR_CM = 150;
const FLOAT_ACCURACY_CM = 50;
const FIXED_ACCURACY_CM = 3;

export interface Velocity {
  /** Undefined when the sentence has no speed or marks it invalid. */
  speedMps?: number;
  headingDeg?: number;
}

export interface RmcSentence extends Velocity {
  timeOfDayMs?: number;
  lat?: number;
  lon?: number;
}

export interface GgaSentence {
  timeOfDayMs?: number;
  lat?: number;
  lon?: number;
  fixType: FixType;
  satelliteCount?: number;
  estimatedAccuracyCm?: number;
  altitudeM?: number;
  correctionAgeS?: number;
}

export interface GstSentence {
  timeOfDayMs?: number;
  accuracyCm?: number;
  verticalAccuracyCm?: number;
}

/** An empty field is missing, not 0. */
function parseNumber(field: string | undefined): number | undefined {
  const value = field ? +field : NaN;
  return value > -Infinity && value < Infinity ? value : undefined;
}

/** Parses `hhmmss` with any number of decimals. */
function parseTimeOfDayMs(field: string | undefined): number | undefined {
  const value = parseNumber(field);
  if (value === undefined || value < 0 || value >= 240_000) return undefined;
  return getTimeOfDayMs(Math.trunc(value / 10_000), Math.trunc(value / 100) % 100, value % 100);
}

/** Parses `ddmm.mmm` or `dddmm.mmm` to signed degrees. */
function parseCoordinate(field: string | undefined, hemisphere?: string): number | undefined {
  const value = parseNumber(field);
  if (value === undefined) return undefined;
  const degrees = Math.trunc(value / 100) + (value % 100) / 60;
  return hemisphere === "S" || hemisphere === "W" ? -degrees : degrees;
}

function parseKnotsToMps(field: string | undefined): number | undefined {
  const speedKnots = parseNumber(field);
  return speedKnots === undefined ? undefined : speedKnots * MPS_PER_KNOT;
}

function estimateAccuracyCm(quality: number, hdop: number | undefined): number | undefined {
  const fixType = FIX_TYPE_BY_QUALITY[quality];
  if (fixType === "fixed") return FIXED_ACCURACY_CM;
  if (fixType === "float") return FLOAT_ACCURACY_CM;
  if (fixType !== "3d" || !hdop) return undefined;
  const isDifferential = quality === DIFFERENTIAL_QUALITY;
  return hdop * (isDifferential ? DIFFERENTIAL_RANGE_ERROR_CM : STANDALONE_RANGE_ERROR_CM);
}

/** In each parser `fields[0]` is the address, so indexes match the standard's field numbers. */
export function parseRmc(fields: string[]): RmcSentence {
  // Field 13, the navigation status, is usually "V" on a good fix and says nothing about validity.
  const isValid = fields[2] === "A" && !UNMEASURED_MODES.has(fields[12]);
  return {
    timeOfDayMs: parseTimeOfDayMs(fields[1]),
    lat: parseCoordinate(fields[3], fields[4]),
    lon: parseCoordinate(fields[5], fields[6]),
    speedMps: isValid ? parseKnotsToMps(fields[7]) : undefined,
    headingDeg: parseNumber(fields[8]),
  };
}

export function parseGga(fields: string[]): GgaSentence {
  const quality = parseNumber(fields[6]) ?? 0;
  return {
    timeOfDayMs: parseTimeOfDayMs(fields[1]),
    lat: parseCoordinate(fields[2], fields[3]),
    lon: parseCoordinate(fields[4], fields[5]),
    fixType: FIX_TYPE_BY_QUALITY[quality] ?? "none",
    satelliteCount: parseNumber(fields[7]),
    estimatedAccuracyCm: estimateAccuracyCm(quality, parseNumber(fields[8])),
    altitudeM: parseNumber(fields[9]),
    correctionAgeS: parseNumber(fields[13]),
  };
}

export function parseVtg(fields: string[]): Velocity {
  if (UNMEASURED_MODES.has(fields[9])) return {};
  const speedKmh = parseNumber(fields[7]);
  return {
    speedMps: speedKmh === undefined ? parseKnotsToMps(fields[5]) : convertToMps(speedKmh, "kmh"),
    headingDeg: parseNumber(fields[1]),
  };
}

/** Receivers without an error estimate send zeros or empty fields. */
export function parseGst(fields: string[]): GstSentence {
  const latSigmaM = parseNumber(fields[6]);
  const lonSigmaM = parseNumber(fields[7]);
  const altitudeSigmaM = parseNumber(fields[8]);
  return {
    timeOfDayMs: parseTimeOfDayMs(fields[1]),
    accuracyCm: latSigmaM && lonSigmaM ? 100 * Math.hypot(latSigmaM, lonSigmaM) : undefined,
    verticalAccuracyCm: altitudeSigmaM ? 100 * altitudeSigmaM : undefined,
  };
}
