import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import { MISSING_VALUE, type Quantity } from "@/i18n/formatter";
import type { ColorToken } from "@/theme/tokens";
import { Card } from "./card";
import { Text } from "./text";

/** Equal widths, and two to a line in a row that wraps. */
const COLUMN_CLASSES = "shrink grow basis-2/5";

interface MetricProps {
  label: string;
  /** Null shows a dash. */
  quantity: Quantity | null;
  tone?: ColorToken;
}

/** A centered value and unit above a small label. It shares a `MetricRow` equally. */
export function Metric({ label, quantity, tone }: MetricProps): ReactNode {
  const { formatQuantity } = useFormatter();
  return (
    <View
      accessible
      aria-label={`${label}: ${quantity ? formatQuantity(quantity) : MISSING_VALUE}`}
      className={`items-center gap-0.5 ${COLUMN_CLASSES}`}
    >
      <Text
        variant="metric"
        tone={quantity ? tone : "label"}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {quantity?.value ?? MISSING_VALUE}
        {quantity?.unit ? (
          <Text
            variant="caption"
            weight="semibold"
            isNested
            maxFontSizeMultiplier={1.4}
          >{`\u2009${quantity.unit}`}</Text>
        ) : null}
      </Text>
      <Text variant="overline" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function MetricCard(props: MetricProps): ReactNode {
  return (
    <Card className={`flex-row px-1.5 py-3 ${COLUMN_CLASSES}`}>
      <Metric {...props} />
    </Card>
  );
}

export function MetricRow({ children }: { children: ReactNode }): ReactNode {
  const { isTextLarge } = useLayout();
  return <View className={`flex-row gap-2.5 ${isTextLarge ? "flex-wrap" : ""}`}>{children}</View>;
}

interface FigureProps {
  quantity: Quantity | null;
  /** The unit to show beside the dash when `quantity` is null. */
  fallbackUnit?: string;
  fontSize?: number;
  tone?: ColorToken;
  testID?: string;
}

/** A screen's main value, with its unit on the baseline. */
export function Figure({
  quantity,
  fallbackUnit,
  fontSize = 64,
  tone,
  testID,
}: FigureProps): ReactNode {
  const unit = quantity?.unit ?? fallbackUnit;
  return (
    <View accessible className="flex-row items-baseline gap-2">
      <Text
        testID={testID}
        variant="figure"
        weight={quantity ? "bold" : "regular"}
        tone={quantity ? tone : "label"}
        isTabular
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.16) }}
      >
        {quantity?.value ?? MISSING_VALUE}
      </Text>
      {unit ? (
        <Text variant="title" weight="semibold" tone="secondary">
          {unit}
        </Text>
      ) : null}
    </View>
  );
}
