import { MAX_NAME_LENGTH } from './limits';
import { getRemainingRatio } from './restringForecast';
import type { Racket, SortOrder } from './schemas';
import { compareText, normalizeName } from './text';

export function getLastUsedDate(racket: Racket): string | null {
  return racket.totalMatches > 0 ? racket.lastUsedAt.slice(0, 10) : null;
}

/** Pads digit runs, so that "#2" sorts before "#10" whatever the platform's collator supports. */
function getNameSortKey({ name }: Racket): string {
  return normalizeName(name).replace(/\d+/g, (digits) => digits.padStart(MAX_NAME_LENGTH, '0'));
}

const COMPARATORS: Record<SortOrder, (left: Racket, right: Racket) => number> = {
  name: (left, right) => getNameSortKey(left).localeCompare(getNameSortKey(right)),
  recentlyUsed: (left, right) =>
    compareText(getLastUsedDate(right) ?? '', getLastUsedDate(left) ?? ''),
  mostWorn: (left, right) => getRemainingRatio(left) - getRemainingRatio(right),
};

export function sortRackets(rackets: readonly Racket[], sortOrder: SortOrder): Racket[] {
  return [...rackets].sort(
    (left, right) => COMPARATORS[sortOrder](left, right) || COMPARATORS.name(left, right),
  );
}

export function isActiveRacket(racket: Racket): boolean {
  return !racket.isRetired;
}

export function isPlayable(racket: Racket): boolean {
  return isActiveRacket(racket) && !racket.hasBrokenStrings;
}

export function findRacketByName(rackets: readonly Racket[], name: string): Racket | undefined {
  const key = normalizeName(name);
  return rackets.find((racket) => normalizeName(racket.name) === key);
}

/** "Blade 98 #2", or the next number that no racket uses. */
export function createDuplicateName(name: string, rackets: readonly Racket[]): string {
  const baseCharacters = [...name.replace(/\s*#\d+$/, '')];
  for (let copyNumber = 2; ; copyNumber += 1) {
    const suffix = ` #${copyNumber}`;
    const candidate = baseCharacters.slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
    if (!findRacketByName(rackets, candidate)) return candidate;
  }
}
