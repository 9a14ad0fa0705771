import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "./text";

const getSegmentClasses = cva(
  "min-h-11 flex-1 items-center justify-center rounded-input border px-1 active:opacity-70",
  {
    variants: { isSelected: { true: "border-lineStrong bg-pressed", false: "border-transparent" } },
  },
);

interface SegmentedControlProps<Value> {
  /** Accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-card border border-line bg-card p-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={getSegmentClasses({ isSelected })}
          >
            <Text
              weight="semibold"
              tone={isSelected ? "content" : "secondary"}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
