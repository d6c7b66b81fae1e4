import { type Racket, SPORTS, STRING_TYPES, UNITS } from '@/domain/schemas';
import { capitalizeText } from '@/domain/text';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const SPORT_OPTIONS = SPORTS.map((value) => ({ value, label: capitalizeText(value) }));
export const STRING_TYPE_OPTIONS = STRING_TYPES.map((value) => ({ value, label: value }));
export const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: value }));

export function createRacketOptions(rackets: readonly Racket[]): Option<string>[] {
  return rackets.map(({ id, name, isRetired }) => ({
    value: id,
    label: isRetired ? `${name} (retired)` : name,
  }));
}
