import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { clamp } from "@/timing/numerics/scalar";

interface StepperRowProps {
  title: string;
  subtitle: string;
  value: number;
  valueLabel: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  valueLabel,
  min,
  max,
  step,
  onChange,
}: StepperRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5 px-3.5 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="row" className="shrink">
          {title}
        </Text>
        <View className="flex-row items-center rounded-full border border-lineStrong bg-control">
          <IconButton
            icon={Minus}
            label={t("settings.decrease", { setting: title })}
            isPlain
            isDisabled={value <= min}
            onPress={() => onChange(clamp(value - step, min, max))}
          />
          <Text weight="semibold" isTabular aria-live="polite" className="min-w-16 text-center">
            {valueLabel}
          </Text>
          <IconButton
            icon={Plus}
            label={t("settings.increase", { setting: title })}
            isPlain
            isDisabled={value >= max}
            onPress={() => onChange(clamp(value + step, min, max))}
          />
        </View>
      </View>
      <Text variant="caption">{subtitle}</Text>
    </View>
  );
}
