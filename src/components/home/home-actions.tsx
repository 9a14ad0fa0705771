import { router } from "expo-router";
import List from "lucide-react-native/icons/list";
import Play from "lucide-react-native/icons/play";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafetyDialog } from "@/components/runs/safety-dialog";
import { ActionBar } from "@/components/ui/action-bar";
import type { Vehicle } from "@/database/schema";
import { useSafetyNotice } from "@/hooks/use-safety-notice";
import { useStartRun } from "@/hooks/use-start-run";
import type { SpeedRange } from "@/timing/speed-range";

interface HomeActionsProps {
  vehicle: Vehicle | undefined;
  range: SpeedRange | undefined;
}

export function HomeActions({ vehicle, range }: HomeActionsProps): ReactNode {
  const { t } = useTranslation();
  const { canStart, armRun } = useStartRun(vehicle, range);
  const safetyNotice = useSafetyNotice(async () => {
    if (await armRun()) router.push("/live");
  });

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
          onPress: safetyNotice.requestStart,
        }}
        trailing={{
          label: t("navigation.results"),
          icon: List,
          onPress: () => router.navigate("/results"),
        }}
      />
      <SafetyDialog notice={safetyNotice} />
    </>
  );
}
