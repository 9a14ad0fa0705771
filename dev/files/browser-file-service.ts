import type { FileService, PickedDocument } from "@/services/device/files";

/** The browser reads the object URL after `click()` returns. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

function selectFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function createPickedDocument(file: File): PickedDocument {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    discard: () => undefined,
  };
}

/** Shares by downloading and picks with a file input. Nothing is cached outside memory. */
export function createBrowserFileService(): FileService {
  return {
    createCacheFile({ name, mimeType }) {
      const chunks: BlobPart[] = [];
      return {
        append: (bytes) => void chunks.push(bytes.slice()),
        share: async () => downloadBlob(name, new Blob(chunks, { type: mimeType })),
        discard: () => undefined,
      };
    },
    async pickDocument() {
      const file = await selectFile();
      return file ? createPickedDocument(file) : null;
    },
    clearCache: () => undefined,
  };
}
