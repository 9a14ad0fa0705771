import type { ParseKeys } from "i18next";
import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps } from "./text-field";

export interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Values for the placeholders in this field's error messages. */
  errorValues?: Record<string, string | number>;
}

/** A `TextField` bound to react-hook-form. The schema's error messages are translation keys. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  onBlur,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur: markTouched } = field;
  const errorKey = fieldState.error?.message as ParseKeys | undefined;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      error={errorKey && t(errorKey, { replace: errorValues })}
      {...props}
    />
  );
}
