import { THRESHOLD_RANGE } from './limits';
import { clampToRange, computeMedian } from './numbers';
import { getBadge } from './restringForecast';
import type { Racket } from './schemas';
import { getLifeEndDate, type StringLife } from './stringLives';

const MIN_FINISHED_LIFE_COUNT = 3;

/** True when the player last called the current strings dead although the badge says OK. */
export function feelsDeadWhileOk(racket: Racket, lives: readonly StringLife[]): boolean {
  return lives.at(-1)?.entries.at(-1)?.feel === 'dead' && getBadge(racket.condition) === 'OK';
}

/**
 * The median match count of the finished lives, when it differs from the racket's threshold. A life
 * without records, such as an imported stringing, says nothing about matches and is ignored.
 */
export function suggestThreshold(racket: Racket, lives: readonly StringLife[]): number | null {
  const matchCounts = lives
    .filter((life) => getLifeEndDate(life) !== null && life.entries.length > 0)
    .map(({ entries }) => entries.length);
  const median = computeMedian(matchCounts);
  if (median === null || matchCounts.length < MIN_FINISHED_LIFE_COUNT) return null;

  const threshold = clampToRange(Math.round(median), THRESHOLD_RANGE);
  return threshold === racket.restringAfterMatches ? null : threshold;
}
