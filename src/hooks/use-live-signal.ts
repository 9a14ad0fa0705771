import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { createRateMeter } from "@/services/sensors/rate-meter";
import type { SpeedSource } from "@/services/speed-source";
import type { SpeedSample } from "@/timing/types";
import { useDeviceServices } from "./use-device-services";

const SIGNAL_TIMEOUT_MS = 3000;

export interface LiveSignal {
  sample: SpeedSample;
  /** 0 until the second sample. */
  rateHz: number;
}

/** Follows `source` while the screen is focused. Returns null while no samples arrive. */
export function useLiveSignal(source: SpeedSource | null): LiveSignal | null {
  const { clock } = useDeviceServices();
  const [signal, setSignal] = useState<LiveSignal | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!source) return;
      const rateMeter = createRateMeter(clock);
      let timer: ReturnType<typeof setTimeout> | undefined;

      function clearSignal(): void {
        clearTimeout(timer);
        setSignal(null);
      }
      function handleSample(sample: SpeedSample): void {
        rateMeter.addSampleTime(sample.timeMs);
        setSignal({ sample, rateHz: rateMeter.getRateHz() });
        clearTimeout(timer);
        timer = setTimeout(clearSignal, SIGNAL_TIMEOUT_MS);
      }

      const unsubscribe = source.subscribe({ onSample: handleSample, onDisconnect: clearSignal });
      return () => {
        unsubscribe();
        clearSignal();
      };
    }, [source, clock]),
  );
  return signal;
}
