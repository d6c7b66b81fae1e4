import { removeById, updateById } from '../arrays';
import { filterByRacket, type Logbook } from '../logbook';
import type { MatchRecord } from '../schemas';
import { compareEntries } from '../stringLives';

// The functions in this directory leave derived fields stale. `recomputeLogbook` follows each one.

export type RecordInput = Omit<
  MatchRecord,
  'id' | 'createdAt' | 'modelTensionLbs' | 'estimatedTensionLbs' | 'lossFromBaseLbs'
>;

export function createRecord(id: string, input: RecordInput, createdAt: string): MatchRecord {
  return {
    id,
    ...input,
    createdAt,
    modelTensionLbs: 0,
    estimatedTensionLbs: 0,
    lossFromBaseLbs: 0,
  };
}

export function addRecord(logbook: Logbook, record: MatchRecord): Logbook {
  return { ...logbook, records: logbook.records.concat(record) };
}

export function updateRecord(logbook: Logbook, recordId: string, input: RecordInput): Logbook {
  return { ...logbook, records: updateById(logbook.records, recordId, input) };
}

export function deleteRecord(logbook: Logbook, recordId: string): Logbook {
  return { ...logbook, records: removeById(logbook.records, recordId) };
}

/** Moves the racket's first stringing back to `date`, unless it is already that early. */
export function backdateFirstStringing(logbook: Logbook, racketId: string, date: string): Logbook {
  const [firstStringing] = filterByRacket(logbook.restrings, racketId).sort(compareEntries);
  if (!firstStringing || firstStringing.date <= date) return logbook;
  return { ...logbook, restrings: updateById(logbook.restrings, firstStringing.id, { date }) };
}
