import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import Timer from "lucide-react-native/icons/timer";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/screen-states";
import type { Results } from "@/hooks/use-results";
import type { ResultsFilter } from "@/hooks/use-results-filter";
import type { RunSelection } from "@/hooks/use-results-selection";
import { useRunGroups } from "@/hooks/use-run-statistics";
import { countMatchingRuns, filterGroups } from "./filter-groups";
import { RunList } from "./run-list";

interface ResultsBodyProps {
  results: Results;
  filter: ResultsFilter;
  selection: RunSelection;
  onClearFilter(): void;
}

/** The list, or the state that replaces it. */
export function ResultsBody({
  results,
  filter,
  selection,
  onClearFilter,
}: ResultsBodyProps): ReactNode {
  const { t } = useTranslation();
  const groups = useRunGroups();
  const clearAction = {
    label: t("results.clearFilters"),
    variant: "secondary",
    onPress: onClearFilter,
  } as const;

  if (groups.length === 0) {
    return (
      <EmptyState
        icon={Timer}
        title={t("results.emptyTitle")}
        action={{ label: t("navigation.goHome"), onPress: () => router.navigate("/") }}
      />
    );
  }
  if (filterGroups(groups, filter).length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="secondary"
        title={t("results.noMatchesTitle")}
        message={t("results.noMatchesMessage")}
        action={clearAction}
      />
    );
  }
  if (filter.isBestOnly && countMatchingRuns(groups, filter) === 0) {
    return (
      <EmptyState
        icon={Trophy}
        tone="secondary"
        title={t("results.noBestTimesTitle")}
        message={t("results.noBestTimesMessage")}
        action={clearAction}
      />
    );
  }
  if (results.error) return <ErrorState error={results.error} onRetry={results.reload} />;
  if (!results.runs) return <LoadingState />;
  return (
    <RunList
      // A new filter starts at the top of the list.
      key={JSON.stringify(filter)}
      runs={results.runs}
      filter={filter}
      selection={selection}
      onEndReached={results.loadNextPage}
    />
  );
}
