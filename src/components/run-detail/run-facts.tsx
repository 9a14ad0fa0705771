import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardGroup } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import type { Run } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";
import { getMfddMps2 } from "@/timing/analysis/mfdd";
import { getRolloutTimes } from "@/timing/analysis/rollout-times";
import { MAX_SMOOTHING } from "@/timing/timing-settings";
import type { TracePoint } from "@/timing/types";

const FIX_TYPE_KEYS = {
  none: "runDetail.noFix",
  "3d": "runDetail.fix3d",
  float: "signal.rtkFloat",
  fixed: "signal.rtkFixed",
} as const;

interface FactRowProps {
  label: string;
  value: string;
  hint?: string;
}

function FactRow({ label, value, hint }: FactRowProps): ReactNode {
  return (
    <View accessible className="gap-0.5 px-3.5 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text tone="secondary">{label}</Text>
        <Text weight="semibold">{value}</Text>
      </View>
      {hint ? (
        <Text variant="caption" tone="label">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The rollout times of a standing start, or the MFDD of a braking run. */
export function ResultFacts({ run, trace }: { run: Run; trace: readonly TracePoint[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, getDuration } = useFormatter();
  const rolloutTimes = getRolloutTimes(trace, run);
  const mfddMps2 = getMfddMps2(trace, run);
  if (!rolloutTimes && mfddMps2 === null) return null;
  return (
    <CardGroup>
      {rolloutTimes && (
        <FactRow
          label={t("runDetail.withoutRollout")}
          value={formatQuantity(getDuration(rolloutTimes.withoutRolloutMs))}
        />
      )}
      {rolloutTimes && (
        <FactRow
          label={t("runDetail.withRollout")}
          value={formatQuantity(getDuration(rolloutTimes.withRolloutMs))}
          hint={t("runDetail.rolloutHint")}
        />
      )}
      {mfddMps2 !== null && (
        <FactRow
          label={t("runDetail.meanDeceleration")}
          value={formatQuantity({ value: formatNumber(mfddMps2, 2), unit: t("runDetail.mps2") })}
          hint={t("runDetail.mfddHint")}
        />
      )}
    </CardGroup>
  );
}

/** How the run was measured. */
export function RecordingFacts({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, getAccuracy, getRate } = useFormatter();
  const method = run.isAccelerometerUsed ? "accelerometer" : "gpsOnly";
  return (
    <>
      <SectionHeader title={t("runDetail.recording")} />
      <CardGroup>
        <FactRow label={t("runDetail.source")} value={t(`sources.${run.source}`)} />
        {run.source === "internal" && (
          <FactRow
            label={t("runDetail.method")}
            value={t(`runDetail.methods.${method}.title`)}
            hint={run.status === "complete" ? t(`runDetail.methods.${method}.message`) : undefined}
          />
        )}
        {run.accuracyCm !== null && (
          <FactRow
            label={t("runDetail.accuracy")}
            value={t("signal.accuracy", { value: formatQuantity(getAccuracy(run.accuracyCm)) })}
          />
        )}
        {run.fixType && (
          <FactRow label={t("runDetail.fixType")} value={t(FIX_TYPE_KEYS[run.fixType])} />
        )}
        <FactRow
          label={t("runDetail.sampleRate")}
          value={formatQuantity(getRate(run.sampleRateHz))}
        />
        <FactRow label={t("runDetail.samples")} value={formatNumber(run.sampleCount)} />
        <FactRow
          label={t("runDetail.smoothing")}
          value={
            run.smoothing === 0
              ? t("runDetail.smoothingOff")
              : t("runDetail.smoothingLevel", { level: run.smoothing, max: MAX_SMOOTHING })
          }
        />
      </CardGroup>
    </>
  );
}
