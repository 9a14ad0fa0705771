import { updateSettings } from "@/database/queries/settings";
import type { AppSettings } from "@/database/schema";
import { useDatabaseMutation, usePreloadedQuery, type DatabaseMutation } from "./use-database";

export function useSettings(): AppSettings {
  return usePreloadedQuery("settings");
}

export function useUpdateSettings(): DatabaseMutation<Partial<AppSettings>> {
  return useDatabaseMutation(updateSettings);
}
