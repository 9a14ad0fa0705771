import * as fc from "fast-check";
import { createNumberedFrame, encodeRtcmFrame } from "../../dev/ntrip/rtcm-frames";
import { chunkSizesArbitrary, splitBySizes } from "../../test/support/byte-arbitraries";
import { computeCrc24q, createRtcmDecoder } from "./rtcm";

const PROPERTY_OPTIONS = { seed: 3, numRuns: 200 };
const STATION_FRAME = Uint8Array.from(
  Buffer.from("D300133ED7D30202980EDEEF34B4BD62AC0941986F33360B98", "hex"),
);

const frameArbitrary = fc
  .uint8Array({ minLength: 1, maxLength: 1023, size: "max" })
  .map(encodeRtcmFrame);
// Preambles and small length bytes make false frame starts frequent.
const noiseArbitrary = fc
  .array(fc.oneof(fc.constantFrom(0xd3, 0, 1, 3), fc.nat(255)), { maxLength: 200, size: "max" })
  .map((bytes) => Uint8Array.from(bytes));

function decodeChunks(chunks: Uint8Array[]) {
  const decoder = createRtcmDecoder();
  return chunks.flatMap((chunk) => decoder.decodeChunk(chunk));
}

test("computes the CRC-24Q check value", () => {
  expect(computeCrc24q(Buffer.from("123456789"))).toBe(0xcde703);
});

test("decodes a type 1005 frame whose payload contains the preamble", () => {
  expect(decodeChunks([STATION_FRAME])).toEqual([STATION_FRAME]);
});

test("drops a frame with a wrong CRC", () => {
  const corruptFrame = createNumberedFrame(0).fill(0x55, 20, 21);

  expect(decodeChunks([corruptFrame, STATION_FRAME])).toEqual([STATION_FRAME]);
});

test("skips empty keep-alive frames", () => {
  expect(decodeChunks([encodeRtcmFrame(new Uint8Array(0))])).toEqual([]);
});

test("gives the same frames for any chunking", () => {
  const partsArbitrary = fc.array(fc.oneof(frameArbitrary, noiseArbitrary));
  fc.assert(
    fc.property(partsArbitrary, chunkSizesArbitrary, (parts, chunkSizes) => {
      const bytes = Buffer.concat(parts);

      expect(decodeChunks(splitBySizes(bytes, chunkSizes))).toEqual(decodeChunks([bytes]));
    }),
    PROPERTY_OPTIONS,
  );
});

test("recovers every frame that follows arbitrary bytes", () => {
  // A false frame start delays the next frames by at most the maximum frame length.
  const frames = Array.from({ length: 6 }, (_, index) => createNumberedFrame(index));
  fc.assert(
    fc.property(noiseArbitrary, (noise) => {
      expect(decodeChunks([noise, ...frames])).toEqual(frames);
    }),
    PROPERTY_OPTIONS,
  );
});
