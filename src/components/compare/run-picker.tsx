import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RunRow } from "@/components/runs/run-row";
import { Button } from "@/components/ui/button";
import { SectionHeader } from "@/components/ui/section-header";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { CompareCandidates } from "@/database/queries/compare-candidates";
import type { Run } from "@/database/schema";
import { MAX_COMPARED_RUN_COUNT, useComparison } from "@/hooks/use-comparison";
import { useFormatter } from "@/hooks/use-formatter";
import { useToast } from "@/hooks/use-toast";
import { useVehicles } from "@/hooks/use-vehicles";

interface CandidateSectionProps {
  title: string;
  runs: Run[];
  onSelect(runId: string): void;
}

function CandidateSection({ title, runs, onSelect }: CandidateSectionProps): ReactNode {
  const vehicles = useVehicles();
  if (runs.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {runs.map((run) => (
        <RunRow
          key={run.id}
          run={run}
          vehicleName={vehicles.find(({ id }) => id === run.vehicleId)?.name}
          onPress={() => onSelect(run.id)}
        />
      ))}
    </>
  );
}

/** The "Add run" button and the sheet of runs that it opens. */
export function RunPicker({ candidates }: { candidates: CompareCandidates }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showToast } = useToast();
  const { runIds, setRuns } = useComparison();
  const [isOpen, setIsOpen] = useState(false);
  const { sameRangeRuns, otherRuns, isTruncated } = candidates;
  const hasSameRangeRuns = sameRangeRuns.length > 0;

  function openPicker(): void {
    if (runIds.length < MAX_COMPARED_RUN_COUNT) setIsOpen(true);
    else showToast({ message: t("run.compareLimit", { max: MAX_COMPARED_RUN_COUNT }) });
  }

  function addRun(runId: string): void {
    // The rows stay pressable while the sheet closes, and they move once a run is added.
    if (!isOpen) return;
    setIsOpen(false);
    setRuns([...runIds, runId]);
  }

  function openResults(): void {
    setIsOpen(false);
    router.navigate("/results");
  }

  return (
    <>
      <Button
        label={t("compare.addRun", { used: runIds.length, max: MAX_COMPARED_RUN_COUNT })}
        icon={Plus}
        variant={runIds.length < 2 ? "primary" : "secondary"}
        className="flex-1"
        onPress={openPicker}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("compare.picker.title")}>
        {hasSameRangeRuns && (
          <CandidateSection
            title={t("compare.picker.sameRange", {
              range: formatter.formatRange(sameRangeRuns[0]),
            })}
            runs={sameRangeRuns}
            onSelect={addRun}
          />
        )}
        <CandidateSection
          title={t(runIds.length > 0 ? "compare.picker.otherRanges" : "home.recentRuns")}
          runs={otherRuns}
          onSelect={addRun}
        />
        {!hasSameRangeRuns && otherRuns.length === 0 && (
          <Text tone="secondary" className="px-1 pb-4">
            {t("compare.picker.empty")}
          </Text>
        )}
        {isTruncated && (
          <Button variant="link" label={t("compare.picker.findInResults")} onPress={openResults} />
        )}
      </Sheet>
    </>
  );
}
