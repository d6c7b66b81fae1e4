import { parse } from 'date-fns/parse';

import { addCalendarDays, toCalendarDate } from '../dates';
import { matchRecordSchema } from '../schemas';
import type { DateOrder } from './types';

/** Patterns and formats apply to the output of `normalizeDateText`. */
const DATE_FORMATS: { pattern: RegExp; format: string; order?: DateOrder }[] = [
  { pattern: /^\d{4} \d\d? \d\d?$/, format: 'yyyy MM dd' },
  { pattern: /^(19|20)\d{6}$/, format: 'yyyyMMdd' },
  { pattern: /^\d\d? (0?\d|1[0-2]) \d{4}$/, format: 'dd MM yyyy', order: 'dayFirst' },
  { pattern: /^\d\d? (0?\d|1[0-2]) \d\d$/, format: 'dd MM yy', order: 'dayFirst' },
  { pattern: /^(0?\d|1[0-2]) \d\d? \d{4}$/, format: 'MM dd yyyy', order: 'monthFirst' },
  { pattern: /^(0?\d|1[0-2]) \d\d? \d\d$/, format: 'MM dd yy', order: 'monthFirst' },
  { pattern: /^\d\d? [a-z]{3,} \d{4}$/, format: 'dd MMMM yyyy' },
  { pattern: /^\d\d? [a-z]{3,} \d\d$/, format: 'dd MMMM yy' },
  { pattern: /^[a-z]{3,} \d\d? \d{4}$/, format: 'MMMM dd yyyy' },
  { pattern: /^[a-z]{3,} \d\d? \d\d$/, format: 'MMMM dd yy' },
  { pattern: /^\d{4} [a-z]{3,} \d\d?$/, format: 'yyyy MMMM dd' },
];

const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_SUFFIX = /(?:\sat\s|[\st])\d\d?:\d\d[^]*/;
const ORDINAL = /(\d)(?:st|nd|rd|th)\b/;
/** In "26년 3월 14일" the two-digit year comes first, where the formats expect it last. */
const LEADING_SHORT_YEAR = /^\d\d(?= ?[年년])/;

/** A date cell that lost its format is saved as a count of days since `SERIAL_EPOCH`. */
const SERIAL_NUMBER = /^([3-6]\d{4})(?:[.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';

export interface DateCandidate {
  date: string;
  /** The order under which the text means `date`. Undefined when the order is irrelevant. */
  order?: DateOrder;
}

/** "Sat, Sept. 5th, 2026 18:30" becomes "sep 5 2026". */
function normalizeDateText(text: string): string {
  const dateText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL, '$1')
    .replace(LEADING_SHORT_YEAR, '20$&')
    .replace(/sept\b/, 'sep');
  return dateText.match(/\d+|[a-z]+/g)?.join(' ') ?? '';
}

/**
 * Returns every calendar date that `text` can mean: none, one, or one for each `DateOrder`.
 * A two-digit year is the nearest such year to `referenceDate`.
 */
export function parseDate(text: string, referenceDate: Date): DateCandidate[] {
  if (matchRecordSchema.shape.date.safeParse(text).success) return [{ date: text }];
  const dayCount = SERIAL_NUMBER.exec(text)?.[1];
  if (dayCount) return [{ date: addCalendarDays(SERIAL_EPOCH, Number(dayCount)) }];

  const normalized = normalizeDateText(text);
  return DATE_FORMATS.filter(({ pattern }) => pattern.test(normalized)).flatMap(
    ({ format, order }) => {
      const instant = parse(normalized, format, referenceDate);
      return Number.isNaN(instant.getTime()) ? [] : { date: toCalendarDate(instant), order };
    },
  );
}
