import * as fc from 'fast-check';

import {
  fitTensionToRange,
  formatAverageLoss,
  formatStrungTension,
  formatTension,
  parseTension,
} from './units';

test.each([
  [52, 'lbs', '52 lbs'],
  [47.5, 'lbs', '47.5 lbs'],
  [47.25, 'lbs', '47.5 lbs'],
  [47.5, 'kg', '21.5 kg'],
  [25 / 0.4536, 'kg', '25.0 kg'],
])('%d lbs in %s is "%s"', (tensionLbs, unit, expected) => {
  expect(formatTension(tensionLbs, unit)).toBe(expected);
});

test.each([
  ['lbs', '0.75 lbs'],
  ['kg', '0.34 kg'],
])('average loss has two decimals in %s', (unit, expected) => {
  expect(formatAverageLoss(0.75, unit)).toBe(expected);
});

test('two tensions are displayed as mains/crosses', () => {
  const restring = { tensionLbs: 51, splitTension: { mainsLbs: 52, crossesLbs: 50 } };
  expect(formatStrungTension(restring, 'lbs')).toBe('52/50 lbs');
});

test.each(['23,5', ' 23.5 ', '23.5 kg', '23.5KG', '２３．５'])(
  '"%s" is 23.5 kg, in unrounded lbs',
  (text) => {
    expect(parseTension(text, 'kg')).toBe(23.5 / 0.4536);
  },
);

test.each(['abc', '2 3', '', 'kg', '-23', '2e1', '23.5.1', '0x20'])(
  '"%s" is not a tension',
  (text) => {
    expect(parseTension(text, 'kg')).toBeNull();
  },
);

test('a typed unit overrides the display unit', () => {
  expect(parseTension('52 lbs', 'kg')).toBe(52);
});

test('every tenth of a kg is displayed as typed', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 70, max: 370 }), (tenths) => {
      const text = (tenths / 10).toFixed(1);
      expect(formatTension(parseTension(text, 'kg'), 'kg')).toBe(`${text} kg`);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['13.6', 'kg', 30],
  ['36.3', 'kg', 80],
  ['13.5', 'kg', null],
  ['29.9', 'lbs', null],
])('%s %s fits the range 30–80 lbs as %p', (text, unit, expected) => {
  expect(fitTensionToRange(parseTension(text, unit), { min: 30, max: 80 }, unit)).toBe(expected);
});
