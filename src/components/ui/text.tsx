import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useColors } from "@/theme/theme-scope";
import { FONT_FAMILIES, type ColorToken } from "@/theme/tokens";

const getTextClasses = cva("", {
  variants: {
    variant: {
      figure: "text-figure tracking-[-2px]",
      metric: "text-metric",
      title: "text-title",
      row: "text-row",
      body: "text-body",
      caption: "text-caption",
      overline: "text-overline uppercase tracking-[0.8px]",
    },
  },
});

type TextVariant = NonNullable<VariantProps<typeof getTextClasses>["variant"]>;
type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` limits the system font scale: large text needs less of it to be legible. */
const VARIANT_DEFAULTS: Record<
  TextVariant,
  { weight: FontWeight; tone: ColorToken; maxScale: number }
> = {
  figure: { weight: "bold", tone: "content", maxScale: 1 },
  metric: { weight: "bold", tone: "content", maxScale: 1.4 },
  title: { weight: "bold", tone: "content", maxScale: 1.6 },
  row: { weight: "semibold", tone: "content", maxScale: 2 },
  body: { weight: "regular", tone: "content", maxScale: 2 },
  caption: { weight: "regular", tone: "secondary", maxScale: 2 },
  overline: { weight: "semibold", tone: "label", maxScale: 1.6 },
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorToken;
  weight?: FontWeight;
  /** Gives every digit the same width, so a changing number does not jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  tone,
  weight,
  isTabular,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const defaults = VARIANT_DEFAULTS[variant];
  return (
    <NativeText
      className={getTextClasses({ variant, className })}
      style={[
        {
          color: colors[tone ?? defaults.tone],
          fontFamily: FONT_FAMILIES[weight ?? defaults.weight],
        },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      maxFontSizeMultiplier={defaults.maxScale}
      {...props}
    />
  );
}
