import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useChangeUnit, useSettings, useUpdateSettings } from "@/hooks/use-settings";
import { LANGUAGE_NAMES, LANGUAGE_PREFERENCES } from "@/i18n/languages";
import { THEME_PREFERENCES } from "@/services/device/system";
import { SPEED_UNITS } from "@/timing/units";
import { PickerRow } from "./picker-row";

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const { mutate: changeUnit } = useChangeUnit();
  return (
    <CardGroup>
      <PickerRow
        title={t("settings.units.title")}
        subtitle={t("settings.units.explanation")}
        options={SPEED_UNITS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={settings.unit}
        onChange={changeUnit}
      />
      <PickerRow
        title={t("settings.language.title")}
        subtitle={t("settings.language.explanation")}
        options={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          label: value === "system" ? t("settings.language.system") : LANGUAGE_NAMES[value],
        }))}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <View>
        <ListRow
          isPlain
          title={t("settings.theme.title")}
          subtitle={t("settings.theme.explanation")}
        />
        <View className="px-3.5 pb-3.5">
          <SegmentedControl
            label={t("settings.theme.title")}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </View>
      </View>
    </CardGroup>
  );
}
