import { computeCrc24q } from "@/protocols/rtcm";

const PAYLOAD_LENGTH = 200;
/** Message type 100, from the range that RTCM reserves for experiments, in the first 12 bits. */
const MESSAGE_TYPE_FIELD = 100 << 4;

export function encodeRtcmFrame(payload: Uint8Array): Uint8Array {
  const content = Uint8Array.of(0xd3, payload.length >> 8, payload.length, ...payload);
  const crc = computeCrc24q(content);
  return Uint8Array.of(...content, crc >> 16, crc >> 8, crc);
}

/** Returns a valid frame that is unique to `frameIndex`, so a test can check order and loss. */
export function createNumberedFrame(frameIndex: number): Uint8Array {
  const payload = new DataView(new ArrayBuffer(PAYLOAD_LENGTH));
  payload.setUint16(0, MESSAGE_TYPE_FIELD);
  payload.setUint32(2, frameIndex);
  return encodeRtcmFrame(new Uint8Array(payload.buffer));
}
