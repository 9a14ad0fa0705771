import CheckCheck from "lucide-react-native/icons/check-check";
import ListChecks from "lucide-react-native/icons/list-checks";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Header, MenuButton } from "@/components/navigation/header";
import { IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import type { ResultsFilter } from "@/hooks/use-results-filter";
import type { RunSelection } from "@/hooks/use-results-selection";
import { useRunGroups } from "@/hooks/use-run-statistics";
import { FilterBar } from "./filter-bar";
import { countMatchingRuns } from "./filter-groups";

interface SelectionHeaderProps {
  filter: ResultsFilter;
  selection: RunSelection;
}

/** Replaces the filter chips, so that a selected run cannot be filtered out of view. */
export function SelectionHeader({ filter, selection }: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const count = selection.runIds.size;
  const isAllSelected = count === countMatchingRuns(useRunGroups(), filter);
  return (
    <>
      <Header
        title={count > 0 ? t("results.selection.count", { count }) : t("results.selection.start")}
        leading={
          <IconButton icon={X} label={t("results.selection.end")} onPress={selection.exit} />
        }
      />
      <View className="flex-row px-4">
        <Chip
          label={t(isAllSelected ? "results.selection.deselectAll" : "results.selection.selectAll")}
          icon={CheckCheck}
          onPress={() => (isAllSelected ? selection.selectNone() : selection.selectAll(filter))}
        />
      </View>
    </>
  );
}

interface ResultsHeaderProps {
  filter: ResultsFilter;
  onFilterChange(filter: ResultsFilter): void;
  onStartSelection(): void;
}

export function ResultsHeader({
  filter,
  onFilterChange,
  onStartSelection,
}: ResultsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const groups = useRunGroups();
  return (
    <>
      <Header
        title={t("navigation.results")}
        leading={<MenuButton />}
        trailing={
          countMatchingRuns(groups, filter) > 0 ? (
            <IconButton
              icon={ListChecks}
              label={t("results.selection.start")}
              onPress={onStartSelection}
            />
          ) : null
        }
      />
      {groups.length > 0 && <FilterBar filter={filter} onChange={onFilterChange} />}
    </>
  );
}
