import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DIRECTION_STYLES } from "@/components/runs/direction-style";
import { IconButton } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { IconTile } from "@/components/ui/icon";
import { OptionRow } from "@/components/ui/option-row";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import type { RangePreset } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";
import {
  MAX_PRESET_COUNT,
  useActiveRange,
  useDeleteRangePreset,
  useRangePresets,
} from "@/hooks/use-range-presets";
import { useRangeStatistics } from "@/hooks/use-run-statistics";
import { useActiveVehicle } from "@/hooks/use-vehicles";

interface PresetRowProps {
  preset: RangePreset;
  onSelect(): void;
  onDelete(): void;
}

function PresetRow({ preset, onSelect, onDelete }: PresetRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange, formatQuantity, getDuration } = useFormatter();
  const { bestDurationMs, runCount } = useRangeStatistics(useActiveVehicle()?.id, preset);
  const runsLabel = runCount === 0 ? t("range.noRuns") : t("common.runCount", { count: runCount });
  return (
    <OptionRow
      title={formatRange(preset)}
      subtitle={
        bestDurationMs === null
          ? runsLabel
          : t("range.bestTime", { time: formatQuantity(getDuration(bestDurationMs)) })
      }
      leading={<IconTile {...DIRECTION_STYLES[preset.direction]} />}
      isSelected={preset.id === useActiveRange()?.id}
      onPress={onSelect}
      action={
        <IconButton
          icon={Trash2}
          tone="label"
          isPlain
          label={t("range.deleteLabel", { range: formatRange(preset) })}
          onPress={onDelete}
        />
      }
    />
  );
}

export function PresetList({ onSelect }: { onSelect(preset: RangePreset): void }): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();
  const presets = useRangePresets();
  const deletePreset = useDeleteRangePreset();
  const [presetToDelete, setPresetToDelete] = useState<RangePreset | null>(null);

  function confirmDeletion({ id }: RangePreset): void {
    setPresetToDelete(null);
    deletePreset.mutate(id);
  }

  return (
    <>
      <SectionHeader
        title={t("range.saved")}
        trailing={
          <Text variant="caption">
            {t("range.savedCount", { used: presets.length, max: MAX_PRESET_COUNT })}
          </Text>
        }
      />
      {presets.length === 0 && <Text tone="secondary">{t("range.noPresets")}</Text>}
      {presets.map((preset) => (
        <PresetRow
          key={preset.id}
          preset={preset}
          onSelect={() => onSelect(preset)}
          onDelete={() => setPresetToDelete(preset)}
        />
      ))}
      {presetToDelete && (
        <Dialog
          icon={Trash2}
          title={t("range.deleteTitle", { range: formatRange(presetToDelete) })}
          message={t("range.deleteMessage")}
          confirm={{
            label: t("common.delete"),
            variant: "destructive",
            onPress: () => confirmDeletion(presetToDelete),
          }}
          onCancel={() => setPresetToDelete(null)}
        />
      )}
    </>
  );
}
