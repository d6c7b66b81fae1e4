import {
  addCalendarDays,
  countDaysBetween,
  formatRelativeDate,
  formatShortDate,
  getMonth,
  toCalendarDate,
} from './dates';

describe.each(['America/New_York', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('2026-03-01 is displayed as March 1', () => {
    expect(formatShortDate('2026-03-01', '2026-06-01')).toBe('Mar 1');
  });

  test('2026-03-01 belongs to March', () => {
    expect(getMonth('2026-03-01')).toBe('2026-03');
  });

  test('day arithmetic is unaffected by daylight saving time', () => {
    expect(addCalendarDays('2026-03-01', 45)).toBe('2026-04-15');
    expect(countDaysBetween('2026-03-01', '2026-04-15')).toBe(45);
  });
});

test.each([
  ['America/New_York', '2026-02-28'],
  ['Pacific/Auckland', '2026-03-01'],
])('an instant converts to the local date in %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(toCalendarDate(new Date('2026-03-01T02:00:00Z'))).toBe(expected);
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2026-12-29', 'Tue, Dec 29'],
  ['2026-07-04', 'Sat, Jul 4, 2026'],
])('%s is displayed as "%s" on 2027-01-08', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-08')).toBe(expected);
});
