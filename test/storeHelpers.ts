import { createAppStore } from '@/store/createAppStore';
import { openPickedFile } from '@/store/transfer/openPickedFile';

import { createTestServices } from './createTestServices';
import { createRacket, createRecord, TODAY } from './factories';

/** A new store on existing services, as after a restart. */
export async function loadStore(services) {
  const store = createAppStore(services);
  await store.actions.loadData();
  await waitUntilIdle();
  return { ...store, services, getLogbook: () => store.getState().logbook };
}

export async function createTestStore(logbook) {
  return loadStore(await createTestServices(logbook));
}

/** Lets queued writes and notification calls finish. */
export function waitUntilIdle() {
  return jest.advanceTimersByTimeAsync(0);
}

/** What the record form passes to `saveRecord`. */
export function createRecordOutput(overrides = {}) {
  const { id, createdAt, ...record } = createRecord(overrides);
  return { recordId: id, record, wereStringsAlreadyOn: false };
}

/** What the restring form passes to `addRestring` and `updateRestring`. */
export function createRestringOutput(overrides = {}) {
  return { stringing: { date: TODAY, tensionLbs: 52, stringType: 'POLY', ...overrides } };
}

/** What the racket form passes to `addRacket`. */
export function createRacketOutput(overrides = {}) {
  const { id, createdAt, ...racket } = createRacket(overrides);
  return { racket, firstStringing: createRestringOutput().stringing };
}

export async function createBackupBytes({ actions, services }) {
  await actions.shareBackup({});
  await waitUntilIdle();
  return services.share.sharedFiles.at(-1).bytes;
}

export function openFile({ files }, bytes) {
  const uri = files.getCacheUri('picked/file');
  files.writeFile(uri, bytes);
  return openPickedFile(files, uri);
}

export async function restoreBackupBytes({ actions, services }, bytes) {
  await actions.restoreBackup((await openFile(services, bytes)).backup);
  await waitUntilIdle();
}
