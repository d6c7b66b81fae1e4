import * as fc from 'fast-check';

import { createRacket, createRecord, createRecords, createRestring, TODAY } from '@/test/factories';

import { addCalendarDays } from './dates';
import { recomputeRacket } from './recomputeRacket';
import { getRestringLimit, isEarlyEstimate } from './restringForecast';

function recomputeWith(records, { restrings = [createRestring()], ...racket } = {}) {
  return recomputeRacket(createRacket(racket), records, restrings, TODAY);
}

/** "2: 3, 48" is a record on January 2 with 3 sets, perceived at 48 lbs. */
function parseRecords(text) {
  return [...text.matchAll(/(\d): (\d), (\d+)/g)].map(([, day, sets, perceived]) =>
    createRecord({
      date: `2027-01-0${day}`,
      sets: Number(sets),
      perceivedTensionLbs: Number(perceived),
    }),
  );
}

test.each([
  ['none', [], null, 20, 'fresh', null],
  ['8: 3, 48', [47.5], null, 19, 'fresh', '2027-05-21'],
  ['2: 3, 48; 5: 3, 47; 8: 3, 46', [47.5, 47, 46], 0.75, 12, 'fresh', '2027-02-05'],
  ['2: 8, 48; 5: 3, 47; 8: 3, 46', [47, 46, 45.5], 0.75, 12, 'fresh', '2027-02-05'],
  ['5: 3, 48; 8: 3, 50', [47.5, 48], -0.5, 18, 'fresh', '2027-03-12'],
  ['5: 3, 50; 8: 3, 45', [48.5, 46], 2.5, 3, 'worn', '2027-01-19'],
])('worked example: %s', (text, estimates, lossLbs, matchesRemaining, condition, date) => {
  const { racket, records } = recomputeWith(parseRecords(text));
  expect(records.map((record) => record.estimatedTensionLbs)).toEqual(estimates);
  expect(racket).toMatchObject({
    estimatedTensionLbs: estimates.at(-1) ?? 52,
    averageLossPerMatchLbs: lossLbs,
    matchesRemaining,
    condition,
    projectedRestringDate: date,
  });
});

test("the decay constants come from the record's string type", () => {
  const { records } = recomputeWith([createRecord({ stringType: 'MULTI' })]);
  expect(records[0].modelTensionLbs).toBeCloseTo(52 * (1 - 0.05 - 0.009));
});

test('a record before the first stringing uses its tension and leaves the current state alone', () => {
  const { racket, records } = recomputeWith([createRecord({ date: '2026-12-20' })]);
  expect(records[0]).toMatchObject({ estimatedTensionLbs: 47.5, lossFromBaseLbs: 4.5 });
  expect(racket).toMatchObject({
    estimatedTensionLbs: 52,
    matchesSinceRestring: 0,
    totalMatches: 1,
  });
});

test('a backdated restring takes over the records after it', () => {
  const restrings = [createRestring(), createRestring({ date: '2027-01-04', tensionLbs: 60 })];
  const { racket, records } = recomputeWith(parseRecords('2: 3, 48; 5: 3, 48'), { restrings });
  expect(racket).toMatchObject({ matchesSinceRestring: 1, currentBaseTensionLbs: 60 });
  expect(records[1].modelTensionLbs).toBeCloseTo(60 * 0.908);
});

describe('matches remaining', () => {
  test('is 0 when the estimate equals the minimum', () => {
    expect(recomputeWith([createRecord()], { minTensionLbs: 47.5 }).racket.matchesRemaining).toBe(
      0,
    );
  });

  test('is never negative', () => {
    expect(
      recomputeWith(createRecords(3), { restringAfterMatches: 2 }).racket.matchesRemaining,
    ).toBe(0);
  });

  test('is 0 while the current strings are broken', () => {
    const { racket } = recomputeWith([], { restrings: [createRestring({ brokeOn: TODAY })] });
    expect(racket).toMatchObject({ matchesRemaining: 0, condition: 'restring' });
  });

  test.each([
    ['8: 3, 48', 'matchCount', false],
    ['5: 3, 50; 8: 3, 45', 'tension', true],
    ['2: 3, 50; 3: 3, 48; 4: 3, 46; 5: 3, 44; 6: 3, 42', 'tension', false],
  ])('for %s is limited by %s, early estimate: %p', (text, limit, isEarly) => {
    const { racket } = recomputeWith(parseRecords(text));
    expect([getRestringLimit(racket), isEarlyEstimate(racket)]).toEqual([limit, isEarly]);
  });
});

describe('the projected date', () => {
  test('counts a record of an earlier life from 55 days ago', () => {
    const { racket } = recomputeWith([createRecord({ date: addCalendarDays(TODAY, -55) })]);
    expect(racket.projectedRestringDate).toBe(addCalendarDays(TODAY, 20 * 56));
  });

  test('is null when the last record is 56 days old', () => {
    const { racket } = recomputeWith([createRecord({ date: addCalendarDays(TODAY, -56) })]);
    expect(racket.projectedRestringDate).toBeNull();
  });
});

test('the order of the input arrays does not change the result', async () => {
  const timing = {
    date: fc.constantFrom('2027-01-02', '2027-01-03', '2027-01-04'),
    createdAt: fc.constantFrom('2027-01-05T08:00:00.000Z', '2027-01-05T09:00:00.000Z'),
  };
  const record = fc.record({
    ...timing,
    sets: fc.integer({ min: 1, max: 10 }),
    restringOrder: fc.constantFrom(undefined, 'before', 'after'),
  });
  const restring = fc.record({ ...timing, tensionLbs: fc.integer({ min: 40, max: 60 }) });
  const withPermutation = (arbitrary, createEntry) =>
    fc
      .array(
        arbitrary.map((fields) => createEntry(fields)),
        { minLength: 1 },
      )
      .chain((items) =>
        fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
      );

  await fc.assert(
    fc.property(
      withPermutation(record, createRecord),
      withPermutation(restring, createRestring),
      (records, restrings) => {
        expect(recomputeWith(records[1], { restrings: restrings[1] })).toEqual(
          recomputeWith(records[0], { restrings: restrings[0] }),
        );
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});
