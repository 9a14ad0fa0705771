import type { RefObject } from "react";
import type { View } from "react-native";
import type { FileService, ViewCapture } from "@/services/device/files";
import { createSelectionFileStem, type NamedRun } from "./file-names";
import { runFileTask, withFailureCause, type FileTaskResult } from "./file-task";
import { writeAndShareFile, type ShareFailure } from "./share-file";

export type ShareImageFailure = ShareFailure | { cause: "captureFailed" };

interface ShareImageOptions {
  files: FileService;
  viewCapture: ViewCapture;
  viewRef: RefObject<View | null>;
  /** The runs that the view shows, at least one. They determine the file name. */
  runs: NamedRun[];
}

export function shareImage({
  files,
  viewCapture,
  viewRef,
  runs,
}: ShareImageOptions): Promise<FileTaskResult<void, ShareImageFailure>> {
  return runFileTask(async () => {
    const bytes = await withFailureCause("captureFailed", () => viewCapture.capturePng(viewRef));
    const name = `${createSelectionFileStem(runs)}.png`;
    await writeAndShareFile(files, { name, mimeType: "image/png" }, (append) => append(bytes));
  });
}
