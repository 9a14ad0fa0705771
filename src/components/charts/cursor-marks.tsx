import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Text } from "@/components/ui/text";
import { useColors } from "@/theme/theme-scope";
import type { ChartPoint } from "./chart-paths";
import { convertToPixel } from "./chart-scale";
import { CURSOR_LABELS, getHandlePixels, HANDLE_SIZE, type CursorIndex } from "./cursor-geometry";
import type { PlotScales } from "./line-chart";

const LINE_WIDTH = 1.5;
const DOT_SIZE = 12;
const BAND_OPACITY = 0.07;

interface CursorMarkProps extends PlotScales {
  positions: SharedValue<ChartPoint[]>;
}

/** Shades the plot between the cursors. It is scaled, since a change of width needs a layout pass. */
export function CursorBand({ positions, xScale, yScale }: CursorMarkProps): ReactNode {
  const colors = useColors();
  const plotWidth = xScale.pixels[1] - xScale.pixels[0];
  const animatedStyle = useAnimatedStyle(() => {
    const [first, second] = positions.get().map(({ x }) => convertToPixel(xScale, x));
    return {
      transform: [
        { translateX: (first + second - plotWidth) / 2 },
        { scaleX: Math.abs(second - first) / plotWidth },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        {
          position: "absolute",
          left: 0,
          top: yScale.pixels[1],
          width: plotWidth,
          height: yScale.pixels[0] - yScale.pixels[1],
          backgroundColor: colors.content,
          opacity: BAND_OPACITY,
        },
        animatedStyle,
      ]}
    />
  );
}

/** One cursor: a vertical line, a dot on the curve and a labelled handle. */
export function CursorMark({
  cursorIndex,
  positions,
  xScale,
  yScale,
}: CursorMarkProps & { cursorIndex: CursorIndex }): ReactNode {
  const colors = useColors();
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertToPixel(xScale, positions.get()[cursorIndex].x) }],
  }));
  const dotStyle = useAnimatedStyle(() => {
    const { x, y } = positions.get()[cursorIndex];
    return {
      transform: [
        { translateX: convertToPixel(xScale, x) },
        { translateY: convertToPixel(yScale, y) },
      ],
    };
  });
  const handleStyle = useAnimatedStyle(() => {
    const [first, second] = positions.get().map(({ x }) => convertToPixel(xScale, x));
    return { transform: [{ translateX: getHandlePixels(first, second)[cursorIndex] }] };
  });

  return (
    <>
      <Animated.View
        style={[
          {
            position: "absolute",
            left: -LINE_WIDTH / 2,
            top: HANDLE_SIZE,
            width: LINE_WIDTH,
            height: yScale.pixels[0] - HANDLE_SIZE,
            backgroundColor: colors.content,
          },
          lineStyle,
        ]}
      />
      <Animated.View
        style={[{ position: "absolute", left: -DOT_SIZE / 2, top: -DOT_SIZE / 2 }, dotStyle]}
      >
        <View
          className="rounded-full border-2 border-content bg-card"
          style={{ width: DOT_SIZE, height: DOT_SIZE }}
        />
      </Animated.View>
      <Animated.View
        testID={`cursor-handle-${CURSOR_LABELS[cursorIndex]}`}
        style={[{ position: "absolute", left: -HANDLE_SIZE / 2, top: 0 }, handleStyle]}
      >
        <View
          className="items-center justify-center rounded-badge bg-content"
          style={{ width: HANDLE_SIZE, height: HANDLE_SIZE }}
        >
          <Text variant="caption" weight="bold" tone="canvas" allowFontScaling={false}>
            {CURSOR_LABELS[cursorIndex]}
          </Text>
        </View>
      </Animated.View>
    </>
  );
}
