import { racketSchema, type Sport } from '../schemas';
import { normalizeName } from '../text';
import { parseSport, readSport } from './keywords';
import type { RowReader } from './RowReader';
import type { CsvOptions } from './types';

/** Maps normalized names to sports. A name that occurs with both sports maps to undefined. */
function indexSports(rackets: readonly { name: string; sport?: Sport }[]) {
  const sportsByKey = new Map<string, Sport | undefined>();
  for (const { name, sport } of rackets) {
    if (!sport) continue;
    const key = normalizeName(name);
    const isConflict = sportsByKey.has(key) && sportsByKey.get(key) !== sport;
    sportsByKey.set(key, isConflict ? undefined : sport);
  }
  return sportsByKey;
}

/** The returned function leaves `racketName` or `sport` undefined when it needs that option. */
export function createRacketReader(rows: RowReader[], options: CsvOptions) {
  const storedSports = indexSports(options.knownRackets ?? []);
  const statedSports = indexSports(
    rows.map((row) => ({
      name: row.getText('racketName'),
      sport: parseSport(row.getText('sport')),
    })),
  );
  const firstSpellings = new Map<string, string>();

  return function readRacket(row: RowReader): { racketName?: string; sport?: Sport } {
    const statedName = row.getText('racketName');
    const name = statedName.trim() ? statedName : options.racketName?.trim();
    if (!name) return { sport: readSport(row) ?? options.sport };
    row.validateValue('racketName', racketSchema.shape.name, name);

    const key = normalizeName(name);
    if (!firstSpellings.has(key)) firstSpellings.set(key, name);
    return {
      racketName: row.isVerbatim ? name : firstSpellings.get(key),
      sport: readSport(row) ?? statedSports.get(key) ?? storedSports.get(key) ?? options.sport,
    };
  };
}
