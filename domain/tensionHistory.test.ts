import {
  createLogbook,
  createRecords,
  createRestring,
  createThreeRecords,
  RACKET_ID,
  TODAY,
} from '@/test/factories';

import { getRacketHistory } from './racketHistory';
import { buildRecordComparison, listRecentRecords, listSparklineValues } from './tensionHistory';

const createHistory = (content) => getRacketHistory(createLogbook(content), RACKET_ID);

test('a stringing counts as one sparkline value', () => {
  const { lives } = createHistory({
    records: createThreeRecords(),
    restrings: [createRestring(), createRestring({ date: TODAY, tensionLbs: 55 })],
  });
  expect(listSparklineValues(lives)).toEqual([52, 47.5, 47, 46, 55]);
});

test('the sparkline has the last 10 values', () => {
  const { lives, records } = createHistory({ records: createRecords(12) });
  expect(listSparklineValues(lives)).toEqual(
    records.slice(2).map((record) => record.estimatedTensionLbs),
  );
});

test('recent records are newest first, each with its drop from the value before it', () => {
  const { lives } = createHistory({ records: createThreeRecords() });
  expect(listRecentRecords(lives, 5).map(({ dropLbs }) => dropLbs)).toEqual([1, 0.5, 4.5]);
});

test('the comparison has the record and the 9 before it', () => {
  const { records } = createHistory({ records: createRecords(15) });
  expect(buildRecordComparison(records, records[11]).records).toEqual(records.slice(2, 12));
});
