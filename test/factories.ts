import { EMPTY_LOGBOOK, recomputeLogbook } from '@/domain/logbook';

export const TODAY = '2027-01-08';
export const RACKET_ID = 'racket';

let entryCount = 0;

/** Each call returns a later `createdAt`, so entries of one date are ordered as they are created. */
function createEntryFields(kind) {
  entryCount += 1;
  const createdAt = new Date(Date.UTC(2026, 0, 1) + entryCount * 1000).toISOString();
  return { id: `${kind}-${entryCount}`, racketId: RACKET_ID, date: TODAY, createdAt };
}

export function createRacket(overrides = {}) {
  return {
    id: RACKET_ID,
    name: 'Blade 98',
    manufacturer: '',
    sport: 'tennis',
    defaultTensionLbs: 52,
    stringType: 'POLY',
    photoUris: [],
    restringAfterMatches: 20,
    minTensionLbs: 36.5,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createRestring(overrides = {}) {
  return {
    ...createEntryFields('restring'),
    date: '2027-01-01',
    tensionLbs: 52,
    stringType: 'POLY',
    ...overrides,
  };
}

export function createRecord(overrides = {}) {
  return {
    ...createEntryFields('record'),
    sets: 3,
    perceivedTensionLbs: 48,
    feel: 'normal',
    stringType: 'POLY',
    note: '',
    photoUris: [],
    ...overrides,
  };
}

export function createRecords(recordCount, overrides = {}) {
  return Array.from({ length: recordCount }, () => createRecord(overrides));
}

/** On the default racket, these give estimates of 47.5, 47 and 46 lbs. */
export function createThreeRecords() {
  return [
    createRecord({ date: '2027-01-02', perceivedTensionLbs: 48 }),
    createRecord({ date: '2027-01-05', perceivedTensionLbs: 47 }),
    createRecord({ date: '2027-01-08', perceivedTensionLbs: 46 }),
  ];
}

export function createTapTest(overrides = {}) {
  return { ...createEntryFields('tapTest'), frequencyHz: 600, ...overrides };
}

/** By default: one tennis racket, strung with POLY at 52 lbs on 2027-01-01, without records. */
export function createLogbook({
  rackets = [createRacket()],
  restrings = rackets.map(({ id, defaultTensionLbs }) =>
    createRestring({ racketId: id, tensionLbs: defaultTensionLbs }),
  ),
  records = [],
  tapTests = [],
  settings = {},
} = {}) {
  const allSettings = {
    ...EMPTY_LOGBOOK.settings,
    defaultRacketId: rackets[0]?.id ?? null,
    ...settings,
  };
  return recomputeLogbook({ rackets, restrings, records, tapTests, settings: allSettings }, TODAY);
}
