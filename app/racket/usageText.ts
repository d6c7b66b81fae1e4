import { countDaysBetween, formatShortDate } from '@/domain/dates';
import { getLastUsedDate } from '@/domain/rackets';
import { getRestringLimit, isEarlyEstimate } from '@/domain/restringForecast';
import type { Racket, Unit } from '@/domain/schemas';
import { formatCount } from '@/domain/text';
import { formatTension } from '@/domain/units';

export function describeStringAge(racket: Racket, today: string): string {
  const dayCount = countDaysBetween(racket.lastRestringAt, today);
  return dayCount > 0 ? `Strung ${formatCount(dayCount, 'day')} ago` : 'Strung today';
}

export function describeLastUse(racket: Racket, today: string): string {
  const date = getLastUsedDate(racket);
  if (!date) return 'Not used yet';
  return `Last used ${date === today ? 'today' : formatShortDate(date, today)}`;
}

/** One sentence on whether tension or the match count decides the next restring. */
export function describeLimit(racket: Racket, unit: Unit): string {
  const matchLimit = `your ${racket.restringAfterMatches}-match limit`;
  const minimum = `your minimum of ${formatTension(racket.minTensionLbs, unit)}`;
  const isDue = racket.matchesRemaining === 0;

  if (getRestringLimit(racket) === 'matchCount') {
    return isDue
      ? `These strings have reached ${matchLimit}.`
      : `So far, ${matchLimit} comes before ${minimum}.`;
  }
  if (racket.estimatedTensionLbs <= racket.minTensionLbs) return `Tension has reached ${minimum}.`;
  const forecast = isDue
    ? `One more match would take tension below ${minimum}.`
    : `Tension reaches ${minimum} before ${matchLimit}.`;
  return isEarlyEstimate(racket) ? `${forecast} This settles after a few more matches.` : forecast;
}
