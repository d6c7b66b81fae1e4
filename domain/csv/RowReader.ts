import type * as z from 'zod/mini';

import type { Columns, Field } from './columns';
import { CsvError } from './CsvError';
import { unescapeFormula } from './exportFormat';
import type { Row } from './readTable';

/** Bounds the input of the value parsers, some of whose patterns take quadratic time. */
const MAX_VALUE_LENGTH = 100;
const MAX_EXCERPT_LENGTH = 40;
const PLACEHOLDER = /^(?:[-–—?]*|#?n\/a)$/i;

/** The name of each field in messages to the player. */
const FIELD_LABELS: Record<Field, string> = {
  racketName: 'racket name',
  sport: 'sport',
  stringType: 'string type',
  unit: 'unit',
  matchDate: 'date',
  sets: 'number of sets',
  perceivedTension: 'tension',
  feel: 'feel',
  note: 'note',
  stringingDate: 'date',
  tension: 'tension',
  crossTension: 'cross tension',
  stringName: 'string',
  crossStringName: 'cross string',
  gauge: 'gauge',
  crossGauge: 'cross gauge',
  cost: 'cost',
  stringer: 'stringer',
};

/** Gives access to the cells of one row by field. */
export class RowReader {
  readonly columns: Columns;
  readonly lineNumber: number;
  readonly isVerbatim: boolean;
  private readonly cells: string[];

  constructor(row: Row, columns: Columns) {
    this.columns = columns;
    this.lineNumber = row.lineNumber;
    this.isVerbatim = row.isVerbatim;
    this.cells = row.cells;
  }

  /** An unquoted delimiter, as in 26,5, shifts the later cells into the wrong columns. */
  validateCellCount(columnCount: number): void {
    if (this.cells.slice(columnCount).join('').trim() === '') return;
    throw new CsvError(
      'There are more values than columns. Put quotation marks around a value such as "26,5".',
    );
  }

  /** Returns free text, in which a placeholder such as "-" is content. */
  getText(field: Field): string {
    const column = this.columns[field];
    const cell = column && this.cells[column.index];
    if (!cell) return '';
    return unescapeFormula(this.isVerbatim ? cell : cell.trim());
  }

  /** Returns undefined when the column is absent, or the cell is blank or a placeholder. */
  getValue(field: Field): string | undefined {
    const value = this.getText(field).trim();
    if (value.length > MAX_VALUE_LENGTH) throw this.createError(field, 'is too long');
    return PLACEHOLDER.test(value) ? undefined : value;
  }

  requireValue(field: Field): string {
    const value = this.getValue(field);
    if (value !== undefined) return value;
    const placeholder = this.getText(field).trim();
    const detail = placeholder ? `, only "${placeholder}"` : '';
    throw new CsvError(`There is no ${FIELD_LABELS[field]}${detail}.`);
  }

  /** Returns `value`, or throws a `CsvError` with the message of `schema`. */
  validateValue<Value>(field: Field, schema: z.ZodMiniType, value: Value): Value {
    const issue = schema.safeParse(value).error?.issues[0];
    if (issue) throw this.createError(field, `cannot be used. ${issue.message}`);
    return value;
  }

  /** Creates an error that reads, for example: The date "2099-01-01" is in the future. */
  createError(field: Field, cause: string): CsvError {
    const text = this.getText(field).trim();
    const excerpt =
      text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
    const quotation = excerpt && ` "${excerpt}"`;
    return new CsvError(`The ${FIELD_LABELS[field]}${quotation} ${cause}.`);
  }
}
