import * as z from 'zod/mini';

import type { Logbook } from '@/domain/logbook';
import { FORMAT_VERSION } from '@/domain/parseLogbook';

export type CollectionName = keyof Logbook;
export type ByCollection<Value> = Record<CollectionName, Value>;

export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): ByCollection<Value> {
  return {
    rackets: getValue('rackets'),
    records: getValue('records'),
    restrings: getValue('restrings'),
    tapTests: getValue('tapTests'),
    settings: getValue('settings'),
  };
}

const stringsSchema = z.array(z.string());
const collectionKeysSchema = z.object(mapCollections(() => stringsSchema));

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  revision: z.int(),
  keys: collectionKeysSchema,
  /** The logbook that the last restore replaced. */
  replaced: z.optional(
    z.object({
      keys: collectionKeysSchema,
      photoUris: stringsSchema,
      replacedAt: z.iso.datetime(),
      racketCount: z.int(),
      recordCount: z.int(),
    }),
  ),
  /** Everything that existed when the player moved on from unreadable data. Never removed. */
  damaged: z.optional(z.object({ keys: stringsSchema, photoUris: stringsSchema })),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = {
  formatVersion: FORMAT_VERSION,
  revision: 0,
  keys: mapCollections(() => []),
};

export function listManifestKeys({ keys, replaced, damaged }: Manifest): string[] {
  return [
    ...Object.values(keys),
    ...Object.values(replaced?.keys ?? {}),
    damaged?.keys ?? [],
  ].flat();
}
