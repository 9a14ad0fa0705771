import { toByteArray } from "base64-js";
import type { ViewCapture } from "@/services/device/files";

const ONE_PIXEL_PNG_BASE64 =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

/** For jest, which renders no pixels. The production adapter also works in a browser. */
export function createFakeViewCapture(): ViewCapture {
  return {
    async capturePng(viewRef) {
      if (!viewRef.current) throw new Error("viewRef.current is null");
      return toByteArray(ONE_PIXEL_PNG_BASE64);
    },
  };
}
