import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createPhotoUri } from '@/domain/ids';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import type { PhotoService } from '@/services/PhotoService';

import { fileService } from './fileService';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a JPEG in the cache directory. Encoding it again drops the location metadata. */
async function downscaleImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The picker can report a size of 0, or one from before rotation, so the decoded image is measured.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
      const size =
        image.width >= image.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

async function importPhotos({ assets }: ImagePickerResult, maxCount: number): Promise<string[]> {
  const photoUris: string[] = [];
  // Some Android galleries ignore `selectionLimit`.
  for (const asset of (assets ?? []).slice(0, maxCount)) {
    const photoUri = createPhotoUri();
    await fileService.moveFile(
      await downscaleImage(asset.uri),
      fileService.getDocumentUri(photoUri),
    );
    // The picker's full-size copy. Anything outside the cache directory is the player's original.
    if (asset.uri.startsWith(fileService.getCacheUri(''))) await fileService.removeFile(asset.uri);
    photoUris.push(photoUri);
  }
  return photoUris;
}

export const photoService: PhotoService = {
  async pickPhotos(source, maxCount) {
    if (source === 'gallery') {
      // The system's photo picker needs no permission.
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return importPhotos(result, maxCount);
    }
    const { granted } = await requestCameraPermissionsAsync();
    return granted
      ? importPhotos(await launchCameraAsync({ mediaTypes: 'images' }), maxCount)
      : 'denied';
  },

  async recoverPendingPhotos() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result)
      throw new Error(`The pending picker result failed: ${result.code} ${result.message}`);
    return result ? importPhotos(result, MAX_PHOTO_COUNT) : [];
  },

  getDisplayUri: fileService.getDocumentUri,
};
