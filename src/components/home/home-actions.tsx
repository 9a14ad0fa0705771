import { router } from "expo-router";
import List from "lucide-react-native/icons/list";
import Play from "lucide-react-native/icons/play";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar } from "@/components/ui/action-bar";
import type { Vehicle } from "@/database/schema";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import { useStartRun } from "@/hooks/use-start-run";
import type { SpeedRange } from "@/timing/speed-range";
import { SafetyDialog } from "./safety-dialog";

interface HomeActionsProps {
  vehicle: Vehicle | undefined;
  range: SpeedRange | undefined;
}

export function HomeActions({ vehicle, range }: HomeActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isSafetyNoticeAccepted } = useSettings();
  const updateSettings = useUpdateSettings();
  const { canStart, armRun } = useStartRun(vehicle, range);
  const [isSafetyNoticeOpen, setIsSafetyNoticeOpen] = useState(false);

  async function startRun(): Promise<void> {
    if (await armRun()) router.push("/live");
  }

  function acceptSafetyNotice(): void {
    setIsSafetyNoticeOpen(false);
    updateSettings.mutate({ isSafetyNoticeAccepted: true });
    void startRun();
  }

  return (
    <>
      <ActionBar
        leading={{
          label: t("home.range"),
          icon: SlidersHorizontal,
          onPress: () => router.navigate("/range"),
        }}
        primary={{
          label: t("home.start"),
          icon: Play,
          isDisabled: !canStart,
          onPress: isSafetyNoticeAccepted ? startRun : () => setIsSafetyNoticeOpen(true),
        }}
        trailing={{
          label: t("navigation.results"),
          icon: List,
          onPress: () => router.navigate("/results"),
        }}
      />
      {isSafetyNoticeOpen && (
        <SafetyDialog onAccept={acceptSafetyNotice} onCancel={() => setIsSafetyNoticeOpen(false)} />
      )}
    </>
  );
}
