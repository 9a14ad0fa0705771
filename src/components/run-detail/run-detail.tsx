import { useState, type ReactNode } from "react";
import { BackButton, Header } from "@/components/navigation/header";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import type { RunRecord } from "@/database/queries/run-records";
import { useFormatter } from "@/hooks/use-formatter";
import type { RunTextField } from "@/services/forms/run-form";
import { getRoadSlope } from "@/timing/analysis/slope";
import { NoteCard } from "./note-card";
import { QualityNotices } from "./quality-notices";
import { RunActions } from "./run-actions";
import { RunChartCard } from "./run-chart-card";
import { RecordingFacts, ResultFacts } from "./run-facts";
import { RunHero } from "./run-hero";
import { RunMenu } from "./run-menu";
import { RunMetrics } from "./run-metrics";
import { RunTextDialog } from "./run-text-dialog";
import { SplitTable } from "./split-table";

export function RunDetail({ record }: { record: RunRecord }): ReactNode {
  const { run, trace, samples } = record;
  const { formatRange } = useFormatter();
  const [editedField, setEditedField] = useState<RunTextField | null>(null);
  const slope = run.status === "complete" ? getRoadSlope(trace, samples) : null;

  return (
    <Screen
      header={
        <Header
          title={run.name ?? formatRange(run)}
          leading={<BackButton />}
          trailing={<RunMenu run={run} onEdit={setEditedField} />}
        />
      }
      footer={<RunActions run={run} />}
    >
      <ScreenScrollView>
        <RunHero run={run} />
        <RunMetrics run={run} trace={trace} slope={slope} />
        <QualityNotices flags={run.qualityFlags} slope={slope} />
        <RunChartCard run={run} trace={trace} />
        <SplitTable range={run} trace={trace} />
        {run.status === "complete" && <ResultFacts run={run} trace={trace} />}
        <NoteCard note={run.note} onEdit={() => setEditedField("note")} />
        <RecordingFacts run={run} />
      </ScreenScrollView>
      {editedField && (
        <RunTextDialog run={run} field={editedField} onClose={() => setEditedField(null)} />
      )}
    </Screen>
  );
}
