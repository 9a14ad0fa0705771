import { strToU8 } from "fflate";
import { MPS_PER_KNOT } from "@/protocols/nmea-sentences";
import {
  computeUbxChecksum,
  UBX_HEADER_LENGTH,
  UBX_OFFSETS,
  type UbxMessageType,
} from "@/protocols/ubx";
import type { FixType } from "@/timing/types";
import { convertFromMps } from "@/timing/units";

/** One navigation solution of a simulated receiver. */
export interface ReceiverEpoch {
  epochMs: number;
  speedMps: number;
  lat: number;
  lon: number;
  altitudeM: number;
  headingDeg: number;
  fixType: FixType;
  satelliteCount: number;
  accuracyCm: number;
  correctionAgeS?: number;
}

const GGA_QUALITIES: Record<FixType, number> = { none: 0, "3d": 1, float: 5, fixed: 4 };
const MODE_LETTERS: Record<FixType, string> = { none: "N", "3d": "A", float: "F", fixed: "R" };
const UBX_FIX_FLAGS: Record<FixType, number> = { none: 0, "3d": 0x01, float: 0x43, fixed: 0x83 };
const UBX_3D_FIX_CODE = 3;
const VERTICAL_TO_HORIZONTAL_ERROR_RATIO = 1.6;

/** Adds "$", the checksum and CR LF to the comma-separated fields in `body`. */
export function formatSentence(body: string): string {
  const checksum = strToU8(body, true).reduce((sum, byte) => sum ^ byte, 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, "0")}\r\n`;
}

function formatTime({ epochMs }: ReceiverEpoch): string {
  return new Date(epochMs).toISOString().slice(11, 22).replaceAll(":", "");
}

function formatCoordinate(degrees: number, digitCount: number, hemispheres: string): string {
  const magnitude = Math.abs(degrees);
  const value = Math.trunc(magnitude) * 100 + (magnitude % 1) * 60;
  return `${value.toFixed(7).padStart(digitCount + 10, "0")},${hemispheres[degrees < 0 ? 1 : 0]}`;
}

function formatPosition({ lat, lon }: ReceiverEpoch): string {
  return `${formatCoordinate(lat, 2, "NS")},${formatCoordinate(lon, 3, "EW")}`;
}

function formatKnots({ speedMps }: ReceiverEpoch): string {
  return (speedMps / MPS_PER_KNOT).toFixed(3);
}

export function formatRmc(epoch: ReceiverEpoch): string {
  const date = new Date(epoch.epochMs).toISOString().slice(2, 10).split("-").reverse().join("");
  const status = epoch.fixType === "none" ? "V" : "A";
  const velocity = `${formatKnots(epoch)},${epoch.headingDeg.toFixed(2)}`;
  const mode = MODE_LETTERS[epoch.fixType];
  return formatSentence(
    `GNRMC,${formatTime(epoch)},${status},${formatPosition(epoch)},${velocity},${date},,,${mode},V`,
  );
}

export function formatVtg(epoch: ReceiverEpoch): string {
  const speeds = `${formatKnots(epoch)},N,${convertFromMps(epoch.speedMps, "kmh").toFixed(3)},K`;
  const mode = MODE_LETTERS[epoch.fixType];
  return formatSentence(`GNVTG,${epoch.headingDeg.toFixed(2)},T,,M,${speeds},${mode}`);
}

export function formatGga(epoch: ReceiverEpoch): string {
  const fix = `${GGA_QUALITIES[epoch.fixType]},${epoch.satelliteCount},0.60`;
  const heights = `${epoch.altitudeM.toFixed(3)},M,46.900,M`;
  const corrections =
    epoch.correctionAgeS === undefined ? "," : `${epoch.correctionAgeS.toFixed(1)},0000`;
  return formatSentence(
    `GNGGA,${formatTime(epoch)},${formatPosition(epoch)},${fix},${heights},${corrections}`,
  );
}

export function formatGst(epoch: ReceiverEpoch): string {
  const accuracyM = epoch.accuracyCm / 100;
  const axisSigmaM = (accuracyM / Math.SQRT2).toFixed(3);
  const altitudeSigmaM = (accuracyM * VERTICAL_TO_HORIZONTAL_ERROR_RATIO).toFixed(3);
  return formatSentence(
    `GNGST,${formatTime(epoch)},12,,,,${axisSigmaM},${axisSigmaM},${altitudeSigmaM}`,
  );
}

/** Returns one GSA and two GSV sentences for each talker. */
export function formatSatelliteSentences(talkers: string[]): string {
  return talkers
    .flatMap((talker, index) => [
      `GNGSA,A,3,02,05,12,13,15,18,24,25,,,,,1.10,0.60,0.92,${index + 1}`,
      `${talker}GSV,2,1,08,02,35,112,44,05,61,274,47,12,18,043,39,13,52,158,46,1`,
      `${talker}GSV,2,2,08,15,73,021,48,18,27,311,42,24,44,226,45,25,12,089,36,1`,
    ])
    .map(formatSentence)
    .join("");
}

export function encodeUbxFrame(type: UbxMessageType, epoch: ReceiverEpoch): Uint8Array {
  const frame = new Uint8Array(type.frameLength);
  frame.set(strToU8(type.header, true));
  const payload = new DataView(frame.buffer, UBX_HEADER_LENGTH);
  const setInt32 = (offset: number, value: number): void =>
    payload.setInt32(offset, Math.round(value), true);
  const date = new Date(epoch.epochMs);

  payload.setUint8(UBX_OFFSETS.hour, date.getUTCHours());
  payload.setUint8(UBX_OFFSETS.minute, date.getUTCMinutes());
  payload.setUint8(UBX_OFFSETS.second, date.getUTCSeconds());
  setInt32(UBX_OFFSETS.nanosecond, date.getUTCMilliseconds() * 1e6);
  payload.setUint8(UBX_OFFSETS.fixCode, epoch.fixType === "none" ? 0 : UBX_3D_FIX_CODE);
  payload.setUint8(UBX_OFFSETS.fixFlags, UBX_FIX_FLAGS[epoch.fixType]);
  payload.setUint8(UBX_OFFSETS.satelliteCount, epoch.satelliteCount);
  setInt32(UBX_OFFSETS.lon, epoch.lon * 1e7);
  setInt32(UBX_OFFSETS.lat, epoch.lat * 1e7);
  setInt32(UBX_OFFSETS.altitude, epoch.altitudeM * 1000);
  setInt32(UBX_OFFSETS.horizontalAccuracy, epoch.accuracyCm * 10);
  setInt32(
    UBX_OFFSETS.verticalAccuracy,
    epoch.accuracyCm * 10 * VERTICAL_TO_HORIZONTAL_ERROR_RATIO,
  );
  setInt32(type.speedOffset, epoch.speedMps * 1000);
  setInt32(type.headingOffset, epoch.headingDeg * 1e5);
  frame.set(computeUbxChecksum(frame), frame.length - 2);
  return frame;
}
