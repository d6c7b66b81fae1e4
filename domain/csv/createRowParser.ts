import { PERCEIVED_TENSION_RANGE_LBS, STRUNG_TENSION_RANGE_LBS } from '../limits';
import { createDateReader } from './createDateReader';
import { createRacketReader } from './createRacketReader';
import type { LogKind } from './detectLogKind';
import { readStringType } from './keywords';
import { readMatchDetails, readStringingDetails } from './readDetails';
import { convertTension, readTension } from './readTension';
import type { RowReader } from './RowReader';
import type { CsvOptions, ImportedRecord, ImportedRestring, MissingOption } from './types';

export const OPTION_NAMES: MissingOption[] = [
  'sport',
  'unit',
  'dateOrder',
  'stringType',
  'racketName',
];

type ParsedRow =
  { record: ImportedRecord } | { restring: ImportedRestring } | { missingOptions: MissingOption[] };

/** The returned function parses one of `rows`, and throws a `CsvError` to reject it. */
export function createRowParser(rows: RowReader[], kind: LogKind, options: CsvOptions) {
  const readDate = createDateReader(rows, kind.dateField, options);
  const readRacket = createRacketReader(rows, options);

  return function parseRow(row: RowReader): ParsedRow {
    // Every cell is read first, so that a row with an unreadable cell requests no option.
    const date = readDate(row);
    const tension = readTension(row, kind.tensionField, options.unit);
    const { racketName, sport } = readRacket(row);
    const stringType = readStringType(row) ?? options.stringType;
    const details = kind.name === 'matches' ? readMatchDetails(row) : readStringingDetails(row);

    if (!sport || !tension || !date || !stringType || !racketName) {
      const valuesByOption = { sport, unit: tension, dateOrder: date, stringType, racketName };
      return { missingOptions: OPTION_NAMES.filter((name) => !valuesByOption[name]) };
    }

    if ('sets' in details) {
      if (tension.crosses)
        throw row.createError(tension.crosses.field, 'cannot be used. A match has one tension');
      const { tensionLbs } = convertTension(row, tension, sport, PERCEIVED_TENSION_RANGE_LBS);
      return {
        record: {
          racketName,
          sport,
          date,
          stringType,
          perceivedTensionLbs: tensionLbs,
          ...details,
        },
      };
    }
    const strungTension = convertTension(row, tension, sport, STRUNG_TENSION_RANGE_LBS);
    return { restring: { racketName, sport, date, stringType, ...strungTension, ...details } };
  };
}
