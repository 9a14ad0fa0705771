import { router } from "expo-router";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openWithRuns } from "@/components/runs/run-routes";
import { SafetyDialog } from "@/components/runs/safety-dialog";
import { ActionBar } from "@/components/ui/action-bar";
import type { Run } from "@/database/schema";
import { useCompareAction } from "@/hooks/use-compare-action";
import { useActivateRange } from "@/hooks/use-range-presets";
import { useExitAction } from "@/hooks/use-run-detail";
import { useSafetyNotice } from "@/hooks/use-safety-notice";
import { useUpdateSettings } from "@/hooks/use-settings";
import { useStartRun } from "@/hooks/use-start-run";
import { useVehicle } from "@/hooks/use-vehicles";

export function RunActions({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const range = { fromSpeed: run.fromSpeed, toSpeed: run.toSpeed, unit: run.unit };
  const updateSettings = useUpdateSettings();
  const activateRange = useActivateRange();
  const { canStart, armRun } = useStartRun(useVehicle(run.vehicleId), range);
  const compareAction = useCompareAction(run);

  const runAgain = useExitAction(async () => {
    updateSettings.mutate({ activeVehicleId: run.vehicleId });
    activateRange.mutate(range);
    if (await armRun()) router.replace("/live");
    // Home explains why no source is usable, and offers the remedy.
    else router.dismissTo("/");
  });
  const safetyNotice = useSafetyNotice(runAgain);

  return (
    <>
      <ActionBar
        leading={compareAction}
        primary={{
          label: t("run.runAgain"),
          icon: RotateCcw,
          onPress: canStart ? safetyNotice.requestStart : runAgain,
        }}
        trailing={{
          label: t("run.export"),
          icon: Share,
          onPress: () => openWithRuns("/export", [run.id]),
        }}
      />
      <SafetyDialog notice={safetyNotice} />
    </>
  );
}
