import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { FileService } from '@/services/FileService';

import { assertWithinLimit } from './FileRejectedError';

/** Small enough that the JavaScript thread is free for touches between slices. */
const SLICE_BYTES = 128 * 1024;
/** JSON shrinks little further at higher levels, which take several times as long. */
const DEFLATE_LEVEL = 1;

// Beyond these limits an archive needs Zip64, which zipReader.ts does not read.
const MAX_ARCHIVE_BYTES = 4_000_000_000;
const MAX_ENTRY_COUNT = 65_000;

/** Streams an archive to `uri`, holding no more than one slice of output in memory. */
export function createZipWriter(files: FileService, uri: string) {
  const pendingChunks: Uint8Array[] = [];
  let archiveBytes = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function writePendingChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      archiveBytes += chunk.length;
      assertWithinLimit(archiveBytes, MAX_ARCHIVE_BYTES, 'archiveTooLarge');
      await files.appendBytes(uri, chunk);
    }
  }

  return {
    async addEntry(
      name: string,
      bytes: Uint8Array,
      { isCompressed, onSlice }: { isCompressed: boolean; onSlice(byteCount: number): void },
    ): Promise<void> {
      entryCount += 1;
      assertWithinLimit(entryCount, MAX_ENTRY_COUNT, 'archiveTooLarge');
      const entry = isCompressed
        ? new ZipDeflate(name, { level: DEFLATE_LEVEL })
        : new ZipPassThrough(name);
      zip.add(entry);
      for (let offset = 0; offset <= bytes.length; offset += SLICE_BYTES) {
        const slice = bytes.subarray(offset, offset + SLICE_BYTES);
        entry.push(slice, slice.length < SLICE_BYTES);
        await writePendingChunks();
        onSlice(slice.length);
      }
    },

    async finishArchive(): Promise<void> {
      zip.end();
      await writePendingChunks();
    },
  };
}
