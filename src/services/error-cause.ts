/** Returns the innermost message of `error`. Drizzle's own message repeats the SQL and its values. */
export function getErrorCause(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? getErrorCause(error.cause) : error.message;
}
