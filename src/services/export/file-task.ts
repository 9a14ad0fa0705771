export interface Progress {
  completedCount: number;
  totalCount: number;
}

export interface FileTaskOptions {
  onProgress?(progress: Progress): void;
  signal?: AbortSignal;
}

/** Thrown inside a task and converted to a `FileTaskResult` by `runFileTask`. */
export class FileTaskError<Failure extends { cause: string }> extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, options?: ErrorOptions) {
    super(`File task failed: ${JSON.stringify(failure)}`, options);
    this.failure = failure;
  }
}

class CancellationError extends Error {}

export type FileTaskResult<Value, Failure> =
  | { status: "success"; value: Value }
  | { status: "cancelled" }
  | { status: "failed"; failure: Failure };

/** Rethrows any error that is neither a cancellation nor a `FileTaskError`: that is a bug. */
export async function runFileTask<Value, Failure>(
  task: () => Promise<Value>,
): Promise<FileTaskResult<Value, Failure>> {
  try {
    return { status: "success", value: await task() };
  } catch (error) {
    if (error instanceof CancellationError) return { status: "cancelled" };
    if (error instanceof FileTaskError) return { status: "failed", failure: error.failure };
    throw error;
  }
}

/** Runs an I/O operation and reports any error from it as `cause`. */
export async function withFailureCause<T>(
  cause: "readFailed" | "writeFailed" | "shareUnavailable" | "captureFailed",
  operation: () => T | PromiseLike<T>,
): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    throw new FileTaskError({ cause }, { cause: error });
  }
}

/** Reports progress, yields to the event loop, then ends the task if it was cancelled. */
export async function reportProgress(
  { onProgress, signal }: FileTaskOptions,
  progress: Progress,
): Promise<void> {
  onProgress?.(progress);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) throw new CancellationError();
}

/** A timer can take a whole frame to fire, so yielding after each run would dominate the time. */
const RUNS_PER_PROGRESS_REPORT = 10;

export async function forEachRun<T>(
  runs: T[],
  options: FileTaskOptions,
  processRun: (run: T) => Promise<void>,
): Promise<void> {
  const totalCount = runs.length;
  for (const [index, run] of runs.entries()) {
    if (index % RUNS_PER_PROGRESS_REPORT === 0) {
      await reportProgress(options, { completedCount: index, totalCount });
    }
    await processRun(run);
  }
  await reportProgress(options, { completedCount: totalCount, totalCount });
}
