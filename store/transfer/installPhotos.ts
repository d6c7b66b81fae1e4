import { buf as computeCrc32 } from 'crc-32';

import { createPhotoUri } from '@/domain/ids';
import type { Logbook } from '@/domain/logbook';
import type { FileService } from '@/services/FileService';

import type { StagedBackup } from './stageBackup';

/** Null when the file does not exist. */
async function computeFileChecksum(files: FileService, uri: string): Promise<number | null> {
  const size = await files.getSize(uri);
  return size === null ? null : computeCrc32(await files.readBytes(uri, 0, size));
}

/** Never overwrites: if `photoUri` holds other bytes, the photo gets a new URI, which is returned. */
async function installPhoto(
  files: FileService,
  photoUri: string,
  stagedUri: string,
): Promise<string> {
  const existingChecksum = await computeFileChecksum(files, files.getDocumentUri(photoUri));
  if (
    existingChecksum !== null &&
    existingChecksum === (await computeFileChecksum(files, stagedUri))
  ) {
    return photoUri;
  }
  const installedUri = existingChecksum === null ? photoUri : createPhotoUri();
  await files.moveFile(stagedUri, files.getDocumentUri(installedUri));
  return installedUri;
}

/** Moves the staged photos into the document directory, and returns the logbook that refers to them. */
export async function installPhotos(
  files: FileService,
  { logbook, stagedPhotos }: StagedBackup,
): Promise<Logbook> {
  const installedUris = new Map<string, string>();
  for (const [photoUri, stagedUri] of stagedPhotos) {
    installedUris.set(photoUri, await installPhoto(files, photoUri, stagedUri));
  }

  const updatePhotoUris = <Owner extends { photoUris: string[] }>(owner: Owner): Owner => ({
    ...owner,
    photoUris: owner.photoUris.map((photoUri) => installedUris.get(photoUri) ?? photoUri),
  });
  return {
    ...logbook,
    rackets: logbook.rackets.map(updatePhotoUris),
    records: logbook.records.map(updatePhotoUris),
  };
}
