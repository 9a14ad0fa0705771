const DARK_COLORS = {
  canvas: "#000000",
  inset: "#0A0A0C",
  card: "#0F0F12",
  control: "#16161A",
  pressed: "#1C1C21",
  line: "#1E1E23",
  lineStrong: "#2E2E36",
  scrim: "#000000B3",

  content: "#F6F6F7",
  secondary: "#9B9BA4",
  label: "#82828C",

  primary: "#10D58A",
  onPrimary: "#03130C",

  accent: "#10D58A",
  braking: "#38BDF8",
  warning: "#F5A623",
  series: "#A78BFA",
  destructive: "#FF5247",

  accentTint: "#0E2A21",
  brakingTint: "#132631",
  warningTint: "#2E2314",
  destructiveTint: "#2E1618",
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Colors = Record<ColorToken, string>;

const LIGHT_COLORS: Colors = {
  canvas: "#FFFFFF",
  inset: "#FCFCFD",
  card: "#F6F6F9",
  control: "#F0F0F4",
  pressed: "#E8E8ED",
  line: "#E5E5EB",
  lineStrong: "#D2D2DB",
  scrim: "#0E0E1166",

  content: "#0E0E11",
  secondary: "#53535A",
  label: "#686872",

  primary: DARK_COLORS.primary,
  onPrimary: DARK_COLORS.onPrimary,

  accent: "#047857",
  braking: "#0369A1",
  warning: "#92400E",
  series: "#6D28D9",
  destructive: "#B91C1C",

  accentTint: "#D8F3E8",
  brakingTint: "#DAEDF9",
  warningTint: "#F8EBD7",
  destructiveTint: "#FAE3E3",
};

export const COLORS = { dark: DARK_COLORS, light: LIGHT_COLORS };
export type ColorScheme = keyof typeof COLORS;

/** Each weight is its own family, because Android does not select a bundled font by weight. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  mono: "DMMono_400Regular",
};

export const FONT_SIZES = {
  figure: { size: 64, lineHeight: 74 },
  metric: { size: 22, lineHeight: 28 },
  title: { size: 18, lineHeight: 24 },
  row: { size: 15, lineHeight: 20 },
  body: { size: 14, lineHeight: 20 },
  caption: { size: 12, lineHeight: 16 },
  overline: { size: 11, lineHeight: 14 },
};

export const RADII = { badge: 8, input: 12, card: 16, sheet: 20 };

export const SCREEN_PADDING = 16;
export const CARD_GAP = 10;
export const MAX_CONTENT_WIDTH = 640;
