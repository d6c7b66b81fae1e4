import { formatShortDate } from '@/domain/dates';
import { type Badge, getBadge } from '@/domain/restringForecast';
import type { Racket } from '@/domain/schemas';
import { capitalizeText, formatCount } from '@/domain/text';

export const NO_DATE_TEXT = 'Log a match to see a date';

export function getBadgeLabel(racket: Racket): Badge | 'Retired' {
  return racket.isRetired ? 'Retired' : getBadge(racket.condition);
}

export function describeCondition(racket: Racket): string {
  return racket.hasBrokenStrings ? 'Broken' : capitalizeText(racket.condition);
}

export function describeMatchesLeft(racket: Racket): string {
  return `${formatCount(racket.matchesRemaining, 'match')} left`;
}

export function describeRestringTiming(racket: Racket, today: string): string {
  if (racket.isRetired) return 'Not in use';
  if (racket.matchesRemaining === 0) return 'Restring now';
  if (!racket.projectedRestringDate) return NO_DATE_TEXT;
  return `Restring ${formatShortDate(racket.projectedRestringDate, today)}`;
}
