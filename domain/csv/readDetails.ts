import { parseCost } from '../money';
import { parseDecimal } from '../numbers';
import { matchRecordSchema, restringSchema } from '../schemas';
import { readFeel } from './keywords';
import type { RowReader } from './RowReader';

type StringingTextField = 'stringName' | 'crossStringName' | 'gauge' | 'crossGauge' | 'stringer';

/** Reads the fields that only a match has. None of them depends on an option. */
export function readMatchDetails(row: RowReader) {
  const { shape } = matchRecordSchema;
  return {
    sets: row.validateValue('sets', shape.sets, parseDecimal(row.requireValue('sets'))),
    feel: readFeel(row),
    note: row.validateValue('note', shape.note, row.getText('note')),
  };
}

function readCost(row: RowReader): number | undefined {
  const value = row.getValue('cost');
  if (value === undefined) return undefined;
  const result = parseCost(value);
  if ('error' in result) throw row.createError('cost', `cannot be used. ${result.error}`);
  return row.validateValue('cost', restringSchema.shape.cost, result.cost);
}

function readStringingText(row: RowReader, field: StringingTextField): string | undefined {
  const value = row.getValue(field);
  return value && row.validateValue(field, restringSchema.shape[field], value);
}

/** Reads the fields that only a stringing has. None of them depends on an option. */
export function readStringingDetails(row: RowReader) {
  return {
    stringName: readStringingText(row, 'stringName'),
    crossStringName: readStringingText(row, 'crossStringName'),
    gauge: readStringingText(row, 'gauge'),
    crossGauge: readStringingText(row, 'crossGauge'),
    cost: readCost(row),
    stringer: readStringingText(row, 'stringer'),
  };
}
