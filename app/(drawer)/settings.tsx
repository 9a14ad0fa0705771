import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Header, MenuButton } from "@/components/navigation/header";
import { DataSettings } from "@/components/settings/data-settings";
import { GeneralSettings } from "@/components/settings/general-settings";
import { HandsFreeSettingsCard, TimingSettingsCard } from "@/components/settings/run-settings";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("navigation.settings")} leading={<MenuButton />} />}>
      <ScreenScrollView>
        <SectionHeader title={t("settings.sections.general")} />
        <GeneralSettings />
        <SectionHeader title={t("settings.sections.timing")} />
        <TimingSettingsCard />
        <Text variant="caption" className="px-0.5">
          {t("settings.savedRunsUnchanged")}
        </Text>
        <SectionHeader title={t("settings.sections.handsFree")} />
        <HandsFreeSettingsCard />
        <SectionHeader title={t("settings.sections.data")} />
        <DataSettings />
      </ScreenScrollView>
    </Screen>
  );
}
