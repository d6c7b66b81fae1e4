import { createId } from '../ids';
import { DEFAULT_THRESHOLD } from '../limits';
import { filterByRacket, type Logbook } from '../logbook';
import type { RacketImport } from '../planImport';
import type { Racket, Restring } from '../schemas';
import { getMainsTension } from '../stringSetup';
import { computeDefaultMinTension } from '../tensionModel';
import { addRacket } from './racketChanges';
import { createRecord } from './recordChanges';
import { followLatestStringing } from './restringChanges';

/** Every new racket has at least one restring. */
export type ImportedLog = readonly RacketImport[];

function addImportedRacket(
  logbook: Logbook,
  { name, sport }: RacketImport,
  restrings: Restring[],
): Logbook {
  const latest = restrings.at(-1);
  if (!latest) throw new Error(`restrings is empty for the imported racket "${name}"`);
  const racket = {
    name,
    manufacturer: '',
    sport,
    defaultTensionLbs: getMainsTension(latest),
    stringType: latest.stringType,
    photoUris: [],
    restringAfterMatches: DEFAULT_THRESHOLD[sport],
    minTensionLbs: computeDefaultMinTension(latest.tensionLbs, latest.stringType),
  };
  const next = addRacket(logbook, racket, latest);
  return { ...next, restrings: next.restrings.concat(restrings.slice(0, -1)) };
}

/** Stored records keep their string type, so that importing their file again still skips them. */
function addImportedRestrings(logbook: Logbook, { id }: Racket, restrings: Restring[]): Logbook {
  const storedRestrings = filterByRacket(logbook.restrings, id);
  return {
    ...logbook,
    restrings: logbook.restrings.concat(restrings),
    rackets: logbook.rackets.map((racket) =>
      racket.id === id
        ? followLatestStringing(racket, storedRestrings, storedRestrings.concat(restrings))
        : racket,
    ),
  };
}

function applyRacketImport(
  logbook: Logbook,
  racketImport: RacketImport,
  createTimestamp: () => string,
): Logbook {
  const { storedRacket } = racketImport;
  const racketId = storedRacket?.id ?? createId();
  const restrings = racketImport.restrings.map(({ racketName, sport, ...stringing }) => ({
    id: createId(),
    racketId,
    ...stringing,
    createdAt: createTimestamp(),
  }));
  const records = racketImport.records.map(({ racketName, sport, ...record }) =>
    createRecord(createId(), { racketId, ...record, photoUris: [] }, createTimestamp()),
  );

  const next = storedRacket
    ? addImportedRestrings(logbook, storedRacket, restrings)
    : addImportedRacket(logbook, racketImport, restrings);
  return { ...next, records: next.records.concat(records) };
}

export function applyImport(
  logbook: Logbook,
  log: ImportedLog,
  createTimestamp: () => string,
): Logbook {
  return log.reduce(
    (next, racketImport) => applyRacketImport(next, racketImport, createTimestamp),
    logbook,
  );
}
