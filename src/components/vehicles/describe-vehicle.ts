import type { TFunction } from "i18next";
import { joinDetails } from "@/components/runs/join-details";
import type { VehicleWithRunCount } from "@/database/queries/vehicles";

/** Returns a subtitle such as "2021 Toyota GR Yaris · 14 runs". */
export function describeVehicle(
  { year, make, model, runCount }: VehicleWithRunCount,
  t: TFunction,
): string {
  return joinDetails([
    [year, make, model].filter(Boolean).join(" "),
    t("common.runCount", { count: runCount }),
  ]);
}
