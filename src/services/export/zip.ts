import { Zip, ZipDeflate } from "fflate";
import type { AppendContent } from "./share-file";

export interface ZipWriter {
  addEntry(name: string, text: string): Promise<void>;
  finish(): Promise<void>;
}

export function createZipWriter(append: AppendContent): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await append(chunk);
  }

  return {
    addEntry(name, text) {
      const entry = new ZipDeflate(name);
      zip.add(entry);
      entry.push(new TextEncoder().encode(text), true);
      return flushChunks();
    },
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
