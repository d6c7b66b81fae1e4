import { listPhotoUris } from '@/domain/logbook';
import { sumBy } from '@/domain/numbers';
import type { FileService } from '@/services/FileService';

import { type BackupData, DATA_ENTRY_NAME, encodeBackupData, MAX_DATA_BYTES } from './backupFormat';
import { assertWithinLimit } from './FileRejectedError';
import { reportProgress, type TransferOptions } from './transferOptions';
import { createZipWriter } from './zipWriter';

async function findPhotoFiles(files: FileService, photoUris: string[]) {
  const photoFiles: { photoUri: string; fileUri: string; size: number }[] = [];
  for (const photoUri of photoUris) {
    const fileUri = files.getDocumentUri(photoUri);
    const size = await files.getSize(fileUri);
    if (size !== null) photoFiles.push({ photoUri, fileUri, size });
  }
  return photoFiles;
}

/** Writes the archive one photo at a time. Photos whose file is missing are counted and skipped. */
export async function writeBackup(
  files: FileService,
  uri: string,
  data: Omit<BackupData, 'photoUris'>,
  options: TransferOptions,
): Promise<{ missingPhotoCount: number }> {
  const photoUris = listPhotoUris(data.logbook);
  const photoFiles = await findPhotoFiles(files, photoUris);
  const dataBytes = encodeBackupData({
    ...data,
    photoUris: photoFiles.map(({ photoUri }) => photoUri),
  });
  assertWithinLimit(dataBytes.length, MAX_DATA_BYTES, 'dataTooLarge');

  const totalBytes = dataBytes.length + sumBy(photoFiles, ({ size }) => size);
  let writtenBytes = 0;
  const onSlice = (byteCount: number) => {
    writtenBytes += byteCount;
    reportProgress(options, writtenBytes / totalBytes);
  };

  const writer = createZipWriter(files, uri);
  await writer.addEntry(DATA_ENTRY_NAME, dataBytes, { isCompressed: true, onSlice });
  for (const { photoUri, fileUri, size } of photoFiles) {
    await writer.addEntry(photoUri, await files.readBytes(fileUri, 0, size), {
      isCompressed: false,
      onSlice,
    });
  }
  await writer.finishArchive();
  return { missingPhotoCount: photoUris.length - photoFiles.length };
}
