import type { FileDescription, FileService, PickedDocument } from "@/services/device/files";

export interface SharedFile extends FileDescription {
  bytes: Uint8Array;
}

export interface MemoryFileService extends FileService {
  /** The files for which the share sheet opened, oldest first. */
  sharedFiles: SharedFile[];
  /** Returns the number of cache files that were created and not deleted. */
  getCacheFileCount(): number;
  /** Sets the result of the next `pickDocument` call. Without one, the user cancels. */
  setNextDocument(document: Pick<SharedFile, "name" | "bytes">): void;
  /** Makes `append` throw when a file would exceed `maxBytes`. Infinity removes the limit. */
  setMaxFileSize(maxBytes: number): void;
  setShareAvailable(isAvailable: boolean): void;
}

function concatenateChunks(chunks: Uint8Array[], sizeBytes: number): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMemoryDocument(name: string, bytes: Uint8Array): PickedDocument {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    discard: () => undefined,
  };
}

export function createMemoryFileService(): MemoryFileService {
  const sharedFiles: SharedFile[] = [];
  const cacheFiles = new Set<Uint8Array[]>();
  let nextDocument: PickedDocument | null = null;
  let maxFileBytes = Infinity;
  let isShareAvailable = true;

  return {
    sharedFiles,
    getCacheFileCount: () => cacheFiles.size,
    setNextDocument({ name, bytes }) {
      nextDocument = createMemoryDocument(name, bytes);
    },
    setMaxFileSize(maxBytes) {
      maxFileBytes = maxBytes;
    },
    setShareAvailable(isAvailable) {
      isShareAvailable = isAvailable;
    },

    createCacheFile(description) {
      const chunks: Uint8Array[] = [];
      let sizeBytes = 0;
      cacheFiles.add(chunks);
      return {
        append(bytes) {
          if (sizeBytes + bytes.length > maxFileBytes) throw new Error("No space left on device");
          chunks.push(bytes.slice());
          sizeBytes += bytes.length;
        },
        async share() {
          if (!isShareAvailable) throw new Error("The share sheet is unavailable");
          sharedFiles.push({ ...description, bytes: concatenateChunks(chunks, sizeBytes) });
        },
        discard: () => void cacheFiles.delete(chunks),
      };
    },

    async pickDocument() {
      const document = nextDocument;
      nextDocument = null;
      return document;
    },

    clearCache: () => cacheFiles.clear(),
  };
}
