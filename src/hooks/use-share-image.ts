import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import type { NamedRun } from "@/services/export/file-names";
import { shareImage, type ShareImageFailure } from "@/services/export/share-image";
import { useDeviceServices } from "./use-device-services";
import { useFileTask, type FileTask } from "./use-file-task";
import { useToast } from "./use-toast";

/** Shares the view that shows `runs` as a PNG. A failure shows its cause in a toast. */
export function useShareImage(
  viewRef: RefObject<View | null>,
  runs: NamedRun[],
): FileTask<void, ShareImageFailure> {
  const { t } = useTranslation();
  const { files, viewCapture } = useDeviceServices();
  const { showToast } = useToast();
  return useFileTask(async () => {
    const result = await shareImage({ files, viewCapture, viewRef, runs });
    if (result.status === "failed") {
      showToast({ message: t(`shareCard.failures.${result.failure.cause}`), isError: true });
    }
    return result;
  });
}
