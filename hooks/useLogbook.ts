import { useMemo } from 'react';

import { useAppState } from '@/contexts/StoreContext';
import { findById } from '@/domain/arrays';
import { filterByRacket, type Logbook } from '@/domain/logbook';
import { getRacketHistory, type RacketHistory } from '@/domain/racketHistory';
import { isActiveRacket, sortRackets } from '@/domain/rackets';
import type { MatchRecord, Racket, Settings, TapTest, Unit } from '@/domain/schemas';
import { buildStringLives, type StringLife } from '@/domain/stringLives';

export function useLogbook(): Logbook {
  return useAppState(({ logbook }) => logbook);
}

export function useToday(): string {
  return useAppState(({ today }) => today);
}

export function useSettings(): Settings {
  return useAppState(({ logbook }) => logbook.settings);
}

export function useUnit(): Unit {
  return useAppState(({ logbook }) => logbook.settings.unit);
}

export function useRacket(racketId: string | undefined): Racket | undefined {
  return useAppState(({ logbook }) => findById(logbook.rackets, racketId));
}

export function useRecord(recordId: string | undefined): MatchRecord | undefined {
  const records = useAppState(({ logbook }) => logbook.records);
  return useMemo(() => findById(records, recordId), [records, recordId]);
}

export function useRacketHistory(racketId: string | undefined): RacketHistory {
  return useAppState(({ logbook }) => getRacketHistory(logbook, racketId));
}

/** The racket's tap tests, grouped by string life, oldest first. */
export function useTapTestLives(racketId: string): StringLife<TapTest>[] {
  const tapTests = useAppState(({ logbook }) => logbook.tapTests);
  const { restrings } = useRacketHistory(racketId);
  return useMemo(
    () => buildStringLives(filterByRacket(tapTests, racketId), restrings),
    [tapTests, racketId, restrings],
  );
}

/** In the player's sort order. */
export function useSortedRackets(): { activeRackets: Racket[]; retiredRackets: Racket[] } {
  const { rackets, settings } = useLogbook();
  return useMemo(() => {
    const sortedRackets = sortRackets(rackets, settings.sortOrder);
    return {
      activeRackets: sortedRackets.filter(isActiveRacket),
      retiredRackets: sortedRackets.filter(({ isRetired }) => isRetired),
    };
  }, [rackets, settings.sortOrder]);
}

/** Of `rackets`: the one the player selected, else the default, else the first. */
export function useSelectedRacket(rackets: readonly Racket[]): Racket | undefined {
  const selectedRacketId = useAppState((state) => state.selectedRacketId);
  return (
    findById(rackets, selectedRacketId) ?? rackets.find(({ isDefault }) => isDefault) ?? rackets[0]
  );
}
