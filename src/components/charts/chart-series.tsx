import { useId, type ReactNode } from "react";
import { Circle, Defs, G, LinearGradient, Path, Stop } from "react-native-svg";
import { useColors } from "@/theme/theme-scope";
import type { ColorToken } from "@/theme/tokens";
import { createLinePath, type ChartPoint } from "./chart-paths";
import { convertToPixel, type Scale } from "./chart-scale";

export interface Series {
  id: string;
  points: readonly ChartPoint[];
  tone: ColorToken;
  /** Plots against the chart's `secondaryAxis`, with a thinner line. */
  isSecondary?: boolean;
  hasFill?: boolean;
  /** SVG dash lengths, so that color is not the only difference between series. */
  dashes?: number[];
  /** Marks the last point or every point. */
  markers?: "last" | "all";
}

interface SeriesLayerProps {
  series: Series;
  xScale: Scale;
  yScale: Scale;
}

export function SeriesLayer({ series, xScale, yScale }: SeriesLayerProps): ReactNode {
  const { points, hasFill, markers } = series;
  const color = useColors()[series.tone];
  const gradientId = useId();
  if (points.length === 0) return null;

  const linePath = createLinePath(points, xScale, yScale);
  const getCenter = ({ x, y }: ChartPoint): { cx: number; cy: number } => ({
    cx: convertToPixel(xScale, x),
    cy: convertToPixel(yScale, y),
  });
  const [first, last] = [getCenter(points[0]), getCenter(points[points.length - 1])];
  return (
    <G>
      {hasFill && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.3} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={`${linePath}L${last.cx} ${yScale.pixels[0]}H${first.cx}Z`}
            fill={`url(#${gradientId})`}
          />
        </>
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={series.isSecondary ? 1.5 : 2.5}
        strokeDasharray={series.dashes}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markers === "all" &&
        points.map((point, index) => (
          <Circle key={index} {...getCenter(point)} r={3} fill={color} />
        ))}
      {markers === "last" && (
        <>
          <Circle {...last} r={9} fill={color} opacity={0.25} />
          <Circle {...last} r={4.5} fill={color} />
        </>
      )}
    </G>
  );
}
