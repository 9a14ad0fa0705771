/** The background that goes with each foreground tone in badges, icon tiles and notices. */
export const TINT_CLASSES = {
  secondary: "bg-pressed",
  accent: "bg-accentTint",
  braking: "bg-brakingTint",
  warning: "bg-warningTint",
  destructive: "bg-destructiveTint",
};

export type TintTone = keyof typeof TINT_CLASSES;
