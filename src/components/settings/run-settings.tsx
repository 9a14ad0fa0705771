import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CardGroup } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { useFormatter } from "@/hooks/use-formatter";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import {
  DEFAULT_TIMING_SETTINGS,
  MAX_SMOOTHING,
  MAX_START_THRESHOLD_KMH,
  MIN_START_THRESHOLD_KMH,
} from "@/timing/timing-settings";
import { convertFromMps, convertToMps } from "@/timing/units";
import { StepperRow } from "./stepper-row";

const THRESHOLD_STEP_KMH = 0.5;

export function TimingSettingsCard(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatter();
  const { unit, ...settings } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const threshold = convertFromMps(convertToMps(settings.startThresholdKmh, "kmh"), unit);
  return (
    <CardGroup>
      <StepperRow
        title={t("settings.threshold.title")}
        subtitle={t("settings.threshold.explanation")}
        value={settings.startThresholdKmh}
        valueLabel={formatQuantity({ value: formatNumber(threshold, 1), unit: t(`units.${unit}`) })}
        min={MIN_START_THRESHOLD_KMH}
        max={MAX_START_THRESHOLD_KMH}
        step={THRESHOLD_STEP_KMH}
        onChange={(startThresholdKmh) => updateSettings({ startThresholdKmh })}
      />
      <SwitchRow
        isPlain
        title={t("settings.rollout.title")}
        subtitle={t("settings.rollout.explanation")}
        isOn={settings.rolloutFt > 0}
        onChange={(isOn) => updateSettings({ rolloutFt: isOn ? 1 : 0 })}
      />
      <StepperRow
        title={t("settings.smoothing.title")}
        subtitle={t("settings.smoothing.explanation", {
          recommended: DEFAULT_TIMING_SETTINGS.smoothing,
        })}
        value={settings.smoothing}
        valueLabel={formatNumber(settings.smoothing)}
        min={0}
        max={MAX_SMOOTHING}
        step={1}
        onChange={(smoothing) => updateSettings({ smoothing })}
      />
    </CardGroup>
  );
}

export function HandsFreeSettingsCard(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <CardGroup>
      <SwitchRow
        isPlain
        title={t("settings.sound.title")}
        subtitle={t("settings.sound.explanation")}
        isOn={settings.isSoundEnabled}
        onChange={(isSoundEnabled) => updateSettings({ isSoundEnabled })}
      />
      <SwitchRow
        isPlain
        title={t("settings.autoRearm.title")}
        subtitle={t("settings.autoRearm.explanation")}
        isOn={settings.isAutoRearmEnabled}
        onChange={(isAutoRearmEnabled) => updateSettings({ isAutoRearmEnabled })}
      />
    </CardGroup>
  );
}
