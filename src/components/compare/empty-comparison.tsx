import { router } from "expo-router";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/screen-states";

export function EmptyComparison({ hasRuns }: { hasRuns: boolean }): ReactNode {
  const { t } = useTranslation();
  return hasRuns ? (
    <EmptyState
      icon={GitCompareArrows}
      title={t("compare.emptyTitle")}
      message={t("compare.emptyMessage")}
    />
  ) : (
    <EmptyState
      icon={GitCompareArrows}
      title={t("compare.noRunsTitle")}
      message={t("compare.noRunsMessage")}
      action={{ label: t("navigation.goHome"), onPress: () => router.navigate("/") }}
    />
  );
}
