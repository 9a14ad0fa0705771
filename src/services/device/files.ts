import type { RefObject } from "react";
import type { View } from "react-native";

export interface FileDescription {
  /** The name that the share target receives, with its extension. */
  name: string;
  mimeType: string;
}

/** A file in the cache directory. Two files with the same name do not collide. */
export interface CacheFile {
  /** Throws when the bytes cannot be written, for example on a full disk. */
  append(bytes: Uint8Array): void;
  /**
   * Opens the share sheet and resolves when it closes; the platforms do not report whether the user
   * chose a target. Rejects when the sheet cannot be opened or is already open.
   */
  share(): Promise<void>;
  /** Never throws. Do not call it after `share` resolves: the target may still be reading. */
  discard(): void;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the document. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's copy of the document, not the original. Never throws. */
  discard(): void;
}

export interface FileService {
  /** Creates an empty file. Throws when it cannot be created. */
  createCacheFile(description: FileDescription): CacheFile;
  /** Resolves to null when the user cancels. Invalidates any document picked earlier. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Deletes every cache file and every copy of a picked document. Never throws. */
  clearCache(): void;
}

export interface ViewCapture {
  /** On Android the view needs `collapsable={false}`, or it may have no native counterpart. */
  capturePng(viewRef: RefObject<View | null>): Promise<Uint8Array>;
}
