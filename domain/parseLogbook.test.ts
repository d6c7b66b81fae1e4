import { createLogbook, createRecords } from '@/test/factories';

import { parseLogbook } from './parseLogbook';

const logbook = createLogbook({ records: createRecords(2) });
const [validRecord, otherRecord] = logbook.records;

test('a valid logbook is returned whole', () => {
  expect(parseLogbook(logbook)).toEqual({ logbook, isIntact: true });
});

test.each([
  ['an impossible date', { date: '2027-02-30' }],
  ['an unknown racket', { racketId: 'unknown' }],
  ['a duplicate id', { id: validRecord.id }],
  ['a photo outside the photo directory', { photoUris: ['photos/../secret.jpg'] }],
])('a record with %s is omitted', (_description, changes) => {
  const result = parseLogbook({
    ...logbook,
    records: [validRecord, { ...otherRecord, ...changes }],
  });
  expect(result).toMatchObject({ isIntact: false, logbook: { records: [validRecord] } });
});

test('a racket whose stringings are lost gets its current one back', () => {
  expect(parseLogbook({ ...logbook, restrings: [] })).toMatchObject({
    isIntact: false,
    logbook: { restrings: [{ date: '2027-01-01', tensionLbs: 52, stringType: 'POLY' }] },
  });
});
