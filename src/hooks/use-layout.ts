import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from "@/theme/tokens";

interface Layout {
  /** Width of a card in the content column. */
  contentWidth: number;
  fontScale: number;
  isLandscape: boolean;
  /** True on a narrow phone or with large text, where rows should drop decoration or stack. */
  isCompact: boolean;
  /** True at the accessibility text sizes, where a label needs more lines or more width. */
  isTextLarge: boolean;
}

const MIN_REGULAR_CONTENT_WIDTH = 320;
const MIN_LARGE_FONT_SCALE = 1.5;

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentWidth =
    Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
  return {
    contentWidth,
    fontScale,
    isLandscape: width > height,
    isCompact: contentWidth / fontScale < MIN_REGULAR_CONTENT_WIDTH,
    isTextLarge: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
