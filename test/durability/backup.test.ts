import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { listPhotoFiles, readPhotoFiles } from '../createTestServices';
import { createLogbook, createRacket, createRecord } from '../factories';
import { applyEdits, editSequence } from '../randomEdits';
import {
  createBackupBytes,
  createRecordOutput,
  createTestStore,
  loadStore,
  openFile,
  restoreBackupBytes,
  waitUntilIdle,
} from '../storeHelpers';

const PHOTO_URI = 'photos/strings.jpg';
const sourceLogbook = createLogbook({ records: [createRecord({ photoUris: [PHOTO_URI] })] });
const otherLogbook = createLogbook({
  rackets: [createRacket({ name: 'Other', photoUris: ['photos/other.jpg'] })],
});

const takeSnapshot = (store) => ({
  logbook: store.getLogbook(),
  photos: readPhotoFiles(store.services),
});

async function createSource(photoBytes) {
  const store = await createTestStore(sourceLogbook);
  const { files } = store.services;
  if (photoBytes) files.writeFile(files.getDocumentUri(PHOTO_URI), photoBytes);
  const bytes = await createBackupBytes(store);
  return { bytes, snapshot: takeSnapshot(store) };
}

async function restoreOnto(logbook, bytes) {
  const store = await createTestStore(logbook);
  await restoreBackupBytes(store, bytes);
  return loadStore(store.services);
}

test('backup, fresh install and restore give identical data and photo bytes', async () => {
  await fc.assert(
    fc.property(editSequence, async (edits) => {
      const source = await createTestStore();
      await applyEdits(source, edits);
      const restored = await restoreOnto(undefined, await createBackupBytes(source));
      expect(takeSnapshot(restored)).toEqual(takeSnapshot(source));
    }),
    { seed: 6, numRuns: 60 },
  );
});

test.each([
  [
    'contains zip signatures',
    strToU8('a PK\x07\x08 b PK\x03\x04 c PK\x01\x02 d PK\x05\x06 '.repeat(20)),
  ],
  ['is a whole number of slices long', new Uint8Array(256 * 1024).fill(7)],
])('a photo that %s is restored whole', async (_description, photoBytes) => {
  const { bytes, snapshot } = await createSource(photoBytes);
  expect(takeSnapshot(await restoreOnto(undefined, bytes))).toEqual(snapshot);
});

test('one backup restored twice gives the same data, without duplicates', async () => {
  const { bytes, snapshot } = await createSource();
  const store = await restoreOnto(undefined, bytes);
  await restoreBackupBytes(store, bytes);
  expect(takeSnapshot(store)).toEqual(snapshot);
});

test('a backup that was unpacked and zipped again as a directory is restored', async () => {
  const { bytes, snapshot } = await createSource();
  expect(takeSnapshot(await restoreOnto(undefined, zipSync({ backup: unzipSync(bytes) })))).toEqual(
    snapshot,
  );
});

test('an entry name never becomes a path', async () => {
  const entries = {
    ...unzipSync((await createSource()).bytes),
    '../outside.jpg': strToU8('x'),
    'photos/unlisted.jpg': strToU8('x'),
  };
  const store = await createTestStore();
  const appendBytes = jest.spyOn(store.services.files, 'appendBytes');
  await restoreBackupBytes(store, zipSync(entries));
  expect(appendBytes.mock.calls.map(([uri]) => uri)).toEqual([
    expect.stringMatching(/cache\/restore\/\w+$/),
  ]);
  expect(listPhotoFiles(store.services)).toEqual([PHOTO_URI]);
});

test('a missing photo is counted, and the backup still restores', async () => {
  const { actions, services } = await createTestStore(sourceLogbook);
  await services.files.removeFile(services.files.getDocumentUri(PHOTO_URI));
  expect(await actions.shareBackup({})).toEqual({ missingPhotoCount: 1 });
  expect(
    (await restoreOnto(undefined, services.share.sharedFiles[0].bytes)).getLogbook().records,
  ).toEqual(sourceLogbook.records);
});

test('a corrupted byte at any offset is rejected or harmless', async () => {
  const { bytes, snapshot } = await createSource();
  for (let offset = 4; offset < bytes.length; offset += 1) {
    const store = await createTestStore();
    const error = await restoreBackupBytes(store, bytes.with(offset, bytes[offset] ^ 0xff)).catch(
      (thrown) => thrown,
    );
    if (error) expect(error).toHaveProperty('reason');
    else expect(takeSnapshot(store)).toEqual(snapshot);
  }
});

describe('size limits', () => {
  /** Overwrites the uncompressed size in an entry's central directory header. */
  function declareSize(bytes, entryName, size) {
    const patched = Buffer.from(bytes);
    patched.writeUInt32LE(size, patched.lastIndexOf(entryName) - 22);
    return patched;
  }

  test.each([
    ['tautline.json', 100_000_001, 'dataTooLarge'],
    [PHOTO_URI, 20_000_001, 'photoTooLarge'],
    ['tautline.json', 10, 'damagedBackup'],
  ])('%s with a declared size of %d is rejected as %s', async (entryName, size, reason) => {
    const { bytes } = await createSource();
    const { services } = await createTestStore();
    await expect(openFile(services, declareSize(bytes, entryName, size))).rejects.toMatchObject({
      reason,
    });
  });
});

describe('undoRestore', () => {
  test('brings back the replaced data and photos after a restart', async () => {
    const store = await restoreOnto(otherLogbook, (await createSource()).bytes);
    await store.actions.undoRestore();
    expect(store.getLogbook()).toEqual(otherLogbook);
    expect(listPhotoFiles(store.services)).toContain('photos/other.jpg');
  });

  test('keeps the data that it replaces, changes since the restore included', async () => {
    const store = await restoreOnto(otherLogbook, (await createSource()).bytes);
    store.actions.saveRecord(createRecordOutput());
    const snapshot = takeSnapshot(store);
    await store.actions.undoRestore();
    await waitUntilIdle();
    await store.actions.undoRestore();
    expect(takeSnapshot(store)).toEqual(snapshot);
  });

  test('keeps both photos when the backup has other bytes under the same name', async () => {
    const store = await restoreOnto(sourceLogbook, (await createSource([1, 2, 3])).bytes);
    const readRecordPhoto = () =>
      readPhotoFiles(store.services)[store.getLogbook().records[0].photoUris[0]];
    expect(readRecordPhoto()).toEqual([1, 2, 3]);
    await store.actions.undoRestore();
    expect(readRecordPhoto()).toEqual([...strToU8(`content of ${PHOTO_URI}`)]);
  });

  test('no longer holds photos once the next restore has replaced them', async () => {
    const { bytes } = await createSource();
    const store = await restoreOnto(otherLogbook, bytes);
    await restoreBackupBytes(store, bytes);
    expect(listPhotoFiles(store.services)).toEqual([PHOTO_URI]);
  });
});
