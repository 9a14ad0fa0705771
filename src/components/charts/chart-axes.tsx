import type { ReactNode } from "react";
import { G, Line, Text as SvgText } from "react-native-svg";
import { useFormatter } from "@/hooks/use-formatter";
import { useColors } from "@/theme/theme-scope";
import { FONT_FAMILIES, FONT_SIZES, type ColorToken } from "@/theme/tokens";
import { arrangeHorizontalLabels } from "./axis-labels";
import { convertToPixel, createTicks, type Domain, type Scale } from "./chart-scale";

export interface Axis {
  domain: Domain;
  unit: string;
  /** Replaces the default round-number ticks. */
  ticks?: { value: number; label: string }[];
  tone?: ColorToken;
}

const X_TICK_SPACING = 56;
const Y_TICK_SPACING = 38;
const LABEL_GAP = 8;
/** Moves a label's baseline so that its digits are centered on the tick. */
const BASELINE_OFFSET = 4;
const UNIT_OFFSET = 12;
const LABEL_PROPS = { fontFamily: FONT_FAMILIES.regular, fontSize: FONT_SIZES.overline.size };

function useTicks(axis: Axis, scale: Scale, spacing: number): { pixel: number; label: string }[] {
  const { formatNumber } = useFormatter();
  const count = Math.max(2, Math.abs(scale.pixels[1] - scale.pixels[0]) / spacing);
  const ticks =
    axis.ticks ??
    createTicks(axis.domain, count).map(({ value, fractionDigits }) => ({
      value,
      label: formatNumber(value, fractionDigits),
    }));
  return ticks.map(({ value, label }) => ({ pixel: convertToPixel(scale, value), label }));
}

interface AxisProps {
  axis: Axis;
  xScale: Scale;
  yScale: Scale;
}

export function HorizontalAxis({
  axis,
  xScale,
  yScale,
  chartWidth,
}: AxisProps & { chartWidth: number }): ReactNode {
  const colors = useColors();
  const ticks = useTicks(axis, xScale, X_TICK_SPACING);
  return arrangeHorizontalLabels(ticks, axis.unit, chartWidth).map(({ pixel, label }) => (
    <SvgText
      key={pixel}
      {...LABEL_PROPS}
      x={pixel}
      y={yScale.pixels[0] + 18}
      textAnchor="middle"
      fill={colors.label}
    >
      {label}
    </SvgText>
  ));
}

/** The left axis also draws the grid. */
export function VerticalAxis({
  axis,
  xScale,
  yScale,
  side,
}: AxisProps & { side: "left" | "right" }): ReactNode {
  const colors = useColors();
  const ticks = useTicks(axis, yScale, Y_TICK_SPACING);
  const [left, right] = xScale.pixels;
  const isLeft = side === "left";
  const labelProps = {
    ...LABEL_PROPS,
    x: isLeft ? left - LABEL_GAP : right + LABEL_GAP,
    textAnchor: isLeft ? "end" : "start",
    fill: colors[axis.tone ?? "label"],
  } as const;
  return (
    <G>
      <SvgText {...labelProps} y={yScale.pixels[1] - UNIT_OFFSET}>
        {axis.unit}
      </SvgText>
      {ticks.map(({ pixel, label }) => (
        <G key={pixel}>
          {isLeft && <Line x1={left} x2={right} y1={pixel} y2={pixel} stroke={colors.line} />}
          <SvgText {...labelProps} y={pixel + BASELINE_OFFSET}>
            {label}
          </SvgText>
        </G>
      ))}
    </G>
  );
}
