import { createContext, use } from "react";
import type { AppRuntime } from "@/providers/app-runtime";

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

/** For use in other hooks. Screens and components call those instead. */
export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error("useAppRuntime requires an AppRuntimeContext provider");
  return runtime;
}
