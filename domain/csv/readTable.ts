import { parse } from 'papaparse';

import { formatInteger } from '../text';
import { type Columns, isHeaderRow, mapColumns } from './columns';
import { CsvError } from './CsvError';
import { EXPORT_HEADER_LINE } from './exportFormat';

const MAX_ROW_COUNT = 50_000;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 20_000;
/** A row of only spaces and dashes counts as empty. */
const CELL_CONTENT = /[^\s-]/;

export interface Row {
  lineNumber: number;
  cells: string[];
  /** True for a row as the app exported it, where surrounding whitespace is part of the text. */
  isVerbatim: boolean;
}

export interface Table {
  columns: Columns;
  /** The width of the header row, unknown columns included. */
  columnCount: number;
  /** The non-empty rows below the header. */
  rows: Row[];
}

/**
 * The delimiter is the one that yields a header row, because title rows and decimal commas mislead
 * papaparse's own guess. Excel's `sep=` line is then one more title row.
 */
function findHeader(text: string) {
  const textStart = text.slice(0, HEADER_SEARCH_LENGTH);
  // Splitting at LF handles CRLF too, also in a file that mixes both: the CR is trailing whitespace.
  const newline = /^[^\n\r]*\r(?!\r?\n)/.test(textStart) ? '\r' : '\n';
  for (const delimiter of DELIMITERS) {
    const dialect = { delimiter, newline } as const;
    const { data } = parse<string[]>(textStart, { ...dialect, preview: HEADER_SEARCH_ROW_COUNT });
    const headers = data.find(isHeaderRow);
    if (headers) return { dialect, headers, headerIndex: data.indexOf(headers) };
  }
  throw new CsvError(
    'No Date and Tension columns were found. Put those names in a row above your entries.',
  );
}

/** Throws a `CsvError` when `fileText` is not a readable table. */
export function readTable(fileText: string): Table {
  const text = fileText.replace(/^\uFEFF+/, '').trimEnd();
  if (text === '') throw new CsvError('This file is empty.');
  if (text.includes('\0')) {
    throw new CsvError('This file is not UTF-8 text. In your spreadsheet, save it as CSV UTF-8.');
  }

  const { dialect, headers, headerIndex } = findHeader(text);
  const isExport = text.startsWith(EXPORT_HEADER_LINE);
  const rows: Row[] = [];
  let rowIndex = 0;
  let rowOffset = 0;
  let lineNumber = 1;

  parse<string[]>(text, {
    ...dialect,
    // Fast mode would split an oversized file into lines before the row limit could stop it.
    fastMode: false,
    step: ({ data: cells, errors, meta }) => {
      if (errors.length > 0) {
        throw new CsvError(
          `Line ${lineNumber} has a quotation mark (") that is out of place or never closed. Fix it and try again.`,
        );
      }
      const rowText = text.slice(rowOffset, meta.cursor);
      if (rowIndex > headerIndex && CELL_CONTENT.test(cells.join(''))) {
        rows.push({ lineNumber, cells, isVerbatim: isExport && rowText.startsWith('"') });
      }
      if (rows.length > MAX_ROW_COUNT) {
        throw new CsvError(
          `This file has more than ${formatInteger(MAX_ROW_COUNT)} rows. Split it into smaller files.`,
        );
      }
      rowIndex += 1;
      rowOffset = meta.cursor;
      lineNumber += rowText.match(/\r\n?|\n/g)?.length ?? 0;
    },
  });

  if (rows.length === 0) throw new CsvError('This file has column names but no rows below them.');
  return { columns: mapColumns(headers, rows), columnCount: headers.length, rows };
}
