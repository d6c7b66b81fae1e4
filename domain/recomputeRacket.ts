import { concatArrays } from './arrays';
import {
  computeAverageLoss,
  computeCondition,
  computeMatchesRemaining,
  projectRestringDate,
} from './restringForecast';
import type { MatchRecord, Racket, Restring } from './schemas';
import { buildStringLives, type StringLife } from './stringLives';
import { computeEstimatedTension, computeModelTension } from './tensionModel';

/** An unchanged record keeps its identity, which lets storage and lists skip it. */
function recomputeLifeRecords({ restring, entries }: StringLife): MatchRecord[] {
  let setCount = 0;
  return entries.map((record) => {
    setCount += record.sets;
    const modelTensionLbs = computeModelTension(restring.tensionLbs, record.stringType, setCount);
    const estimatedTensionLbs = computeEstimatedTension(
      modelTensionLbs,
      record.perceivedTensionLbs,
      record.feel,
    );
    const lossFromBaseLbs = restring.tensionLbs - estimatedTensionLbs;
    const isUnchanged =
      record.modelTensionLbs === modelTensionLbs &&
      record.estimatedTensionLbs === estimatedTensionLbs &&
      record.lossFromBaseLbs === lossFromBaseLbs;
    return isUnchanged
      ? record
      : { ...record, modelTensionLbs, estimatedTensionLbs, lossFromBaseLbs };
  });
}

/**
 * Recomputes the derived fields of one racket and its records. `records` and `restrings` can be in
 * any order. The returned records are in timeline order.
 */
export function recomputeRacket(
  racket: Racket,
  records: readonly MatchRecord[],
  restrings: readonly Restring[],
  today: string,
): { racket: Racket; records: MatchRecord[] } {
  const lives = buildStringLives(records, restrings);
  const currentRestring = lives.at(-1)?.restring;
  if (!currentRestring) throw new Error(`restrings is empty for racket ${racket.id}`);

  const recordsByLife = lives.map(recomputeLifeRecords);
  const allRecords = concatArrays(recordsByLife);
  const currentRecords = recordsByLife.at(-1) ?? [];
  const latestRecord = allRecords.at(-1);

  const wear = {
    ...racket,
    matchesSinceRestring: currentRecords.length,
    estimatedTensionLbs: currentRecords.at(-1)?.estimatedTensionLbs ?? currentRestring.tensionLbs,
    averageLossPerMatchLbs: computeAverageLoss(currentRecords),
    hasBrokenStrings: currentRestring.brokeOn !== undefined,
  };
  const matchesRemaining = computeMatchesRemaining(wear);

  return {
    records: allRecords,
    racket: {
      ...wear,
      matchesRemaining,
      condition: computeCondition(matchesRemaining, racket.restringAfterMatches),
      projectedRestringDate: projectRestringDate(matchesRemaining, allRecords, today),
      lastRestringAt: currentRestring.date,
      currentBaseTensionLbs: currentRestring.tensionLbs,
      totalMatches: allRecords.length,
      lastUsedAt: latestRecord ? `${latestRecord.date}T00:00:00` : racket.createdAt,
    },
  };
}
