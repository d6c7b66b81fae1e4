import { computeCondition, computeMatchesRemaining, getBadge } from './restringForecast';

test.each([
  [12, 'fresh', 'OK'],
  [11, 'good', 'OK'],
  [5, 'good', 'OK'],
  [4, 'worn', 'Soon'],
  [1, 'worn', 'Soon'],
  [0, 'restring', 'Restring'],
])('%d of 20 matches remaining is %s, with the badge %s', (matchesRemaining, condition, badge) => {
  expect(computeCondition(matchesRemaining, 20)).toBe(condition);
  expect(getBadge(condition)).toBe(badge);
});

test('a whole quotient is not floored away by floating-point error', () => {
  const wear = {
    restringAfterMatches: 200,
    matchesSinceRestring: 8,
    estimatedTensionLbs: 41,
    minTensionLbs: 36.5,
  };
  expect(computeMatchesRemaining({ ...wear, averageLossPerMatchLbs: 4.5 / 7 })).toBe(7);
});
