import { useRecyclingState } from "@shopify/flash-list";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/components/ui/icon";
import { RADII } from "@/theme/tokens";

/** A shorter swipe springs back. */
const DELETE_THRESHOLD = 120;
/** Excludes the strip in which the drawer's edge swipe starts: its `swipeEdgeWidth` is 32. */
const HIT_SLOP = { left: -32 };
/** Stiffer than the default spring, because the deletion waits for the animation to end. */
const ANIMATION_OPTIONS = { mass: 1, stiffness: 1600, damping: 80 };

interface SwipeToDeleteProps {
  /** Changes when the list recycles this row for another item. */
  itemId: string;
  isEnabled: boolean;
  /** The row slides back if the promise rejects. */
  onDelete(): Promise<void>;
  children: ReactNode;
}

function renderDeleteBackground(): ReactNode {
  return (
    <View className="flex-1 items-end justify-center rounded-card bg-destructive pr-7">
      <Icon icon={Trash2} tone="canvas" />
    </View>
  );
}

export function SwipeToDelete({
  itemId,
  isEnabled,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [itemId]);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      hitSlop={HIT_SLOP}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      animationOptions={ANIMATION_OPTIONS}
      containerStyle={{ borderRadius: RADII.card }}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => onDelete().catch(() => swipeableRef.current?.close())}
    >
      {/* The row moves with the pointer, so a release could otherwise count as a press. */}
      <View style={{ pointerEvents: isSwiping ? "none" : "auto" }}>{children}</View>
    </Swipeable>
  );
}
