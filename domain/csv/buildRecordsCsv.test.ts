import { parse } from 'papaparse';

import { buildRecordsCsv } from './buildRecordsCsv';

const RACKETS = [
  { id: 'aero', name: 'Pure Aero', sport: 'tennis' },
  { id: 'astrox', name: 'Astrox 88', sport: 'badminton' },
];

function createRecord(overrides) {
  return {
    id: 'record',
    racketId: 'aero',
    date: '2026-09-20',
    sets: 2,
    perceivedTensionLbs: 49.5,
    feel: 'crisp',
    stringType: 'MULTI',
    estimatedTensionLbs: 50,
    note: '',
    createdAt: '2026-09-20T10:00:00.000Z',
    ...overrides,
  };
}

function exportRows(records, rackets = RACKETS) {
  const csv = buildRecordsCsv(rackets, records.map(createRecord));
  return parse(csv, { skipEmptyLines: true }).data.slice(1);
}

test('the file has a byte order mark, CRLF line endings and every field quoted', () => {
  expect(buildRecordsCsv(RACKETS, [createRecord()])).toBe(
    '\uFEFF"racket","sport","date","sets","perceived_lbs","feel","string_type","estimated_lbs","note"\r\n' +
      '"Pure Aero","tennis","2026-09-20","2","49.5","crisp","MULTI","50",""\r\n',
  );
});

test('each row has the name and sport of its own racket', () => {
  const [row] = exportRows([{ racketId: 'astrox' }]);
  expect(row.slice(0, 2)).toEqual(['Astrox 88', 'badminton']);
});

test('records are ordered by date, then by creation time', () => {
  const rows = exportRows([
    { note: 'third', createdAt: '2026-09-20T18:00:00.000Z' },
    { note: 'second' },
    { note: 'first', date: '2026-09-19', createdAt: '2026-09-21T08:00:00.000Z' },
  ]);
  expect(rows.map((row) => row.at(-1))).toEqual(['first', 'second', 'third']);
});

test('a note with quotes, a comma and non-ASCII text remains the ninth field', () => {
  const [row] = exportRows([{ note: 'Très "mort", 26磅' }]);
  expect(row.slice(8)).toEqual(['Très "mort", 26磅']);
});

test.each(['=1+1', '+1', '-2 lbs', '@home', '\t=1', '\r=1', '=1+1\nsecond line', "'=1+1"])(
  'the note %j gets a leading apostrophe',
  (note) => {
    const [row] = exportRows([{ note }]);
    expect(row.slice(8)).toEqual([`'${note}`]);
  },
);

test.each(['won 6-4', "'til dark", 'first line\n=1+1'])('the note %j is not escaped', (note) => {
  const [row] = exportRows([{ note }]);
  expect(row.at(-1)).toBe(note);
});

test('a racket name that starts like a formula gets a leading apostrophe', () => {
  const [row] = exportRows([{}], [{ id: 'aero', name: '=Aero', sport: 'tennis' }]);
  expect(row[0]).toBe("'=Aero");
});
