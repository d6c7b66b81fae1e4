import { unparse } from 'papaparse';

import { parseLogCsv } from './parseLogCsv';

const today = '2027-01-08';
const SHARED_CELLS = { Racket: 'Aero', Sport: 'Tennis', Date: '2026-09-25', Type: 'Poly' };
const STRINGING_CELLS = { ...SHARED_CELLS, Tension: '52 lbs' };
const MATCH_CELLS = { ...SHARED_CELLS, Sets: '2', 'Perceived lbs': '47,5', Feel: 'Dull' };

function parseStringing(cells) {
  return parseLogCsv(unparse([{ ...STRINGING_CELLS, ...cells }]), { today });
}

function parseMatch(cells) {
  return parseLogCsv(unparse([{ ...MATCH_CELLS, ...cells }]), { today });
}

function createRejection(messagePart) {
  const rowErrors = [{ lineNumber: 2, message: expect.stringContaining(messagePart) }];
  return { records: [], restrings: [], rowErrors, missingOptions: [] };
}

describe('a match log', () => {
  test('a row becomes a record, without its stray spaces', () => {
    const { records } = parseMatch({ Racket: '\u00A0Aero ', Feel: ' DULL ', Note: ' windy ' });
    expect(records).toEqual([
      {
        racketName: 'Aero',
        sport: 'tennis',
        date: '2026-09-25',
        sets: 2,
        perceivedTensionLbs: 47.5,
        feel: 'dull',
        stringType: 'POLY',
        note: 'windy',
      },
    ]);
  });

  test('two identical rows are two records', () => {
    expect(parseLogCsv(unparse([MATCH_CELLS, MATCH_CELLS]), { today }).records).toHaveLength(2);
  });

  test('every spelling of a racket name becomes the first one', () => {
    const text = unparse([MATCH_CELLS, { ...MATCH_CELLS, Racket: 'AERO' }]);
    const { records } = parseLogCsv(text, { today });
    expect(records.map((record) => record.racketName)).toEqual(['Aero', 'Aero']);
  });

  test('a record can be dated today', () => {
    expect(parseMatch({ Date: today }).records).toMatchObject([{ date: today }]);
  });

  test.each([
    [{ Sets: '11' }, '"11" cannot be used. Enter a whole number from 1 to 10'],
    [{ Sets: '2.5' }, '"2.5" cannot be used. Enter a whole number'],
    [{ Sets: '6-4 6-3' }, '"6-4 6-3" cannot be used. Enter a whole number'],
    [{ Feel: 'mushy' }, '"mushy" is not crisp, normal, dull or dead'],
    [{ Feel: '' }, 'There is no feel'],
    [{ 'Perceived lbs': '72' }, '"72" is outside the tennis range of 30 to 70 lbs'],
    [{ 'Perceived lbs': '50/48' }, 'A match has one tension'],
  ])('%j is rejected', (cells, messagePart) => {
    expect(parseMatch(cells)).toEqual(createRejection(messagePart));
  });

  test('an overlong note is rejected, and quoted only in part', () => {
    expect(parseMatch({ Note: 'a'.repeat(501) })).toEqual(
      createRejection(`"${'a'.repeat(40)}…" cannot be used. Use 500 characters or fewer`),
    );
  });
});

