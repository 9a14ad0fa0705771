import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import { Text } from "./text";

const getSegmentClasses = cva(
  "min-h-11 grow items-center justify-center rounded-input border px-1 active:opacity-70",
  {
    variants: { isSelected: { true: "border-lineStrong bg-pressed", false: "border-transparent" } },
  },
);

/** At a font scale of 1. Segments that do not fit wrap to another line. */
const MIN_SEGMENT_WIDTH = 64;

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
  const { fontScale } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card border border-line bg-card p-[3px]"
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
            style={{ flexBasis: MIN_SEGMENT_WIDTH * fontScale }}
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
