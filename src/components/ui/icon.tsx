import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "@/theme/theme-scope";
import type { ColorToken } from "@/theme/tokens";
import { TINT_CLASSES, type TintTone } from "./tint";

interface IconProps {
  icon: LucideIcon;
  tone?: ColorToken;
  size?: number;
}

export function Icon({ icon: Glyph, tone = "content", size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} />
    </View>
  );
}

const getTileClasses = cva("items-center justify-center", {
  variants: {
    tone: TINT_CLASSES,
    isLarge: { true: "h-16 w-16 rounded-sheet", false: "h-10 w-10 rounded-input" },
  },
});

interface IconTileProps {
  icon: LucideIcon;
  tone?: TintTone;
  isLarge?: boolean;
}

/** An icon in a tinted square. */
export function IconTile({ icon, tone = "secondary", isLarge = false }: IconTileProps): ReactNode {
  return (
    <View className={getTileClasses({ tone, isLarge })}>
      <Icon icon={icon} tone={tone} size={isLarge ? 28 : 20} />
    </View>
  );
}
