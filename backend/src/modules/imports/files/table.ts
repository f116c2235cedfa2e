/** Reads a table as people save it: any usual separator, a title above the header, empty rows. */
import { pipeline, Readable } from 'node:stream';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { MAX_STREAMED_MB, readText } from './text';

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 50;
const MAX_ROW_MB = 20;
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: MAX_ROW_MB * 1e6,
};

export interface Row {
  where: string;
  /** The trimmed text in that column, or nothing when there is no such column. */
  cell: (column: string | undefined) => string;
}

interface Header {
  options: Options;
  rowNumber: number;
  names: string[];
}

/** Column names agree whatever their case, spaces and punctuation. */
export function columnKey(name: string): string {
  return name.toLowerCase().replace(/[\s_.:*-]/g, '');
}

export async function* readTable(file: string, columns: readonly string[]): AsyncGenerator<Row> {
  const header = await findHeader(file, columns);
  const keys = header.names.map(columnKey);
  const width = keys.findLastIndex(Boolean) + 1;
  const positions = new Map(columns.map(column => [column, keys.indexOf(columnKey(column))]));
  const positionOf = (column: string): number =>
    positions.get(column) ?? keys.indexOf(columnKey(column));

  let endsWithLineBreak = false;
  const text = Readable.from(readText(file, MAX_STREAMED_MB));
  // A failure of either stream reaches the loop below.
  const rows: AsyncIterable<string[]> = pipeline(text, parse(header.options), () => {});
  text.on('data', (piece: string) => {
    if (piece) endsWithLineBreak = /[\r\n][ \t]*$/.test(piece.slice(-80));
  });

  let rowNumber = 0;
  let lastRowIsShort = false;
  try {
    for await (const cells of rows) {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber || cells.every(cell => !cell.trim())) continue;
      if (cells.every((cell, position) => cell === header.names[position])) continue;
      const where = `${file}, row ${rowNumber}`;
      if (cells.slice(keys.length).some(cell => cell.trim())) {
        throw new Error(
          `${where} has ${cells.length} cells under ${keys.length} columns. Put quotes around a cell that holds the separator.`,
        );
      }
      lastRowIsShort = cells.length < width;
      yield { where, cell: column => (column && cells[positionOf(column)]?.trim()) ?? '' };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(
      error.code === 'CSV_QUOTE_NOT_CLOSED'
        ? `${file} is cut off, or a quote is never closed, in row ${Number(error.records) + 1}.`
        : `${file} is not a valid table: ${error.message}`,
    );
  }
  if (lastRowIsShort && !endsWithLineBreak) {
    throw new Error(`${file} is cut off in row ${rowNumber}. Get the whole file again.`);
  }
}

/** The header is the row that names most of the columns, under the separator that shows it. */
async function findHeader(file: string, columns: readonly string[]): Promise<Header> {
  let start = '';
  for await (start of readText(file, MAX_STREAMED_MB)) break;
  if (!start.trim()) throw new Error(`${file} is empty.`);

  let missing = columns;
  for (const delimiter of SEPARATORS) {
    // Trimming lets a quote open after a space, but it would swallow empty cells between tabs.
    const options = { ...CSV_OPTIONS, delimiter, ltrim: delimiter !== '\t' };
    const rows = parseText(start, {
      ...options,
      to: ROWS_SEARCHED_FOR_HEADER,
      skip_records_with_error: true,
    });
    for (const [index, names] of rows.entries()) {
      const keys = names.map(columnKey);
      const count = (column: string): number =>
        keys.filter(key => key === columnKey(column)).length;
      const absent = columns.filter(column => count(column) === 0);
      if (absent.length < missing.length) missing = absent;
      if (absent.length > 0) continue;
      const repeated = columns.find(column => count(column) > 1);
      if (repeated) throw new Error(`${file} has two columns named "${repeated}". Rename one.`);
      return { options, rowNumber: index + 1, names };
    }
  }
  throw missingColumns(file, missing);
}

export function missingColumns(file: string, columns: readonly string[]): Error {
  return new Error(`${file} has no column ${columns.map(name => `"${name}"`).join(', ')}.`);
}
