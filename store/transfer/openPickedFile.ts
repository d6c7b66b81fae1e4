import type { FileService } from '@/services/FileService';

import { assertWithinLimit, FileRejectedError } from './FileRejectedError';
import { removeStagedFiles, stageBackup, type StagedBackup } from './stageBackup';
import type { TransferOptions } from './transferOptions';
import { openZip } from './zipReader';

const MAX_CSV_BYTES = 20_000_000;
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
/** Excel, OpenDocument and Numbers workbooks are zip archives with one of these entries. */
const WORKBOOK_ENTRY_NAMES = [
  'xl/workbook.xml',
  'xl/workbook.bin',
  'content.xml',
  'Index/Document.iwa',
];

export type OpenedFile = { kind: 'backup'; backup: StagedBackup } | { kind: 'csv'; text: string };

async function openArchive(
  files: FileService,
  uri: string,
  size: number,
  options: TransferOptions,
): Promise<OpenedFile> {
  const entries = await openZip(files, uri, size);
  const workbookEntryName = WORKBOOK_ENTRY_NAMES.find((name) => entries.has(name));
  if (workbookEntryName)
    throw new FileRejectedError('workbook', `the archive has ${workbookEntryName}`);

  await removeStagedFiles(files);
  return { kind: 'backup', backup: await stageBackup(files, entries, options) };
}

async function openCsv(files: FileService, uri: string, size: number): Promise<OpenedFile> {
  assertWithinLimit(size, MAX_CSV_BYTES, 'csvTooLarge');
  const bytes = await files.readBytes(uri, 0, size);
  try {
    return { kind: 'csv', text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch (error) {
    throw new FileRejectedError('notUtf8', String(error));
  }
}

/** Tells a backup from a CSV file by its content, since mail and chat apps rename files. */
export async function openPickedFile(
  files: FileService,
  uri: string,
  options: TransferOptions = {},
): Promise<OpenedFile> {
  const size = await files.getSize(uri);
  if (size === null) throw new Error(`The picked file ${uri} does not exist`);
  const signature = String.fromCharCode(...(await files.readBytes(uri, 0, 4)));
  return ZIP_SIGNATURES.includes(signature)
    ? openArchive(files, uri, size, options)
    : openCsv(files, uri, size);
}
