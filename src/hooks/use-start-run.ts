import type { Vehicle } from "@/database/schema";
import type { SpeedRange } from "@/timing/speed-range";
import { useActiveSource, usePhoneGps } from "./use-active-source";
import { useAppRuntime } from "./use-app-runtime";
import { useSettings } from "./use-settings";

interface RunStarter {
  canStart: boolean;
  /** Asks for location access if needed, then arms. Resolves to true when Live run should open. */
  armRun(): Promise<boolean>;
}

export function useStartRun(
  vehicle: Vehicle | undefined,
  range: SpeedRange | undefined,
): RunStarter {
  const { recorder } = useAppRuntime();
  const { requestAccess } = usePhoneGps();
  const source = useActiveSource(range);
  const { startThresholdKmh, rolloutFt, smoothing, isSoundEnabled, isAutoRearmEnabled } =
    useSettings();

  async function armRun(): Promise<boolean> {
    if (!vehicle || !range || source.type === "none") return false;
    if (source.type === "phone" && source.needsPermission && (await requestAccess()) !== "granted")
      return false;
    const { speedSource } = source;
    return recorder.arm({
      vehicle,
      source: speedSource,
      config: { range, source: speedSource.kind, startThresholdKmh, rolloutFt, smoothing },
      isSoundEnabled,
      isAutoRearmEnabled,
    });
  }

  return { canStart: Boolean(vehicle && range) && source.type !== "none", armRun };
}
