import { toByteArray } from "base64-js";
import { captureRef } from "react-native-view-shot";
import type { ViewCapture } from "@/services/device/files";

export function createViewCapture(): ViewCapture {
  return {
    async capturePng(viewRef) {
      return toByteArray(await captureRef(viewRef, { format: "png", result: "base64" }));
    },
  };
}
