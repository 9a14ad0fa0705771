import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCurrentToast, useToast } from "@/hooks/use-toast";
import { Button } from "./button";
import { FOOTER_HEIGHT } from "./screen";
import { Text } from "./text";

const TOAST_DURATION_MS = 6000;
const MAX_TOAST_WIDTH = 480;

/** Shows the current toast above the bottom bar, and above the keyboard while it is open. */
export function ToastHost(): ReactNode {
  const toast = useCurrentToast();
  const { hideToast } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, action, isError } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={{
        position: "absolute",
        left: insets.left,
        right: insets.right,
        bottom: insets.bottom + FOOTER_HEIGHT + 8,
        alignItems: "center",
        paddingHorizontal: 16,
      }}
    >
      <Animated.View
        entering={FadeIn.duration(150)}
        style={{ width: "100%", maxWidth: MAX_TOAST_WIDTH }}
      >
        <View className="min-h-12 flex-row items-center rounded-card border border-lineStrong bg-control">
          <Text
            role="alert"
            tone={isError ? "destructive" : "content"}
            className="flex-1 px-4 py-3"
          >
            {message}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="link"
              size="small"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}
