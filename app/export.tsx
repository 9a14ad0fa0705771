import { router } from "expo-router";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExportForm } from "@/components/export/export-form";
import { BackButton, Header } from "@/components/navigation/header";
import { useRunIdsParam } from "@/components/runs/run-routes";
import { Screen } from "@/components/ui/screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/screen-states";
import { useExportSelection } from "@/hooks/use-export";

export default function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: selection, error, refetch } = useExportSelection(useRunIdsParam());
  const header = <Header title={t("run.export")} leading={<BackButton />} />;

  if (error) {
    return (
      <Screen header={header}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (!selection) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }
  if (selection.runIds.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={FileX}
          tone="secondary"
          title={t("export.noRunsTitle")}
          message={t("export.noRunsMessage")}
          action={{ label: t("navigation.results"), onPress: () => router.dismissTo("/results") }}
        />
      </Screen>
    );
  }
  return <ExportForm header={header} selection={selection} />;
}
