import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FakeStorageService } from '@/dev/fakes/FakeStorageService';

import { createTestServices, listPhotoFiles } from '../createTestServices';
import { createTestStore, loadStore, restoreBackupBytes } from '../storeHelpers';

// The fixtures are what released versions wrote. They are never regenerated.
const readFixture = (name) => readFileSync(join(__dirname, '../fixtures/version1', name));
const expectedLogbook = JSON.parse(readFixture('expected-logbook.json'));

async function loadStorageFixture() {
  const storage = new FakeStorageService(Object.entries(JSON.parse(readFixture('storage.json'))));
  return loadStore({ ...(await createTestServices()), storage });
}

test('version 1 storage opens whole', async () => {
  expect((await loadStorageFixture()).getState()).toMatchObject({
    status: 'ready',
    logbook: expectedLogbook,
  });
});

test('a version 1 draft opens', async () => {
  expect((await loadStorageFixture()).getState().recordDraft).toMatchObject({
    note: 'Unsaved note',
  });
});

test('data replaced by a restore in version 1 can be brought back', async () => {
  const store = await loadStorageFixture();
  await store.actions.undoRestore();
  expect(store.getLogbook().rackets).toMatchObject([{ name: 'Replaced racket' }]);
});

test('a version 1 backup restores whole', async () => {
  const store = await createTestStore();
  await restoreBackupBytes(store, readFixture('backup.zip'));
  expect(store.getLogbook()).toMatchObject(expectedLogbook);
  expect(listPhotoFiles(store.services)).toEqual(['photos/frame.jpg', 'photos/strings.jpg']);
});
