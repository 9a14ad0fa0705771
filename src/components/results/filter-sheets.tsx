import type { LucideIcon } from "lucide-react-native";
import CarFront from "lucide-react-native/icons/car-front";
import Layers from "lucide-react-native/icons/layers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { IconTile } from "@/components/ui/icon";
import { OptionRow } from "@/components/ui/option-row";
import { Sheet } from "@/components/ui/sheet";
import type { TintTone } from "@/components/ui/tint";
import { useFormatter } from "@/hooks/use-formatter";
import type { ResultsFilter } from "@/hooks/use-results-filter";
import { useRunGroups } from "@/hooks/use-run-statistics";
import { useVehicles } from "@/hooks/use-vehicles";
import { getDirection, isSameRange } from "@/timing/speed-range";
import { countMatchingRuns, listDistinctRanges } from "./filter-groups";

interface FilterOptionProps {
  title: string;
  icon: LucideIcon;
  tone?: TintTone;
  /** The filter that results from choosing this option. */
  filter: ResultsFilter;
  isSelected: boolean;
  onSelect(filter: ResultsFilter): void;
}

function FilterOption({ icon, tone, filter, onSelect, ...rowProps }: FilterOptionProps): ReactNode {
  const { t } = useTranslation();
  const count = countMatchingRuns(useRunGroups(), filter);
  return (
    <OptionRow
      subtitle={t("common.runCount", { count })}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => onSelect(filter)}
      {...rowProps}
    />
  );
}

interface FilterSheetProps {
  filter: ResultsFilter;
  isOpen: boolean;
  onSelect(filter: ResultsFilter): void;
  onClose(): void;
}

export function VehicleFilterSheet({
  filter,
  onSelect,
  ...sheetProps
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  return (
    <Sheet title={t("results.vehicleFilter")} {...sheetProps}>
      <FilterOption
        title={t("results.allVehicles")}
        icon={Layers}
        filter={{ ...filter, vehicleId: undefined }}
        isSelected={filter.vehicleId === undefined}
        onSelect={onSelect}
      />
      {vehicles.map(({ id, name }) => (
        <FilterOption
          key={id}
          title={name}
          icon={CarFront}
          filter={{ ...filter, vehicleId: id }}
          isSelected={filter.vehicleId === id}
          onSelect={onSelect}
        />
      ))}
    </Sheet>
  );
}

/** Offers the ranges that have runs, since a run outlives the preset that it was timed with. */
export function RangeFilterSheet({ filter, onSelect, ...sheetProps }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();
  const ranges = listDistinctRanges(useRunGroups());
  return (
    <Sheet title={t("results.rangeFilter")} {...sheetProps}>
      <FilterOption
        title={t("results.allRanges")}
        icon={Layers}
        filter={{ ...filter, range: undefined }}
        isSelected={filter.range === undefined}
        onSelect={onSelect}
      />
      {ranges.map((range) => (
        <FilterOption
          key={JSON.stringify(range)}
          title={formatRange(range)}
          {...DIRECTION_STYLES[getDirection(range)]}
          filter={{ ...filter, range }}
          isSelected={filter.range !== undefined && isSameRange(filter.range, range)}
          onSelect={onSelect}
        />
      ))}
    </Sheet>
  );
}
