import Papa from "papaparse";

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** "1,250" and "1.250" are 1250 where the mark groups thousands. */
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const TIME_COLUMN = "t_ms";

export interface CsvRow {
  timeMs: number;
  /** Returns undefined for an empty cell or a column that the file lacks. */
  getNumber(column: string): number | undefined;
}

function normalizeColumnName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replaceAll(/[\s-]+/g, "_");
}

function isEmptyRow(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === "");
}

function createRow(
  cells: readonly string[],
  header: readonly string[],
  delimiter: string,
  lineNumber: number,
): CsvRow {
  const createError = (cause: string): Error => new Error(`line ${lineNumber}: ${cause}`);
  const getText = (column: string): string => cells[header.indexOf(column)]?.trim() ?? "";

  function getNumber(column: string): number | undefined {
    const text = getText(column);
    if (text === "") return undefined;
    const normalized = delimiter === "," ? text : text.replace(",", ".");
    if (!DECIMAL_NUMBER.test(normalized)) throw createError(`${column} "${text}" is not a number`);
    return Number(normalized);
  }

  if (!isEmptyRow(cells.slice(header.length))) {
    throw createError(`expected ${header.length} cells, got ${cells.length}`);
  }
  if (GROUPED_NUMBER.test(getText(TIME_COLUMN))) {
    throw createError(
      `${TIME_COLUMN} "${getText(TIME_COLUMN)}" is ambiguous: write whole milliseconds`,
    );
  }
  const timeMs = getNumber(TIME_COLUMN);
  if (timeMs === undefined) throw createError(`${TIME_COLUMN} is empty`);
  return { timeMs, getNumber };
}

/** Parses a table of numbers that has a `t_ms` column. An error names the line and the cause. */
export function parseCsvTable(text: string, valueColumns: readonly string[]): CsvRow[] {
  // Decimal commas in the data rows would mislead the delimiter detection.
  const headerLine = /^.*[a-z].*$/im.exec(text)?.[0] ?? "";
  const { delimiter } = Papa.parse(headerLine).meta;
  const { data, errors } = Papa.parse<string[]>(text.replaceAll(/\r\n?/g, "\n"), { delimiter });
  if (errors.length > 0) throw new Error(`line ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);

  const [first, ...lines] = data
    .map((cells, index) => ({ cells, lineNumber: index + 1 }))
    .filter(({ cells }) => !isEmptyRow(cells));
  if (!first) throw new Error("the file is empty");
  const header = first.cells.map(normalizeColumnName);
  for (const column of [TIME_COLUMN, ...valueColumns]) {
    const count = header.filter((name) => name === column).length;
    if (count !== 1) {
      throw new Error(
        `line ${first.lineNumber}: expected one ${column} column in the header, got ${count}`,
      );
    }
  }
  return lines.map(({ cells, lineNumber }) => createRow(cells, header, delimiter, lineNumber));
}
