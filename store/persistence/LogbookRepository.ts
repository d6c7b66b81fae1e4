import { listPhotoUris, type Logbook } from '@/domain/logbook';
import type { StorageService } from '@/services/StorageService';

import { type Chunk, type ChunkPlan, planChunks } from './chunks';
import { createDataKey, MANIFEST_KEY, parseDataKeys } from './keys';
import {
  type ByCollection,
  EMPTY_MANIFEST,
  listManifestKeys,
  type Manifest,
  mapCollections,
} from './manifest';
import {
  NOTHING_STORED,
  readCollections,
  readStoredLogbook,
  type StoredLogbook,
} from './readStorage';

/**
 * Stores the logbook so that an interruption at any point leaves the previous or the next state:
 * changed data goes under new keys, one manifest write switches to them, then the old keys go.
 * Calls must not overlap.
 */
export class LogbookRepository {
  private manifest: Manifest | null = null;
  private chunks = NOTHING_STORED.chunks;
  /** Advances on failed saves too, since a write that reported failure may have been applied. */
  private revision = EMPTY_MANIFEST.revision;

  constructor(
    private readonly storage: StorageService,
    private readonly logError: (error: unknown) => void,
  ) {}

  getManifest(): Manifest {
    return this.manifest ?? EMPTY_MANIFEST;
  }

  async loadLogbook(): Promise<StoredLogbook> {
    const stored = await readStoredLogbook(this.storage);
    this.manifest = stored.manifest;
    this.chunks = stored.chunks;
    this.revision = this.getManifest().revision;
    return stored;
  }

  async loadReplacedLogbook(): Promise<Logbook> {
    const keys = this.manifest?.replaced?.keys;
    const replaced = keys && (await readCollections(this.storage, keys));
    if (!replaced?.isIntact)
      throw new Error('manifest.replaced is missing or refers to invalid data');
    return replaced.logbook;
  }

  async saveLogbook(logbook: Logbook): Promise<void> {
    this.revision += 1;
    await this.writeRevision(logbook);
  }

  /** Saves `logbook` and keeps `replacedLogbook` for `loadReplacedLogbook`, in one revision. */
  async replaceLogbook(
    logbook: Logbook,
    replacedLogbook: Logbook,
    replacedAt: string,
  ): Promise<void> {
    this.revision += 1;
    const { keys, writes } = this.planCollections(
      replacedLogbook,
      NOTHING_STORED.chunks,
      'replaced-',
    );
    const replaced = {
      keys,
      photoUris: listPhotoUris(replacedLogbook),
      replacedAt,
      racketCount: replacedLogbook.rackets.length,
      recordCount: replacedLogbook.records.length,
    };
    await this.writeRevision(logbook, { replaced }, writes);
  }

  /** Saves `logbook` beside unreadable data, whose keys, manifest and `photoUris` are all kept. */
  async saveBesideDamagedData(logbook: Logbook, photoUris: string[]): Promise<void> {
    const dataKeys = parseDataKeys(await this.storage.getAllKeys());
    const manifestText = await this.storage.getItem(MANIFEST_KEY);
    this.revision = Math.max(this.revision, dataKeys[0]?.revision ?? 0) + 1;
    // An empty manifest must not be written here: it would hide the damaged data.
    this.manifest = this.getManifest();

    const manifestCopyKey = createDataKey('damaged-manifest', this.revision, 0);
    const keys = [manifestCopyKey, ...dataKeys.map(({ key }) => key)];
    await this.writeRevision(logbook, { damaged: { keys, photoUris } }, [
      [manifestCopyKey, manifestText ?? ''],
    ]);
  }

  private planCollections(logbook: Logbook, storedChunks: ByCollection<Chunk[]>, namePrefix = '') {
    const plans = mapCollections((name) =>
      planChunks(
        name === 'settings' ? [logbook.settings] : logbook[name],
        storedChunks[name],
        (index) => createDataKey(namePrefix + name, this.revision, index),
      ),
    );
    return {
      chunks: mapCollections((name) => plans[name].chunks),
      keys: mapCollections((name) => plans[name].chunks.map(({ key }) => key)),
      writes: Object.values(plans).flatMap(({ writes }) => writes),
    };
  }

  private async writeRevision(
    logbook: Logbook,
    manifestChanges: Partial<Manifest> = {},
    extraWrites: ChunkPlan['writes'] = [],
  ): Promise<void> {
    // With a manifest from the start, data keys without one always mean damage.
    if (!this.manifest) await this.writeManifest(EMPTY_MANIFEST);

    const { chunks, keys, writes } = this.planCollections(logbook, this.chunks);
    await this.writeData([...extraWrites, ...writes]);
    await this.writeManifest({
      ...this.getManifest(),
      ...manifestChanges,
      revision: this.revision,
      keys,
    });
    this.chunks = chunks;

    // The revision is already safe, and the next one removes whatever remains.
    await this.removeUnlistedKeys().catch(this.logError);
  }

  private async writeData(writes: ChunkPlan['writes']): Promise<void> {
    if (writes.length === 0) return;
    try {
      await this.storage.multiSet(writes);
    } catch (error) {
      // Otherwise each retry on a full disk would leave less space for the next.
      await this.storage.multiRemove(writes.map(([key]) => key)).catch(this.logError);
      throw error;
    }
  }

  private async writeManifest(manifest: Manifest): Promise<void> {
    await this.storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
    this.manifest = manifest;
  }

  private async removeUnlistedKeys(): Promise<void> {
    const listedKeys = new Set(listManifestKeys(this.getManifest()));
    const unlistedKeys = parseDataKeys(await this.storage.getAllKeys())
      .map(({ key }) => key)
      .filter((key) => !listedKeys.has(key));
    if (unlistedKeys.length > 0) await this.storage.multiRemove(unlistedKeys);
  }
}
