import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { ChartPoint } from "./chart-paths";
import { convertFromPixel, convertToPixel } from "./chart-scale";
import {
  CURSOR_INDEXES,
  findNearestCursor,
  findNearestPointIndex,
  type CursorIndex,
} from "./cursor-geometry";
import { CursorBand, CursorMark } from "./cursor-marks";
import type { PlotScales } from "./line-chart";

/** Space above the plot for the handles, to pass to `LineChart` as `headroom`. */
export const CURSOR_HEADROOM = 22;
/** A drag that starts this near a cursor keeps its offset. From farther away the cursor jumps. */
const GRAB_RADIUS = 32;
/** Half of a 44 pt target, so a cursor at either end of the plot still has a whole one. */
const TOUCH_MARGIN = 22;
/** Horizontal movement starts a drag; vertical movement first leaves the touch to the scroll view. */
const ACTIVATION_DISTANCE = 5;
const FAILURE_DISTANCE = 10;

interface ChartCursorsProps extends PlotScales {
  /** The points that a drag snaps to, sorted by x. */
  points: readonly ChartPoint[];
  positions: SharedValue<ChartPoint[]>;
  /** Called on the JS thread after a drag has moved a cursor to another point. */
  onDrag(cursorIndex: CursorIndex, pointIndex: number): void;
}

/** Two draggable cursors for `LineChart`'s overlay. They move on the UI thread, without a render. */
export function ChartCursors({ points, onDrag, ...markProps }: ChartCursorsProps): ReactNode {
  const { positions, xScale } = markProps;
  const grab = useSharedValue<{ cursorIndex: CursorIndex; offset: number }>({
    cursorIndex: 0,
    offset: 0,
  });

  const panGesture = Gesture.Pan()
    .withTestId("cursor-pan")
    .maxPointers(1)
    // Leaves the left edge of the screen to the back gesture.
    .hitSlop({ left: Math.min(0, TOUCH_MARGIN - xScale.pixels[0]) })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE])
    .onBegin((event) => {
      const pixels = positions.get().map(({ x }) => convertToPixel(xScale, x));
      const cursorIndex = findNearestCursor(pixels[0], pixels[1], event.x);
      const offset = pixels[cursorIndex] - event.x;
      grab.set({ cursorIndex, offset: Math.abs(offset) <= GRAB_RADIUS ? offset : 0 });
    })
    .onUpdate((event) => {
      const { cursorIndex, offset } = grab.get();
      const pointIndex = findNearestPointIndex(points, convertFromPixel(xScale, event.x + offset));
      const nextPositions = [...positions.get()];
      if (nextPositions[cursorIndex].x === points[pointIndex].x) return;
      nextPositions[cursorIndex] = points[pointIndex];
      positions.set(nextPositions);
      scheduleOnRN(onDrag, cursorIndex, pointIndex);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View aria-hidden collapsable={false} className="absolute inset-0">
        <CursorBand {...markProps} />
        {CURSOR_INDEXES.map((cursorIndex) => (
          <CursorMark key={cursorIndex} cursorIndex={cursorIndex} {...markProps} />
        ))}
      </View>
    </GestureDetector>
  );
}
