import { router, useLocalSearchParams } from "expo-router";

const ID_SEPARATOR = ",";

/** Opens Export, or the image of one run or of a comparison. */
export function openWithRuns(pathname: "/export" | "/share", runIds: string[]): void {
  router.navigate({ pathname, params: { runIds: runIds.join(ID_SEPARATOR) } });
}

export function useRunIdsParam(): string[] {
  const { runIds = "" } = useLocalSearchParams<{ runIds?: string }>();
  return runIds.split(ID_SEPARATOR).filter(Boolean);
}
