import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import { CARD_WIDTH } from "./card-frame";

const BORDER_WIDTH = 1;

/** Shows a card scaled down to the width of the screen's content. */
export function CardPreview({ children }: { children: ReactNode }): ReactNode {
  const { contentWidth } = useLayout();
  const [cardHeight, setCardHeight] = useState(CARD_WIDTH);
  const scale = Math.min(1, (contentWidth - 2 * BORDER_WIDTH) / CARD_WIDTH);
  return (
    <View
      className="self-center overflow-hidden rounded-sheet border-lineStrong"
      style={{ borderWidth: BORDER_WIDTH }}
    >
      <View style={{ width: CARD_WIDTH * scale, height: cardHeight * scale }}>
        <View
          className="absolute"
          style={{ width: CARD_WIDTH, transform: [{ scale }], transformOrigin: "top left" }}
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
