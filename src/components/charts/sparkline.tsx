import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@/theme/theme-scope";
import type { ColorToken } from "@/theme/tokens";
import { createLinePath } from "./chart-paths";

const WIDTH = 62;
const HEIGHT = 38;
const PADDING = 6;

/** A thumbnail of a run's speed curve. */
export function Sparkline({ values, tone }: { values: number[]; tone: ColorToken }): ReactNode {
  const colors = useColors();
  const minValue = Math.min(...values);
  const path = createLinePath(
    values.map((y, x) => ({ x, y })),
    { domain: [0, values.length - 1], pixels: [PADDING, WIDTH - PADDING] },
    { domain: [minValue, Math.max(minValue + 1, ...values)], pixels: [HEIGHT - PADDING, PADDING] },
  );
  return (
    <View aria-hidden className="rounded-badge border border-line bg-inset">
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={path}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
