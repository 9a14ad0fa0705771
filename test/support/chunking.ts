import * as fc from "fast-check";

export const CHUNK_LENGTHS = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });

/** Splits `bytes` into consecutive chunks, cycling through `chunkLengths`. */
export function splitIntoChunks(bytes: Uint8Array, chunkLengths: number[]): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const chunkLength = chunkLengths[chunks.length % chunkLengths.length];
    chunks.push(bytes.subarray(offset, offset + chunkLength));
    offset += chunkLength;
  }
  return chunks;
}
