/** Returns one message for each value that is in only one of the two lists. */
export function compareValues(
  subject: string,
  actual: string[],
  expected: readonly string[],
): string[] {
  const unexpectedValues = [...new Set(actual)].filter((value) => !expected.includes(value));
  const missingValues = expected.filter((value) => !actual.includes(value));
  return [
    ...unexpectedValues.map((value) => `${subject}: unexpected ${value}`),
    ...missingValues.map((value) => `${subject}: missing ${value}`),
  ];
}
