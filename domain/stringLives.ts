import type { MatchRecord, Restring } from './schemas';
import { compareText } from './text';

/** Anything that has a position on a racket's timeline. */
export type TimelineEntry = Pick<MatchRecord, 'id' | 'date' | 'createdAt' | 'restringOrder'>;

export interface StringLife<Entry extends TimelineEntry = MatchRecord> {
  /** The stringing that supplies the base tension. */
  restring: Restring;
  /** Oldest first. */
  entries: Entry[];
  /** True for the entries dated before the first stringing, which is then their `restring`. */
  precedesFirstStringing: boolean;
  /** The date of the next stringing. Null for the current life. */
  replacedOn: string | null;
}

export function compareEntries(left: TimelineEntry, right: TimelineEntry): number {
  return (
    compareText(left.date, right.date) ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

/** Whether `entry` comes after `restrings[index]`. `restrings` is in timeline order. */
function followsRestring(entry: TimelineEntry, restrings: Restring[], index: number): boolean {
  const restring = restrings[index];
  if (!restring) return false;
  if (entry.date !== restring.date) return entry.date > restring.date;
  if (index === 0) return true;
  if (entry.restringOrder === 'before') return false;

  // "after" refers to the day's first restring, so that a second one still starts with no matches.
  const isFirstRestringOfDay = index === 1 || restrings[index - 1]?.date !== entry.date;
  if (entry.restringOrder === 'after' && isFirstRestringOfDay) return true;
  return entry.createdAt > restring.createdAt;
}

/** Groups one racket's entries by string life, oldest first. Both inputs can be in any order. */
export function buildStringLives<Entry extends TimelineEntry>(
  entries: readonly Entry[],
  restrings: readonly Restring[],
): StringLife<Entry>[] {
  const sortedRestrings = [...restrings].sort(compareEntries);
  const firstStringing = sortedRestrings[0];
  if (!firstStringing) return [];

  // lives[n] holds the entries that follow exactly n restrings.
  const lives = [firstStringing, ...sortedRestrings].map((restring, index): StringLife<Entry> => ({
    restring,
    entries: [],
    precedesFirstStringing: index === 0,
    replacedOn: sortedRestrings[index]?.date ?? null,
  }));

  let lifeIndex = 0;
  for (const entry of [...entries].sort(compareEntries)) {
    // `restringOrder` can put an entry in an earlier life than the entry sorted before it.
    while (lifeIndex > 0 && sortedRestrings[lifeIndex - 1]?.date === entry.date) lifeIndex -= 1;
    while (followsRestring(entry, sortedRestrings, lifeIndex)) lifeIndex += 1;
    lives[lifeIndex]?.entries.push(entry);
  }
  return lives.filter((life) => !life.precedesFirstStringing || life.entries.length > 0);
}

export function findLatestEntry<Entry extends TimelineEntry>(
  entries: readonly Entry[],
): Entry | undefined {
  return [...entries].sort(compareEntries).at(-1);
}

/** The date on which the strings broke or were replaced. Null unless the life has a start and an end. */
export function getLifeEndDate({
  restring,
  replacedOn,
  precedesFirstStringing,
}: StringLife): string | null {
  if (precedesFirstStringing) return null;
  if (!restring.brokeOn) return replacedOn;
  return replacedOn && replacedOn < restring.brokeOn ? replacedOn : restring.brokeOn;
}
