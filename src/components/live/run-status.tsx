import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Figure } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import { useElapsedMs } from "@/hooks/use-live-run";
import type { Readiness } from "@/store/run-store";
import { getDirection, type SpeedRange } from "@/timing/speed-range";

export function ElapsedTime(): ReactNode {
  const { getDuration } = useFormatter();
  return <Figure testID="elapsed-time" quantity={getDuration(useElapsedMs())} />;
}

function getStartKind(range: SpeedRange): "standing" | "rolling" | "braking" {
  if (getDirection(range) === "decel") return "braking";
  return range.fromSpeed === 0 ? "standing" : "rolling";
}

/** Tells the driver what to do while the run is armed. */
export function Guidance({
  range,
  readiness,
}: {
  range: SpeedRange;
  readiness: Readiness;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInput, formatQuantity } = useFormatter();
  const speed = formatQuantity({
    value: formatInput(range.fromSpeed),
    unit: t(`units.${range.unit}`),
  });
  const key =
    readiness === "noSignal"
      ? "live.noSignal"
      : (`live.${getStartKind(range)}.${readiness}` as const);
  return (
    <View accessible aria-live="polite" className="items-center gap-0.5">
      <Text
        variant="metric"
        tone={readiness === "ready" ? "accent" : "content"}
        className="text-center"
      >
        {t(`${key}.title`, { speed })}
      </Text>
      <Text tone="secondary" className="text-center">
        {t(`${key}.message`, { speed })}
      </Text>
    </View>
  );
}
