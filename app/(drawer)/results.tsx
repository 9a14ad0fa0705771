import type { ReactNode } from "react";
import { ResultsBody } from "@/components/results/results-body";
import { ResultsHeader, SelectionHeader } from "@/components/results/results-header";
import { SelectionActions } from "@/components/results/selection-actions";
import { Screen } from "@/components/ui/screen";
import { useResults } from "@/hooks/use-results";
import { useResultsFilter } from "@/hooks/use-results-filter";
import { useRunSelection } from "@/hooks/use-results-selection";

export default function ResultsScreen(): ReactNode {
  const [filter, setFilter] = useResultsFilter();
  const results = useResults(filter);
  const selection = useRunSelection();
  return (
    <Screen
      header={
        selection.isActive ? (
          <SelectionHeader filter={filter} selection={selection} />
        ) : (
          <ResultsHeader
            filter={filter}
            onFilterChange={setFilter}
            onStartSelection={selection.selectNone}
          />
        )
      }
      footer={
        selection.isActive && (
          <SelectionActions selection={selection} loadedRuns={results.runs ?? []} />
        )
      }
    >
      <ResultsBody
        results={results}
        filter={filter}
        selection={selection}
        onClearFilter={() => setFilter({})}
      />
    </Screen>
  );
}
