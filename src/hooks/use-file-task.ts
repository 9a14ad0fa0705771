import { useEffect, useRef, useState } from "react";
import type { FileTaskOptions, FileTaskResult } from "@/services/export/file-task";

export type FileTaskState<Value, Failure> =
  { status: "idle" } | { status: "running"; fraction: number } | FileTaskResult<Value, Failure>;

export interface FileTask<Value, Failure, Input = void> {
  state: FileTaskState<Value, Failure>;
  /** Does nothing while the task is running. */
  start(input: Input): Promise<void>;
  cancel(): void;
  /** Forgets the last result. */
  reset(): void;
}

/** Runs an export, backup or restore with progress. Unmounting cancels it. */
export function useFileTask<Value, Failure, Input = void>(
  runTask: (options: FileTaskOptions, input: Input) => Promise<FileTaskResult<Value, Failure>>,
): FileTask<Value, Failure, Input> {
  const [state, setState] = useState<FileTaskState<Value, Failure>>({ status: "idle" });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function start(input: Input): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setState({ status: "running", fraction: 0 });
    const options: FileTaskOptions = {
      signal: controllerRef.current.signal,
      onProgress: ({ completedCount, totalCount }) =>
        setState({ status: "running", fraction: completedCount / Math.max(1, totalCount) }),
    };
    try {
      setState(await runTask(options, input));
    } catch (error) {
      // Expected failures are results, so this is a bug. Throwing in a render reaches the boundary.
      setState(() => {
        throw error;
      });
    } finally {
      controllerRef.current = null;
    }
  }

  return {
    state,
    start,
    cancel: () => controllerRef.current?.abort(),
    reset: () => setState({ status: "idle" }),
  };
}
