import { racketSchema, type Sport } from '../schemas';
import { normalizeName } from '../text';
import { parseSport, readSport } from './keywords';
import type { RowReader } from './RowReader';
import type { CsvOptions } from './types';

/** Maps each normalized name to the first sport that occurs with it. */
function indexSports(rackets: readonly { name: string; sport?: Sport }[]) {
  const sportsByKey = new Map<string, Sport>();
  for (const { name, sport } of rackets) {
    if (!sport) continue;
    const key = normalizeName(name);
    if (!sportsByKey.has(key)) sportsByKey.set(key, sport);
  }
  return sportsByKey;
}

/** The returned function leaves `racketName` or `sport` undefined when it needs that option. */
export function createRacketReader(rows: RowReader[], options: CsvOptions) {
  const racketSports = indexSports([
    ...(options.knownRackets ?? []),
    ...rows.map((row) => ({
      name: row.getText('racketName').trim() || (options.racketName ?? ''),
      sport: parseSport(row.getText('sport')),
    })),
  ]);
  const firstSpellings = new Map<string, string>();

  return function readRacket(row: RowReader): { racketName?: string; sport?: Sport } {
    const statedName = row.getText('racketName');
    const name = statedName.trim() ? statedName : options.racketName?.trim();
    if (!name) return { sport: readSport(row) ?? options.sport };
    row.validateValue('racketName', racketSchema.shape.name, name);

    const key = normalizeName(name);
    const racketSport = racketSports.get(key);
    if ((readSport(row) ?? racketSport) !== racketSport) {
      throw row.createError('sport', `does not fit, because ${name} is a ${racketSport} racket`);
    }

    if (!firstSpellings.has(key)) firstSpellings.set(key, name);
    return {
      racketName: row.isVerbatim ? name : firstSpellings.get(key),
      sport: racketSport ?? options.sport,
    };
  };
}
