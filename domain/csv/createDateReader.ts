import { parseCalendarDate } from '../dates';
import type { Field } from './columns';
import { CsvError } from './CsvError';
import { type DateCandidate, parseDate } from './parseDate';
import type { RowReader } from './RowReader';
import type { CsvOptions, DateOrder } from './types';

/** An earlier date is a mistyped year, or the date that a spreadsheet displays for zero. */
const MIN_DATE = '1970-01-01';
const SHORT_NUMERIC_DATE = /^\s*\d\d\W+\d\d?\W+\d\d(?!\d)/;

/**
 * Returns the order that the file proves, by a header such as "Date (dd/mm/yyyy)" or by dates that
 * exist in only one order. Returns undefined when there is no evidence, or evidence for both.
 */
function inferDateOrder(header: string, candidateLists: DateCandidate[][]): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  if (/\bd+\Wm+\Wy/i.test(header)) orders.add('dayFirst');
  if (/\bm+\Wd+\Wy/i.test(header)) orders.add('monthFirst');
  for (const [candidate, alternative] of candidateLists) {
    if (candidate?.order && !alternative) orders.add(candidate.order);
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/**
 * Whether dates such as "26.03.14" probably start with the year: read that way, none of them is
 * invalid or in the future, and the log starts more recently.
 */
function mayStartWithYear(candidatesByText: Map<string, DateCandidate[]>, today: string): boolean {
  const shortDates = [...candidatesByText].filter(([text]) => SHORT_NUMERIC_DATE.test(text));
  const referenceDate = parseCalendarDate(today);
  const yearFirstDates: string[] = [];
  for (const [text] of shortDates) {
    const [candidate] = parseDate(`20${text.trim()}`, referenceDate);
    if (!candidate || candidate.date > today) return false;
    yearFirstDates.push(candidate.date);
  }
  const [startDate = ''] = yearFirstDates.sort();
  return shortDates.some(
    ([, [candidate]]) => candidate !== undefined && candidate.date < startDate,
  );
}

/** The returned function gives undefined for a date that depends on a missing `dateOrder`. */
export function createDateReader(rows: RowReader[], field: Field, options: CsvOptions) {
  const referenceDate = parseCalendarDate(options.today);
  const distinctTexts = [...new Set(rows.map((row) => row.getText(field)))];
  const candidatesByText = new Map(
    distinctTexts.map((text) => [text, parseDate(text, referenceDate)]),
  );
  const header = rows[0]?.columns[field]?.header ?? '';
  const headerStatesYearLast = /[dm]\Wy+\b/i.test(header);
  if (!headerStatesYearLast && mayStartWithYear(candidatesByText, options.today)) {
    throw new CsvError(
      'The dates have two-digit years, which could be the first number or the last. Write the years in full, as in 2026-03-14.',
    );
  }
  const dateOrder = inferDateOrder(header, [...candidatesByText.values()]) ?? options.dateOrder;

  return function readDate(row: RowReader): string | undefined {
    row.requireValue(field);
    const [first, second] = candidatesByText.get(row.getText(field)) ?? [];
    if (!first) throw row.createError(field, 'is not a real date with a day, month and year');
    if (second && second.date !== first.date && !dateOrder) return undefined;

    const { date } = second && second.order === dateOrder ? second : first;
    if (date > options.today) throw row.createError(field, 'is in the future');
    if (date < MIN_DATE) throw row.createError(field, 'is too long ago. Check the year');
    return date;
  };
}
