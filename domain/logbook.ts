import { concatArrays, groupBy } from './arrays';
import { recomputeRacket } from './recomputeRacket';
import type { MatchRecord, Racket, Restring, Settings, TapTest } from './schemas';

/** Everything that the player has stored. Treated as immutable. */
export interface Logbook {
  rackets: Racket[];
  /** After `recomputeLogbook`, each racket's records are in timeline order. */
  records: MatchRecord[];
  restrings: Restring[];
  tapTests: TapTest[];
  settings: Settings;
}

export const EMPTY_LOGBOOK: Logbook = {
  rackets: [],
  records: [],
  restrings: [],
  tapTests: [],
  settings: {
    unit: 'lbs',
    sortOrder: 'recentlyUsed',
    defaultRacketId: null,
    notificationsOn: true,
    lastAdShownAt: null,
  },
};

export function filterByRacket<Entry extends { racketId: string }>(
  entries: readonly Entry[],
  racketId: string,
): Entry[] {
  return entries.filter((entry) => entry.racketId === racketId);
}

export function groupByRacket<Entry extends { racketId: string }>(
  entries: readonly Entry[],
): Map<string, Entry[]> {
  return groupBy(entries, (entry) => entry.racketId);
}

/** Recomputes the derived fields of the rackets in `racketIds`, or of all when it is omitted. */
export function recomputeLogbook(
  logbook: Logbook,
  today: string,
  racketIds?: readonly string[],
): Logbook {
  const rackets = logbook.rackets.map((racket) => {
    const isDefault = racket.id === logbook.settings.defaultRacketId;
    return racket.isDefault === isDefault ? racket : { ...racket, isDefault };
  });
  if (racketIds?.length === 0) return { ...logbook, rackets };

  const recordsByRacket = groupByRacket(logbook.records);
  const restringsByRacket = groupByRacket(logbook.restrings);
  const results = rackets.map((racket) => {
    const records = recordsByRacket.get(racket.id) ?? [];
    if (racketIds && !racketIds.includes(racket.id)) return { racket, records };
    return recomputeRacket(racket, records, restringsByRacket.get(racket.id) ?? [], today);
  });

  return {
    ...logbook,
    rackets: results.map(({ racket }) => racket),
    records: concatArrays(results.map(({ records }) => records)),
  };
}

export function updateSettings(logbook: Logbook, changes: Partial<Settings>): Logbook {
  return { ...logbook, settings: { ...logbook.settings, ...changes } };
}

export function listPhotoUris({ rackets, records }: Logbook): string[] {
  return [...new Set([...rackets, ...records].flatMap(({ photoUris }) => photoUris))];
}
