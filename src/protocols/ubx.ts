import type { FixType, SpeedSample } from "@/timing/types";
import type { FixStatus } from "./receiver-status";
import { getTimeOfDayMs } from "./time-of-day";

export const UBX_HEADER_LENGTH = 6;
const UBX_CHECKSUM_LENGTH = 2;

export interface UbxMessageType {
  name: string;
  /** Sync characters, class, id and payload length, one character for each byte. */
  header: string;
  frameLength: number;
  /** Values of the fix type field that come with a measured 3D velocity. */
  validFixCodes: number[];
  /** Payload offsets of the fields in which the two messages differ. */
  speedOffset: number;
  headingOffset: number;
  positionFlagsOffset: number;
}

export const NAV_PVT: UbxMessageType = {
  name: "UBX-NAV-PVT",
  header: "\xB5\x62\x01\x07\x5C\x00",
  frameLength: 100,
  validFixCodes: [3, 4],
  speedOffset: 60,
  headingOffset: 64,
  positionFlagsOffset: 78,
};

export const RACEBOX_DATA: UbxMessageType = {
  name: "RACEBOX-DATA",
  header: "\xB5\x62\xFF\x01\x50\x00",
  frameLength: 88,
  validFixCodes: [3],
  speedOffset: 48,
  headingOffset: 52,
  positionFlagsOffset: 66,
};

/** Payload offsets that both messages share. */
export const UBX_OFFSETS = {
  hour: 8,
  minute: 9,
  second: 10,
  nanosecond: 16,
  fixCode: 20,
  fixFlags: 21,
  satelliteCount: 23,
  lon: 24,
  lat: 28,
  altitude: 36,
  horizontalAccuracy: 40,
  verticalAccuracy: 44,
};

const FIX_VALID_FLAG = 0x01;
const POSITION_INVALID_FLAG = 0x01;
const CARRIER_SOLUTION_SHIFT = 6;
const FIX_TYPE_BY_CARRIER_SOLUTION: FixType[] = ["3d", "float", "fixed", "3d"];

export interface UbxSolution {
  timeOfDayMs: number;
  status: FixStatus;
  /** Undefined without a fix. `timeMs` is the UTC time of day. */
  sample?: SpeedSample;
}

/** Returns CK_A and CK_B of a whole frame: an 8-bit Fletcher sum from the class to the payload. */
export function computeUbxChecksum(frame: Uint8Array): [number, number] {
  let sumA = 0;
  let sumB = 0;
  for (let index = 2; index < frame.length - UBX_CHECKSUM_LENGTH; index++) {
    sumA += frame[index];
    sumB += sumA;
  }
  return [sumA & 0xff, sumB & 0xff];
}

export function isUbxChecksumValid(frame: Uint8Array): boolean {
  const [sumA, sumB] = computeUbxChecksum(frame);
  return frame[frame.length - 2] === sumA && frame[frame.length - 1] === sumB;
}

function readFixType(type: UbxMessageType, payload: DataView): FixType {
  const flags = payload.getUint8(UBX_OFFSETS.fixFlags);
  const isValid =
    (flags & FIX_VALID_FLAG) !== 0 &&
    type.validFixCodes.includes(payload.getUint8(UBX_OFFSETS.fixCode));
  return isValid ? FIX_TYPE_BY_CARRIER_SOLUTION[flags >> CARRIER_SOLUTION_SHIFT] : "none";
}

/**
 * The epoch is read from the UTC fields, which denote the same instant as iTOW. They are on NMEA's
 * time scale, so one timeline serves both protocols, and they do not wrap with the GPS week.
 */
function readTimeOfDayMs(payload: DataView): number {
  return getTimeOfDayMs(
    payload.getUint8(UBX_OFFSETS.hour),
    payload.getUint8(UBX_OFFSETS.minute),
    payload.getUint8(UBX_OFFSETS.second) + payload.getInt32(UBX_OFFSETS.nanosecond, true) / 1e9,
  );
}

export function decodeUbxFrame(type: UbxMessageType, frame: Uint8Array): UbxSolution {
  const payload = new DataView(frame.buffer, frame.byteOffset + UBX_HEADER_LENGTH);
  const timeOfDayMs = readTimeOfDayMs(payload);
  const fixType = readFixType(type, payload);
  const satelliteCount = payload.getUint8(UBX_OFFSETS.satelliteCount);
  const speedMps = payload.getInt32(type.speedOffset, true) / 1000;
  if (fixType === "none" || speedMps < 0) {
    return { timeOfDayMs, status: { fixType, satelliteCount } };
  }

  const accuracyCm = payload.getUint32(UBX_OFFSETS.horizontalAccuracy, true) / 10;
  const status = { fixType, satelliteCount, accuracyCm, isAccuracyEstimated: false };
  const headingDeg = payload.getInt32(type.headingOffset, true) / 1e5;
  const sample: SpeedSample = { timeMs: timeOfDayMs, speedMps, headingDeg, ...status };
  if ((payload.getUint8(type.positionFlagsOffset) & POSITION_INVALID_FLAG) === 0) {
    sample.lat = payload.getInt32(UBX_OFFSETS.lat, true) / 1e7;
    sample.lon = payload.getInt32(UBX_OFFSETS.lon, true) / 1e7;
    sample.altitudeM = payload.getInt32(UBX_OFFSETS.altitude, true) / 1000;
    sample.verticalAccuracyCm = payload.getUint32(UBX_OFFSETS.verticalAccuracy, true) / 10;
  }
  return { timeOfDayMs, status, sample };
}

export function formatUbxSolution(type: UbxMessageType, { status, sample }: UbxSolution): string {
  const summary = `${type.name} fix=${status.fixType} sats=${status.satelliteCount}`;
  return sample ? `${summary} speed=${sample.speedMps.toFixed(3)}m/s` : summary;
}
