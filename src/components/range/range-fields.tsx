import type { ParseKeys } from "i18next";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useState, type ReactNode } from "react";
import { useController, type Control, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import type { z } from "zod";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { FieldError, getFieldBorderClasses } from "@/components/ui/text-field";
import { useFormatter } from "@/hooks/use-formatter";
import type { RangeFormValues } from "@/services/forms/range-form";
import { useColors } from "@/theme/theme-scope";
import { FONT_FAMILIES } from "@/theme/tokens";
import { getDirection, getMaxSpeed, type SpeedRange } from "@/timing/speed-range";
import { SPEED_UNITS } from "@/timing/units";

/** Longer text, such as "248.5", takes a smaller font so that it fits on a narrow phone. */
const MAX_LARGE_TEXT_LENGTH = 3;

interface SpeedInputProps {
  control: Control<RangeFormValues, unknown, SpeedRange>;
  name: "fromSpeed" | "toSpeed";
  isInvalid: boolean;
}

function SpeedInput({ control, name, isInvalid }: SpeedInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { value, onChange } = useController({ control, name }).field;
  const [isFocused, setIsFocused] = useState(false);
  const focusState = isFocused ? "focused" : "idle";
  return (
    <View
      className={getFieldBorderClasses({
        state: isInvalid ? "invalid" : focusState,
        className: "flex-1 rounded-card bg-card pt-3.5",
      })}
    >
      <Text variant="overline" aria-hidden className="text-center">
        {t(`range.${name}`)}
      </Text>
      <TextInput
        aria-label={t(`range.${name}`)}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="decimal"
        selectTextOnFocus
        allowFontScaling={false}
        cursorColor={colors.accent}
        className="h-[68px] w-full px-1 py-0 text-content outline-none"
        style={{
          fontFamily: FONT_FAMILIES.bold,
          fontSize: value.length > MAX_LARGE_TEXT_LENGTH ? 30 : 44,
          textAlign: "center",
        }}
      />
    </View>
  );
}

interface RangeFieldsProps {
  form: UseFormReturn<RangeFormValues, unknown, SpeedRange>;
  /** The parsed range, or the first reason why the fields are invalid. */
  range: SpeedRange | undefined;
  issue: z.core.$ZodIssue | undefined;
}

export function RangeFields({ form, range, issue }: RangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const { control } = form;
  const { value: unit, onChange: setUnit } = useController({ control, name: "unit" }).field;
  const direction = range && getDirection(range);

  function swapSpeeds(): void {
    const { fromSpeed, toSpeed } = form.getValues();
    form.setValue("fromSpeed", toSpeed);
    form.setValue("toSpeed", fromSpeed);
  }

  return (
    <>
      <SegmentedControl
        label={t("range.unit")}
        options={SPEED_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <View className="flex-row items-center gap-2.5">
        <SpeedInput control={control} name="fromSpeed" isInvalid={issue?.path[0] === "fromSpeed"} />
        <IconButton icon={ArrowLeftRight} label={t("range.swap")} onPress={swapSpeeds} />
        <SpeedInput control={control} name="toSpeed" isInvalid={issue?.path[0] === "toSpeed"} />
      </View>
      {issue && (
        <FieldError
          message={t(issue.message as ParseKeys, {
            replace: { max: formatInput(getMaxSpeed(unit)), unit: t(`units.${unit}`) },
          })}
        />
      )}
      {direction && (
        <View className="flex-row items-center gap-1.5">
          <Icon {...DIRECTION_STYLES[direction]} size={16} />
          <Text tone={DIRECTION_STYLES[direction].tone} className="flex-1">
            {t(`range.directions.${direction}`)}
          </Text>
        </View>
      )}
    </>
  );
}
