import type { NumberRange } from '../limits';
import { parseDecimal } from '../numbers';
import type { Sport, Unit } from '../schemas';
import { combineTensions } from '../stringSetup';
import { convertToLbs, fitTensionToRange, formatTensionRange, splitUnitSuffix } from '../units';
import type { Field } from './columns';
import type { RowReader } from './RowReader';

const MAINS_CROSSES_SEPARATOR = /[/x×]/i;

/** One number as the file writes it. */
interface TensionValue {
  field: Field;
  amount: number;
  unit: Unit;
}

export interface Tension {
  mains: TensionValue;
  crosses?: TensionValue;
}

function readUnitColumn(row: RowReader): Unit | undefined {
  const value = row.getValue('unit');
  if (value === undefined) return undefined;
  const { valueText, unit } = splitUnitSuffix(value);
  if (valueText !== '') throw row.createError('unit', 'is not lbs or kg');
  return unit;
}

function parseAmounts(row: RowReader, field: Field, value: string) {
  return value.split(MAINS_CROSSES_SEPARATOR).map((part) => {
    const { valueText, unit } = splitUnitSuffix(part);
    const amount = parseDecimal(valueText);
    if (Number.isNaN(amount)) throw row.createError(field, 'is not a number');
    return { field, amount, unit };
  });
}

/** Returns undefined when neither the file nor `defaultUnit` gives the unit. */
export function readTension(row: RowReader, field: Field, defaultUnit?: Unit): Tension | undefined {
  const crossValue = row.getValue('crossTension');
  const [mains, crosses, surplus] = [
    ...parseAmounts(row, field, row.requireValue(field)),
    ...(crossValue ? parseAmounts(row, 'crossTension', crossValue) : []),
  ];
  if (!mains || surplus) throw row.createError(field, 'gives this row more than two tensions');

  // A unit beside one of the two numbers, as in "24/23 kg", applies to both.
  const rowUnit = mains.unit ?? crosses?.unit ?? readUnitColumn(row);
  const mainsUnit = rowUnit ?? row.columns[field]?.unit;
  const crossesUnit = crosses?.unit ?? rowUnit ?? row.columns.crossTension?.unit;
  const unit = mainsUnit ?? crossesUnit ?? defaultUnit;
  if (!unit) return undefined;
  return {
    mains: { ...mains, unit },
    crosses: crosses && { ...crosses, unit: crossesUnit ?? unit },
  };
}

/** Converts `tension` to lbs. Throws a `CsvError` when it is outside the range of `sport`. */
export function convertTension(
  row: RowReader,
  { mains, crosses }: Tension,
  sport: Sport,
  rangesLbs: Record<Sport, NumberRange>,
) {
  function convertValue({ field, amount, unit }: TensionValue): number {
    const tensionLbs = fitTensionToRange(convertToLbs(amount, unit), rangesLbs[sport], unit);
    if (tensionLbs !== null) return tensionLbs;
    const range = formatTensionRange(rangesLbs[sport], unit);
    throw row.createError(field, `is outside the ${sport} range of ${range}`);
  }
  return combineTensions(convertValue(mains), crosses && convertValue(crosses));
}