describe('a stringing log', () => {
  test('a row with every column becomes a restring', () => {
    const { restrings } = parseStringing({
      Crosses: '50',
      String: 'RPM Blast',
      'Cross string': 'Xcel',
      Gauge: '1.25',
      'Cross gauge': '16',
      Price: '31,50 €',
      'Strung by': 'Mina',
    });
    expect(restrings).toEqual([
      {
        racketName: 'Aero',
        sport: 'tennis',
        date: '2026-09-25',
        tensionLbs: 51,
        splitTension: { mainsLbs: 52, crossesLbs: 50 },
        stringType: 'POLY',
        stringName: 'RPM Blast',
        crossStringName: 'Xcel',
        gauge: '1.25',
        crossGauge: '16',
        cost: 31.5,
        stringer: 'Mina',
      },
    ]);
  });

  test.each(['', ' ', '-', 'n/a'])('an optional cell of "%s" equals an absent column', (cell) => {
    const log = parseStringing({ 'Cross tension': cell, String: cell, Cost: cell });
    expect(log).toEqual(parseStringing({}));
  });

  test.each([
    [{ Tension: '24kg' }, 52.91],
    [{ Tension: '23,5 KG' }, 51.81],
    [{ Tension: '55#' }, 55],
    [{ Tension: '54 x 50 lbs' }, 52],
    [{ Tension: '25/23 kg' }, 52.91],
    [{ Tension: '25kg/23' }, 52.91],
    [{ Tension: '25', 'Crosses (kg)': '23' }, 52.91],
    [{ Tension: '24', Unit: 'Kilos' }, 52.91],
    [{ Tension: '13.6 kg' }, 30],
  ])('%j is %d lbs', (cells, tensionLbs) => {
    expect(parseStringing(cells).restrings[0].tensionLbs).toBeCloseTo(tensionLbs);
  });

  test.each([
    ['Co-poly', 'POLY'],
    ['monofilament', 'POLY'],
    ['Poly / Poly', 'POLY'],
    ['MULTI', 'MULTI'],
    ['Syn. gut', 'MULTI'],
    ['Hybrid', 'HYBRID'],
    ['Natural gut + polyester', 'HYBRID'],
  ])('the type "%s" is %s', (cell, stringType) => {
    expect(parseStringing({ Type: cell }).restrings).toMatchObject([{ stringType }]);
  });

  test.each([
    [{ Date: '' }, 'There is no date'],
    [{ Date: '31.04.2026' }, '"31.04.2026" is not a real date'],
    [{ Date: '2027-01-09' }, '"2027-01-09" is in the future'],
    [{ Date: '12/30/1899' }, '"12/30/1899" is too long ago'],
    [{ Tension: '#N/A' }, 'There is no tension, only "#N/A"'],
    [{ Tension: '50-52' }, '"50-52" is not a number'],
    [{ Tension: '52/50/48' }, 'more than two tensions'],
    [{ Tension: '52 kg' }, '"52 kg" is outside the tennis range of 13.6 to 36.3 kg'],
    [{ Crosses: '20' }, 'cross tension "20" is outside the tennis range'],
    [{ Sport: 'Badminton' }, 'outside the badminton range of 16 to 40 lbs'],
    [{ Sport: 'Squash' }, '"Squash" is not tennis or badminton'],
    [{ Type: 'Kevlar' }, '"Kevlar" is not poly, multi or hybrid'],
    [{ Cost: '1.250' }, 'Is 1.250 1250 or 1.25?'],
    [{ Cost: '999999999' }, 'That cost is too high'],
    [{ Gauge: 'rather thick' }, 'Use 10 characters or fewer'],
    [{ Racket: 'a'.repeat(41) }, 'Use 40 characters or fewer'],
  ])('%j is rejected', (cells, messagePart) => {
    expect(parseStringing(cells)).toEqual(createRejection(messagePart));
  });

  test('a row that an unquoted comma splits is rejected', () => {
    const log = parseLogCsv('Date,Tension,Cost\n2026-09-25,26,5,18', { today });
    expect(log).toEqual(createRejection('more values than columns'));
  });

  test('the rows after a rejected row are still read', () => {
    const text = unparse([{ ...STRINGING_CELLS, Date: 'spring' }, STRINGING_CELLS]);
    expect(parseLogCsv(text, { today })).toMatchObject({
      restrings: [{ date: '2026-09-25' }],
      rowErrors: [{ lineNumber: 2 }],
    });
  });
});

test.each([
  ['only whitespace', '\uFEFF \r\n', 'empty'],
  ['no header', '2026-09-25,52', 'No Date and Tension columns'],
  ['only a header', 'Date,Tension\n', 'no rows'],
  ['UTF-16 text', 'D\0a\0t\0e\0', 'CSV UTF-8'],
  ['an unclosed quote', 'Date,Tension\n2026-09-25,"52\n2026-09-26,53', 'Line 2'],
  ['a quote that a later row closes', 'Date,Tension\n2026-09-25,"52\n2026-09-26,"53"', 'Line 2'],
  ['matches but no feel', 'Date,Sets,Tension\n2026-09-25,3,48', 'no Feel column'],
  ['string names but no tension', 'Date,Mains\n2026-09-25,Xcel', 'no Tension column'],
])('a file with %s is refused', (_name, text, messagePart) => {
  expect(parseLogCsv(text, { today })).toEqual({
    records: [],
    restrings: [],
    rowErrors: [],
    missingOptions: [],
    fileError: expect.stringContaining(messagePart),
  });
});
