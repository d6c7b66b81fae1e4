import { createLogbook, createRecord, createRestring } from '@/test/factories';

import { buildMonthlyReport } from './monthlyReport';

// Estimates: 47.5 in November; 47, then a restring at 60 and 52 in December.
const logbook = createLogbook({
  restrings: [
    createRestring({ date: '2026-11-01' }),
    createRestring({ date: '2026-12-10', tensionLbs: 60 }),
  ],
  records: [
    createRecord({ date: '2026-11-30' }),
    createRecord({ date: '2026-12-01' }),
    createRecord({ date: '2026-12-31', practiceMinutes: 120 }),
  ],
});

test("tension lost is the sum of each record's drop from the value before it", () => {
  expect(buildMonthlyReport(logbook, '2026-12').rackets).toMatchObject([
    { lostLbs: 0.5 + 8, endTensionLbs: 52 },
  ]);
});

test('matches and practice are counted apart, and their sets together', () => {
  expect(buildMonthlyReport(logbook, '2026-12')).toMatchObject({
    matchCount: 1,
    practiceCount: 1,
    practiceMinutes: 120,
    setCount: 6,
  });
});

test('a first stringing is not counted as a restring', () => {
  const counts = ['2026-11', '2026-12'].map(
    (month) => buildMonthlyReport(logbook, month).restringCount,
  );
  expect(counts).toEqual([0, 1]);
});

test.each(['America/New_York', 'Pacific/Auckland'])('March 1 counts in March in %s', (timeZone) => {
  setTimeZone(timeZone);
  const marchLogbook = createLogbook({ records: [createRecord({ date: '2026-03-01' })] });
  expect(buildMonthlyReport(marchLogbook, '2026-03')).toMatchObject({
    matchCount: 1,
    previousMatchCount: 0,
  });
});
