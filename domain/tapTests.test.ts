import { createRestring, createTapTest } from '@/test/factories';

import { confirmReferenceFrequency, describeTapResult } from './tapTests';

test.each([
  [572, '2027-01-01', 'About 9% looser than your first test, taken on stringing day'],
  [595, '2027-01-02', 'No change since your first test, taken 1 day after stringing'],
  [609, '2027-01-04', 'About 3% tighter than your first test, taken 3 days after stringing'],
])('%d Hz against a 600 Hz reference of %s', (frequencyHz, date, expected) => {
  expect(describeTapResult(frequencyHz, createTapTest({ date }), createRestring())).toBe(expected);
});

test.each([
  [602, 601],
  [590, null],
])('rounds at 600 Hz and %d Hz give the reference %p', (secondRoundHz, expected) => {
  expect(confirmReferenceFrequency(600, secondRoundHz)).toBe(expected);
});
