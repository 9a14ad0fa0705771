import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { ConsoleEntry, SensorConnection } from "@/services/sensors/types";

/** Follows the console while the screen is focused and not paused, and keeps its last lines. */
export function useSensorConsole(connection: SensorConnection, isPaused = false): ConsoleEntry[] {
  const [entries, setEntries] = useState<ConsoleEntry[]>([]);
  useFocusEffect(
    useCallback(
      () => (isPaused ? undefined : connection.subscribeToConsole(setEntries)),
      [connection, isPaused],
    ),
  );
  return entries;
}
