// RTCM 3 frame: preamble, 6 zero bits, 10-bit payload length, payload, CRC-24Q.
const PREAMBLE = 0xd3;
const HEADER_LENGTH = 3;
const CRC_LENGTH = 3;
const MAX_PAYLOAD_LENGTH = 1023;
const CRC24Q_POLYNOMIAL = 0x1864cfb;

const CRC24Q_TABLE = Uint32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte << 16;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    crc <<= 1;
    if (crc & 0x1000000) crc ^= CRC24Q_POLYNOMIAL;
  }
  return crc;
});

export function computeCrc24q(bytes: Uint8Array): number {
  let crc = 0;
  for (let index = 0; index < bytes.length; index++) {
    crc = ((crc << 8) & 0xffffff) ^ CRC24Q_TABLE[(crc >> 16) ^ bytes[index]];
  }
  return crc;
}

export interface RtcmDecoder {
  /** Returns the valid frames that `chunk` completes, each with its header and CRC. */
  decodeChunk(chunk: Uint8Array): Uint8Array[];
}

/** Retains less than one frame between chunks. Skips empty frames, which are keep-alive filler. */
export function createRtcmDecoder(): RtcmDecoder {
  let pendingBytes = new Uint8Array(0);

  return {
    decodeChunk(chunk) {
      const bytes = new Uint8Array(pendingBytes.length + chunk.length);
      bytes.set(pendingBytes);
      bytes.set(chunk, pendingBytes.length);

      const frames: Uint8Array[] = [];
      let offset = 0;
      while (offset + HEADER_LENGTH <= bytes.length) {
        const payloadLength = (bytes[offset + 1] << 8) | bytes[offset + 2];
        if (bytes[offset] !== PREAMBLE || payloadLength > MAX_PAYLOAD_LENGTH) {
          offset += 1;
          continue;
        }
        const frameEnd = offset + HEADER_LENGTH + payloadLength + CRC_LENGTH;
        if (frameEnd > bytes.length) break;

        const frame = bytes.slice(offset, frameEnd);
        // The CRC of a frame that includes its own CRC is 0.
        const isValid = computeCrc24q(frame) === 0;
        if (isValid && payloadLength > 0) frames.push(frame);
        offset = isValid ? frameEnd : offset + 1;
      }
      pendingBytes = bytes.slice(offset);
      return frames;
    },
  };
}
