import { memo, type ReactNode } from "react";
import { Text } from "@/components/ui/text";
import type { ConsoleEntry } from "@/services/sensors/types";
import type { ColorToken } from "@/theme/tokens";

export const MAX_CONSOLE_FONT_SCALE = 1.4;

const NMEA_ADDRESS_PATTERN = /^\$\w\w(\w{3})/;
/** The sentences that supply speed, fix and accuracy. */
const SENTENCE_TONES: Partial<Record<string, ColorToken>> = {
  RMC: "accent",
  VTG: "accent",
  GGA: "braking",
  GST: "series",
};
/** A prefix marks the kind of line, so that it does not depend on color. */
const LINE_STYLES: Record<ConsoleEntry["kind"], { prefix: string; tone: ColorToken }> = {
  received: { prefix: "", tone: "secondary" },
  sent: { prefix: "> ", tone: "accent" },
  invalid: { prefix: "! ", tone: "destructive" },
};
const TEXT_PROPS = {
  variant: "caption",
  weight: "mono",
  maxFontSizeMultiplier: MAX_CONSOLE_FONT_SCALE,
} as const;

interface ConsoleLineProps {
  entry: ConsoleEntry;
  /** Wraps the whole line and lets the user copy it, instead of truncating it. */
  isExpanded?: boolean;
}

export const ConsoleLine = memo(function ConsoleLine({
  entry: { kind, text },
  isExpanded = false,
}: ConsoleLineProps): ReactNode {
  const { prefix, tone } = LINE_STYLES[kind];
  const match = kind === "received" ? NMEA_ADDRESS_PATTERN.exec(text) : null;
  const [address = "", sentenceType = ""] = match ?? [];
  return (
    <Text
      {...TEXT_PROPS}
      tone={tone}
      numberOfLines={isExpanded ? undefined : 1}
      selectable={isExpanded}
    >
      <Text {...TEXT_PROPS} tone={SENTENCE_TONES[sentenceType] ?? tone}>
        {prefix + address}
      </Text>
      {text.slice(address.length)}
    </Text>
  );
});
