import { createRecord } from '@/test/factories';

import { buildMonthlyActivity } from './monthlyActivity';

test('months without a match are included', () => {
  const records = [
    createRecord({ date: '2026-11-02', sets: 2 }),
    createRecord({ date: '2026-11-30' }),
    createRecord(),
  ];
  expect(buildMonthlyActivity(records, '2027-01', 3)).toEqual([
    { month: '2026-11', matchCount: 2, averageSets: 2.5 },
    { month: '2026-12', matchCount: 0, averageSets: 0 },
    { month: '2027-01', matchCount: 1, averageSets: 3 },
  ]);
});
