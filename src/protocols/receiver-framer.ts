import { strFromU8 } from "fflate";
import { splitBytes } from "./split-bytes";
import {
  isUbxChecksumValid,
  NAV_PVT,
  RACEBOX_DATA,
  UBX_HEADER_LENGTH,
  type UbxMessageType,
} from "./ubx";

const NMEA_START = "$".charCodeAt(0);
const CHECKSUM_START = "*".charCodeAt(0);
const PROPRIETARY_TALKER = "P".charCodeAt(0);
const UBX_START = 0xb5;
const UBX_MESSAGE_TYPES = [NAV_PVT, RACEBOX_DATA];
const ADDRESS_LENGTH = "$GNRMC".length;
const CHECKSUM_LENGTH = "*00".length;
/** The nominal limit is 82, which high-precision and proprietary sentences exceed. */
const MAX_SENTENCE_LENGTH = 256;
/** The size limit of a BLE attribute value. */
const MAX_CHUNK_LENGTH = 512;
/** Returned by a frame reader that needs more bytes. */
const INCOMPLETE = 0;
/** Returned by a frame reader to resume the search at the byte after the start character. */
const SKIP_START = 1;

export interface FrameHandler {
  /** Sentences of other types are skipped without being read. `type` is "" if proprietary. */
  shouldReadSentence(type: string): boolean;
  onSentence(type: string, sentence: string): void;
  onInvalidSentence(sentence: string): void;
  /** `frame` is a view that is valid only during the call. */
  onUbxFrame(type: UbxMessageType, frame: Uint8Array): void;
}

export interface ReceiverFramer {
  addBytes(bytes: Uint8Array): void;
}

/** Returns the XOR of the bytes from `start` up to `end`, reading four at a time where it can. */
function computeXor(view: DataView, start: number, end: number): number {
  let xor = 0;
  let index = start;
  for (; index + 4 <= end; index += 4) xor ^= view.getInt32(index);
  for (; index < end; index++) xor ^= view.getUint8(index);
  return (xor ^ (xor >> 8) ^ (xor >> 16) ^ (xor >> 24)) & 0xff;
}

function readSentenceType(stream: Uint8Array, start: number): string {
  if (stream[start + 1] === PROPRIETARY_TALKER) return "";
  return String.fromCharCode(stream[start + 3], stream[start + 4], stream[start + 5]);
}

/**
 * Finds NMEA sentences and UBX frames among arbitrary bytes. It searches with `indexOf`, because
 * under an interpreter such as Hermes a native search is faster than a loop over bytes. At most one
 * incomplete frame is buffered between calls.
 */
export function createReceiverFramer(handler: FrameHandler): ReceiverFramer {
  const buffer = new Uint8Array(MAX_SENTENCE_LENGTH + MAX_CHUNK_LENGTH);
  const bufferView = new DataView(buffer.buffer);
  let bufferedLength = 0;
  /** True if the buffered frame can be completed by bytes that contain no "*". */
  let isFrameEndPending = false;

  /** Returns the number of bytes consumed. */
  function readSentence(stream: Uint8Array, start: number): number {
    if (bufferedLength - start < ADDRESS_LENGTH) return INCOMPLETE;
    const type = readSentenceType(stream, start);
    if (!handler.shouldReadSentence(type)) return SKIP_START;

    const starIndex = stream.indexOf(CHECKSUM_START, start);
    const end = (starIndex < 0 ? bufferedLength : starIndex) + CHECKSUM_LENGTH;
    if (end - start > MAX_SENTENCE_LENGTH) return SKIP_START;
    if (end > bufferedLength) return INCOMPLETE;

    const sentence = strFromU8(stream.subarray(start, end), true);
    // A truncated sentence runs into the next one, whose checksum it would otherwise claim.
    if (sentence.includes("$", 1)) return SKIP_START;
    if (computeXor(bufferView, start + 1, starIndex) !== Number(`0x${sentence.slice(-2)}`)) {
      handler.onInvalidSentence(sentence);
      return SKIP_START;
    }
    handler.onSentence(type, sentence);
    return end - start;
  }

  /** Returns the number of bytes consumed. */
  function readUbxFrame(stream: Uint8Array, start: number): number {
    const header = strFromU8(stream.subarray(start, start + UBX_HEADER_LENGTH), true);
    const type = UBX_MESSAGE_TYPES.find((candidate) => candidate.header.startsWith(header));
    if (!type) return SKIP_START;
    if (bufferedLength - start < type.frameLength) return INCOMPLETE;

    const frame = stream.subarray(start, start + type.frameLength);
    if (!isUbxChecksumValid(frame)) return SKIP_START;
    handler.onUbxFrame(type, frame);
    return type.frameLength;
  }

  /** Reads the buffer's complete frames and returns the index of the first byte to keep. */
  function readFrames(): number {
    const stream = buffer.subarray(0, bufferedLength);
    const lastStarIndex = stream.lastIndexOf(CHECKSUM_START);
    let sentenceStart = stream.indexOf(NMEA_START);
    let ubxStart = stream.indexOf(UBX_START);
    isFrameEndPending = false;

    while (ubxStart >= 0 || (sentenceStart >= 0 && sentenceStart < lastStarIndex)) {
      const isSentence = sentenceStart >= 0 && (ubxStart < 0 || sentenceStart < ubxStart);
      const start = isSentence ? sentenceStart : ubxStart;
      const length = isSentence ? readSentence(stream, start) : readUbxFrame(stream, start);
      isFrameEndPending = length === INCOMPLETE;
      if (isFrameEndPending) return start;

      const end = start + length;
      if (sentenceStart >= 0 && sentenceStart < end) {
        sentenceStart = stream.indexOf(NMEA_START, end);
      }
      if (ubxStart >= 0 && ubxStart < end) ubxStart = stream.indexOf(UBX_START, end);
    }
    if (sentenceStart < 0) return bufferedLength;
    return Math.max(sentenceStart, bufferedLength - MAX_SENTENCE_LENGTH);
  }

  function addBytes(bytes: Uint8Array): void {
    const { length } = bytes;
    if (length > MAX_CHUNK_LENGTH) return splitBytes(bytes, MAX_CHUNK_LENGTH).forEach(addBytes);
    buffer.set(bytes, bufferedLength);
    bufferedLength += length;
    // Most 20-byte chunks complete no frame, and reading them later costs less.
    const canCompleteFrame =
      isFrameEndPending || bytes.includes(CHECKSUM_START) || bytes.includes(UBX_START);
    if (!canCompleteFrame && bufferedLength <= MAX_SENTENCE_LENGTH) return;

    const consumedLength = readFrames();
    buffer.copyWithin(0, consumedLength, bufferedLength);
    bufferedLength -= consumedLength;
  }

  return { addBytes };
}
