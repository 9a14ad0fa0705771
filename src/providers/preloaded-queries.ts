import type { QueryClient } from "@tanstack/react-query";
import type { Database } from "@/database/client";
import { listRangePresets } from "@/database/queries/range-presets";
import { listRunGroups } from "@/database/queries/run-groups";
import { getSettings } from "@/database/queries/settings";
import { listVehicles } from "@/database/queries/vehicles";

/** Small results that load before the first screen and stay cached, so they are never pending. */
const LOADERS = {
  settings: getSettings,
  vehicles: listVehicles,
  rangePresets: listRangePresets,
  runGroups: listRunGroups,
};

export type PreloadedQueryName = keyof typeof LOADERS;
export type PreloadedData<Name extends PreloadedQueryName> = Awaited<
  ReturnType<(typeof LOADERS)[Name]>
>;

interface PreloadedQueryOptions<Data> {
  queryKey: [string];
  queryFn(): Promise<Data>;
  gcTime: number;
}

export function getPreloadedQueryOptions<Name extends PreloadedQueryName>(
  name: Name,
  database: Database,
): PreloadedQueryOptions<PreloadedData<Name>> {
  const queryFn = (): Promise<PreloadedData<Name>> =>
    LOADERS[name](database) as Promise<PreloadedData<Name>>;
  return { queryKey: [name], queryFn, gcTime: Infinity };
}

export async function preloadQueries(queryClient: QueryClient, database: Database): Promise<void> {
  const names = Object.keys(LOADERS) as PreloadedQueryName[];
  await Promise.all(
    names.map((name) => queryClient.fetchQuery(getPreloadedQueryOptions(name, database))),
  );
}
