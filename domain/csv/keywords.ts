import { type Feel, FEELS, type Sport, SPORTS, STRING_TYPES, type StringType } from '../schemas';
import { normalizeName } from '../text';
import type { RowReader } from './RowReader';

/** The tension model has no type for gut or nylon, so they count as MULTI. */
const STRING_TYPE_PATTERNS: Record<StringType, RegExp> = {
  POLY: /^(?:(?:co|full)?poly(?:ester)?|mono(?:filament)?)$/,
  MULTI: /^(?:multi(?:filament|fibre|fiber)?|(?:syn|synthetic|nat|natural)?gut|synthetic|nylon)$/,
  HYBRID: /^hybrid$/,
};

function normalizeKeyword(text: string): string {
  return normalizeName(text).replace(/[ .-]/g, '');
}

export function parseSport(text: string): Sport | undefined {
  const keyword = normalizeKeyword(text);
  return SPORTS.find((sport) => sport === keyword);
}

/** Two different types, as in "Poly/Gut", are a hybrid. */
function parseStringType(text: string): StringType | undefined {
  const types = normalizeKeyword(text)
    .split(/[/+]/)
    .map((keyword) => STRING_TYPES.find((type) => STRING_TYPE_PATTERNS[type].test(keyword)));
  if (types.includes(undefined)) return undefined;
  return types.every((type) => type === types[0]) ? types[0] : 'HYBRID';
}

export function readSport(row: RowReader): Sport | undefined {
  const value = row.getValue('sport');
  if (value === undefined) return undefined;
  const sport = parseSport(value);
  if (!sport) throw row.createError('sport', 'is not tennis or badminton');
  return sport;
}

export function readStringType(row: RowReader): StringType | undefined {
  const value = row.getValue('stringType');
  if (value === undefined) return undefined;
  const stringType = parseStringType(value);
  if (!stringType) throw row.createError('stringType', 'is not poly, multi or hybrid');
  return stringType;
}

export function readFeel(row: RowReader): Feel {
  const keyword = normalizeKeyword(row.requireValue('feel'));
  const feel = FEELS.find((candidate) => candidate === keyword);
  if (!feel) throw row.createError('feel', 'is not crisp, normal, dull or dead');
  return feel;
}
