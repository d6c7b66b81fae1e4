import { applyImport, type ImportedLog } from '@/domain/changes/importChanges';
import { type Logbook, recomputeLogbook } from '@/domain/logbook';

import type { ActionContext } from '../createActionContext';
import { listPhotoFiles } from '../createPhotoCleaner';
import { installPhotos } from '../transfer/installPhotos';
import type { StagedBackup } from '../transfer/stageBackup';

export function createRestoreActions(context: ActionContext) {
  const { store, services, repository, writer, photoCleaner, reminders } = context;
  const { getLogbook, getToday, createTimestamp, commitChange } = context;

  async function saveReplacement(logbook: Logbook): Promise<void> {
    const { status, logbook: currentLogbook } = store.getState();
    if (status === 'unreadable') {
      return repository.saveBesideDamagedData(logbook, await listPhotoFiles(services.files));
    }
    if (status !== 'ready')
      throw new Error(`Cannot replace the logbook while status is "${status}"`);
    if (currentLogbook.rackets.length === 0) return repository.saveLogbook(logbook);
    return repository.replaceLogbook(logbook, currentLogbook, createTimestamp());
  }

  /** Unlike other changes, writes before it sets the state, so that a rejection changes nothing. */
  async function replaceLogbook(getReplacement: () => Promise<Logbook> | Logbook): Promise<void> {
    const resumeCleanup = photoCleaner.pauseCleanup();
    try {
      await writer.enqueueTask(async () => {
        const logbook = recomputeLogbook(await getReplacement(), getToday());
        const racketIdsToCancel = getLogbook().rackets.map(({ id }) => id);
        await saveReplacement(logbook);

        const { replaced, damaged } = repository.getManifest();
        writer.markSaved({ logbook });
        store.setState({
          status: 'ready',
          logbook,
          selectedRacketId: null,
          recordDraft: null,
          replacedData: replaced,
          hasDamagedData: damaged !== undefined,
        });
        reminders.applyChanges({ racketIdsToCancel, racketsToSchedule: [] });
      });
    } finally {
      resumeCleanup();
    }
  }

  return {
    restoreBackup: (backup: StagedBackup) =>
      replaceLogbook(() => installPhotos(services.files, backup)),

    /** Swaps the current logbook with the one that the last restore replaced. */
    undoRestore: () => replaceLogbook(() => repository.loadReplacedLogbook()),

    continueWithReadableData: () => replaceLogbook(getLogbook),

    importLog(log: ImportedLog): void {
      const logbook = applyImport(getLogbook(), log, createTimestamp);
      commitChange(
        logbook,
        logbook.rackets.map(({ id }) => id),
      );
    },
  };
}
