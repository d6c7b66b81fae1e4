import * as fc from 'fast-check';

import {
  computeDefaultMinTension,
  computeEstimatedTension,
  computeModelTension,
  convertMinutesToSets,
} from './tensionModel';

test.each([
  ['POLY', 44],
  ['MULTI', 46],
  ['HYBRID', 45],
])('%s at 50 lbs decays to %d lbs after 10 sets', (stringType, expected) => {
  expect(computeModelTension(50, stringType, 10)).toBeCloseTo(expected);
});

test('the model is floored at 60% of the base', () => {
  expect(computeModelTension(50, 'POLY', 500)).toBe(30);
});

test('an exact half rounds up despite floating-point error', () => {
  expect(computeEstimatedTension(computeModelTension(62.5, 'MULTI', 22), 54, 'normal')).toBe(55);
});

test('the estimate equals the result of integer arithmetic', async () => {
  const decayInBasisPoints = fc.constantFrom(
    ['POLY', 800, 40],
    ['MULTI', 500, 30],
    ['HYBRID', 650, 35],
  );
  const feelInHalves = fc.constantFrom(['crisp', 1], ['normal', 0], ['dull', -2], ['dead', -4]);
  const halves = fc.integer({ min: 32, max: 140 });

  await fc.assert(
    fc.property(
      decayInBasisPoints,
      feelInHalves,
      halves,
      halves,
      fc.integer({ min: 1, max: 150 }),
      ([stringType, drop, rate], [feel, offset], base, perceived, setCount) => {
        const retained = Math.max(6000, 10_000 - drop - rate * setCount);
        const scaledHalves = 6 * base * retained + 40_000 * (perceived + offset);
        const expected = Math.floor((scaledHalves + 50_000) / 100_000) / 2;

        const modelTensionLbs = computeModelTension(base / 2, stringType, setCount);
        expect(computeEstimatedTension(modelTensionLbs, perceived / 2, feel)).toBe(expected);
      },
    ),
    { seed: 3, numRuns: 5000 },
  );
});

test.each([
  ['POLY', 36.5],
  ['HYBRID', 39],
  ['MULTI', 40.5],
])('the default minimum for %s at 52 lbs is %d lbs', (stringType, expected) => {
  expect(computeDefaultMinTension(52, stringType)).toBe(expected);
});

test.each([
  [5, 'tennis', 1],
  [60, 'tennis', 2],
  [60, 'badminton', 4],
  [600, 'badminton', 10],
])('%d minutes of %s count as %d sets', (minutes, sport, expected) => {
  expect(convertMinutesToSets(minutes, sport)).toBe(expected);
});
