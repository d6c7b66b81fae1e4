import { createTestServices, listPhotoFiles } from '@/test/createTestServices';
import { createLogbook, createRacket, createRecord, RACKET_ID } from '@/test/factories';
import { createTestStore, loadStore, waitUntilIdle } from '@/test/storeHelpers';

const logbook = createLogbook({
  rackets: [createRacket({ photoUris: ['photos/frame.jpg'] })],
  records: [createRecord({ id: 'record', photoUris: ['photos/strings.jpg'] })],
});

test('a photo is deleted only after the change that drops it is saved', async () => {
  const { actions, services } = await createTestStore(logbook);
  services.storage.remainingWriteCount = 0;
  actions.deleteRecord('record');
  await waitUntilIdle();
  expect(listPhotoFiles(services)).toContain('photos/strings.jpg');

  services.storage.remainingWriteCount = Infinity;
  await actions.savePendingChanges();
  expect(listPhotoFiles(services)).toEqual(['photos/frame.jpg']);
});

test("deleting a racket deletes its photos and its records' photos", async () => {
  const { actions, services } = await createTestStore(logbook);
  actions.deleteRacket(RACKET_ID);
  await waitUntilIdle();
  expect(listPhotoFiles(services)).toEqual([]);
});

test('a photo orphaned by a crash is deleted on load', async () => {
  const services = await createTestServices(logbook);
  services.files.writeFile(services.files.getDocumentUri('photos/orphan.jpg'), [1]);
  await loadStore(services);
  expect(listPhotoFiles(services)).toEqual(['photos/frame.jpg', 'photos/strings.jpg']);
});
