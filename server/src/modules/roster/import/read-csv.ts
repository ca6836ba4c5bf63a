import { CsvError, parse } from 'csv-parse/sync';
import { isEqual, snakeCase } from 'es-toolkit';
import type { z } from 'zod';

import { OperatorError } from '../../../operator-error.ts';

const DELIMITERS = [',', ';', '\t', '|'];
/** Title rows may precede the header. */
const MAX_HEADER_ROW = 20;
/** What decoding leaves of text in a legacy encoding. */
const UNDECODED_PATTERN = /[\uFFFD\0]/;
/** A column formatted as a number saves unit 1069 as `1069.00`. */
const INTEGER_WITH_DECIMALS_PATTERN = /^(\d+)\.0+$/;

interface CsvLine {
  readonly lineNumber: number;
  readonly cells: readonly string[];
}

export interface CsvRecord<Row> {
  readonly lineNumber: number;
  readonly row: Row;
}

export function createCellError(
  lineNumber: number,
  field: string,
  problem: string
): OperatorError {
  return new OperatorError(
    `Line ${lineNumber}, column ${snakeCase(field)}: ${problem}`
  );
}

/** `lines` holds those that precede the first syntax error, if there is one. */
function parseLines(
  bytes: Buffer,
  delimiter: string,
  maxRowCount?: number
): { readonly lines: CsvLine[]; readonly error?: CsvError } {
  const lines: CsvLine[] = [];
  try {
    parse(bytes, {
      delimiter,
      to: maxRowCount,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      skip_records_with_empty_values: true,
      on_record: (cells, context) => {
        lines.push({
          lineNumber: context.lines,
          cells: cells.map((cell) => cell.trim()),
        });
        return cells;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { lines, error };
  }
  return { lines };
}

function getColumnNames(header: CsvLine): string[] {
  return header.cells.map((cell) => snakeCase(cell));
}

/** The header is the first row that names every one of `requiredColumns`. */
function findHeader(
  bytes: Buffer,
  requiredColumns: readonly string[]
): CsvLine & { readonly delimiter: string } {
  for (const delimiter of DELIMITERS) {
    // With another delimiter than the file's, a quoted cell is a syntax error.
    const { lines } = parseLines(bytes, delimiter, MAX_HEADER_ROW);
    const header = lines.find((line) =>
      requiredColumns.every((name) => getColumnNames(line).includes(name))
    );
    if (header) return { ...header, delimiter };
  }
  throw new OperatorError(
    `Expected a header row with the columns ${requiredColumns.join(', ')}, in a file saved as "CSV UTF-8"`
  );
}

function parseRow<Schema extends z.ZodObject>(
  { lineNumber, cells }: CsvLine,
  columnNames: readonly string[],
  schema: Schema
): z.output<Schema> {
  if (cells.slice(columnNames.length).some(Boolean)) {
    throw new OperatorError(
      `Line ${lineNumber}: ${cells.length} cells under ${columnNames.length} columns. Quote a cell that contains the delimiter`
    );
  }
  const input: Record<string, string> = {};
  for (const field of Object.keys(schema.shape)) {
    const cell = cells[columnNames.indexOf(snakeCase(field))];
    if (!cell) continue;
    if (UNDECODED_PATTERN.test(cell)) {
      throw createCellError(lineNumber, field, 'Save the file as "CSV UTF-8"');
    }
    input[field] = cell.replace(INTEGER_WITH_DECIMALS_PATTERN, '$1');
  }
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = String(issue?.path[0]);
  const cell = input[field];
  throw createCellError(
    lineNumber,
    field,
    cell ? `"${cell}": ${issue?.message}` : 'A value is required'
  );
}

/**
 * Reads the columns that `schema` names, in snake case, and ignores the rest.
 * An empty cell is absent from its row.
 *
 * @throws OperatorError that names the line and column of the first bad cell.
 */
export function readCsv<Schema extends z.ZodObject>(
  bytes: Buffer,
  schema: Schema
): CsvRecord<z.output<Schema>>[] {
  const requiredColumns = Object.entries(schema.shape)
    .filter(([, field]) => !field.safeParse(undefined).success)
    .map(([name]) => snakeCase(name));
  const header = findHeader(bytes, requiredColumns);
  const columnNames = getColumnNames(header);
  const repeatedField = Object.keys(schema.shape).find(
    (field) =>
      columnNames.filter((name) => name === snakeCase(field)).length > 1
  );
  if (repeatedField) {
    throw createCellError(header.lineNumber, repeatedField, 'It appears twice');
  }

  const { lines, error } = parseLines(bytes, header.delimiter);
  if (error) {
    const lastLineNumber = lines.at(-1)?.lineNumber;
    throw new OperatorError(`After line ${lastLineNumber}: ${error.message}`);
  }
  return lines
    .filter((line) => line.lineNumber > header.lineNumber)
    .filter((line) => !isEqual(line.cells, header.cells))
    .map((line) => ({
      lineNumber: line.lineNumber,
      row: parseRow(line, columnNames, schema),
    }));
}
