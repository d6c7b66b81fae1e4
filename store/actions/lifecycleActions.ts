import { findById } from '@/domain/arrays';
import type { RecordFormValues } from '@/domain/forms/recordForm';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import { type Logbook, recomputeLogbook } from '@/domain/logbook';

import type { ActionContext } from '../createActionContext';
import { readDraft } from '../persistence/draftStorage';

/** False when the draft's racket or record is gone, or its new record has been saved. */
function isDraftCurrent(draft: RecordFormValues, { rackets, records }: Logbook): boolean {
  const hasRecord = findById(records, draft.recordId) !== undefined;
  return hasRecord !== draft.isNew && findById(rackets, draft.racketId) !== undefined;
}

export function createLifecycleActions(context: ActionContext) {
  const { store, services, repository, writer, photoCleaner, reminders, getToday } = context;
  const { logError } = services.system;

  /** A draft that fails to load is logged, and does not keep the logbook from opening. */
  async function loadDraft(logbook: Logbook): Promise<RecordFormValues | null> {
    const draft = (await readDraft(services.storage).catch(logError)) ?? null;
    writer.markSaved({ recordDraft: draft });
    if (!draft || !isDraftCurrent(draft, logbook)) return null;

    const pendingPhotoUris = (await services.photos.recoverPendingPhotos().catch(logError)) ?? [];
    return {
      ...draft,
      photoUris: [...draft.photoUris, ...pendingPhotoUris].slice(0, MAX_PHOTO_COUNT),
    };
  }

  async function loadState(): Promise<void> {
    const { status, logbook: storedLogbook, manifest } = await repository.loadLogbook();
    const today = getToday();
    const logbook = recomputeLogbook(storedLogbook, today);
    const recordDraft = status === 'ready' ? await loadDraft(logbook) : null;
    writer.markSaved({ logbook });
    store.setState({
      status,
      logbook,
      today,
      recordDraft,
      replacedData: manifest?.replaced,
      hasDamagedData: manifest?.damaged !== undefined,
    });
  }

  return {
    /** Never rejects: a failure sets the status "unreadable". */
    async loadData(): Promise<void> {
      try {
        await writer.enqueueTask(loadState);
      } catch (error) {
        logError(error);
        store.setState({ status: 'unreadable' });
      }
      reminders.refreshPermission();
      photoCleaner.requestCleanup();
    },

    /** Resolves when every change so far has been written, or `hasSaveError` is set. */
    savePendingChanges: photoCleaner.saveAndCleanUp,

    pausePhotoCleanup: photoCleaner.pauseCleanup,

    refreshNotificationPermission: reminders.refreshPermission,

    refreshDate(): void {
      const today = getToday();
      const state = store.getState();
      if (today !== state.today)
        store.setState({ today, logbook: recomputeLogbook(state.logbook, today) });
    },
  };
}
