import { groupBy } from '../arrays';
import { addCalendarMonths, getMonth } from '../dates';
import { computeMean } from '../numbers';
import type { MatchRecord } from '../schemas';

export interface MonthActivity {
  month: string;
  /** Practice sessions included. */
  matchCount: number;
  averageSets: number;
}

/** One item for each of the `monthCount` months that end with `lastMonth`, empty months included. */
export function buildMonthlyActivity(
  records: readonly MatchRecord[],
  lastMonth: string,
  monthCount: number,
): MonthActivity[] {
  const recordsByMonth = groupBy(records, ({ date }) => getMonth(date));
  return Array.from({ length: monthCount }, (_, index) => {
    const month = addCalendarMonths(lastMonth, index + 1 - monthCount);
    const setCounts = (recordsByMonth.get(month) ?? []).map(({ sets }) => sets);
    return { month, matchCount: setCounts.length, averageSets: computeMean(setCounts) ?? 0 };
  });
}
