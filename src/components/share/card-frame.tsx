import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { ThemeScope, useColors } from "@/theme/theme-scope";
import { RADII, type ColorToken } from "@/theme/tokens";
import { CardText } from "./card-text";

/** 1080 pixels on a 3x screen, the width that social networks display. */
export const CARD_WIDTH = 360;
const LOGO_SIZE = 28;

function CornerGlow({ tone }: { tone: ColorToken }): ReactNode {
  const color = useColors()[tone];
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute left-0 top-0">
      <Svg width={CARD_WIDTH} height={CARD_WIDTH}>
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={CARD_WIDTH}
            cy={0}
            r={CARD_WIDTH}
          >
            <Stop offset="0" stopColor={color} stopOpacity={0.22} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={CARD_WIDTH} height={CARD_WIDTH} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface CardFrameProps {
  tone: ColorToken;
  /** Shown opposite the logo. */
  caption: string;
  children: ReactNode;
}

/** The always dark, fixed-width background and brand row of a shared image. */
export function CardFrame({ tone, caption, children }: CardFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeScope scheme="dark">
      <View className="gap-4 bg-inset p-5" style={{ width: CARD_WIDTH }}>
        <CornerGlow tone={tone} />
        <View className="flex-row items-center gap-2">
          <Image
            source={require("../../../assets/images/logo.png")}
            style={{ width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: RADII.badge }}
          />
          <CardText variant="row" weight="bold">
            {t("common.appName")}
          </CardText>
          <CardText variant="caption" tone="content" className="flex-1 text-right">
            {caption}
          </CardText>
        </View>
        {children}
      </View>
    </ThemeScope>
  );
}
