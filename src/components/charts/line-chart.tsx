import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useColors } from "@/theme/theme-scope";
import { HorizontalAxis, VerticalAxis, type Axis } from "./chart-axes";
import { convertToPixel, type Scale } from "./chart-scale";
import { SeriesLayer, type Series } from "./chart-series";

const MARGINS = { top: 26, bottom: 24, axisSide: 38, emptySide: 10 };
/** Used until the first layout event reports the real width. */
const INITIAL_WIDTH = 300;

export interface PlotScales {
  xScale: Scale;
  yScale: Scale;
}

interface LineChartProps {
  /** Describes the data to a screen reader. */
  summary: string;
  height: number;
  series: Series[];
  xAxis: Axis;
  yAxis: Axis;
  secondaryAxis?: Axis;
  /** A value on `yAxis` to mark with a dashed line. */
  referenceValue?: number;
  /** Extra space above the plot, for an overlay. It is part of `height`. */
  headroom?: number;
  /** Renders views, such as cursors, above the plot. Pixels are relative to the chart. */
  renderOverlay?(scales: PlotScales): ReactNode;
}

/** The app's one chart. Each axis needs a domain of nonzero size that contains its data. */
export function LineChart({
  summary,
  height,
  series,
  xAxis,
  yAxis,
  secondaryAxis,
  referenceValue,
  headroom = 0,
  renderOverlay,
}: LineChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const right = width - (secondaryAxis ? MARGINS.axisSide : MARGINS.emptySide);
  const xScale: Scale = { domain: xAxis.domain, pixels: [MARGINS.axisSide, right] };
  const yScale: Scale = {
    domain: yAxis.domain,
    pixels: [height - MARGINS.bottom, MARGINS.top + headroom],
  };
  const secondaryScale = { ...yScale, domain: secondaryAxis?.domain ?? yAxis.domain };
  const referenceY = referenceValue === undefined ? null : convertToPixel(yScale, referenceValue);

  return (
    <View
      style={{ height }}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <View accessible role="img" aria-label={summary} className="absolute">
        <Svg width={width} height={height}>
          <VerticalAxis side="left" axis={yAxis} xScale={xScale} yScale={yScale} />
          {secondaryAxis && (
            <VerticalAxis
              side="right"
              axis={secondaryAxis}
              xScale={xScale}
              yScale={secondaryScale}
            />
          )}
          <HorizontalAxis chartWidth={width} axis={xAxis} xScale={xScale} yScale={yScale} />
          {referenceY !== null && (
            <Line
              x1={MARGINS.axisSide}
              x2={right}
              y1={referenceY}
              y2={referenceY}
              stroke={colors.label}
              strokeDasharray={[4, 4]}
            />
          )}
          {series.map((item) => (
            <SeriesLayer
              key={item.id}
              series={item}
              xScale={xScale}
              yScale={item.isSecondary ? secondaryScale : yScale}
            />
          ))}
        </Svg>
      </View>
      {renderOverlay?.({ xScale, yScale })}
    </View>
  );
}
