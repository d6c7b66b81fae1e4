import * as fc from 'fast-check';

import { createTestServices } from '@/test/createTestServices';
import { createLogbook, createRecords } from '@/test/factories';
import { applyEdits, editSequence } from '@/test/randomEdits';
import { createRecordOutput, createTestStore, loadStore, waitUntilIdle } from '@/test/storeHelpers';

test('the state after any sequence of edits equals the state after a reload', async () => {
  await fc.assert(
    fc.property(editSequence, async (edits) => {
      const store = await createTestStore();
      await applyEdits(store, edits);
      expect((await loadStore(store.services)).getState().status).toBe('ready');
      expect((await loadStore(store.services)).getLogbook()).toEqual(store.getLogbook());
    }),
    { seed: 5, numRuns: 150 },
  );
});

test("3,000 records with 500-character Korean notes load under Android's 2 MB value limit", async () => {
  const services = await createTestServices(
    createLogbook({ records: createRecords(3000, { note: '줄'.repeat(500) }) }),
  );
  services.storage.maxValueBytes = 2_000_000;
  expect((await loadStore(services)).getLogbook().records).toHaveLength(3000);
});

test('loading writes nothing', async () => {
  const services = await createTestServices(createLogbook());
  services.storage.remainingWriteCount = 0;
  expect((await loadStore(services)).getState()).toMatchObject({
    status: 'ready',
    hasSaveError: false,
  });
});

test('stored derived fields are recomputed on load', async () => {
  const logbook = createLogbook({ records: createRecords(1) });
  const store = await createTestStore({
    ...logbook,
    records: [{ ...logbook.records[0], estimatedTensionLbs: 1 }],
  });
  expect(store.getLogbook().records[0].estimatedTensionLbs).toBe(47.5);
});

test('a save gives the changed collections new keys and removes their old ones', async () => {
  const { actions, services } = await createTestStore(createLogbook());
  actions.saveRecord(createRecordOutput());
  await waitUntilIdle();

  expect((await services.storage.getAllKeys()).sort()).toEqual([
    'tautline/manifest',
    'tautline/rackets/2/0',
    'tautline/records/2/0',
    'tautline/restrings/1/0',
    'tautline/settings/1/0',
  ]);
});

test('a failed write is retried with the next change', async () => {
  const { actions, services, getState } = await createTestStore(createLogbook());
  services.storage.remainingWriteCount = 0;
  actions.saveRecord(createRecordOutput());
  await waitUntilIdle();
  expect(getState().hasSaveError).toBe(true);

  services.storage.remainingWriteCount = Infinity;
  actions.updateSettings({ unit: 'kg' });
  await waitUntilIdle();
  expect(getState().hasSaveError).toBe(false);
  expect((await loadStore(services)).getLogbook().records).toHaveLength(1);
});

test('a change made during a slow write is saved after it', async () => {
  const { actions, services } = await createTestStore(createLogbook());
  const multiSet = services.storage.multiSet.bind(services.storage);
  const { promise: isReleased, resolve: releaseWrite } = Promise.withResolvers();
  jest
    .spyOn(services.storage, 'multiSet')
    .mockImplementationOnce((entries) => isReleased.then(() => multiSet(entries)));

  actions.saveRecord(createRecordOutput());
  await waitUntilIdle();
  actions.saveRecord(createRecordOutput());
  await waitUntilIdle();
  releaseWrite();
  await waitUntilIdle();

  expect((await loadStore(services)).getLogbook().records).toHaveLength(2);
});
