import { strFromU8, strToU8 } from "fflate";
import { computeNmeaChecksum } from "./nmea-sentences";
import {
  isUbxChecksumValid,
  NAV_PVT,
  RACEBOX_DATA,
  UBX_HEADER_LENGTH,
  type UbxMessageType,
} from "./ubx";

const NMEA_START = "$";
const UBX_START = "\xB5";
const UBX_MESSAGE_TYPES = [NAV_PVT, RACEBOX_DATA];
const ADDRESS_LENGTH = "$GNRMC".length;
const CHECKSUM_LENGTH = "*00".length;
/** The nominal limit is 82, which high-precision and proprietary sentences exceed. */
const MAX_SENTENCE_LENGTH = 256;
/** Returned by a frame reader that needs more bytes. */
const INCOMPLETE = 0;
/** Returned by a frame reader to resume the search at the byte after the start character. */
const SKIP_START = 1;

export interface FrameHandler {
  /** Sentences of other types are skipped without being read. `type` is "" if proprietary. */
  shouldReadSentence(type: string): boolean;
  onSentence(type: string, sentence: string): void;
  onInvalidSentence(sentence: string): void;
  onUbxFrame(type: UbxMessageType, frame: Uint8Array): void;
}

export interface ReceiverFramer {
  addBytes(bytes: Uint8Array): void;
}

/**
 * Finds NMEA sentences and UBX frames among arbitrary bytes. The stream is held as Latin-1 text,
 * one character for each byte, because under an interpreter such as Hermes the native string
 * search is faster than a loop over bytes. At most one incomplete frame is buffered.
 */
export function createReceiverFramer(handler: FrameHandler): ReceiverFramer {
  let pendingText = "";

  /** Returns the number of bytes consumed. */
  function readSentence(text: string, start: number): number {
    if (text.length - start < ADDRESS_LENGTH) return INCOMPLETE;
    const type = text[start + 1] === "P" ? "" : text.slice(start + 3, start + ADDRESS_LENGTH);
    if (!handler.shouldReadSentence(type)) return SKIP_START;

    const starIndex = text.indexOf("*", start);
    const end = (starIndex < 0 ? text.length : starIndex) + CHECKSUM_LENGTH;
    if (end - start > MAX_SENTENCE_LENGTH) return SKIP_START;
    if (end > text.length) return INCOMPLETE;

    const body = text.slice(start + 1, starIndex);
    // A truncated sentence runs into the next one, whose checksum it would otherwise claim.
    if (body.includes(NMEA_START)) return SKIP_START;
    const sentence = text.slice(start, end);
    if (computeNmeaChecksum(body) !== Number(`0x${text.slice(starIndex + 1, end)}`)) {
      handler.onInvalidSentence(sentence);
      return SKIP_START;
    }
    handler.onSentence(type, sentence);
    return end - start;
  }

  /** Returns the number of bytes consumed. */
  function readUbxFrame(text: string, start: number): number {
    const header = text.slice(start, start + UBX_HEADER_LENGTH);
    const type = UBX_MESSAGE_TYPES.find((candidate) => candidate.header.startsWith(header));
    if (!type) return SKIP_START;
    if (text.length - start < type.frameLength) return INCOMPLETE;

    const frame = strToU8(text.slice(start, start + type.frameLength), true);
    if (!isUbxChecksumValid(frame)) return SKIP_START;
    handler.onUbxFrame(type, frame);
    return type.frameLength;
  }

  function addBytes(bytes: Uint8Array): void {
    const text = pendingText + strFromU8(bytes, true);
    let sentenceStart = text.indexOf(NMEA_START);
    let ubxStart = text.indexOf(UBX_START);
    pendingText = "";

    while (sentenceStart >= 0 || ubxStart >= 0) {
      const isSentence = sentenceStart >= 0 && (ubxStart < 0 || sentenceStart < ubxStart);
      const start = isSentence ? sentenceStart : ubxStart;
      const length = isSentence ? readSentence(text, start) : readUbxFrame(text, start);
      if (length === INCOMPLETE) {
        pendingText = text.slice(start);
        return;
      }
      const end = start + length;
      if (sentenceStart >= 0 && sentenceStart < end) sentenceStart = text.indexOf(NMEA_START, end);
      if (ubxStart >= 0 && ubxStart < end) ubxStart = text.indexOf(UBX_START, end);
    }
  }

  return { addBytes };
}
