import Trophy from "lucide-react-native/icons/trophy";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { useFormatter } from "@/hooks/use-formatter";
import type { ResultsFilter } from "@/hooks/use-results-filter";
import { useVehicle } from "@/hooks/use-vehicles";
import { RangeFilterSheet, VehicleFilterSheet } from "./filter-sheets";

interface FilterBarProps {
  filter: ResultsFilter;
  onChange(filter: ResultsFilter): void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();
  const vehicle = useVehicle(filter.vehicleId ?? null);
  const [openSheet, setOpenSheet] = useState<"vehicle" | "range" | null>(null);
  const sheetProps = {
    filter,
    onClose: () => setOpenSheet(null),
    onSelect(nextFilter: ResultsFilter) {
      setOpenSheet(null);
      onChange(nextFilter);
    },
  };

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-4"
      >
        <Chip
          label={vehicle?.name ?? t("results.allVehicles")}
          hasMenu
          isSelected={vehicle !== undefined}
          onPress={() => setOpenSheet("vehicle")}
        />
        <Chip
          label={filter.range ? formatRange(filter.range) : t("results.allRanges")}
          hasMenu
          isSelected={filter.range !== undefined}
          onPress={() => setOpenSheet("range")}
        />
        <Chip
          label={t("results.bestTimes")}
          icon={Trophy}
          isSelected={filter.isBestOnly}
          onPress={() => onChange({ ...filter, isBestOnly: !filter.isBestOnly })}
        />
      </ScrollView>
      <VehicleFilterSheet isOpen={openSheet === "vehicle"} {...sheetProps} />
      <RangeFilterSheet isOpen={openSheet === "range"} {...sheetProps} />
    </View>
  );
}
