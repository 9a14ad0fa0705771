import type { ReactNode } from "react";
import type { FieldPathByValue, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/ui/form-field";
import type { TextFieldProps } from "@/components/ui/text-field";
import { MAX_FIELD_LENGTH, type NtripFormValues } from "@/services/ntrip/ntrip-form";
import type { NtripSettings } from "@/services/ntrip/ntrip-settings";

export interface NtripFormProps {
  form: UseFormReturn<NtripFormValues, unknown, NtripSettings>;
}

interface NtripFieldProps extends NtripFormProps, Omit<TextFieldProps, "label"> {
  name: FieldPathByValue<NtripFormValues, string>;
}

/** Every NTRIP field is case-sensitive or an address, so the keyboard must not alter it. */
export function NtripField({ form, name, ...inputProps }: NtripFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      control={form.control}
      name={name}
      label={t(`ntrip.fields.${name}`)}
      errorValues={{ max: MAX_FIELD_LENGTH }}
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
