import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "@/hooks/use-layout";
import { CARD_GAP, SCREEN_PADDING } from "@/theme/tokens";

/** Height of a one-line footer without the safe area. */
export const FOOTER_HEIGHT = 73;

interface ScreenProps {
  header?: ReactNode;
  /** Buttons for the bar at the bottom, which lays them out in a row. */
  footer?: ReactNode;
  /** Lifts the limit on the content column's width. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, a centered content column and the bottom bar. */
export function Screen({ header, footer, isFullWidth, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const columnClasses = isFullWidth ? "w-full" : "w-full max-w-content self-center";
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom }}
    >
      <View className="flex-1" style={sideInsets}>
        <View className={`flex-1 ${columnClasses}`}>
          {header}
          {children}
        </View>
      </View>
      {footer ? (
        // In landscape the keyboard leaves no room for both the bar and the focused field.
        <KeyboardStickyView enabled={!isLandscape} offset={{ opened: insets.bottom }}>
          <View
            className="border-t border-line bg-canvas"
            style={{ ...sideInsets, paddingBottom: insets.bottom }}
          >
            <View className={`flex-row gap-2 px-4 py-2.5 ${columnClasses}`}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The scrolling body of a `Screen`. It keeps a focused field above the keyboard and the footer. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const { isLandscape } = useLayout();
  return (
    <KeyboardAwareScrollView
      // The extra space shows the error message or suggestions below the field.
      bottomOffset={isLandscape ? SCREEN_PADDING : FOOTER_HEIGHT + 64}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: CARD_GAP, padding: SCREEN_PADDING, paddingTop: 4 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
