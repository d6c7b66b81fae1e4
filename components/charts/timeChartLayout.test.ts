import { createTimeChartLayout } from './timeChartLayout';

const points = [
  { date: '2027-01-01', value: 52 },
  { date: '2027-01-02', value: 47 },
  { date: '2027-01-11', value: 43 },
];

test('horizontal distance is proportional to time', () => {
  const [first, second, third] = points.map(createTimeChartLayout(points, [], 300).locatePoint);
  expect((third.x - first.x) / (second.x - first.x)).toBeCloseTo(10);
});

test('the value axis spans the data and the limit, not zero', () => {
  expect(createTimeChartLayout(points, [36.5], 300).ticks).toEqual([40, 45, 50]);
});

test('a single point has finite coordinates and one date label', () => {
  const { locatePoint, listDateLabels } = createTimeChartLayout([points[0]], [], 300);
  expect(Object.values(locatePoint(points[0])).every(Number.isFinite)).toBe(true);
  expect(listDateLabels('2027-01-01')).toHaveLength(1);
});
