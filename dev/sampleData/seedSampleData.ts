import { updateById } from '@/domain/arrays';
import { toCalendarDate } from '@/domain/dates';
import { EMPTY_LOGBOOK, filterByRacket, type Logbook, updateSettings } from '@/domain/logbook';
import { FORMAT_VERSION } from '@/domain/parseLogbook';
import type { Services } from '@/services/Services';
import type { StorageService } from '@/services/StorageService';
import { MANIFEST_KEY } from '@/store/persistence/keys';
import { LogbookRepository } from '@/store/persistence/LogbookRepository';

import type { DevOptions } from '../devOptions';
import { drawSamplePhoto } from './drawSamplePhoto';
import { buildLargeHistory } from './largeHistory';
import { buildLongTextLogbook } from './longText';
import { buildSeason } from './season';

const SAMPLE_PHOTO_URIS = ['photos/sample-0.jpg', 'photos/sample-1.jpg'];
const MISSING_PHOTO_URI = 'photos/missing.jpg';

/** A season in which every tenth record violates the schema. */
function buildDamagedSeason(today: string): Logbook {
  const season = buildSeason(today);
  return {
    ...season,
    records: season.records.map((record, index) => (index % 10 ? record : { ...record, sets: 0 })),
  };
}

const BUILDERS: Record<DevOptions['data'], (today: string) => Logbook> = {
  season: buildSeason,
  empty: () => EMPTY_LOGBOOK,
  large: (today) => buildLargeHistory({ today, recordCount: 10_000 }),
  longText: buildLongTextLogbook,
  damaged: buildDamagedSeason,
  newerVersion: buildSeason,
};

/** Attaches `photoUris` to the first racket and to its latest record. */
function attachPhotos(logbook: Logbook, photoUris: string[]): Logbook {
  const [racket] = logbook.rackets;
  const record = racket && filterByRacket(logbook.records, racket.id).at(-1);
  if (!racket || !record) return logbook;
  return {
    ...logbook,
    rackets: updateById(logbook.rackets, racket.id, { photoUris }),
    records: updateById(logbook.records, record.id, { photoUris }),
  };
}

export function storeLogbook(storage: StorageService, logbook: Logbook): Promise<void> {
  return new LogbookRepository(storage, console.error).saveLogbook(logbook);
}

export async function seedSampleData(
  { storage, files, clock }: Services,
  { data, unit, hasPhotos }: Pick<DevOptions, 'data' | 'unit'> & { hasPhotos: boolean },
): Promise<void> {
  let logbook = updateSettings(BUILDERS[data](toCalendarDate(clock.getNow())), { unit });
  if (hasPhotos) {
    logbook = attachPhotos(
      logbook,
      data === 'longText' ? [...SAMPLE_PHOTO_URIS, MISSING_PHOTO_URI] : SAMPLE_PHOTO_URIS,
    );
    for (const [index, photoUri] of SAMPLE_PHOTO_URIS.entries()) {
      await files.removeFile(files.getDocumentUri(photoUri));
      await files.appendBytes(files.getDocumentUri(photoUri), drawSamplePhoto(index));
    }
  }

  await storeLogbook(storage, logbook);
  if (data === 'newerVersion')
    await storage.setItem(MANIFEST_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }));
}
