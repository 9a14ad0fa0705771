import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useLayout } from "@/hooks/use-layout";
import { useSensorConsole } from "@/hooks/use-sensor-console";
import type { ConsoleEntry, SensorConnection } from "@/services/sensors/types";
import { FONT_SIZES } from "@/theme/tokens";
import { ConsoleLine, MAX_CONSOLE_FONT_SCALE } from "./console-line";

const PREVIEW_LINE_COUNT = 3;
const VISIBLE_LINE_COUNT = 12;
const FRAME_CLASSES = "border border-line bg-inset px-3 py-2.5";

function useConsoleHeight(lineCount: number): number {
  const fontScale = Math.min(useLayout().fontScale, MAX_CONSOLE_FONT_SCALE);
  return lineCount * FONT_SIZES.caption.lineHeight * fontScale;
}

/** Renders only the last `lineCount` entries, and reserves their height. */
function LatestLines(props: { entries: ConsoleEntry[]; lineCount: number }): ReactNode {
  const { entries, lineCount } = props;
  const { t } = useTranslation();
  return (
    <View style={{ minHeight: useConsoleHeight(lineCount) }}>
      {entries.length === 0 && <Text variant="caption">{t("sensors.console.waiting")}</Text>}
      {entries.slice(-lineCount).map((entry) => (
        <ConsoleLine key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

/** Renders every buffered entry, scrolled to the newest. */
function LineHistory({ entries }: { entries: ConsoleEntry[] }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      style={{ height: useConsoleHeight(VISIBLE_LINE_COUNT) }}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {entries.map((entry) => (
        <ConsoleLine key={entry.id} entry={entry} isExpanded />
      ))}
    </ScrollView>
  );
}

/** Hidden from screen readers, because it changes faster than it can be spoken. */
export function ConsolePreview({ connection }: { connection: SensorConnection }): ReactNode {
  const entries = useSensorConsole(connection);
  return (
    <View aria-hidden className={`rounded-input ${FRAME_CLASSES}`}>
      <LatestLines entries={entries} lineCount={PREVIEW_LINE_COUNT} />
    </View>
  );
}

export function SensorConsole({ connection }: { connection: SensorConnection }): ReactNode {
  const { t } = useTranslation();
  const [isPaused, setIsPaused] = useState(false);
  const entries = useSensorConsole(connection, isPaused);
  return (
    <View>
      <SectionHeader
        title={t("sensors.console.title")}
        trailing={
          <Button
            label={t(isPaused ? "sensors.console.resume" : "sensors.console.pause")}
            icon={isPaused ? Play : Pause}
            variant="link"
            size="small"
            className="-mr-3"
            onPress={() => setIsPaused(!isPaused)}
          />
        }
      />
      <View testID="console" className={`rounded-card ${FRAME_CLASSES}`}>
        {isPaused ? (
          <LineHistory entries={entries} />
        ) : (
          <LatestLines entries={entries} lineCount={VISIBLE_LINE_COUNT} />
        )}
      </View>
      <Text variant="caption" className="mt-2 px-0.5">
        {t("sensors.console.hint")}
      </Text>
    </View>
  );
}
