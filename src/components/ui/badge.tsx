import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "@/theme/theme-scope";
import { Icon } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES, type TintTone } from "./tint";

const getBadgeClasses = cva(
  "max-w-full flex-row items-center gap-1.5 rounded-badge px-2 py-[3px]",
  {
    variants: { tone: TINT_CLASSES },
  },
);

interface BadgeProps {
  label: string;
  tone?: TintTone;
  icon?: LucideIcon;
  /** Marks a live status. */
  hasDot?: boolean;
}

export function Badge({ label, tone = "secondary", icon, hasDot }: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View className={getBadgeClasses({ tone })}>
      {hasDot && (
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[tone] }} />
      )}
      {icon && <Icon icon={icon} tone={tone} size={12} />}
      <Text variant="caption" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
