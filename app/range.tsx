import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CloseButton, Header, navigateBack } from "@/components/navigation/header";
import { PresetList } from "@/components/range/preset-list";
import { RangeFields } from "@/components/range/range-fields";
import { Button } from "@/components/ui/button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { FieldError } from "@/components/ui/text-field";
import { useFormatter } from "@/hooks/use-formatter";
import {
  MAX_PRESET_COUNT,
  useActivateRange,
  useActiveRange,
  useRangePresets,
} from "@/hooks/use-range-presets";
import { useSettings } from "@/hooks/use-settings";
import { useSingleFlight } from "@/hooks/use-single-flight";
import { rangeFormSchema } from "@/services/forms/range-form";
import { getStandardRange, isSameRange, type SpeedRange } from "@/timing/speed-range";

export default function RangePickerScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const { unit } = useSettings();
  const presets = useRangePresets();
  const activateRange = useActivateRange();
  const initialRange = useActiveRange() ?? getStandardRange(unit);
  const form = useForm({
    resolver: zodResolver(rangeFormSchema),
    defaultValues: {
      fromSpeed: formatInput(initialRange.fromSpeed),
      toSpeed: formatInput(initialRange.toSpeed),
      unit: initialRange.unit,
    },
  });
  // Each rule involves more than one field, so the whole form is validated on every change.
  const { data: range, error } = rangeFormSchema.safeParse(useWatch({ control: form.control }));
  const isOverLimit =
    range !== undefined &&
    presets.length >= MAX_PRESET_COUNT &&
    !presets.some((preset) => isSameRange(preset, range));

  const selectRange = useSingleFlight((selectedRange: SpeedRange) =>
    activateRange.mutateAsync(selectedRange).then(navigateBack, () => undefined),
  );

  return (
    <Screen
      header={<Header title={t("range.title")} leading={<CloseButton />} />}
      footer={
        <Button
          label={t("common.save")}
          className="flex-1"
          isDisabled={!range || isOverLimit}
          onPress={form.handleSubmit(selectRange)}
        />
      }
    >
      <ScreenScrollView>
        <RangeFields form={form} range={range} issue={error?.issues[0]} />
        {isOverLimit && (
          <FieldError message={t("range.errors.presetLimit", { max: MAX_PRESET_COUNT })} />
        )}
        <PresetList onSelect={selectRange} />
      </ScreenScrollView>
    </Screen>
  );
}
