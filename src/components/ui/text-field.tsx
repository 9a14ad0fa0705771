import { cva } from "class-variance-authority";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useColors } from "@/theme/theme-scope";
import { FONT_FAMILIES } from "@/theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";

export const getFieldBorderClasses = cva("border", {
  variants: {
    state: { idle: "border-lineStrong", focused: "border-accent", invalid: "border-destructive" },
  },
});

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} tone="destructive" size={16} />
      <Text tone="destructive" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
  /** A unit or a button at the end of the input. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusState = isFocused ? "focused" : "idle";
  return (
    <View className="gap-1.5">
      <Text variant="overline" aria-hidden className="px-0.5">
        {label}
      </Text>
      <View
        className={getFieldBorderClasses({
          state: error ? "invalid" : focusState,
          className: "flex-row items-center rounded-input bg-control",
        })}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.label}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className="min-w-0 flex-1 px-3.5 py-3 text-[16px] text-content outline-none"
          style={{ fontFamily: FONT_FAMILIES.regular, minHeight: inputProps.multiline ? 96 : 48 }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
