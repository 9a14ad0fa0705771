import type { FileDescription, FileService } from "@/services/device/files";
import { withFailureCause } from "./file-task";

export interface ShareFailure {
  cause: "writeFailed" | "shareUnavailable";
}

/** Text is encoded as UTF-8. */
export type AppendContent = (content: string | Uint8Array) => Promise<void>;

/** Writes a cache file and opens the share sheet. The file is discarded if either step throws. */
export async function writeAndShareFile<T>(
  files: FileService,
  description: FileDescription,
  writeContent: (append: AppendContent) => Promise<T>,
): Promise<T> {
  const file = await withFailureCause("writeFailed", () => files.createCacheFile(description));
  const encoder = new TextEncoder();
  try {
    const value = await writeContent((content) => {
      const bytes = typeof content === "string" ? encoder.encode(content) : content;
      return withFailureCause("writeFailed", () => file.append(bytes));
    });
    await withFailureCause("shareUnavailable", () => file.share());
    return value;
  } catch (error) {
    file.discard();
    throw error;
  }
}
