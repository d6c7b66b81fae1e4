import { concatArrays } from './arrays';
import { computeMean } from './numbers';
import type { MatchRecord } from './schemas';
import type { StringLife } from './stringLives';

const SPARKLINE_LENGTH = 10;
const COMPARISON_LENGTH = 10;

export interface TensionPoint {
  date: string;
  tensionLbs: number;
  isStringing: boolean;
}

export interface RecordWithDrop {
  record: MatchRecord;
  /** The tension before the record minus its estimate. Negative for a rise. */
  dropLbs: number;
}

export interface RecordComparison {
  /** Oldest first, ending with the compared record. */
  records: MatchRecord[];
  averageLbs: number;
}

/** The last `count` items of `lives.flatMap(listItems)`, without visiting the older lives. */
function listLatestItems<Item>(
  lives: readonly StringLife[],
  count: number,
  listItems: (life: StringLife) => Item[],
): Item[] {
  const groups: Item[][] = [];
  let itemCount = 0;
  for (const life of [...lives].reverse()) {
    if (itemCount >= count) break;
    const items = listItems(life);
    groups.unshift(items);
    itemCount += items.length;
  }
  return concatArrays(groups).slice(-count);
}

export function listTensionPoints({
  restring,
  entries,
  precedesFirstStringing,
}: StringLife): TensionPoint[] {
  const recordPoints = entries.map(({ date, estimatedTensionLbs }) => ({
    date,
    tensionLbs: estimatedTensionLbs,
    isStringing: false,
  }));
  if (precedesFirstStringing) return recordPoints;
  return [
    { date: restring.date, tensionLbs: restring.tensionLbs, isStringing: true },
    ...recordPoints,
  ];
}

export function listRecordsWithDrop({ restring, entries }: StringLife): RecordWithDrop[] {
  let previousLbs = restring.tensionLbs;
  return entries.map((record) => {
    const dropLbs = previousLbs - record.estimatedTensionLbs;
    previousLbs = record.estimatedTensionLbs;
    return { record, dropLbs };
  });
}

/** Newest first. */
export function listRecentRecords(lives: readonly StringLife[], count: number): RecordWithDrop[] {
  return listLatestItems(lives, count, listRecordsWithDrop).reverse();
}

/** A stringing counts as one value, so the last value is the racket's current estimate. */
export function listSparklineValues(lives: readonly StringLife[]): number[] {
  return listLatestItems(lives, SPARKLINE_LENGTH, listTensionPoints).map(
    ({ tensionLbs }) => tensionLbs,
  );
}

/** `racketRecords` is in timeline order and contains `record`. */
export function buildRecordComparison(
  racketRecords: readonly MatchRecord[],
  record: MatchRecord,
): RecordComparison {
  const endIndex = racketRecords.lastIndexOf(record) + 1;
  const records = racketRecords.slice(Math.max(0, endIndex - COMPARISON_LENGTH), endIndex);
  const averageLbs = computeMean(records.map(({ estimatedTensionLbs }) => estimatedTensionLbs));
  return { records, averageLbs: averageLbs ?? record.estimatedTensionLbs };
}
