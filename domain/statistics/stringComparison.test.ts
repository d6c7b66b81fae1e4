import { createLogbook, createRecords, createRestring } from '@/test/factories';

import { compareStrings, describeStringFinding } from './stringComparison';

/** One finished life a month from January 2026, and then a current life. */
function compareLives(...lives) {
  const restrings = lives.map(({ recordCount, ...setup }, index) =>
    createRestring({ date: `2026-0${index + 1}-01`, ...setup }),
  );
  const records = lives.flatMap(({ recordCount }, index) =>
    createRecords(recordCount, { date: `2026-0${index + 1}-10` }),
  );
  restrings.push(createRestring({ date: `2026-0${lives.length + 1}-01`, stringName: 'Current' }));
  return compareStrings(createLogbook({ restrings, records }), 'tennis');
}

test('names that differ in case and spacing are one string', () => {
  expect(
    compareLives(
      { stringName: 'RPM Blast', recordCount: 2 },
      { stringName: 'rpm  blast', recordCount: 4 },
    ),
  ).toMatchObject([{ name: 'RPM Blast', lifeCount: 2, averageMatches: 3 }]);
});

test('a life without records counts toward days but not toward per-match figures', () => {
  expect(
    compareLives(
      { stringName: 'A', recordCount: 0, cost: 30 },
      { stringName: 'A', recordCount: 4, cost: 20 },
    ),
  ).toMatchObject([{ averageDays: 29.5, averageMatches: 4, costPerMatch: 5 }]);
});

test('one life per string supports no finding', () => {
  const summaries = compareLives(
    { stringName: 'A', recordCount: 2 },
    { stringName: 'B', recordCount: 9 },
  );
  expect(describeStringFinding(summaries, 'USD')).toBeNull();
});

test('strings that last equally long are compared by cost', () => {
  const cheap = { stringName: 'A', recordCount: 4, cost: 10 };
  const expensive = { stringName: 'B', recordCount: 4, cost: 20 };
  expect(describeStringFinding(compareLives(expensive, expensive, cheap, cheap), 'USD')).toMatch(
    /^A costs you least/,
  );
});
