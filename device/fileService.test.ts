import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { setUpAppDirectories } from '@/test/setUpAppDirectories';

import { fileService as files } from './fileService';

jest.mock('expo-file-system', () => jest.requireActual('@/test/setup/fakeExpoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

setUpAppDirectories();

test('appended bytes are read back by range', async () => {
  const uri = files.getCacheUri('exports/zip/backup.zip');
  await files.appendBytes(uri, new Uint8Array([1, 2]));
  await files.appendBytes(uri, new Uint8Array([3, 4]));
  expect([...(await files.readBytes(uri, 1, 2))]).toEqual([2, 3]);
});

test('a file moves into a directory that does not exist yet', async () => {
  await files.appendBytes(files.getCacheUri('staged'), new Uint8Array(3));
  await files.moveFile(files.getCacheUri('staged'), files.getDocumentUri('photos/a.jpg'));
  expect(await files.listFileNames(files.getDocumentUri('photos'))).toEqual(['a.jpg']);
});

test.each([
  ['getSize', null],
  ['listFileNames', []],
  ['removeFile', undefined],
  ['removeDirectory', undefined],
])('%s of a missing path resolves to %p', async (method, expected) => {
  expect(await files[method](files.getCacheUri('missing'))).toEqual(expected);
});

test('a failed write rejects and closes its handle', async () => {
  await expect(files.appendBytes(files.getCacheUri('file'), null)).rejects.toThrow();
  expect(File.openHandleCount).toBe(0);
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///copy.csv' }] }, 'file:///copy.csv'],
  [{ canceled: true, assets: null }, null],
])('the picker result %j yields %p', async (result, expected) => {
  getDocumentAsync.mockResolvedValue(result);
  expect(await files.pickFile()).toBe(expected);
});
