import { router } from "expo-router";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafetyDialog } from "@/components/home/safety-dialog";
import { openWithRuns } from "@/components/runs/run-routes";
import { ActionBar } from "@/components/ui/action-bar";
import type { Run } from "@/database/schema";
import { useActivateRange } from "@/hooks/use-range-presets";
import { useExitAction } from "@/hooks/use-run-detail";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import { useStartRun } from "@/hooks/use-start-run";
import { useVehicle } from "@/hooks/use-vehicles";
import { useCompareAction } from "./use-compare-action";

export function RunActions({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const range = { fromSpeed: run.fromSpeed, toSpeed: run.toSpeed, unit: run.unit };
  const { isSafetyNoticeAccepted } = useSettings();
  const updateSettings = useUpdateSettings();
  const activateRange = useActivateRange();
  const { canStart, armRun } = useStartRun(useVehicle(run.vehicleId), range);
  const compareAction = useCompareAction(run);
  const [isSafetyNoticeOpen, setIsSafetyNoticeOpen] = useState(false);
  const needsSafetyNotice = canStart && !isSafetyNoticeAccepted;

  const runAgain = useExitAction(async () => {
    updateSettings.mutate({ activeVehicleId: run.vehicleId });
    activateRange.mutate(range);
    if (await armRun()) router.replace("/live");
    // Home explains why no source is usable, and offers the remedy.
    else router.dismissTo("/");
  });

  function acceptSafetyNotice(): void {
    setIsSafetyNoticeOpen(false);
    updateSettings.mutate({ isSafetyNoticeAccepted: true });
    runAgain();
  }

  return (
    <>
      <ActionBar
        leading={compareAction}
        primary={{
          label: t("run.runAgain"),
          icon: RotateCcw,
          onPress: needsSafetyNotice ? () => setIsSafetyNoticeOpen(true) : runAgain,
        }}
        trailing={{
          label: t("run.export"),
          icon: Share,
          onPress: () => openWithRuns("/export", [run.id]),
        }}
      />
      {isSafetyNoticeOpen && (
        <SafetyDialog onAccept={acceptSafetyNotice} onCancel={() => setIsSafetyNoticeOpen(false)} />
      )}
    </>
  );
}
