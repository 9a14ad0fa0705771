import { useMutation } from "@tanstack/react-query";
import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import type { NamedRun } from "@/services/export/file-names";
import { shareImage } from "@/services/export/share-image";
import { useDeviceServices } from "./use-device-services";
import { useSingleFlight } from "./use-single-flight";
import { useToast } from "./use-toast";

interface ImageSharing {
  isSharing: boolean;
  /** Ignored while an earlier call is pending. A failure shows its cause in a toast. */
  shareView(): Promise<void>;
}

export function useShareImage(viewRef: RefObject<View | null>, runs: NamedRun[]): ImageSharing {
  const { t } = useTranslation();
  const { files, viewCapture } = useDeviceServices();
  const { showToast } = useToast();
  const mutation = useMutation({
    mutationFn: () => shareImage({ files, viewCapture, viewRef, runs }),
    onSuccess(result) {
      if (result.status !== "failed") return;
      showToast({ message: t(`shareCard.failures.${result.failure.cause}`), isError: true });
    },
  });
  const shareView = useSingleFlight(() => mutation.mutateAsync());
  return { isSharing: mutation.isPending, shareView };
}
