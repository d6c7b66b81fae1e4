import { createRecord, createRestring, TODAY } from '@/test/factories';

import { buildStringLives, getLifeEndDate } from './stringLives';

function countEntriesPerLife(records, restrings) {
  return buildStringLives(records, restrings).map(({ entries }) => entries.length);
}

test('a record logged before a restring of the same date stays on the old strings', () => {
  const record = createRecord();
  expect(
    countEntriesPerLife([record], [createRestring(), createRestring({ date: TODAY })]),
  ).toEqual([1, 0]);
});

test('a record logged after a restring of the same date is on the new strings', () => {
  const restrings = [createRestring(), createRestring({ date: TODAY })];
  expect(countEntriesPerLife([createRecord()], restrings)).toEqual([0, 1]);
});

test('restringOrder "before" overrides createdAt', () => {
  const restrings = [createRestring(), createRestring({ date: TODAY })];
  const records = [createRecord(), createRecord({ restringOrder: 'before' })];
  expect(buildStringLives(records, restrings)[0].entries).toEqual([records[1]]);
});

test('restringOrder "after" overrides createdAt for the first restring of the day only', () => {
  const record = createRecord({ restringOrder: 'after' });
  const restrings = [
    createRestring(),
    createRestring({ date: TODAY }),
    createRestring({ date: TODAY }),
  ];
  expect(countEntriesPerLife([record], restrings)).toEqual([0, 1, 0]);
});

test('the first stringing precedes every record of its own date', () => {
  const record = createRecord({ restringOrder: 'before' });
  expect(countEntriesPerLife([record], [createRestring({ date: TODAY })])).toEqual([1]);
});

test.each([
  [undefined, '2027-01-06'],
  ['2027-01-03', '2027-01-03'],
  ['2027-01-07', '2027-01-06'],
])('a life replaced on January 6 with brokeOn %s ends on %s', (brokeOn, expected) => {
  const [life] = buildStringLives(
    [],
    [createRestring({ brokeOn }), createRestring({ date: '2027-01-06' })],
  );
  expect(getLifeEndDate(life)).toBe(expected);
});
