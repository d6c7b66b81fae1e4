import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { storeLogbook } from '@/dev/sampleData/seedSampleData';
import { listPhotoUris } from '@/domain/logbook';

import { TODAY } from './factories';

/** Sets the clock to local noon on `date`. */
export function setToday(date) {
  jest.setSystemTime(new Date(`${date}T12:00:00`));
}

/** Fakes that hold `logbook`, with a file for each of its photos. Without it, a fresh install. */
export async function createTestServices(logbook) {
  setToday(TODAY);
  const services = createFakeServices();
  if (!logbook) return services;

  await storeLogbook(services.storage, logbook);
  for (const photoUri of listPhotoUris(logbook)) {
    services.files.writeFile(
      services.files.getDocumentUri(photoUri),
      new TextEncoder().encode(`content of ${photoUri}`),
    );
  }
  return services;
}

/** Maps the URI of each file in the photo directory to its bytes. */
export function readPhotoFiles({ files }) {
  const uris = files.listUris(files.getDocumentUri('photos/'));
  return Object.fromEntries(
    uris.map((uri) => [uri.slice(files.documentDirectory.length), [...files.readFile(uri)]]),
  );
}

export function listPhotoFiles(services) {
  return Object.keys(readPhotoFiles(services));
}
