import { addCalendarMonths, formatMonth } from '../dates';
import type { Unit } from '../schemas';
import { formatCount, pluralizeNoun } from '../text';
import { formatTension } from '../units';
import type { MonthlyReport, MonthTotals, RacketMonth } from './monthlyReport';

export function describeMatchTrend({
  month,
  matchCount,
  previousMatchCount,
}: MonthlyReport): string {
  const previousMonthName = formatMonth(addCalendarMonths(month, -1), 'name');
  const difference = Math.abs(matchCount - previousMatchCount);
  if (difference === 0) return `As many matches as in ${previousMonthName}`;
  const direction = matchCount > previousMatchCount ? 'more' : 'fewer';
  return `${difference} ${direction} ${pluralizeNoun(difference, 'match')} than in ${previousMonthName}`;
}

export function describePractice({ practiceCount, practiceMinutes }: MonthTotals): string {
  return `${formatCount(practiceCount, 'practice session')} (${practiceMinutes} min)`;
}

export function formatLostTension({ lostLbs }: RacketMonth, unit: Unit): string {
  return formatTension(Math.max(0, lostLbs), unit);
}

function describeTotals(totals: MonthTotals): string {
  return [
    formatCount(totals.matchCount, 'match'),
    totals.practiceCount > 0 && describePractice(totals),
    formatCount(totals.setCount, 'set'),
    totals.restringCount > 0 && formatCount(totals.restringCount, 'restring'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function buildReportText(report: MonthlyReport, unit: Unit): string {
  return [
    `Tautline report for ${formatMonth(report.month, 'full')}`,
    describeTotals(report),
    '',
    ...report.rackets.map(
      (totals) =>
        `${totals.racket.name}: ${describeTotals(totals)}, ${formatLostTension(totals, unit)} lost`,
    ),
  ].join('\n');
}
