import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { SectionHeader } from "@/components/ui/section-header";
import type { RunListItem } from "@/database/queries/runs";
import { useFormatter } from "@/hooks/use-formatter";
import type { ResultsFilter } from "@/hooks/use-results-filter";
import type { RunSelection } from "@/hooks/use-results-selection";
import { useRunGroups } from "@/hooks/use-run-statistics";
import { useVehicles } from "@/hooks/use-vehicles";
import { SCREEN_PADDING } from "@/theme/tokens";
import { AbortedRunsRow } from "./aborted-runs-row";
import { filterGroups, hasMixedRollouts } from "./filter-groups";
import { createDayItems, createVehicleItems, type ListItem } from "./list-items";
import { ResultRow } from "./result-row";
import { TrendCard } from "./trend-card";

interface RunListProps {
  runs: RunListItem[];
  filter: ResultsFilter;
  selection: RunSelection;
  onEndReached(): void;
}

export function RunList({ runs, filter, selection, onEndReached }: RunListProps): ReactNode {
  const { vehicleId, range, isBestOnly } = filter;
  const { formatDay } = useFormatter();
  const vehicles = useVehicles();
  const groups = filterGroups(useRunGroups(), filter);
  const [expandedRunIds, setExpandedRunIds] = useState<ReadonlySet<string>>(new Set());
  const items = useMemo(
    () => (isBestOnly ? createVehicleItems(runs, vehicles) : createDayItems(runs, expandedRunIds)),
    [isBestOnly, runs, vehicles, expandedRunIds],
  );
  const isVehicleShown = !isBestOnly && new Set(groups.map((group) => group.vehicleId)).size > 1;

  function setExpanded(abortedRuns: RunListItem[], isExpanded: boolean): void {
    const nextIds = new Set(expandedRunIds);
    for (const { id } of abortedRuns) {
      if (isExpanded) nextIds.add(id);
      else nextIds.delete(id);
    }
    setExpandedRunIds(nextIds);
  }

  function renderContent(item: ListItem): ReactElement {
    switch (item.type) {
      case "day":
        return <SectionHeader title={formatDay(item.startedAt)} />;
      case "vehicle":
        return <SectionHeader title={item.name} />;
      case "abortedRuns":
        return (
          <AbortedRunsRow
            runs={item.runs}
            selection={selection}
            isExpanded={item.isExpanded}
            onPress={() => setExpanded(item.runs, !item.isExpanded)}
          />
        );
      case "run": {
        const { run, isNested } = item;
        const vehicle = vehicles.find(({ id }) => id === run.vehicleId);
        return (
          <View className={isNested ? "pl-4" : "pl-0"}>
            <ResultRow
              run={run}
              selection={selection}
              isDayHidden={!isBestOnly}
              vehicleName={isVehicleShown ? vehicle?.name : undefined}
              isRolloutShown={run.status === "complete" && hasMixedRollouts(groups, vehicleId, run)}
            />
          </View>
        );
      }
    }
  }

  return (
    <FlashList
      testID="run-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <View className="pb-2">{renderContent(item)}</View>}
      ListHeaderComponent={
        vehicleId && range ? <TrendCard vehicleId={vehicleId} range={range} /> : null
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // The default would insert a new or restored first run above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING }}
    />
  );
}
