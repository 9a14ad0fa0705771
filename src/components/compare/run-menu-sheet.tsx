import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useComparison } from "@/hooks/use-comparison";
import { useFormatter } from "@/hooks/use-formatter";
import type { ComparisonEntry } from "./build-comparison";
import { getRunTitle } from "./comparison-text";

interface RunMenuSheetProps {
  entry: ComparisonEntry;
  isOpen: boolean;
  onClose(): void;
}

export function RunMenuSheet({ entry, isOpen, onClose }: RunMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { runIds, setRuns } = useComparison();
  const runId = entry.run.id;
  const otherRunIds = runIds.filter((id) => id !== runId);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={getRunTitle(entry.run, formatter)}>
      {!entry.isBaseline && (
        <ListRow
          title={t("compare.makeBaseline")}
          leading={<IconTile icon={Flag} tone="accent" />}
          onPress={() => closeAndRun(() => setRuns([runId, ...otherRunIds]))}
        />
      )}
      <ListRow
        title={t("compare.openRun")}
        leading={<IconTile icon={ChartLine} />}
        hasChevron
        onPress={() => closeAndRun(() => router.navigate(`/run/${runId}`))}
      />
      <ListRow
        title={t("compare.remove")}
        leading={<IconTile icon={CircleMinus} />}
        onPress={() => closeAndRun(() => setRuns(otherRunIds))}
      />
    </Sheet>
  );
}
