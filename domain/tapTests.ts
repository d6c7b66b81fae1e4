import { countDaysBetween } from './dates';
import type { Restring, TapTest } from './schemas';
import { formatCount } from './text';

/** Repeated tests of unchanged strings differ by less than this. */
const MIN_CHANGE_PERCENT = 2;

/**
 * The share of tension lost since the reference. Negative when `frequencyHz` is the higher one.
 * Tension is proportional to the square of the frequency.
 */
export function computeLossRatio(frequencyHz: number, referenceFrequencyHz: number): number {
  return 1 - (frequencyHz / referenceFrequencyHz) ** 2;
}

/** The loss in whole percent, or 0 when its magnitude is below `MIN_CHANGE_PERCENT`. */
export function computeLossPercent(frequencyHz: number, referenceFrequencyHz: number): number {
  const lossPercent = 100 * computeLossRatio(frequencyHz, referenceFrequencyHz);
  return Math.abs(lossPercent) < MIN_CHANGE_PERCENT ? 0 : Math.round(lossPercent);
}

/** "9% looser", "3% tighter" or "No change". */
export function formatLossPercent(lossPercent: number): string {
  if (lossPercent === 0) return 'No change';
  return `${Math.abs(lossPercent)}% ${lossPercent > 0 ? 'looser' : 'tighter'}`;
}

/** "on stringing day" or "3 days after stringing". */
export function describeTestTiming(testDate: string, restring: Restring): string {
  const dayCount = countDaysBetween(restring.date, testDate);
  if (dayCount < 0) return 'before the first stringing';
  return dayCount === 0 ? 'on stringing day' : `${formatCount(dayCount, 'day')} after stringing`;
}

export function describeTapResult(
  frequencyHz: number,
  reference: TapTest,
  restring: Restring,
): string {
  const lossPercent = computeLossPercent(frequencyHz, reference.frequencyHz);
  const comparison =
    lossPercent === 0 ? 'No change since' : `About ${formatLossPercent(lossPercent)} than`;
  return `${comparison} your first test, taken ${describeTestTiming(reference.date, restring)}`;
}

/** The mean of the two rounds, or null when they differ by a reportable change. */
export function confirmReferenceFrequency(
  firstRoundHz: number,
  secondRoundHz: number,
): number | null {
  return computeLossPercent(secondRoundHz, firstRoundHz) === 0
    ? (firstRoundHz + secondRoundHz) / 2
    : null;
}

export function describeTapTest(tapTest: TapTest, reference: TapTest): string {
  if (tapTest.id === reference.id) return 'First test';
  return formatLossPercent(computeLossPercent(tapTest.frequencyHz, reference.frequencyHz));
}
