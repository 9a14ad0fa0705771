import { useRecyclingState } from "@shopify/flash-list";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "@/components/ui/icon";
import { useLayout } from "@/hooks/use-layout";

const ACTIVATION_DISTANCE = 12;
/** A shorter swipe slides back. */
const DELETE_DISTANCE = 120;
/** The release velocity counts as this much further travel, so that a flick also deletes. */
const PROJECTION_S = 0.05;
const SLIDE_ANIMATION = { duration: 160 };
/** Time for the list to render without the row, after `onDelete` has settled. */
const REMOVAL_TIMEOUT_MS = 400;

interface SwipeToDeleteProps {
  /** Changes when the list recycles this row for another item. */
  itemId: string;
  isEnabled: boolean;
  /** The row slides back if it is still listed afterwards: the deletion failed or was undone. */
  onDelete(): Promise<void>;
  /** The row must ignore presses while `isSwiping`, because it stays under the pointer. */
  renderRow(isSwiping: boolean): ReactNode;
}

export function SwipeToDelete({
  itemId,
  isEnabled,
  onDelete,
  renderRow,
}: SwipeToDeleteProps): ReactNode {
  const { contentWidth } = useLayout();
  const offsetX = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [itemId]);
  useLayoutEffect(() => offsetX.set(0), [itemId, offsetX]);

  function slideBack(delayMs: number): void {
    const animation = withTiming(0, SLIDE_ANIMATION, (isFinished) => {
      if (isFinished) scheduleOnRN(setIsSwiping, false);
    });
    offsetX.set(withDelay(delayMs, animation));
  }

  function deleteItem(): void {
    const restoreRow = (): void => slideBack(REMOVAL_TIMEOUT_MS);
    onDelete().then(restoreRow, restoreRow);
  }

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    // Only leftward movement activates it: the drawer's edge swipe and scrolling are unaffected.
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      if (isReleased && translationX + velocityX * PROJECTION_S < -DELETE_DISTANCE) {
        offsetX.set(withTiming(-contentWidth, SLIDE_ANIMATION, () => scheduleOnRN(deleteItem)));
      } else {
        scheduleOnRN(slideBack, 0);
      }
    });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: offsetX.get() < 0 ? 1 : 0 }));

  return (
    <View className="overflow-hidden rounded-card">
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <View className="flex-1 items-end justify-center bg-destructive pr-7">
          <Icon icon={Trash2} tone="canvas" />
        </View>
      </Animated.View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{renderRow(isSwiping)}</Animated.View>
      </GestureDetector>
    </View>
  );
}
