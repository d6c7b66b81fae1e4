import { formatShortDate } from '../dates';

export function findFutureDateError(date: string, today: string): string | undefined {
  return date > today ? 'Choose today or an earlier date' : undefined;
}

export function findBreakDateError(
  brokeOn: string,
  strungOn: string,
  today: string,
): string | undefined {
  if (brokeOn >= strungOn) return findFutureDateError(brokeOn, today);
  return `These strings went in on ${formatShortDate(strungOn, today)}. Choose that day or a later one`;
}
