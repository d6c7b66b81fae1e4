import { addCalendarMonths, getMonth } from '../dates';
import type { Logbook } from '../logbook';
import { sumBy } from '../numbers';
import { getRacketHistory } from '../racketHistory';
import { sortRackets } from '../rackets';
import type { Racket } from '../schemas';
import { listRecordsWithDrop, listTensionPoints } from '../tensionHistory';

export interface MonthTotals {
  /** Practice sessions excluded. */
  matchCount: number;
  practiceCount: number;
  practiceMinutes: number;
  /** The sets that practice converts to are included. */
  setCount: number;
  /** First stringings excluded. */
  restringCount: number;
}

export interface RacketMonth extends MonthTotals {
  racket: Racket;
  /** The sum of each record's drop from the value before it. Negative for a net rise. */
  lostLbs: number;
  endTensionLbs: number;
}

export interface MonthlyReport extends MonthTotals {
  month: string;
  /** Only the rackets that were played or restrung in `month`. */
  rackets: RacketMonth[];
  previousMatchCount: number;
}

function summarizeRacketMonth(logbook: Logbook, racket: Racket, month: string): RacketMonth {
  const isInMonth = ({ date }: { date: string }) => date.startsWith(month);
  const { lives } = getRacketHistory(logbook, racket.id);
  const firstStringing = lives[0]?.restring;
  const monthLives = lives.filter(
    ({ restring, entries }) => isInMonth(restring) || entries.some(isInMonth),
  );
  const rows = monthLives.flatMap(listRecordsWithDrop).filter(({ record }) => isInMonth(record));
  const practiceCount = rows.filter(({ record }) => record.practiceMinutes !== undefined).length;

  return {
    racket,
    matchCount: rows.length - practiceCount,
    practiceCount,
    practiceMinutes: sumBy(rows, ({ record }) => record.practiceMinutes ?? 0),
    setCount: sumBy(rows, ({ record }) => record.sets),
    restringCount: monthLives.filter(
      ({ restring }) => restring !== firstStringing && isInMonth(restring),
    ).length,
    lostLbs: sumBy(rows, ({ dropLbs }) => dropLbs),
    endTensionLbs:
      monthLives.flatMap(listTensionPoints).findLast(isInMonth)?.tensionLbs ??
      racket.estimatedTensionLbs,
  };
}

export function buildMonthlyReport(logbook: Logbook, month: string): MonthlyReport {
  const rackets = sortRackets(logbook.rackets, logbook.settings.sortOrder)
    .map((racket) => summarizeRacketMonth(logbook, racket, month))
    .filter(({ setCount, restringCount }) => setCount > 0 || restringCount > 0);
  const sumTotal = (field: keyof MonthTotals) => sumBy(rackets, (totals) => totals[field]);
  const previousMonth = addCalendarMonths(month, -1);

  return {
    month,
    rackets,
    matchCount: sumTotal('matchCount'),
    practiceCount: sumTotal('practiceCount'),
    practiceMinutes: sumTotal('practiceMinutes'),
    setCount: sumTotal('setCount'),
    restringCount: sumTotal('restringCount'),
    previousMatchCount: logbook.records.filter(
      ({ date, practiceMinutes }) =>
        practiceMinutes === undefined && date.startsWith(previousMonth),
    ).length,
  };
}

/** The month of the earliest record or stringing, and at the latest the month of `today`. */
export function findFirstMonth({ records, restrings }: Logbook, today: string): string {
  return getMonth(
    [...records, ...restrings].reduce((first, { date }) => (date < first ? date : first), today),
  );
}
