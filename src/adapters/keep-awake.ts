import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { KeepAwake } from "@/services/device/feedback";

/** Both calls reject on Android when the activity is gone, and its screen lock with it. */
export function createKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      const tag = `splitline-${lockCount++}`;
      const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    },
  };
}
