import type { Columns, Field } from './columns';
import { CsvError } from './CsvError';

export interface LogKind {
  name: 'matches' | 'stringings';
  dateField: Field;
  tensionField: Field;
}

/** Throws a `CsvError` when `columns` lacks a column that the detected kind requires. */
export function detectLogKind(columns: Columns): LogKind {
  const isMatchLog = columns.sets !== undefined || columns.perceivedTension !== undefined;
  const kind: LogKind = {
    name: isMatchLog ? 'matches' : 'stringings',
    dateField: isMatchLog ? 'matchDate' : 'stringingDate',
    tensionField: columns.perceivedTension ? 'perceivedTension' : 'tension',
  };
  const requiredColumns = {
    Date: columns[kind.dateField],
    Tension: columns[kind.tensionField],
    ...(isMatchLog && { Sets: columns.sets, Feel: columns.feel }),
  };
  for (const [header, column] of Object.entries(requiredColumns)) {
    if (column) continue;
    throw new CsvError(
      `This looks like a list of ${kind.name}, but it has no ${header} column. Add one and try again.`,
    );
  }
  return kind;
}
