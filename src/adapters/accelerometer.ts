import { Accelerometer as NativeAccelerometer } from "expo-sensors";
import type { Accelerometer } from "@/services/device/location";
import type { Clock } from "@/services/device/system";
import { STANDARD_GRAVITY_MPS2 } from "@/timing/units";

const UPDATE_INTERVAL_MS = 10;
/** Samples that only measure the clock offset. The one that was delivered fastest sets it. */
const CLOCK_SYNC_SAMPLE_COUNT = 50;

/** expo-sensors reports in g, with timestamps in seconds since boot. */
export function createAccelerometer(clock: Clock): Accelerometer {
  return {
    watchSamples(onSample) {
      let syncSampleCount = 0;
      let bootEpochMs = Infinity;
      NativeAccelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = NativeAccelerometer.addListener(({ x, y, z, timestamp }) => {
        if (syncSampleCount < CLOCK_SYNC_SAMPLE_COUNT) {
          syncSampleCount += 1;
          bootEpochMs = Math.min(bootEpochMs, clock.getEpochMs() - timestamp * 1000);
          return;
        }
        onSample({
          timeMs: bootEpochMs + timestamp * 1000,
          xMps2: x * STANDARD_GRAVITY_MPS2,
          yMps2: y * STANDARD_GRAVITY_MPS2,
          zMps2: z * STANDARD_GRAVITY_MPS2,
        });
      });
      return () => subscription.remove();
    },
  };
}
