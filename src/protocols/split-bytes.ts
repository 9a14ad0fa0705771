/** Returns views of `bytes`, each at most `maxLength` long. */
export function splitBytes(bytes: Uint8Array, maxLength: number): Uint8Array[] {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += maxLength) {
    chunks.push(bytes.subarray(offset, offset + maxLength));
  }
  return chunks;
}
