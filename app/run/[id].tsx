import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "@/components/navigation/failure-screens";
import { BackButton, Header } from "@/components/navigation/header";
import { RunDetail } from "@/components/run-detail/run-detail";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/screen-states";
import { useRunRecord } from "@/hooks/use-run-detail";

export default function RunDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: record, error, isFetching, refetch } = useRunRecord(id);

  if (record) return <RunDetail key={id} record={record} />;
  // After Undo, the cache still holds null until the query has run again.
  if (record === null && !isFetching) return <NotFoundScreen title={t("run.notFound")} />;
  return (
    <Screen header={<Header title="" leading={<BackButton />} />}>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
    </Screen>
  );
}
