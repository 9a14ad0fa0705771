import type { SpeedSample } from "@/timing/types";
import {
  parseGga,
  parseGst,
  parseRmc,
  parseVtg,
  type GgaSentence,
  type GstSentence,
  type RmcSentence,
} from "./nmea-sentences";
import type { ReceiverStatus } from "./receiver-status";
import { isMessageRecent } from "./time-of-day";

export const DECODED_SENTENCE_TYPES = new Set(["RMC", "GGA", "VTG", "GST"]);

/** Between 1 (equal rates) and 2 (RMC at half the rate), so that lost sentences change nothing. */
const MIN_VTG_TO_RMC_RATIO = 1.5;
/** Both counts are halved at this total, so that the ratio follows a reconfigured receiver. */
const MAX_SPEED_SENTENCE_COUNT = 64;

export interface NmeaDecoder {
  /**
   * Takes a sentence with a valid checksum, from "$" to the checksum. The sample's `timeMs` is the
   * UTC time of day, and several sentences can report the same epoch.
   */
  decodeSentence(type: string, sentence: string): SpeedSample | undefined;
  getStatus(): ReceiverStatus;
}

function selectRecent<Sentence extends { timeOfDayMs?: number }>(
  sentence: Sentence | undefined,
  timeOfDayMs: number | undefined,
): Sentence | undefined {
  if (sentence?.timeOfDayMs === undefined || timeOfDayMs === undefined) return sentence;
  return isMessageRecent(sentence.timeOfDayMs, timeOfDayMs) ? sentence : undefined;
}

/**
 * Speed comes from RMC, or from VTG with the preceding GGA's time when RMC is absent or slower.
 * The two are never mixed: where VTG precedes GGA, its times are one epoch early, and only a
 * constant offset leaves durations unchanged.
 */
export function createNmeaDecoder(): NmeaDecoder {
  let rmc: RmcSentence | undefined;
  let gga: GgaSentence | undefined;
  let gst: GstSentence | undefined;
  let ggaSentence: string | undefined;
  let latestTimeOfDayMs: number | undefined;
  let lastVtgTimeOfDayMs: number | undefined;
  let rmcCount = 0;
  let vtgCount = 0;

  function shouldUseVtg(): boolean {
    if (rmcCount + vtgCount >= MAX_SPEED_SENTENCE_COUNT) {
      rmcCount /= 2;
      vtgCount /= 2;
    }
    return vtgCount > MIN_VTG_TO_RMC_RATIO * rmcCount + 1;
  }

  function createSample(solution: RmcSentence): SpeedSample | undefined {
    const { timeOfDayMs, speedMps } = solution;
    if (timeOfDayMs === undefined || speedMps === undefined || speedMps < 0) return undefined;
    const fix = gga?.fixType === "none" ? undefined : selectRecent(gga, timeOfDayMs);
    const errors = selectRecent(gst, timeOfDayMs);
    const accuracyCm = errors?.accuracyCm ?? fix?.estimatedAccuracyCm;
    return {
      timeMs: timeOfDayMs,
      speedMps,
      lat: solution.lat,
      lon: solution.lon,
      accuracyCm,
      isAccuracyEstimated: accuracyCm !== errors?.accuracyCm,
      fixType: fix?.fixType ?? "3d",
      altitudeM: fix?.altitudeM,
      verticalAccuracyCm: errors?.verticalAccuracyCm,
      headingDeg: solution.headingDeg,
      satelliteCount: fix?.satelliteCount,
    };
  }

  function decodeRmc(fields: string[]): SpeedSample | undefined {
    rmc = parseRmc(fields);
    latestTimeOfDayMs = rmc.timeOfDayMs;
    rmcCount += 1;
    return shouldUseVtg() ? undefined : createSample(rmc);
  }

  function decodeVtg(sentence: string): SpeedSample | undefined {
    if (!gga || gga.timeOfDayMs === lastVtgTimeOfDayMs) return undefined;
    const { timeOfDayMs, lat, lon, fixType } = gga;
    lastVtgTimeOfDayMs = timeOfDayMs;
    vtgCount += 1;
    if (!shouldUseVtg() || fixType === "none") return undefined;
    return createSample({ timeOfDayMs, lat, lon, ...parseVtg(splitFields(sentence)) });
  }

  function decodeSentence(type: string, sentence: string): SpeedSample | undefined {
    if (type === "RMC") return decodeRmc(splitFields(sentence));
    if (type === "VTG") return decodeVtg(sentence);
    if (type === "GST") gst = parseGst(splitFields(sentence));
    if (type === "GGA") {
      gga = parseGga(splitFields(sentence));
      latestTimeOfDayMs = gga.timeOfDayMs;
      if (gga.fixType !== "none") ggaSentence = sentence;
    }
    return undefined;
  }

  function getStatus(): ReceiverStatus {
    const fix = selectRecent(gga, latestTimeOfDayMs);
    const fixType = fix?.fixType ?? (rmc?.speedMps === undefined ? "none" : "3d");
    const errors = fixType === "none" ? undefined : selectRecent(gst, latestTimeOfDayMs);
    const accuracyCm = errors?.accuracyCm ?? fix?.estimatedAccuracyCm;
    return {
      fixType,
      satelliteCount: fix?.satelliteCount,
      accuracyCm,
      isAccuracyEstimated: accuracyCm !== errors?.accuracyCm,
      correctionAgeS: fix?.correctionAgeS,
      ggaSentence,
    };
  }

  return { decodeSentence, getStatus };
}

function splitFields(sentence: string): string[] {
  return sentence.slice(0, -"*00".length).split(",");
}
