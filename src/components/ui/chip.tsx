import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import { SCREEN_PADDING } from "@/theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";

const getChipClasses = cva("min-h-[34px] flex-row items-center gap-1.5 rounded-full border px-3", {
  variants: { isSelected: { true: "border-accent bg-accentTint", false: "border-lineStrong" } },
});

/** At a font scale of 1. A longer label is truncated. */
const MAX_CHIP_WIDTH = 224;

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Shows that the chip opens a sheet. */
  hasMenu?: boolean;
}

export function Chip({ label, onPress, icon, isSelected = false, hasMenu }: ChipProps): ReactNode {
  const { contentWidth, fontScale } = useLayout();
  const maxWidth = Math.min(MAX_CHIP_WIDTH * fontScale, contentWidth - 2 * SCREEN_PADDING);
  const tone = isSelected ? "accent" : "secondary";
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className={getChipClasses({ isSelected })} style={{ maxWidth }}>
        {icon && <Icon icon={icon} tone={tone} size={14} />}
        <Text weight="semibold" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} tone={tone} size={14} />}
      </View>
    </Pressable>
  );
}
