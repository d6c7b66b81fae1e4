import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A `date` is a local calendar date, "YYYY-MM-DD". A `month` is "YYYY-MM".

export function toCalendarDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Local midnight. `new Date(date)` would give UTC midnight, the previous day west of Greenwich. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addCalendarMonths(month: string, monthCount: number): string {
  return getMonth(toCalendarDate(addMonths(parseISO(month), monthCount)));
}

/** Just across New Year, the year is obvious and would only lengthen every row. */
const MAX_DAYS_WITHOUT_YEAR = 120;

/** "Feb 14", with the year when `date` is in another year and not near `today`. */
export function formatShortDate(date: string, today: string): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const omitsYear =
    isCurrentYear || Math.abs(countDaysBetween(date, today)) <= MAX_DAYS_WITHOUT_YEAR;
  return format(parseISO(date), omitsYear ? 'MMM d' : 'MMM d, yyyy');
}

/** The local date of an ISO timestamp, as `formatShortDate` writes it. */
export function formatTimestampDate(timestamp: string, today: string): string {
  return formatShortDate(toCalendarDate(parseISO(timestamp)), today);
}

/** "Sun, Feb 14". */
export function formatWeekdayDate(date: string, today: string): string {
  return `${format(parseISO(date), 'EEE')}, ${formatShortDate(date, today)}`;
}

/** "Today", "Yesterday", or the result of `formatOtherDate`. */
export function formatRelativeDate(
  date: string,
  today: string,
  formatOtherDate = formatWeekdayDate,
): string {
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  return formatOtherDate(date, today);
}

const MONTH_PATTERNS = { short: 'MMM', name: 'MMMM', full: 'MMMM yyyy' };

export function formatMonth(month: string, style: keyof typeof MONTH_PATTERNS): string {
  return format(parseISO(month), MONTH_PATTERNS[style]);
}
