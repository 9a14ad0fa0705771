import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

const getChipClasses = cva(
  "min-h-[34px] max-w-56 flex-row items-center gap-1.5 rounded-full border px-3",
  {
    variants: { isSelected: { true: "border-accent bg-accentTint", false: "border-lineStrong" } },
  },
);

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Shows that the chip opens a sheet. */
  hasMenu?: boolean;
}

export function Chip({ label, onPress, icon, isSelected = false, hasMenu }: ChipProps): ReactNode {
  const tone = isSelected ? "accent" : "secondary";
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className={getChipClasses({ isSelected })}>
        {icon && <Icon icon={icon} tone={tone} size={14} />}
        <Text weight="semibold" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} tone={tone} size={14} />}
      </View>
    </Pressable>
  );
}
