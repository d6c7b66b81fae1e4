import { concatArrays } from '@/domain/arrays';
import { parseJson } from '@/domain/json';
import { EMPTY_LOGBOOK, type Logbook } from '@/domain/logbook';
import { hasNewerFormatVersion, parseLogbook } from '@/domain/parseLogbook';
import type { StorageService } from '@/services/StorageService';

import type { Chunk } from './chunks';
import { MANIFEST_KEY, parseDataKeys } from './keys';
import {
  type ByCollection,
  EMPTY_MANIFEST,
  type Manifest,
  manifestSchema,
  mapCollections,
} from './manifest';

export interface StoredLogbook {
  status: 'ready' | 'unreadable' | 'newerVersion';
  /** For the status "unreadable", the part that could be read. */
  logbook: Logbook;
  chunks: ByCollection<Chunk[]>;
  /** Null when there is none, or it is invalid. */
  manifest: Manifest | null;
}

export const NOTHING_STORED: StoredLogbook = {
  status: 'ready',
  logbook: EMPTY_LOGBOOK,
  chunks: mapCollections(() => []),
  manifest: null,
};

/** A key that is missing or fails to load maps to null, and does not affect the others. */
export async function readValues(
  storage: StorageService,
  keys: readonly string[],
): Promise<Map<string, string | null>> {
  const readEntry = async (key: string) =>
    [key, await storage.getItem(key).catch(() => null)] as const;
  return new Map(await Promise.all(keys.map(readEntry)));
}

export async function readCollections(storage: StorageService, keys: ByCollection<string[]>) {
  const values = await readValues(storage, Object.values(keys).flat());
  const chunks = mapCollections((name) =>
    keys[name].map((key): Chunk => {
      const text = values.get(key) ?? '';
      const items = parseJson(text);
      // An unreadable chunk counts as one invalid item.
      return { key, items: Array.isArray(items) ? items : [null], characterCount: text.length };
    }),
  );
  const collections = mapCollections((name) =>
    concatArrays(chunks[name].map(({ items }) => items)),
  );
  return { chunks, ...parseLogbook({ ...collections, settings: collections.settings[0] }) };
}

async function readWithoutManifest(
  storage: StorageService,
  manifestText: string | null,
): Promise<StoredLogbook> {
  const dataKeys = parseDataKeys(await storage.getAllKeys());
  if (manifestText === null && dataKeys.length === 0) return NOTHING_STORED;

  const keys = mapCollections((collection) =>
    dataKeys.filter(({ name }) => name === collection).map(({ key }) => key),
  );
  const { logbook } = await readCollections(storage, keys);
  return { ...NOTHING_STORED, status: 'unreadable', logbook };
}

export async function readStoredLogbook(storage: StorageService): Promise<StoredLogbook> {
  const manifestText = await storage.getItem(MANIFEST_KEY);
  const manifestJson = parseJson(manifestText);
  if (hasNewerFormatVersion(manifestJson)) return { ...NOTHING_STORED, status: 'newerVersion' };

  const manifest = manifestSchema.safeParse(manifestJson).data;
  if (!manifest) return readWithoutManifest(storage, manifestText);
  if (manifest.revision === EMPTY_MANIFEST.revision) return { ...NOTHING_STORED, manifest };

  const { logbook, chunks, isIntact } = await readCollections(storage, manifest.keys);
  if (!isIntact) return { ...NOTHING_STORED, status: 'unreadable', logbook, manifest };
  return { status: 'ready', logbook, chunks, manifest };
}
