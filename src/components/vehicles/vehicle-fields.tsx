import { useState, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { FormField } from "@/components/ui/form-field";
import { Text } from "@/components/ui/text";
import type { TextFieldProps } from "@/components/ui/text-field";
import { useDeviceServices } from "@/hooks/use-device-services";
import { useFormatter } from "@/hooks/use-formatter";
import {
  getMassLimits,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  YEAR_LIMITS,
  type MassUnit,
  type VehicleDetails,
  type VehicleFormValues,
} from "@/services/forms/vehicle-form";

type LookupField = "year" | "make" | "model";

interface VehicleFieldsProps {
  form: UseFormReturn<VehicleFormValues, unknown, VehicleDetails>;
  massUnit: MassUnit;
}

function Suggestions({
  form,
  field,
}: Pick<VehicleFieldsProps, "form"> & { field: LookupField }): ReactNode {
  const { vehicleSpecLookup: lookup } = useDeviceServices();
  const [query, make] = useWatch({ control: form.control, name: [field, "make"] });
  const listSuggestions = {
    year: () => lookup.suggestYears(query).map(String),
    make: () => lookup.suggestMakes(query),
    model: () => lookup.suggestModels(make, query),
  }[field];
  const suggestions = listSuggestions();
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 mt-1"
      contentContainerClassName="gap-2 px-4"
    >
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === query}
          onPress={() =>
            form.setValue(field, suggestion, { shouldDirty: true, shouldValidate: true })
          }
        />
      ))}
    </ScrollView>
  );
}

export function VehicleFields({ form, massUnit }: VehicleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [lastFocusedField, setLastFocusedField] = useState<keyof VehicleFormValues | null>(null);
  const massLimits = getMassLimits(massUnit);

  function renderField(
    name: keyof VehicleFormValues,
    inputProps: Partial<TextFieldProps>,
    errorValues: Record<string, string | number>,
  ): ReactNode {
    const hasSuggestions = name === "year" || name === "make" || name === "model";
    return (
      <View>
        <FormField
          control={form.control}
          name={name}
          label={t(`vehicle.fields.${name}`)}
          errorValues={errorValues}
          onFocus={() => setLastFocusedField(name)}
          {...inputProps}
        />
        {hasSuggestions && lastFocusedField === name && <Suggestions form={form} field={name} />}
      </View>
    );
  }

  const optional = { placeholder: t("common.optional") };
  const nameInput = { ...optional, autoCapitalize: "words", autoCorrect: false } as const;
  return (
    <View className="gap-4">
      {renderField("name", { placeholder: t("vehicle.namePlaceholder") }, { max: MAX_NAME_LENGTH })}
      {renderField("make", nameInput, { max: MAX_NAME_LENGTH })}
      {renderField("model", nameInput, { max: MAX_NAME_LENGTH })}
      {renderField("year", { ...optional, inputMode: "numeric" }, YEAR_LIMITS)}
      {renderField(
        "mass",
        {
          ...optional,
          inputMode: "decimal",
          trailing: (
            <Text tone="secondary" className="pr-3.5">
              {t(`units.${massUnit}`)}
            </Text>
          ),
        },
        {
          min: formatNumber(massLimits.min),
          max: formatNumber(massLimits.max),
          unit: t(`units.${massUnit}`),
        },
      )}
      {renderField(
        "notes",
        { placeholder: t("vehicle.notesPlaceholder"), multiline: true },
        { max: MAX_NOTES_LENGTH },
      )}
    </View>
  );
}
