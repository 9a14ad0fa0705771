import {
  useMutation,
  useQuery,
  useSuspenseQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Database } from "@/database/client";
import {
  getPreloadedQueryOptions,
  type PreloadedData,
  type PreloadedQueryName,
} from "@/providers/preloaded-queries";
import { getErrorCause } from "@/services/error-cause";
import { useAppRuntime } from "./use-app-runtime";
import { useToast } from "./use-toast";

export function usePreloadedQuery<Name extends PreloadedQueryName>(
  name: Name,
): PreloadedData<Name> {
  const { database } = useAppRuntime();
  return useSuspenseQuery(getPreloadedQueryOptions(name, database)).data;
}

/** `queryKey` must contain every value that `readData` depends on. */
export function useDatabaseQuery<Data>(
  queryKey: unknown[],
  readData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useAppRuntime();
  return useQuery({ queryKey, queryFn: () => readData(database) });
}

export type DatabaseMutation<Input = void, Output = void> = UseMutationResult<Output, Error, Input>;

/** A write refreshes every query before it settles. A failed write shows its cause in a toast. */
export function useDatabaseMutation<Input = void, Output = void>(
  writeData: (database: Database, input: Input) => Promise<Output>,
): DatabaseMutation<Input, Output> {
  const { database, refreshData } = useAppRuntime();
  const { showToast } = useToast();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input: Input) => writeData(database, input),
    onError: (error) =>
      showToast({
        message: t("errors.saveFailed", { cause: getErrorCause(error) }),
        isError: true,
      }),
    onSettled: refreshData,
  });
}
