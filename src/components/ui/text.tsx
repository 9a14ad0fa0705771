import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { useColors } from "@/theme/theme-scope";
import { FONT_FAMILIES, FONT_SIZES, type ColorToken } from "@/theme/tokens";

type TextVariant = keyof typeof FONT_SIZES;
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

const LETTER_STYLES: Partial<Record<TextVariant, TextStyle>> = {
  figure: { letterSpacing: -2 },
  overline: { letterSpacing: 0.8, textTransform: "uppercase" },
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorToken;
  weight?: FontWeight;
  /** Gives every digit the same width, so a changing number does not jitter. */
  isTabular?: boolean;
  /** For a Text inside another. Android would apply the inner line height to the whole line. */
  isNested?: boolean;
}

function getLineStyle(variant: TextVariant, isFitted: boolean | undefined): TextStyle {
  const { lineHeight } = FONT_SIZES[variant];
  // With `lineHeight`, iOS can shrink fitted text to 4 pt (react-native issue 52642).
  return isFitted ? { minHeight: lineHeight } : { lineHeight };
}

export function Text({
  variant = "body",
  tone,
  weight,
  isTabular,
  isNested,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const defaults = VARIANT_DEFAULTS[variant];
  return (
    <NativeText
      style={[
        {
          color: colors[tone ?? defaults.tone],
          fontFamily: FONT_FAMILIES[weight ?? defaults.weight],
          fontSize: FONT_SIZES[variant].size,
        },
        LETTER_STYLES[variant],
        !isNested && getLineStyle(variant, props.adjustsFontSizeToFit),
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      // Android applies `maxFontSizeMultiplier` to the font size, but not to the line height.
      allowFontScaling={defaults.maxScale > 1}
      maxFontSizeMultiplier={defaults.maxScale}
      {...props}
    />
  );
}
