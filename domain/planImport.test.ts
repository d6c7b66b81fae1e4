import { createLogbook, createRecord } from '@/test/factories';

import { planImport } from './planImport';

const RACKET = { racketName: 'blade  98', sport: 'tennis', stringType: 'POLY' };
const RECORD_ROW = {
  ...RACKET,
  date: '2027-01-08',
  sets: 3,
  perceivedTensionLbs: 48,
  feel: 'normal',
  note: '',
};
const logbook = createLogbook({ records: [createRecord()] });

const planRecords = (...records) => planImport(logbook, { records, restrings: [] });

test('a stored record is skipped, whatever the case and spacing of the racket name', () => {
  expect(planRecords(RECORD_ROW)).toEqual({ rackets: [], skippedRowCount: 1 });
});

test('of two identical rows, one is added when one is stored', () => {
  expect(planRecords(RECORD_ROW, RECORD_ROW)).toMatchObject({
    rackets: [{ records: [RECORD_ROW] }],
    skippedRowCount: 1,
  });
});

test('a row that differs in one entered value is added', () => {
  expect(planRecords({ ...RECORD_ROW, feel: 'dull' }).skippedRowCount).toBe(0);
});

test('in a newest-first file, the rows of one date are reversed too', () => {
  const rows = [{ note: 'third' }, { note: 'second' }, { note: 'first', date: '2027-01-02' }];
  const { rackets } = planRecords(...rows.map((row) => ({ ...RECORD_ROW, ...row })));
  expect(rackets[0].records.map(({ note }) => note)).toEqual(['first', 'second', 'third']);
});

test('a stored stringing is skipped', () => {
  const restrings = [{ ...RACKET, date: '2027-01-01', tensionLbs: 52 }];
  expect(planImport(logbook, { records: [], restrings }).skippedRowCount).toBe(1);
});
