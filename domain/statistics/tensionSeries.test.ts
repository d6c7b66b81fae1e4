import { buildLargeHistory } from '@/dev/sampleData/largeHistory';
import { createLogbook, createThreeRecords, TODAY } from '@/test/factories';

import { getRacketHistory } from '../racketHistory';
import { buildTensionSeries, MAX_POINT_COUNT, projectTensionPoint } from './tensionSeries';

const logbook = buildLargeHistory({ today: TODAY, recordCount: 3000, racketCount: 1 });
const [racket] = logbook.rackets;
const { lives } = getRacketHistory(logbook, racket.id);

test('the number of points is bounded', () => {
  expect(buildTensionSeries(lives, 'all', TODAY).length).toBeLessThanOrEqual(MAX_POINT_COUNT);
});

test('a downsampled series keeps its endpoints', () => {
  const series = buildTensionSeries(lives, 'all', TODAY);
  expect(series[0].date).toBe(logbook.restrings[0].date);
  expect(series.at(-1).tensionLbs).toBe(racket.estimatedTensionLbs);
});

test('the range "currentStrings" starts at the latest stringing', () => {
  expect(buildTensionSeries(lives, 'currentStrings', TODAY)[0]).toMatchObject({
    date: racket.lastRestringAt,
    isStringing: true,
  });
});

test('the range "sixMonths" starts six months ago', () => {
  expect(buildTensionSeries(lives, 'sixMonths', TODAY)[0].date).toMatch(/^2026-07-(09|10)$/);
});

test('the projection continues the average loss to the projected date', () => {
  const { rackets } = createLogbook({ records: createThreeRecords() });
  expect(projectTensionPoint(rackets[0])).toMatchObject({
    date: '2027-02-05',
    tensionLbs: 46 - 12 * 0.75,
  });
});
