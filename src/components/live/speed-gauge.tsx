import { memo, useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Line, Path } from "react-native-svg";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { Figure } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import { useRunState } from "@/hooks/use-live-run";
import { useColors } from "@/theme/theme-scope";
import { getDirection } from "@/timing/speed-range";
import type { RunConfig } from "@/timing/types";
import { convertToMps } from "@/timing/units";

const AnimatedPath = Animated.createAnimatedComponent(Path);

// The gauge is drawn in a 100-unit-wide view box. Angles are clockwise from the top.
const RADIUS = 47.5;
const STROKE_WIDTH = 3.8;
const SWEEP_DEG = 260;
const ARC_LENGTH = (RADIUS * SWEEP_DEG * Math.PI) / 180;
const TICK_COUNT = 20;
const TICKS_PER_MAJOR_TICK = 5;
export const GAUGE_ASPECT_RATIO = 0.84;

/** About one sample interval, so the arc moves continuously. */
const ANIMATION_MS = { internal: 900, gnss: 120, rtk: 120, obd: 150 };

function getPoint(fraction: number, radius: number): { x: number; y: number } {
  const angleRad = ((fraction - 0.5) * SWEEP_DEG * Math.PI) / 180;
  return { x: 50 + radius * Math.sin(angleRad), y: 50 - radius * Math.cos(angleRad) };
}

const [ARC_START, ARC_END] = [getPoint(0, RADIUS), getPoint(1, RADIUS)];
const ARC_PROPS = {
  d: `M${ARC_START.x} ${ARC_START.y}A${RADIUS} ${RADIUS} 0 1 1 ${ARC_END.x} ${ARC_END.y}`,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: "round",
} as const;

const GaugeTicks = memo(function GaugeTicks(): ReactNode {
  const colors = useColors();
  return Array.from({ length: TICK_COUNT + 1 }, (_, index) => {
    const isMajor = index % TICKS_PER_MAJOR_TICK === 0;
    const outer = getPoint(index / TICK_COUNT, RADIUS - 4.5);
    const inner = getPoint(index / TICK_COUNT, RADIUS - (isMajor ? 7.5 : 6));
    return (
      <Line
        key={index}
        x1={outer.x}
        y1={outer.y}
        x2={inner.x}
        y2={inner.y}
        stroke={isMajor ? colors.label : colors.lineStrong}
        strokeWidth={0.6}
        strokeLinecap="round"
      />
    );
  });
});

/** The arc is full at the higher speed of the range. */
function GaugeArc({ config: { range, source } }: { config: RunConfig }): ReactNode {
  const colors = useColors();
  const fullScaleMps = convertToMps(Math.max(range.fromSpeed, range.toSpeed), range.unit);
  const fraction = useRunState(({ speedMps }) => Math.min(1, (speedMps ?? 0) / fullScaleMps));
  const dashOffset = useSharedValue(ARC_LENGTH);

  useEffect(() => {
    dashOffset.set(
      withTiming(ARC_LENGTH * (1 - fraction), {
        duration: ANIMATION_MS[source],
        easing: Easing.linear,
      }),
    );
  }, [dashOffset, fraction, source]);

  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  return (
    <AnimatedPath
      {...ARC_PROPS}
      stroke={colors[DIRECTION_STYLES[getDirection(range)].tone]}
      strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
      animatedProps={animatedProps}
    />
  );
}

function SpeedReadout({ config, fontSize }: { config: RunConfig; fontSize: number }): ReactNode {
  const { getSpeed } = useFormatter();
  const value = useRunState(({ speedMps }) =>
    speedMps === null ? null : getSpeed(speedMps, config.range.unit).value,
  );
  return (
    <Figure testID="gauge-speed" fontSize={fontSize} quantity={value === null ? null : { value }} />
  );
}

export function SpeedGauge({ config, width }: { config: RunConfig; width: number }): ReactNode {
  const colors = useColors();
  const { getSpeed } = useFormatter();
  const height = width * GAUGE_ASPECT_RATIO;
  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 100 ${100 * GAUGE_ASPECT_RATIO}`}>
        <Path {...ARC_PROPS} stroke={colors.pressed} />
        <GaugeTicks />
        <GaugeArc config={config} />
      </Svg>
      <View className="absolute items-center justify-center" style={{ width, height: width }}>
        <SpeedReadout config={config} fontSize={Math.round(width * 0.36)} />
        <Text variant="overline">{getSpeed(0, config.range.unit).unit}</Text>
      </View>
    </View>
  );
}
