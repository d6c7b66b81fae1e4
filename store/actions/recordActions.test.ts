import { createLogbook, createRacket, createRecord } from '@/test/factories';
import { createRecordOutput, createTestStore } from '@/test/storeHelpers';

test('moving a record to another racket recomputes both', async () => {
  const record = createRecord();
  const rackets = [createRacket(), createRacket({ id: 'other', defaultTensionLbs: 60 })];
  const { actions, getLogbook } = await createTestStore(
    createLogbook({ rackets, records: [record] }),
  );
  actions.saveRecord(
    createRecordOutput({ id: record.id, racketId: 'other', perceivedTensionLbs: 55 }),
  );

  expect(getLogbook().rackets).toMatchObject([
    { totalMatches: 0, estimatedTensionLbs: 52 },
    { totalMatches: 1, estimatedTensionLbs: 54.5 },
  ]);
});

test('editing never changes createdAt', async () => {
  const record = createRecord();
  const { actions, getLogbook } = await createTestStore(createLogbook({ records: [record] }));
  actions.saveRecord(createRecordOutput({ id: record.id, sets: 5 }));
  expect(getLogbook().records).toMatchObject([{ sets: 5, createdAt: record.createdAt }]);
});
