import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { Run } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import type { RunSelection } from "@/hooks/use-results-selection";

interface AbortedRunsRowProps {
  /** Newest first. */
  runs: Run[];
  selection: RunSelection;
  isExpanded: boolean;
  onPress(): void;
}

export function AbortedRunsRow({
  runs,
  selection,
  isExpanded,
  onPress,
}: AbortedRunsRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { isCompact } = useLayout();
  const selectedCount = runs.filter((run) => selection.runIds.has(run.id)).length;
  const start = formatTime(runs[runs.length - 1].startedAt);
  const end = formatTime(runs[0].startedAt);
  const icon = <Icon icon={CircleSlash} tone="label" size={selection.isActive ? 24 : 18} />;
  // Matches the sparkline or the checkbox of the adjacent rows, so that the titles align.
  const leading = selection.isActive
    ? icon
    : !isCompact && (
        <View className="h-10 w-16 items-center justify-center rounded-badge border border-line bg-inset">
          {icon}
        </View>
      );

  return (
    <ListRow
      title={t("results.abortedRuns", { count: runs.length })}
      titleTone="secondary"
      subtitle={start === end ? start : t("results.timeSpan", { start, end })}
      badges={
        selectedCount > 0 && (
          <Badge label={t("results.selection.count", { count: selectedCount })} tone="accent" />
        )
      }
      leading={leading}
      trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="label" size={18} />}
      aria-expanded={isExpanded}
      onPress={onPress}
    />
  );
}
