import type { SpeedSample } from "@/timing/types";
import type { ConsoleListener } from "./console-line";
import { createEpochTimeline } from "./epoch-timeline";
import { createNmeaDecoder, DECODED_SENTENCE_TYPES } from "./nmea-decoder";
import { createReceiverFramer } from "./receiver-framer";
import type { ReceiverStatus } from "./receiver-status";
import { isMessageRecent } from "./time-of-day";
import { decodeUbxFrame, formatUbxSolution, type UbxSolution } from "./ubx";

/** Binary messages contain "$" and "*" by chance. Such matches are not worth a console line. */
const PRINTABLE_TEXT = /^[ -~]*$/;

export interface ReceiverDecoder {
  /** Takes the next bytes of the stream and returns the samples that they complete. */
  decode(bytes: Uint8Array): SpeedSample[];
  /** Undefined until the first valid navigation message, with or without a fix. */
  getStatus(): ReceiverStatus | undefined;
  /** While a listener is set, sentence types without speed or fix data are read too. */
  setConsoleListener(listener: ConsoleListener | undefined): void;
}

/** Decodes NMEA, UBX NAV-PVT and RaceBox to one sample per epoch, with increasing `timeMs`. */
export function createReceiverDecoder(): ReceiverDecoder {
  const nmeaDecoder = createNmeaDecoder();
  const timeline = createEpochTimeline();
  let samples: SpeedSample[] = [];
  let ubxSolution: UbxSolution | undefined;
  let hasNavigationMessage = false;
  let consoleListener: ConsoleListener | undefined;

  function addSample(sample: SpeedSample): void {
    const timeMs = timeline.addEpoch(sample.timeMs);
    if (timeMs === undefined) return;
    sample.timeMs = timeMs;
    samples.push(sample);
  }

  function logSentence(kind: "received" | "invalid", text: string): void {
    if (consoleListener && PRINTABLE_TEXT.test(text)) consoleListener({ kind, text });
  }

  const framer = createReceiverFramer({
    shouldReadSentence: (type) => consoleListener !== undefined || DECODED_SENTENCE_TYPES.has(type),
    onInvalidSentence: (sentence) => logSentence("invalid", sentence),
    onSentence(type, sentence) {
      logSentence("received", sentence);
      hasNavigationMessage ||= DECODED_SENTENCE_TYPES.has(type);
      const sample = nmeaDecoder.decodeSentence(type, sentence);
      if (!sample) return;
      if (ubxSolution && !isMessageRecent(ubxSolution.timeOfDayMs, sample.timeMs)) {
        ubxSolution = undefined;
      }
      addSample(sample);
    },
    onUbxFrame(type, frame) {
      hasNavigationMessage = true;
      ubxSolution = decodeUbxFrame(type, frame);
      consoleListener?.({ kind: "received", text: formatUbxSolution(type, ubxSolution) });
      if (ubxSolution.sample) addSample(ubxSolution.sample);
    },
  });

  return {
    decode(bytes) {
      samples = [];
      framer.addBytes(bytes);
      return samples;
    },
    // UBX takes precedence: it always reports accuracy, and GGA caps the satellite count at 12.
    getStatus: () =>
      hasNavigationMessage ? { ...nmeaDecoder.getStatus(), ...ubxSolution?.status } : undefined,
    setConsoleListener(listener) {
      consoleListener = listener;
    },
  };
}
