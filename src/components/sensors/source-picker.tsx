import type { TFunction } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import Gauge from "lucide-react-native/icons/gauge";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { OptionRow } from "@/components/ui/option-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useActiveSource, type ActiveSource } from "@/hooks/use-active-source";
import { useActiveRange } from "@/hooks/use-range-presets";
import {
  useSetSourcePreference,
  useSourcePreference,
  type SourcePreference,
} from "@/hooks/use-sensor-preference";
import { useSensorState } from "@/hooks/use-sensors";
import { SENSOR_ICONS } from "./sensor-icons";

type Source = Exclude<SourcePreference, "automatic">;

function getSourceInUse(source: ActiveSource): Source | null {
  if (source.type === "none") return null;
  return source.type === "phone" ? "phone" : source.sensor;
}

function getSourceName(source: Source, t: TFunction): string {
  return source === "phone" ? t("sources.internal") : source.name;
}

/** Names the source that would time a run now, and opens the choice of a preferred one. */
export function SourcePicker(): ReactNode {
  const { t } = useTranslation();
  const sensors = useSensorState((state) => state.sensors);
  const sourceInUse = getSourceInUse(useActiveSource(useActiveRange()));
  const preference = useSourcePreference();
  const setPreference = useSetSourcePreference();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describePreference(): string {
    if (preference === "automatic") return t("sensors.source.chosenAutomatically");
    if (preference === sourceInUse) return t("sensors.source.chosenByUser");
    return t("sensors.source.preferenceUnavailable", { name: getSourceName(preference, t) });
  }

  function renderOption(
    option: SourcePreference,
    icon: LucideIcon,
    title: string,
    subtitle?: string,
  ): ReactNode {
    const isSelected = option === preference;
    return (
      <OptionRow
        key={typeof option === "string" ? option : option.id}
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone={isSelected ? "accent" : "secondary"} />}
        isSelected={isSelected}
        onPress={() => {
          setIsSheetOpen(false);
          setPreference.mutate(option);
        }}
      />
    );
  }

  return (
    <>
      <ListRow
        hasChevron
        title={
          sourceInUse
            ? t("sensors.source.inUse", { name: getSourceName(sourceInUse, t) })
            : t("signal.noSource")
        }
        subtitle={describePreference()}
        leading={<IconTile icon={Gauge} tone={sourceInUse ? "braking" : "warning"} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title={t("sensors.source.title")}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {renderOption(
          "automatic",
          ListOrdered,
          t("sensors.source.automatic"),
          t("sensors.source.priority"),
        )}
        {sensors.map((sensor) =>
          renderOption(
            sensor,
            SENSOR_ICONS[sensor.kind],
            sensor.name,
            t(`sensors.kinds.${sensor.kind}`),
          ),
        )}
        {renderOption("phone", Smartphone, t("sources.internal"))}
        <Text variant="caption" className="px-1 pt-1">
          {t("sensors.source.fallback")}
        </Text>
      </Sheet>
    </>
  );
}
