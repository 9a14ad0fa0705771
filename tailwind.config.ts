import type { Config } from "tailwindcss";
// @ts-expect-error -- nativewind/preset ships an empty declaration file.
import nativewindPreset from "nativewind/preset";
import { COLORS, MAX_CONTENT_WIDTH, RADII } from "./src/theme/tokens";

function mapValues<Input, Output>(
  record: Record<string, Input>,
  convertValue: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convertValue(value, key)]),
  );
}

export default {
  content: {
    relative: true,
    files: ["./app/**/*.tsx", "./src/components/**/*.{ts,tsx}", "./src/providers/*.tsx"],
  },
  presets: [nativewindPreset],
  darkMode: "class",
  theme: {
    // ThemeScope sets these variables to the active scheme's values.
    colors: {
      ...mapValues(COLORS.dark, (_, token) => `var(--${token})`),
      transparent: "transparent",
    },
    // The Text component sets font sizes.
    fontSize: {},
    borderRadius: { ...mapValues(RADII, (radius) => `${radius}px`), full: "9999px" },
    extend: { maxWidth: { content: `${MAX_CONTENT_WIDTH}px` } },
  },
} satisfies Config;
