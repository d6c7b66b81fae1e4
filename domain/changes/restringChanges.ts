import { removeById, updateById } from '../arrays';
import { filterByRacket, type Logbook } from '../logbook';
import type { MatchRecord, Racket, Restring, StringType } from '../schemas';
import { buildStringLives, findLatestEntry } from '../stringLives';
import { getMainsTension } from '../stringSetup';
import { computeDefaultMinTension } from '../tensionModel';

export type RestringInput = Omit<Restring, 'id' | 'racketId' | 'createdAt'>;

function mapRecordsToStrungType(
  records: MatchRecord[],
  restrings: Restring[],
): Map<MatchRecord, StringType> {
  const strungTypes = new Map<MatchRecord, StringType>();
  for (const { restring, entries } of buildStringLives(records, restrings)) {
    for (const record of entries) strungTypes.set(record, restring.stringType);
  }
  return strungTypes;
}

/**
 * Gives `racket` the default minimum of its latest stringing, and also that stringing's type when
 * the stringing or its type changed.
 */
export function followLatestStringing(
  racket: Racket,
  previousRestrings: readonly Restring[],
  nextRestrings: readonly Restring[],
): Racket {
  const previous = findLatestEntry(previousRestrings);
  const latest = findLatestEntry(nextRestrings);
  if (!latest) return racket;

  const isSameStringing = latest.id === previous?.id && latest.stringType === previous.stringType;
  return {
    ...racket,
    stringType: isSameStringing ? racket.stringType : latest.stringType,
    minTensionLbs: racket.isMinTensionCustom
      ? racket.minTensionLbs
      : computeDefaultMinTension(latest.tensionLbs, latest.stringType),
  };
}

/** Replaces `logbook.restrings`, of which only those of `racketId` differ, with the consequences. */
function applyRestrings(logbook: Logbook, racketId: string, restrings: Restring[]): Logbook {
  const previousRestrings = filterByRacket(logbook.restrings, racketId);
  const nextRestrings = filterByRacket(restrings, racketId);
  const racketRecords = filterByRacket(logbook.records, racketId);
  const previousTypes = mapRecordsToStrungType(racketRecords, previousRestrings);
  const nextTypes = mapRecordsToStrungType(racketRecords, nextRestrings);

  return {
    ...logbook,
    restrings,
    rackets: logbook.rackets.map((racket) =>
      racket.id === racketId
        ? followLatestStringing(racket, previousRestrings, nextRestrings)
        : racket,
    ),
    records: logbook.records.map((record) => {
      const stringType = nextTypes.get(record) ?? record.stringType;
      const followsStrungType =
        stringType !== record.stringType && previousTypes.get(record) === record.stringType;
      return followsStrungType ? { ...record, stringType } : record;
    }),
  };
}

export function addRestring(logbook: Logbook, restring: Restring): Logbook {
  return applyRestrings(logbook, restring.racketId, [...logbook.restrings, restring]);
}

/** Correcting the tension of a racket's only stringing also corrects its default tension. */
export function updateRestring(
  logbook: Logbook,
  restring: Restring,
  changes: Partial<RestringInput>,
): Logbook {
  const next = applyRestrings(
    logbook,
    restring.racketId,
    updateById(logbook.restrings, restring.id, changes),
  );
  const defaultTensionLbs = getMainsTension({ ...restring, ...changes });
  if (!isOnlyStringing(logbook, restring) || defaultTensionLbs === getMainsTension(restring))
    return next;
  return { ...next, rackets: updateById(next.rackets, restring.racketId, { defaultTensionLbs }) };
}

/** A racket's only stringing is not deleted. */
export function deleteRestring(logbook: Logbook, restring: Restring): Logbook {
  if (isOnlyStringing(logbook, restring)) return logbook;
  return applyRestrings(logbook, restring.racketId, removeById(logbook.restrings, restring.id));
}

function isOnlyStringing(logbook: Logbook, { racketId }: Restring): boolean {
  return filterByRacket(logbook.restrings, racketId).length === 1;
}
