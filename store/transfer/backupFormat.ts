import * as z from 'zod/mini';

import { parseJson } from '@/domain/json';
import type { Logbook } from '@/domain/logbook';
import { FORMAT_VERSION, hasNewerFormatVersion, parseLogbook } from '@/domain/parseLogbook';

import { FileRejectedError } from './FileRejectedError';

export const DATA_ENTRY_NAME = 'tautline.json';
export const MAX_DATA_BYTES = 100_000_000;
export const MAX_PHOTO_BYTES = 20_000_000;

export interface BackupData {
  logbook: Logbook;
  createdAt: string;
  /** The photos that have an archive entry. One whose file was missing is not among them. */
  photoUris: string[];
}

const itemsSchema = z.array(z.unknown());
const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  photoUris: z.array(z.string()),
  rackets: itemsSchema,
  records: itemsSchema,
  restrings: itemsSchema,
  tapTests: itemsSchema,
  settings: z.unknown(),
});

export function encodeBackupData({ logbook, ...metadata }: BackupData): Uint8Array {
  return new TextEncoder().encode(
    JSON.stringify({ formatVersion: FORMAT_VERSION, ...metadata, ...logbook }),
  );
}

export function decodeBackupData(bytes: Uint8Array): BackupData {
  const json = parseJson(new TextDecoder().decode(bytes));
  if (hasNewerFormatVersion(json)) {
    throw new FileRejectedError('newerVersion', `formatVersion is above ${FORMAT_VERSION}`);
  }

  const envelope = envelopeSchema.safeParse(json).data;
  const parsed = envelope && parseLogbook(envelope);
  if (!envelope || !parsed?.isIntact) {
    throw new FileRejectedError('damagedBackup', `${DATA_ENTRY_NAME} does not match the schema`);
  }
  return { logbook: parsed.logbook, createdAt: envelope.createdAt, photoUris: envelope.photoUris };
}
