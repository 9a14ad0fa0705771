import CircleAlert from "lucide-react-native/icons/circle-alert";
import OctagonX from "lucide-react-native/icons/octagon-x";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Unplug from "lucide-react-native/icons/unplug";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DiscardGuard } from "@/components/navigation/discard-guard";
import { navigateBack } from "@/components/navigation/header";
import { Button } from "@/components/ui/button";
import { Figure } from "@/components/ui/metric";
import { Screen } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/screen-states";
import { Text } from "@/components/ui/text";
import type { Run } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";
import { useRecorder } from "@/hooks/use-live-run";
import { useStartRun } from "@/hooks/use-start-run";
import { getErrorCause } from "@/services/error-cause";
import type { RunSetup } from "@/store/run-store";
import type { AbortReason } from "@/timing/types";
import { LiveHeader } from "./live-header";

interface InterruptedRunProps {
  setup: RunSetup;
  /** Null when the source disconnected before the run started, so nothing was saved. */
  abortReason: AbortReason | null;
}

export function InterruptedRun({ setup, abortReason }: InterruptedRunProps): ReactNode {
  const { t } = useTranslation();
  const { canStart, armRun } = useStartRun(setup.vehicle, setup.config.range);
  return (
    <Screen
      header={<LiveHeader setup={setup} />}
      footer={
        <>
          <Button
            label={t("common.done")}
            variant="secondary"
            className="flex-1"
            onPress={navigateBack}
          />
          <Button
            label={t("run.runAgain")}
            icon={RotateCcw}
            className="flex-1"
            isDisabled={!canStart}
            onPress={armRun}
          />
        </>
      }
    >
      {abortReason ? (
        <EmptyState
          icon={OctagonX}
          tone="destructive"
          title={t("live.abortedTitle", { reason: t(`abortReasons.${abortReason}`) })}
          message={t(`abortExplanations.${abortReason}`)}
        >
          <Text variant="caption" className="text-center">
            {t("live.savedAsAborted")}
          </Text>
        </EmptyState>
      ) : (
        <EmptyState
          icon={Unplug}
          tone="warning"
          title={t("abortReasons.disconnect")}
          message={t("live.disconnectedWhileArmed")}
        />
      )}
    </Screen>
  );
}

interface UnsavedRunProps {
  setup: RunSetup;
  run: Run;
  error: unknown;
}

/** Keeps the result on screen until the write succeeds or the user discards it. */
export function UnsavedRun({ setup, run, error }: UnsavedRunProps): ReactNode {
  const { t } = useTranslation();
  const { getDuration } = useFormatter();
  const { retrySave } = useRecorder();
  return (
    <Screen
      header={<LiveHeader setup={setup} />}
      footer={
        <>
          <Button
            label={t("discard.confirm")}
            variant="secondary"
            className="flex-1"
            onPress={navigateBack}
          />
          <Button label={t("common.retry")} className="flex-1" onPress={retrySave} />
        </>
      }
    >
      <EmptyState
        icon={CircleAlert}
        tone="destructive"
        title={t("live.saveFailedTitle")}
        message={t("live.saveFailedMessage")}
      >
        {run.status === "complete" && <Figure quantity={getDuration(run.durationMs)} />}
        <Text variant="caption" weight="mono" className="text-center">
          {getErrorCause(error)}
        </Text>
      </EmptyState>
      <DiscardGuard isActive title={t("live.discardTitle")} message={t("live.discardMessage")} />
    </Screen>
  );
}
