import { createRowParser, OPTION_NAMES } from './createRowParser';
import { CsvError } from './CsvError';
import { detectLogKind } from './detectLogKind';
import { readTable, type Table } from './readTable';
import { RowReader } from './RowReader';
import type { CsvOptions, MissingOption, ParsedLog } from './types';

function createEmptyLog(): ParsedLog {
  return { records: [], restrings: [], rowErrors: [], missingOptions: [] };
}

function parseTable(table: Table, options: CsvOptions): ParsedLog {
  const rows = table.rows.map((row) => new RowReader(row, table.columns));
  const parseRow = createRowParser(rows, detectLogKind(table.columns), options);
  const log = createEmptyLog();
  const missingOptions = new Set<MissingOption>();

  for (const row of rows) {
    try {
      row.validateCellCount(table.columnCount);
      const result = parseRow(row);
      if ('record' in result) log.records.push(result.record);
      else if ('restring' in result) log.restrings.push(result.restring);
      else result.missingOptions.forEach((name) => missingOptions.add(name));
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      log.rowErrors.push({ lineNumber: row.lineNumber, message: error.message });
    }
  }
  return { ...log, missingOptions: OPTION_NAMES.filter((name) => missingOptions.has(name)) };
}

/** Parses a match log or a stringing log, as docs/csv.md describes. Invalid `text` never throws. */
export function parseLogCsv(text: string, options: CsvOptions): ParsedLog {
  try {
    return parseTable(readTable(text), options);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { ...createEmptyLog(), fileError: error.message };
  }
}
