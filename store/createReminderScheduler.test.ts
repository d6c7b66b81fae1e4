import { setToday } from '@/test/createTestServices';
import {
  createLogbook,
  createRacket,
  createRecords,
  createRestring,
  RACKET_ID,
  TODAY,
} from '@/test/factories';
import {
  createRecordOutput,
  createRestringOutput,
  createTestStore,
  waitUntilIdle,
} from '@/test/storeHelpers';

/** With a threshold of 10, the racket is worn from its 8th record and due at its 10th. */
function createStoreWithRecords(recordCount) {
  return createTestStore(
    createLogbook({
      rackets: [createRacket({ restringAfterMatches: 10 })],
      restrings: [createRestring({ id: 'stringing', date: '2026-03-01' })],
      records: createRecords(recordCount, { date: '2026-03-02' }),
    }),
  );
}

async function addRecord({ actions }, overrides = {}) {
  actions.saveRecord(createRecordOutput(overrides));
  await waitUntilIdle();
}

test('loading neither asks for permission nor schedules', async () => {
  const { services } = await createStoreWithRecords(9);
  expect(services.notifications).toMatchObject({ promptCount: 0, scheduleCount: 0 });
});

test('permission is requested once, after the first saved record', async () => {
  const store = await createStoreWithRecords(0);
  store.services.notifications.promptAnswer = 'denied';
  await addRecord(store);
  await addRecord(store);
  expect(store.services.notifications.promptCount).toBe(1);
});

test('a racket that becomes worn before the clocks change is announced at 9:00 local time', async () => {
  setTimeZone('America/New_York');
  const store = await createStoreWithRecords(7);
  setToday('2026-03-07');
  await addRecord(store, { date: '2026-03-07' });

  expect([...store.services.notifications.pendingById.values()]).toEqual([
    {
      at: new Date('2026-03-08T13:00Z'),
      body: 'The strings on Blade 98 are getting worn. Plan a restring soon.',
    },
  ]);
});

test('a second notification is scheduled only when the condition changes again', async () => {
  const store = await createStoreWithRecords(7);
  const scheduleCounts = [];
  for (let recordCount = 8; recordCount <= 11; recordCount += 1) {
    await addRecord(store);
    scheduleCounts.push(store.services.notifications.scheduleCount);
  }
  expect(scheduleCounts).toEqual([1, 1, 2, 2]);
});

test.each([
  ['a restring', (actions) => actions.addRestring(RACKET_ID, createRestringOutput())],
  ['deleting the racket', (actions) => actions.deleteRacket(RACKET_ID)],
  ['recovery to good', (actions) => actions.deleteRecord('eighth')],
  ['switching notifications off', (actions) => actions.updateSettings({ notificationsOn: false })],
  ['retiring the racket', (actions) => actions.setRacketRetired(RACKET_ID, true)],
  ['a break', (actions) => actions.setBreakDate('stringing', TODAY)],
])('%s cancels the pending notification', async (_description, applyChange) => {
  const store = await createStoreWithRecords(7);
  await addRecord(store, { id: 'eighth' });
  applyChange(store.actions);
  await waitUntilIdle();
  expect(store.services.notifications).toMatchObject({ scheduleCount: 1, pendingById: new Map() });
});

test('nothing is scheduled without permission', async () => {
  const store = await createStoreWithRecords(7);
  store.services.notifications.permission = 'denied';
  await addRecord(store);
  expect(store.services.notifications.scheduleCount).toBe(0);
});

test('a failure to schedule is logged, and the record is kept', async () => {
  const store = await createStoreWithRecords(7);
  const error = new Error('Scheduling failed');
  jest.spyOn(store.services.notifications, 'schedule').mockRejectedValue(error);
  await addRecord(store);
  expect(store.services.system.errors).toEqual([error]);
  expect(store.getLogbook().records).toHaveLength(8);
});
