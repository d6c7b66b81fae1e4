import { groupByRacket, type Logbook } from './logbook';
import type { MatchRecord, Restring } from './schemas';
import { buildStringLives, type StringLife } from './stringLives';

export interface RacketHistory {
  /** In timeline order. */
  records: MatchRecord[];
  restrings: Restring[];
  /** Oldest first. The last one is the current life. */
  lives: StringLife[];
}

const EMPTY_HISTORY: RacketHistory = { records: [], restrings: [], lives: [] };

const cache = new WeakMap<
  MatchRecord[],
  { restrings: Restring[]; histories: Map<string, RacketHistory> }
>();

function buildHistories(logbook: Logbook): Map<string, RacketHistory> {
  const recordsByRacket = groupByRacket(logbook.records);
  const histories = new Map<string, RacketHistory>();
  for (const [racketId, restrings] of groupByRacket(logbook.restrings)) {
    const records = recordsByRacket.get(racketId) ?? [];
    histories.set(racketId, { records, restrings, lives: buildStringLives(records, restrings) });
  }
  return histories;
}

/** Returns the same object until `logbook.records` or `logbook.restrings` changes. */
export function getRacketHistory(logbook: Logbook, racketId: string | undefined): RacketHistory {
  if (racketId === undefined) return EMPTY_HISTORY;
  let cached = cache.get(logbook.records);
  if (cached?.restrings !== logbook.restrings) {
    cached = { restrings: logbook.restrings, histories: buildHistories(logbook) };
    cache.set(logbook.records, cached);
  }
  return cached.histories.get(racketId) ?? EMPTY_HISTORY;
}
