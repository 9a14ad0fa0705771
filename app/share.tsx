import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "@/components/navigation/failure-screens";
import { BackButton, Header } from "@/components/navigation/header";
import { useRunIdsParam } from "@/components/runs/run-routes";
import { ShareView } from "@/components/share/share-view";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/screen-states";
import { MAX_COMPARED_RUN_COUNT } from "@/hooks/use-comparison";
import { useRunsWithTraces } from "@/hooks/use-run-traces";

export default function ShareScreen(): ReactNode {
  const { t } = useTranslation();
  // A link can repeat an id or list more runs than a card holds.
  const runIds = [...new Set(useRunIdsParam())].slice(0, MAX_COMPARED_RUN_COUNT);
  const { data: runs, error, refetch } = useRunsWithTraces(runIds);
  const header = <Header title={t("run.shareImage")} leading={<BackButton />} />;

  if (!runs) {
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
      </Screen>
    );
  }
  if (runs.length === 0) return <NotFoundScreen title={t("run.notFound")} />;
  return <ShareView header={header} runs={runs} />;
}
