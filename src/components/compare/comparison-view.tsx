import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ScreenScrollView } from "@/components/ui/screen";
import type { RunWithTrace } from "@/database/queries/run-traces";
import { useComparison } from "@/hooks/use-comparison";
import { buildComparison, type ComparisonEntry } from "./build-comparison";
import { ChartPanel } from "./chart-panel";
import { NoDeltaNotice, NoteList } from "./comparison-notices";
import { ResultTable } from "./result-table";
import { RunMenuSheet } from "./run-menu-sheet";
import { assignStyleSlots, type StyleSlots } from "./series-styles";
import { SplitTable } from "./split-table";

/** A run keeps its color and dashes when the baseline changes and when other runs come and go. */
function useStyleSlots(runs: RunWithTrace[]): StyleSlots {
  const [previousSlots, setPreviousSlots] = useState<StyleSlots>([]);
  const slots = assignStyleSlots(
    runs.map(({ id }) => id),
    previousSlots,
  );
  if (slots.some((runId, index) => runId !== previousSlots[index])) setPreviousSlots(slots);
  return slots;
}

/** The body of Compare for one to four runs. */
export function ComparisonView({ runs }: { runs: RunWithTrace[] }): ReactNode {
  const { t } = useTranslation();
  const { setRuns } = useComparison();
  const comparison = buildComparison(runs, useStyleSlots(runs));
  const { entries, sharedRange } = comparison;
  // The entry outlives `isOpen`, so the sheet keeps its content while it closes.
  const [menu, setMenu] = useState<{ entry: ComparisonEntry; isOpen: boolean } | null>(null);

  return (
    <>
      <ScreenScrollView>
        <NoDeltaNotice comparison={comparison} />
        <ChartPanel comparison={comparison} />
        <ResultTable
          comparison={comparison}
          onPressEntry={(entry) => setMenu({ entry, isOpen: true })}
        />
        <NoteList comparison={comparison} />
        {sharedRange && <SplitTable entries={entries} sharedRange={sharedRange} />}
        <Button variant="link" label={t("compare.clear")} onPress={() => setRuns([])} />
      </ScreenScrollView>
      {menu && <RunMenuSheet {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}
