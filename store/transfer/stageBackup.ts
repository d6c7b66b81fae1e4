import { createId } from '@/domain/ids';
import { listPhotoUris } from '@/domain/logbook';
import type { FileService } from '@/services/FileService';

import {
  type BackupData,
  DATA_ENTRY_NAME,
  decodeBackupData,
  MAX_DATA_BYTES,
  MAX_PHOTO_BYTES,
} from './backupFormat';
import { assertWithinLimit, FileRejectedError } from './FileRejectedError';
import { reportProgress, type TransferOptions } from './transferOptions';
import type { ZipEntry } from './zipReader';

const STAGING_DIRECTORY = 'restore';

/** A fully validated backup, whose photos wait in the cache directory. */
export interface StagedBackup extends BackupData {
  /** Maps each photo URI that has an archive entry to its staged file. */
  stagedPhotos: Map<string, string>;
}

export function removeStagedFiles(files: FileService): Promise<void> {
  return files.removeDirectory(files.getCacheUri(STAGING_DIRECTORY));
}

/** A backup that was unpacked and zipped again has its entries inside a directory. */
function findDataEntry(entries: Map<string, ZipEntry>): {
  dataEntry: ZipEntry;
  namePrefix: string;
} {
  for (const [name, dataEntry] of entries) {
    if (`/${name}`.endsWith(`/${DATA_ENTRY_NAME}`)) {
      return { dataEntry, namePrefix: name.slice(0, -DATA_ENTRY_NAME.length) };
    }
  }
  throw new FileRejectedError('foreignArchive', `the archive has no ${DATA_ENTRY_NAME}`);
}

/** Entry names are only looked up. Staged files get generated names, and other entries are ignored. */
export async function stageBackup(
  files: FileService,
  entries: Map<string, ZipEntry>,
  options: TransferOptions,
): Promise<StagedBackup> {
  const { dataEntry, namePrefix } = findDataEntry(entries);
  assertWithinLimit(dataEntry.size, MAX_DATA_BYTES, 'dataTooLarge');
  const data = decodeBackupData(await dataEntry.readContent());

  const photos = listPhotoUris(data.logbook).flatMap((photoUri) => {
    const entry = entries.get(namePrefix + photoUri);
    return entry ? [{ photoUri, entry }] : [];
  });
  if (photos.length < data.photoUris.length) {
    throw new FileRejectedError(
      'damagedBackup',
      `${photos.length} of ${data.photoUris.length} photos have an entry`,
    );
  }
  for (const { entry } of photos) assertWithinLimit(entry.size, MAX_PHOTO_BYTES, 'photoTooLarge');

  const stagedPhotos = new Map<string, string>();
  for (const { photoUri, entry } of photos) {
    reportProgress(options, stagedPhotos.size / photos.length);
    const stagedUri = files.getCacheUri(`${STAGING_DIRECTORY}/${createId()}`);
    await files.appendBytes(stagedUri, await entry.readContent());
    stagedPhotos.set(photoUri, stagedUri);
  }
  reportProgress(options, 1);
  return { ...data, stagedPhotos };
}
