import type { PickedDocument } from "@/services/device/files";
import {
  reportProgress,
  withFailureCause,
  type FileTaskOptions,
} from "@/services/export/file-task";

export interface Line {
  /** Starts at 1 and includes blank lines, as in a text editor. */
  lineNumber: number;
  text: string;
}

export interface LineReader {
  /**
   * Returns the next line that is not blank, or null at the end of the document. It stops reading
   * once a line exceeds `maxLength` and returns what it has, so the caller must check the length.
   */
  readLine(maxLength: number): Promise<Line | null>;
}

export const CHUNK_BYTES = 256 * 1024;

/** Reads UTF-8 with an optional BOM and LF, CRLF or CR line endings. Progress counts bytes. */
export function createLineReader(document: PickedDocument, options: FileTaskOptions): LineReader {
  const decoder = new TextDecoder();
  /** Complete lines in reverse order, so that `pop` returns the next one. */
  let queuedLines: Line[] = [];
  let currentLine: Line = { lineNumber: 1, text: "" };
  let offset = 0;
  let isAtEnd = false;
  let isAfterCarriageReturn = false;

  async function readText(): Promise<string> {
    const bytes = await withFailureCause("readFailed", () =>
      document.readBytes(offset, CHUNK_BYTES),
    );
    offset += bytes.length;
    isAtEnd = bytes.length < CHUNK_BYTES;
    await reportProgress(options, { completedCount: offset, totalCount: document.sizeBytes });

    const text = decoder.decode(bytes, { stream: !isAtEnd });
    const continuesLineEnding = isAfterCarriageReturn && text.startsWith("\n");
    isAfterCarriageReturn = text.endsWith("\r");
    return continuesLineEnding ? text.slice(1) : text;
  }

  async function queueLines(): Promise<void> {
    const [continuation, ...segments] = (await readText()).split(/\r\n?|\n/);
    const lines: Line[] = [];
    currentLine.text += continuation;
    for (const text of segments) {
      lines.push(currentLine);
      currentLine = { lineNumber: currentLine.lineNumber + 1, text };
    }
    if (isAtEnd) lines.push(currentLine);
    queuedLines = lines.filter((line) => line.text.trim() !== "").reverse();
  }

  return {
    async readLine(maxLength) {
      while (queuedLines.length === 0 && !isAtEnd) {
        if (currentLine.text.length > maxLength) return currentLine;
        await queueLines();
      }
      return queuedLines.pop() ?? null;
    },
  };
}
