import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileService, PickedDocument } from "@/services/device/files";

/**
 * An Android share target can read its file long after the sheet has closed, for example in a
 * queued upload, so a shared file is deleted by age.
 */
const CACHE_FILE_MAX_AGE_MS = 24 * 60 * 60 * 1000;

function deleteIfPossible(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // The entry is missing or in use. The system evicts what remains in the cache directory.
  }
}

function withFileHandle<T>(file: File, mode: FileMode, task: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

function createPickedDocument(name: string, file: File): PickedDocument {
  return {
    name,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      withFileHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    discard: () => deleteIfPossible(file),
  };
}

export function createFileService(): FileService {
  // Holds one directory per file, named `<creation epoch ms>-<sequence number>`.
  const exportDirectory = new Directory(Paths.cache, "exports");
  // expo-document-picker writes its copies here on both platforms.
  const pickerDirectory = new Directory(Paths.cache, "DocumentPicker");
  let createdFileCount = 0;
  let isShareSheetOpen = false;

  function deleteExpiredFiles(): void {
    if (!exportDirectory.exists) return;
    for (const entry of exportDirectory.list()) {
      const ageMs = Date.now() - Number.parseInt(entry.name, 10);
      if (ageMs > CACHE_FILE_MAX_AGE_MS) deleteIfPossible(entry);
    }
  }

  async function shareFile(file: File, mimeType: string): Promise<void> {
    // Android rejects a concurrent call, but iOS would present a second sheet.
    if (isShareSheetOpen) throw new Error("The share sheet is already open");
    isShareSheetOpen = true;
    try {
      // Without `anchor`, expo-sharing anchors the iPad popover at the bottom center of the screen.
      await shareAsync(file.uri, { mimeType });
    } finally {
      isShareSheetOpen = false;
    }
  }

  return {
    createCacheFile({ name, mimeType }) {
      deleteExpiredFiles();
      const directory = new Directory(exportDirectory, `${Date.now()}-${createdFileCount++}`);
      const file = new File(directory, name);
      file.create({ intermediates: true });
      return {
        append: (bytes) =>
          withFileHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
        share: () => shareFile(file, mimeType),
        discard: () => deleteIfPossible(directory),
      };
    },

    async pickDocument() {
      deleteIfPossible(pickerDirectory);
      // Neither platform maps .jsonl to a MIME type, so a type filter would hide backups.
      const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
      if (result.canceled) return null;
      const [{ name, uri }] = result.assets;
      return createPickedDocument(name, new File(uri));
    },

    clearCache() {
      deleteIfPossible(exportDirectory);
      deleteIfPossible(pickerDirectory);
    },
  };
}
