import { parseDate } from './parseDate';

const REFERENCE_DATE = new Date(2027, 0, 8);

test.each([
  '2026-09-25',
  '2026/9/25',
  '2026. 9. 25.',
  '2026年9月25日',
  '２０２６／９／２５',
  '26년 9월 25일',
  '20260925',
  '25.09.2026',
  '25/9/26',
  '9/25/2026',
  '09-25-26',
  '25 September 2026',
  '25-SEP-26',
  'Sep 25, 2026',
  'Sept. 25th, 26',
  '2026-Sep-25',
  'Friday, September 25, 2026',
  '9/25/2026 6:30 PM',
  'Sep 25, 2026 at 18:30',
  '25.09.2026, 18:30:00',
  '2026-09-25T23:30:00-08:00',
  '46290',
  '46290,75',
])('"%s" means only 2026-09-25', (text) => {
  expect(parseDate(text, REFERENCE_DATE)).toMatchObject([{ date: '2026-09-25' }]);
});

test('a date that exists in both orders has a candidate for each', () => {
  expect(parseDate('3/4/2026', REFERENCE_DATE)).toEqual([
    { date: '2026-04-03', order: 'dayFirst' },
    { date: '2026-03-04', order: 'monthFirst' },
  ]);
});

test('a two-digit year can be in the previous century', () => {
  expect(parseDate('5 May 98', REFERENCE_DATE)).toEqual([{ date: '1998-05-05' }]);
});

test.each([
  '2026-02-29',
  '31/4/2026',
  '13/13/2026',
  '9/25',
  'Sep-25',
  'September 2026',
  '25/9/202',
  '5 J 2026',
  '5 mai 2026',
  '2026',
  'yesterday',
])('"%s" is not a date', (text) => {
  expect(parseDate(text, REFERENCE_DATE)).toEqual([]);
});
