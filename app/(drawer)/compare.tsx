import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ComparisonView } from "@/components/compare/comparison-view";
import { EmptyComparison } from "@/components/compare/empty-comparison";
import { RunPicker } from "@/components/compare/run-picker";
import { ShareMenu } from "@/components/compare/share-menu";
import { Header, MenuButton } from "@/components/navigation/header";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/screen-states";
import { useCompareCandidates, useComparedRuns } from "@/hooks/use-compared-runs";
import { useComparison } from "@/hooks/use-comparison";

export default function CompareScreen(): ReactNode {
  const { t } = useTranslation();
  const { runIds } = useComparison();
  const runsQuery = useComparedRuns(runIds);
  const candidatesQuery = useCompareCandidates(runIds, runsQuery.data?.[0]);
  const [runs, candidates] = [runsQuery.data, candidatesQuery.data];
  const error = runsQuery.error ?? candidatesQuery.error;
  // Candidates kept from the previous selection exclude its runs, so they cannot show that none exist.
  const hasRuns =
    runIds.length > 0 || candidatesQuery.isPlaceholderData || Boolean(candidates?.otherRuns.length);

  function refetchQueries(): void {
    void runsQuery.refetch();
    void candidatesQuery.refetch();
  }

  function renderBody(): ReactNode {
    if (error) return <ErrorState error={error} onRetry={refetchQueries} />;
    if (!runs || !candidates) return <LoadingState />;
    return runs.length > 0 ? <ComparisonView runs={runs} /> : <EmptyComparison hasRuns={hasRuns} />;
  }

  return (
    <Screen
      header={
        <Header
          title={t("navigation.compare")}
          leading={<MenuButton />}
          trailing={<ShareMenu runIds={runIds} />}
        />
      }
      footer={hasRuns && candidates && <RunPicker candidates={candidates} />}
    >
      {renderBody()}
    </Screen>
  );
}
