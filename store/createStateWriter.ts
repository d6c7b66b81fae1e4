import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import type { AppState } from './appState';
import { createTaskQueue } from './createTaskQueue';
import { writeDraft } from './persistence/draftStorage';
import type { LogbookRepository } from './persistence/LogbookRepository';

type SavedState = Partial<Pick<AppState, 'logbook' | 'recordDraft'>>;

export type StateWriter = ReturnType<typeof createStateWriter>;

/** Brings storage up to date with the in-memory state, one write at a time. */
export function createStateWriter(
  store: StoreApi<AppState>,
  repository: LogbookRepository,
  { storage, system }: Services,
) {
  const enqueueTask = createTaskQueue();
  const savedState: SavedState = {};

  function markSaved(state: SavedState): void {
    Object.assign(savedState, state);
  }

  /** Each task writes the latest state, so a burst of changes costs one write. */
  async function writeLatestState(): Promise<void> {
    const { status, logbook, recordDraft } = store.getState();
    if (status !== 'ready') return;
    try {
      if (logbook !== savedState.logbook) await repository.saveLogbook(logbook);
      markSaved({ logbook });
      // The draft is written second, so that it outlives a failed save of its record.
      if (recordDraft !== savedState.recordDraft) await writeDraft(storage, recordDraft);
      markSaved({ recordDraft });
      store.setState({ hasSaveError: false });
    } catch (error) {
      system.logError(error);
      store.setState({ hasSaveError: true });
    }
  }

  return {
    enqueueTask,
    markSaved,
    /** Never rejects: a failure sets `hasSaveError`. */
    saveState: () => enqueueTask(writeLatestState),
    hasUnsavedChanges() {
      const { logbook, recordDraft } = store.getState();
      return logbook !== savedState.logbook || recordDraft !== savedState.recordDraft;
    },
  };
}
