import { useRef } from "react";

/** Returns `task` wrapped to ignore calls while an earlier one is pending, such as a double tap. */
export function useSingleFlight<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<unknown>,
): (...taskArguments: Arguments) => Promise<void> {
  const isPendingRef = useRef(false);
  return async (...taskArguments) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await task(...taskArguments);
    } finally {
      isPendingRef.current = false;
    }
  };
}
