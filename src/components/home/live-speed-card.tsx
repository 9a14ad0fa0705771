import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Figure } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import type { ActiveSource } from "@/hooks/use-active-source";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveSignal, type LiveSignal } from "@/hooks/use-live-signal";
import { isAccuracyPoor } from "@/timing/run-quality";
import type { SourceKind } from "@/timing/types";

const MIN_ADEQUATE_RATE_HZ = 2;

function SignalBadges({ signal, kind }: { signal: LiveSignal; kind: SourceKind }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, getAccuracy, getRate } = useFormatter();
  const { accuracyCm, isAccuracyEstimated, fixType } = signal.sample;
  return (
    <>
      {kind === "obd" && <Badge label={t("sources.obd")} tone="accent" />}
      {fixType === "fixed" && <Badge label={t("signal.rtkFixed")} tone="accent" />}
      {fixType === "float" && <Badge label={t("signal.rtkFloat")} tone="braking" />}
      {accuracyCm !== undefined && (
        <Badge
          label={t(isAccuracyEstimated ? "signal.estimatedAccuracy" : "signal.accuracy", {
            value: formatQuantity(getAccuracy(accuracyCm)),
          })}
          {...(isAccuracyPoor(accuracyCm) && { tone: "warning", icon: TriangleAlert })}
        />
      )}
      {signal.rateHz > 0 && <Badge label={formatQuantity(getRate(signal.rateHz))} />}
    </>
  );
}

export function LiveSpeedCard({ source }: { source: ActiveSource }): ReactNode {
  const { t } = useTranslation();
  const { getSpeed } = useFormatter();
  const isUnavailable =
    source.type === "none" || (source.type === "phone" && source.needsPermission);
  const speedSource = isUnavailable ? null : source.speedSource;
  const signal = useLiveSignal(speedSource);
  const isRateLow =
    source.type === "phone" && signal !== null && signal.rateHz < MIN_ADEQUATE_RATE_HZ;

  function renderStatus(): ReactNode {
    if (!speedSource) return <Badge label={t("signal.noSource")} />;
    if (signal) return <Badge label={t("signal.ready")} tone="accent" hasDot />;
    return (
      <Badge
        label={t(speedSource.kind === "obd" ? "signal.waitingForVehicle" : "signal.waitingForFix")}
        tone="warning"
        hasDot
      />
    );
  }

  return (
    <Card isHero className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline">{t("home.liveSpeed")}</Text>
        {renderStatus()}
      </View>
      <Figure
        testID="live-speed"
        fontSize={84}
        quantity={signal && getSpeed(signal.sample.speedMps)}
        fallbackUnit={getSpeed(0).unit}
      />
      {speedSource && (
        <View className="min-h-[22px] flex-row flex-wrap items-center gap-1.5">
          {signal && <SignalBadges signal={signal} kind={speedSource.kind} />}
          <Text variant="caption" numberOfLines={1} className="shrink grow text-right">
            {source.type === "sensor" ? source.sensor.name : t("sources.internal")}
          </Text>
        </View>
      )}
      {isRateLow && (
        <View className="mt-3 flex-row items-center gap-2 border-t border-line pt-3">
          <Icon icon={TriangleAlert} tone="warning" size={15} />
          <Text variant="caption" tone="warning" className="flex-1">
            {t("signal.lowRate")}
          </Text>
        </View>
      )}
    </Card>
  );
}
