import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { NtripStatus } from "@/services/ntrip/ntrip-status";
import type { SensorTelemetry } from "@/services/sensors/types";
import { useAppRuntime } from "./use-app-runtime";
import { useDeviceServices } from "./use-device-services";

const POLL_INTERVAL_MS = 500;

/** A receiver that reports no correction age gets the age of the caster's last frame. */
function addCorrectionAge(
  telemetry: SensorTelemetry | undefined,
  status: NtripStatus | undefined,
  monotonicMs: number,
): SensorTelemetry | undefined {
  if (telemetry?.protocol !== "gnss" || telemetry.correctionAgeS !== undefined) return telemetry;
  if (status?.state !== "streaming") return telemetry;
  return { ...telemetry, correctionAgeS: (monotonicMs - status.lastCorrectionMonotonicMs) / 1000 };
}

/** Updates only while the screen is focused, so a hidden screen does not render during a run. */
export function useSensorTelemetry(sensorId: string): SensorTelemetry | undefined {
  const { sensorStore, ntripStore } = useAppRuntime();
  const { clock } = useDeviceServices();
  const readTelemetry = useCallback(
    () =>
      addCorrectionAge(
        sensorStore.getState().telemetry[sensorId],
        ntripStore.getState().statuses[sensorId],
        clock.getMonotonicMs(),
      ),
    [sensorStore, ntripStore, clock, sensorId],
  );
  const [telemetry, setTelemetry] = useState(readTelemetry);

  useFocusEffect(
    useCallback(() => {
      setTelemetry(readTelemetry());
      const timer = setInterval(() => setTelemetry(readTelemetry()), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [readTelemetry]),
  );
  return telemetry;
}
