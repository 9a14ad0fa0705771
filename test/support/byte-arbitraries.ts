import * as fc from "fast-check";
import { strToU8 } from "fflate";

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

export const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 250 }), { minLength: 1 });

/** Strings are Latin-1: one byte for each character. */
export function joinBytes(parts: (Uint8Array | string)[]): Uint8Array {
  return Uint8Array.from(
    parts.flatMap((part) => [...(typeof part === "string" ? strToU8(part, true) : part)]),
  );
}

/** Cuts `bytes` into chunks, cycling through `chunkSizes`. */
export function splitBySizes(bytes: Uint8Array, chunkSizes: number[]): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const size = chunkSizes[chunks.length % chunkSizes.length];
    chunks.push(bytes.subarray(offset, (offset += size)));
  }
  return chunks;
}

/** Random bytes mixed with the given fragments, whole and truncated. */
export function createNoiseArbitrary(fragments: (Uint8Array | string)[]): fc.Arbitrary<Uint8Array> {
  const fragment = fc.constantFrom(...fragments);
  const truncatedFragment = fc
    .tuple(fragment, fc.nat())
    .map(([value, length]) => value.slice(0, length % value.length));
  const part = fc.oneof(fc.uint8Array({ maxLength: 300 }), fragment, truncatedFragment);
  return fc.array(part, { maxLength: 20, size: "max" }).map(joinBytes);
}
