import { readFileSync } from 'node:fs';

import { FakeStorageService } from '@/dev/fakes/FakeStorageService';
import { createNewRecordValues } from '@/domain/forms/recordForm';
import { listPhotoUris } from '@/domain/logbook';

import { createTestServices, listPhotoFiles } from '../createTestServices';
import {
  createLogbook,
  createRecord,
  createRecords,
  createRestring,
  createTapTest,
  RACKET_ID,
  TODAY,
} from '../factories';
import {
  createBackupBytes,
  createRacketOutput,
  createRecordOutput,
  createRestringOutput,
  createTestStore,
  loadStore,
  restoreBackupBytes,
  waitUntilIdle,
} from '../storeHelpers';

// Ids are sequential, so that every run of one action produces the same state.
let mockIdCount = 0;
jest.mock('nanoid/non-secure', () => ({ customAlphabet: () => () => `id${(mockIdCount += 1)}` }));

const logbook = createLogbook({
  restrings: [createRestring(), createRestring({ id: 'restring', date: '2027-01-04' })],
  records: [createRecord({ id: 'record', photoUris: ['photos/old.jpg'] }), createRecord()],
  tapTests: [createTapTest({ id: 'tapTest' })],
});
const multiChunkLogbook = createLogbook({
  records: createRecords(1200, { note: '줄'.repeat(500) }),
});
const backupLogbook = createLogbook({ records: [createRecord({ photoUris: ['photos/new.jpg'] })] });
const importedRacket = {
  name: 'Imported',
  sport: 'tennis',
  records: [createRecordOutput().record].map(({ racketId, ...row }) => row),
  restrings: [createRestringOutput().stringing],
};

let backupBytes;
beforeAll(async () => {
  backupBytes = await createBackupBytes(await createTestStore(backupLogbook));
});

const restoreBackup = (_actions, store) => restoreBackupBytes(store, backupBytes);

const SETUPS = {
  populated: () => createTestStore(logbook),
  fresh: () => createTestStore(),
  multiChunk: () => createTestStore(multiChunkLogbook),
  async restored() {
    const store = await createTestStore(logbook);
    await restoreBackupBytes(store, backupBytes);
    return store;
  },
  async damaged() {
    const services = await createTestServices(logbook);
    services.storage.values.set('tautline/tapTests/1/0', '[{');
    return loadStore(services);
  },
};

/** Each row: the action, its initial state, and its call. */
const CASES = [
  ['addRacket', 'fresh', (actions) => actions.addRacket(createRacketOutput())],
  ['addRacket', 'populated', (actions) => actions.addRacket(createRacketOutput())],
  ['updateRacket', 'populated', (actions) => actions.updateRacket(RACKET_ID, { name: 'Renamed' })],
  [
    'updateRacket',
    'multiChunk',
    (actions) => actions.updateRacket(RACKET_ID, { stringType: 'MULTI' }),
  ],
  ['setRacketRetired', 'populated', (actions) => actions.setRacketRetired(RACKET_ID, true)],
  ['deleteRacket', 'populated', (actions) => actions.deleteRacket(RACKET_ID)],
  [
    'saveRecord',
    'populated',
    (actions) => actions.saveRecord(createRecordOutput({ id: 'record' })),
  ],
  ['saveRecord', 'multiChunk', (actions) => actions.saveRecord(createRecordOutput({ id: 'new' }))],
  ['deleteRecord', 'populated', (actions) => actions.deleteRecord('record')],
  [
    'saveRecordDraft',
    'populated',
    (actions) => actions.saveRecordDraft(createNewRecordValues('new', RACKET_ID, TODAY)),
  ],
  ['addRestring', 'populated', (actions) => actions.addRestring(RACKET_ID, createRestringOutput())],
  [
    'updateRestring',
    'populated',
    (actions) =>
      actions.updateRestring(
        'restring',
        createRestringOutput({ date: '2027-01-05', stringType: 'MULTI' }),
      ),
  ],
  ['deleteRestring', 'populated', (actions) => actions.deleteRestring('restring')],
  ['setBreakDate', 'populated', (actions) => actions.setBreakDate('restring', TODAY)],
  ['addTapTest', 'populated', (actions) => actions.addTapTest(RACKET_ID, 580)],
  ['deleteTapTest', 'populated', (actions) => actions.deleteTapTest('tapTest')],
  ['updateSettings', 'populated', (actions) => actions.updateSettings({ unit: 'kg' })],
  ['dismissBackupHint', 'populated', (actions) => actions.dismissBackupHint()],
  ['showInterstitialIfDue', 'populated', (actions) => actions.showInterstitialIfDue()],
  ['shareBackup', 'populated', (actions) => actions.shareBackup({})],
  ['importLog', 'populated', (actions) => actions.importLog([importedRacket])],
  ['restoreBackup', 'fresh', restoreBackup],
  ['restoreBackup', 'populated', restoreBackup],
  ['restoreBackup', 'damaged', restoreBackup],
  ['undoRestore', 'restored', (actions) => actions.undoRestore()],
  ['continueWithReadableData', 'damaged', (actions) => actions.continueWithReadableData()],
];

const ACTIONS_WITHOUT_OWN_WRITES = [
  'exportCsv',
  'loadData',
  'pausePhotoCleanup',
  'refreshDate',
  'refreshNotificationPermission',
  'savePendingChanges',
  'selectRacket',
  'shareRawData',
];

/** Runs the action on storage that stops after `allowedWriteCount` writes, and then restarts. */
async function runAndRestart(setupName, runAction, allowedWriteCount) {
  mockIdCount = 0;
  const store = await SETUPS[setupName]();
  const { storage } = store.services;
  storage.remainingWriteCount = allowedWriteCount;
  await Promise.allSettled([runAction(store.actions, store)]);
  await waitUntilIdle();

  const restarted = await loadStore({
    ...store.services,
    storage: new FakeStorageService(storage.values),
  });
  const { status, logbook, recordDraft, replacedData } = restarted.getState();
  expect(listPhotoFiles(restarted.services)).toEqual(
    expect.arrayContaining(listPhotoUris(logbook)),
  );
  return {
    state: JSON.stringify({ status, logbook, recordDraft, replacedData }),
    writeCount: allowedWriteCount - storage.remainingWriteCount,
  };
}

const runToCompletion = (setupName, runAction) => runAndRestart(setupName, runAction, 1000);

test.each(CASES)(
  '%s on %s storage is atomic at every write',
  async (_name, setupName, runAction) => {
    const before = await runToCompletion(setupName, () => {});
    const after = await runToCompletion(setupName, runAction);
    expect(after.state).not.toBe(before.state);

    for (let faultIndex = 0; faultIndex < after.writeCount; faultIndex += 1) {
      const { state } = await runAndRestart(setupName, runAction, faultIndex);
      expect([before.state, after.state]).toContain(state);
    }
  },
);

test('the cases cover every store action that writes', async () => {
  const { actions } = await createTestStore();
  expect(new Set([...CASES.map(([name]) => name), ...ACTIONS_WITHOUT_OWN_WRITES])).toEqual(
    new Set(Object.keys(actions)),
  );
});

test('the number of fault points is the one in docs/data.md', async () => {
  let faultPointCount = 0;
  for (const [, setupName, runAction] of CASES)
    faultPointCount += (await runToCompletion(setupName, runAction)).writeCount;
  expect(faultPointCount).toBe(168);
  expect(readFileSync('docs/data.md', 'utf8')).toMatch(
    new RegExp(`\\b${faultPointCount}\\s+fault\\s+points`),
  );
});
