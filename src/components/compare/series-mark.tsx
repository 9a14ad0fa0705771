import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useColors } from "@/theme/theme-scope";
import type { SeriesStyle } from "./series-styles";

const WIDTH = 24;
const HEIGHT = 8;
const CAP_MARGIN = 2;

/** A legend mark with the color and dashes of a run's line. */
export function SeriesMark({ tone, dashes }: SeriesStyle): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Line
          x1={CAP_MARGIN}
          x2={WIDTH - CAP_MARGIN}
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={colors[tone]}
          strokeWidth={3}
          strokeDasharray={dashes}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
