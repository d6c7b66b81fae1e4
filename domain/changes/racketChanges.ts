import { removeById, updateById } from '../arrays';
import { filterByRacket, type Logbook, updateSettings } from '../logbook';
import { isActiveRacket } from '../rackets';
import type { Racket, Restring } from '../schemas';
import { combineTensions } from '../stringSetup';
import { updateRestring } from './restringChanges';

export type RacketInput = Pick<
  Racket,
  | 'name'
  | 'manufacturer'
  | 'sport'
  | 'defaultTensionLbs'
  | 'stringType'
  | 'photoUris'
  | 'restringAfterMatches'
  | 'minTensionLbs'
  | 'isMinTensionCustom'
>;

/** The racket takes its id and `createdAt` from `firstStringing`. */
export function addRacket(logbook: Logbook, input: RacketInput, firstStringing: Restring): Logbook {
  const racket: Racket = {
    id: firstStringing.racketId,
    ...input,
    createdAt: firstStringing.createdAt,
    lastRestringAt: firstStringing.date,
    currentBaseTensionLbs: firstStringing.tensionLbs,
    totalMatches: 0,
    matchesSinceRestring: 0,
    matchesRemaining: input.restringAfterMatches,
    estimatedTensionLbs: firstStringing.tensionLbs,
    averageLossPerMatchLbs: null,
    condition: 'fresh',
    projectedRestringDate: null,
    isDefault: false,
    lastUsedAt: firstStringing.createdAt,
  };
  const next = {
    ...logbook,
    rackets: [...logbook.rackets, racket],
    restrings: [...logbook.restrings, firstStringing],
  };
  const isFirstRacket = !logbook.rackets.some(isActiveRacket);
  return isFirstRacket ? updateSettings(next, { defaultRacketId: racket.id }) : next;
}

/** A changed default tension or string type also corrects the first stringing, if it is the only one. */
export function updateRacket(
  logbook: Logbook,
  racket: Racket,
  changes: Partial<RacketInput>,
): Logbook {
  const next = { ...logbook, rackets: updateById(logbook.rackets, racket.id, changes) };
  const [stringing, ...otherStringings] = filterByRacket(logbook.restrings, racket.id);
  if (!stringing || otherStringings.length > 0) return next;

  const { defaultTensionLbs, stringType, sport } = { ...racket, ...changes };
  const isSportChanged = sport !== racket.sport;
  // The crosses of the other sport would be out of range.
  const crossesLbs = isSportChanged ? undefined : stringing.splitTension?.crossesLbs;
  const isTensionChanged = isSportChanged || defaultTensionLbs !== racket.defaultTensionLbs;
  return updateRestring(next, stringing, {
    ...(isTensionChanged && combineTensions(defaultTensionLbs, crossesLbs)),
    ...(stringType !== racket.stringType && { stringType }),
  });
}

function clearDefaultRacket(logbook: Logbook, racketId: string): Logbook {
  if (logbook.settings.defaultRacketId !== racketId) return logbook;
  return updateSettings(logbook, { defaultRacketId: null });
}

export function setRacketRetired(logbook: Logbook, racketId: string, isRetired: boolean): Logbook {
  const next = { ...logbook, rackets: updateById(logbook.rackets, racketId, { isRetired }) };
  return isRetired ? clearDefaultRacket(next, racketId) : next;
}

export function deleteRacket(logbook: Logbook, racketId: string): Logbook {
  const hasOtherRacket = (entry: { racketId: string }) => entry.racketId !== racketId;
  return {
    ...clearDefaultRacket(logbook, racketId),
    rackets: removeById(logbook.rackets, racketId),
    records: logbook.records.filter(hasOtherRacket),
    restrings: logbook.restrings.filter(hasOtherRacket),
    tapTests: logbook.tapTests.filter(hasOtherRacket),
  };
}
