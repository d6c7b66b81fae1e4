import { findById } from '@/domain/arrays';
import {
  addRacket,
  deleteRacket,
  type RacketInput,
  setRacketRetired,
  updateRacket,
} from '@/domain/changes/racketChanges';
import type { RacketFormOutput } from '@/domain/forms/racketForm';
import { createId } from '@/domain/ids';
import { isActiveRacket, sortRackets } from '@/domain/rackets';

import type { ActionContext } from '../createActionContext';

export function createRacketActions({
  store,
  photoCleaner,
  getLogbook,
  createTimestamp,
  commitChange,
}: ActionContext) {
  /** If `racketId` is selected, selects the next active racket in sort order. */
  function deselectRacket(racketId: string): void {
    const { logbook, selectedRacketId } = store.getState();
    if ((selectedRacketId ?? logbook.settings.defaultRacketId) !== racketId) return;
    const rackets = sortRackets(logbook.rackets.filter(isActiveRacket), logbook.settings.sortOrder);
    const nextRacket = rackets[rackets.findIndex(({ id }) => id === racketId) + 1];
    store.setState({ selectedRacketId: nextRacket?.id ?? null });
  }

  return {
    selectRacket(racketId: string): void {
      store.setState({ selectedRacketId: racketId });
    },

    addRacket({ racket, firstStringing }: RacketFormOutput): void {
      const racketId = createId();
      const stringing = {
        id: createId(),
        racketId,
        ...firstStringing,
        createdAt: createTimestamp(),
      };
      commitChange(addRacket(getLogbook(), racket, stringing), [racketId]);
    },

    updateRacket(racketId: string, changes: Partial<RacketInput>): void {
      const racket = findById(getLogbook().rackets, racketId);
      if (racket) commitChange(updateRacket(getLogbook(), racket, changes), [racketId]);
    },

    setRacketRetired(racketId: string, isRetired: boolean): void {
      if (isRetired) deselectRacket(racketId);
      commitChange(setRacketRetired(getLogbook(), racketId, isRetired));
    },

    deleteRacket(racketId: string): void {
      deselectRacket(racketId);
      commitChange(deleteRacket(getLogbook(), racketId));
      photoCleaner.requestCleanup();
    },
  };
}
