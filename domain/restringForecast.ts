import { addCalendarDays, countDaysBetween } from './dates';
import { clampToRange, floorExactly } from './numbers';
import type { Condition, MatchRecord, Racket } from './schemas';

export type Badge = 'OK' | 'Soon' | 'Restring';
export type RestringLimit = 'broken' | 'tension' | 'matchCount';

const FRESH_PERCENT = 60;
const GOOD_PERCENT = 25;
const PACE_WINDOW_DAYS = { min: 7, max: 56 };
const RELIABLE_RECORD_COUNT = 5;
const BADGES: Record<Condition, Badge> = {
  fresh: 'OK',
  good: 'OK',
  worn: 'Soon',
  restring: 'Restring',
};

/** `lifeRecords` is one string life, oldest first. Returns null for fewer than 2 records. */
export function computeAverageLoss(lifeRecords: readonly MatchRecord[]): number | null {
  const first = lifeRecords[0];
  const last = lifeRecords.at(-1);
  if (!first || !last || lifeRecords.length < 2) return null;
  return (first.estimatedTensionLbs - last.estimatedTensionLbs) / (lifeRecords.length - 1);
}

type Wear = Pick<
  Racket,
  | 'restringAfterMatches'
  | 'matchesSinceRestring'
  | 'estimatedTensionLbs'
  | 'minTensionLbs'
  | 'averageLossPerMatchLbs'
  | 'hasBrokenStrings'
>;

export function computeMatchesRemaining(wear: Wear): number {
  const marginLbs = wear.estimatedTensionLbs - wear.minTensionLbs;
  if (wear.hasBrokenStrings || marginLbs <= 0) return 0;

  const lossLbs = wear.averageLossPerMatchLbs ?? 0;
  const remainingByTension = lossLbs > 0 ? floorExactly(marginLbs / lossLbs) : Infinity;
  const remainingByCount = wear.restringAfterMatches - wear.matchesSinceRestring;
  return Math.max(0, Math.min(remainingByCount, remainingByTension));
}

export function computeCondition(
  matchesRemaining: number,
  restringAfterMatches: number,
): Condition {
  const remainingPercent = (100 * matchesRemaining) / restringAfterMatches;
  if (remainingPercent >= FRESH_PERCENT) return 'fresh';
  if (remainingPercent >= GOOD_PERCENT) return 'good';
  return matchesRemaining > 0 ? 'worn' : 'restring';
}

/** `records` is the racket's records of every life, oldest first. */
export function projectRestringDate(
  matchesRemaining: number,
  records: readonly MatchRecord[],
  today: string,
): string | null {
  const windowStart = addCalendarDays(today, 1 - PACE_WINDOW_DAYS.max);
  const matchCount =
    records.findLastIndex(({ date }) => date <= today) -
    records.findLastIndex(({ date }) => date < windowStart);
  const firstRecord = records[0];
  if (!firstRecord || matchCount === 0) return null;

  const windowDays = clampToRange(countDaysBetween(firstRecord.date, today) + 1, PACE_WINDOW_DAYS);
  return addCalendarDays(today, Math.ceil((matchesRemaining * windowDays) / matchCount));
}

export function getBadge(condition: Condition): Badge {
  return BADGES[condition];
}

/** Which limit determines `racket.matchesRemaining`. */
export function getRestringLimit(racket: Racket): RestringLimit {
  if (racket.hasBrokenStrings) return 'broken';
  const remainingByCount = racket.restringAfterMatches - racket.matchesSinceRestring;
  return racket.matchesRemaining < remainingByCount ? 'tension' : 'matchCount';
}

export function isEarlyEstimate(racket: Racket): boolean {
  return (
    getRestringLimit(racket) === 'tension' && racket.matchesSinceRestring < RELIABLE_RECORD_COUNT
  );
}

export function getRemainingRatio(racket: Racket): number {
  return racket.matchesRemaining / racket.restringAfterMatches;
}
