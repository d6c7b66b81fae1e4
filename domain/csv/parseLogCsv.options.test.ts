import { parseLogCsv } from './parseLogCsv';

const today = '2027-01-08';
const ALL_OPTIONS = {
  sport: 'tennis',
  unit: 'lbs',
  dateOrder: 'dayFirst',
  stringType: 'MULTI',
  racketName: 'Aero',
};
const MINIMAL_LOG = 'Date,Tension\n3/4/2026,32';

function parseWithOptions(text, overrides) {
  return parseLogCsv(text, { today, ...ALL_OPTIONS, ...overrides });
}

test('all missing options are listed at once, and their rows are withheld', () => {
  expect(parseLogCsv(MINIMAL_LOG, { today })).toEqual({
    records: [],
    restrings: [],
    rowErrors: [],
    missingOptions: ['sport', 'unit', 'dateOrder', 'stringType', 'racketName'],
  });
});

test.each(Object.keys(ALL_OPTIONS))('only %s is listed when the others are given', (name) => {
  expect(parseWithOptions(MINIMAL_LOG, { [name]: undefined }).missingOptions).toEqual([name]);
});

test('options supply what the file omits', () => {
  expect(parseWithOptions(MINIMAL_LOG).restrings).toEqual([
    {
      racketName: 'Aero',
      sport: 'tennis',
      date: '2026-04-03',
      tensionLbs: 32,
      stringType: 'MULTI',
    },
  ]);
});

test('what the file states overrides the options', () => {
  const text = 'Racket,Sport,Type,Date,Tension kg\nAstrox,badminton,hybrid,3/14/2026,11.34';
  expect(parseWithOptions(text).restrings).toEqual([
    {
      racketName: 'Astrox',
      sport: 'badminton',
      date: '2026-03-14',
      tensionLbs: expect.closeTo(25),
      stringType: 'HYBRID',
    },
  ]);
});

test('a unit in a cell overrides the unit in its header', () => {
  const { restrings } = parseWithOptions('Date,Tension kg\n2026-03-14,52 lbs');
  expect(restrings).toMatchObject([{ tensionLbs: 52 }]);
});

test('a row that needs no missing option is returned', () => {
  const text = 'Date,Tension\n2026-03-14,52\n2026-03-15,53 lbs';
  expect(parseWithOptions(text, { unit: undefined })).toMatchObject({
    restrings: [{ tensionLbs: 53 }],
    missingOptions: ['unit'],
  });
});

test('a row with an unreadable cell requests no option', () => {
  expect(parseLogCsv('Date,Tension\n3/4/2026,tight', { today })).toMatchObject({
    rowErrors: [{ lineNumber: 2 }],
    missingOptions: [],
  });
});

test('a blank racketName counts as missing', () => {
  expect(parseWithOptions(MINIMAL_LOG, { racketName: ' ' }).missingOptions).toEqual(['racketName']);
});

describe('date order', () => {
  test('dates that probably start with a two-digit year are refused, not misread', () => {
    const { fileError } = parseWithOptions('Date,Tension\n26.03.14,52\n26.04.02,52');
    expect(fileError).toMatch(/Write the years in full/);
  });

  test.each([
    ['Date,Tension\n14.11.26,52', '2026-11-14'],
    ['Date,Tension\n26.03.25,52\n03.04.25,52', '2025-03-26'],
    ['Date (dd.mm.yy),Tension\n26.03.14,52', '2014-03-26'],
  ])('%j ends its dates with the year', (text, expected) => {
    expect(parseWithOptions(text).restrings[0].date).toBe(expected);
  });

  test.each([
    ['another date', 'Date,Tension\n3/4/26,52\n3/14/26,52'],
    ['the header', 'Date (mm/dd/yy),Tension\n3/4/26,52'],
  ])('evidence from %s overrides dateOrder', (_name, text) => {
    expect(parseWithOptions(text).restrings[0].date).toBe('2026-03-04');
  });

  test.each([
    ['conflicting evidence', '3/14/26,52\n14/3/26,52'],
    ['a date that does not exist', '2/30/26,52'],
    ['a date that is in the future in one order', '1/6/27,52'],
  ])('%s does not settle the order', (_name, rows) => {
    const log = parseWithOptions(`${MINIMAL_LOG}\n${rows}`, { dateOrder: undefined });
    expect(log.missingOptions).toEqual(['dateOrder']);
  });

  test('a date whose day equals its month needs no order', () => {
    const { restrings } = parseWithOptions('Date,Tension\n4/4/26,52', { dateOrder: undefined });
    expect(restrings).toMatchObject([{ date: '2026-04-04' }]);
  });
});

describe('sport', () => {
  const knownRackets = [{ name: 'Astrox 88', sport: 'badminton' }];

  test('a stored racket supplies the sport of its own rows only', () => {
    const text = 'Racket,Date,Tension\nASTROX  88,3/4/26,32\nAero,3/4/26,32';
    const { restrings } = parseWithOptions(text, { knownRackets });
    expect(restrings).toMatchObject([{ sport: 'badminton' }, { sport: 'tennis' }]);
  });

  test('racketName can name a stored racket', () => {
    const overrides = { knownRackets, racketName: 'Astrox 88', sport: undefined };
    const { restrings } = parseWithOptions(MINIMAL_LOG, overrides);
    expect(restrings).toMatchObject([{ sport: 'badminton' }]);
  });

  test('a row whose sport contradicts the stored racket is rejected', () => {
    const text = 'Racket,Sport,Date,Tension\nAstrox 88,tennis,3/4/26,52';
    expect(parseWithOptions(text, { knownRackets }).rowErrors).toEqual([
      {
        lineNumber: 2,
        message: 'The sport "tennis" does not fit, because Astrox 88 is a badminton racket.',
      },
    ]);
  });

  test('a sport stated in one row applies to the other rows of that racket', () => {
    const text = 'Racket,Sport,Date,Tension\nAstrox,,3/4/26,25\nAstrox,badminton,3/5/26,25';
    const { restrings } = parseWithOptions(text);
    expect(restrings).toMatchObject([{ sport: 'badminton' }, { sport: 'badminton' }]);
  });
});
