import { renameSync } from 'node:fs';

import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { setUpAppDirectories } from '@/test/setUpAppDirectories';

import { fileService as files } from './fileService';
import { photoService } from './photoService';

jest.mock('expo-file-system', () => jest.requireActual('@/test/setup/fakeExpoFileSystem'));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

setUpAppDirectories();

async function createCacheFile(name) {
  const uri = files.getCacheUri(name);
  await files.appendBytes(uri, new Uint8Array(5));
  return { uri };
}

/** Makes every picker return `assetCount` images of the given size. Returns the manipulator context. */
async function mockPickedImages({ width = 4000, height = 3000, assetCount = 1 } = {}) {
  const assets = await Promise.all(
    Array.from({ length: assetCount }, (_, index) => createCacheFile(`picked-${index}`)),
  );
  const image = {
    width,
    height,
    saveAsync: () => createCacheFile('downscaled'),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  for (const name of ['launchCameraAsync', 'launchImageLibraryAsync', 'getPendingResultAsync']) {
    ImagePicker[name].mockReset().mockResolvedValue({ canceled: false, assets });
  }
  return context;
}

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 900, []],
])('a %d × %d photo is resized with the calls %j', async (width, height, expectedCalls) => {
  const context = await mockPickedImages({ width, height });
  await photoService.pickPhotos('camera', 3);
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a photo still shows after the document directory has moved', async () => {
  await mockPickedImages();
  const [photoUri] = await photoService.pickPhotos('gallery', 3);
  renameSync(Paths.document.path, `${Paths.document.path}-updated`);
  Paths.document = new Directory(`${Paths.document.uri}-updated`);
  expect(await files.getSize(photoService.getDisplayUri(photoUri))).toBe(5);
});

test('no copy remains in the cache directory', async () => {
  await mockPickedImages();
  await photoService.pickPhotos('gallery', 3);
  expect(await files.listFileNames(Paths.cache.uri)).toEqual([]);
});

test('a gallery that ignores the selection limit adds no more than maxCount', async () => {
  await mockPickedImages({ assetCount: 5 });
  expect(await photoService.pickPhotos('gallery', 2)).toHaveLength(2);
});

test('a denied permission does not open the camera', async () => {
  await mockPickedImages();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photoService.pickPhotos('camera', 3)).toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a cancelled picker yields no photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoService.pickPhotos('gallery', 3)).toEqual([]);
});

test('an image that fails to decode rejects, and its native context is released', async () => {
  const context = await mockPickedImages();
  context.renderAsync.mockRejectedValue(new Error('Decoding failed'));
  await expect(photoService.pickPhotos('gallery', 3)).rejects.toThrow('Decoding failed');
  expect(context.release).toHaveBeenCalled();
});

describe('recoverPendingPhotos', () => {
  test('imports a pending photo', async () => {
    await mockPickedImages();
    expect(await photoService.recoverPendingPhotos()).toEqual([
      expect.stringMatching(/^photos\/\w+\.jpg$/),
    ]);
  });

  test('yields nothing without a pending result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
    expect(await photoService.recoverPendingPhotos()).toEqual([]);
  });

  test('rejects for a pending error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_CAMERA', message: 'Failed' });
    await expect(photoService.recoverPendingPhotos()).rejects.toThrow('ERR_CAMERA');
  });
});
