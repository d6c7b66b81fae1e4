import { findById } from '@/domain/arrays';
import {
  addRecord,
  backdateFirstStringing,
  createRecord,
  deleteRecord,
  updateRecord,
} from '@/domain/changes/recordChanges';
import type { RecordFormOutput, RecordFormValues } from '@/domain/forms/recordForm';

import type { ActionContext } from '../createActionContext';

export function createRecordActions(context: ActionContext) {
  const { store, writer, photoCleaner, reminders, getLogbook, createTimestamp, commitChange } =
    context;

  return {
    /** Adds the record, or updates it when `recordId` exists. Clears the draft. */
    saveRecord({ recordId, record, wereStringsAlreadyOn }: RecordFormOutput): void {
      const { racketId, date } = record;
      const logbook = wereStringsAlreadyOn
        ? backdateFirstStringing(getLogbook(), racketId, date)
        : getLogbook();
      const storedRecord = findById(logbook.records, recordId);

      if (logbook.settings.notificationsOn) reminders.requestPermissionOnce();
      store.setState({ recordDraft: null, selectedRacketId: racketId });
      if (storedRecord) {
        commitChange(updateRecord(logbook, recordId, record), [storedRecord.racketId, racketId]);
      } else {
        commitChange(addRecord(logbook, createRecord(recordId, record, createTimestamp())), [
          racketId,
        ]);
      }
    },

    deleteRecord(recordId: string): void {
      const record = findById(getLogbook().records, recordId);
      if (!record) return;
      commitChange(deleteRecord(getLogbook(), recordId), [record.racketId]);
      if (record.photoUris.length > 0) photoCleaner.requestCleanup();
    },

    /** Resolves when the draft has been written. Null discards it. */
    saveRecordDraft(recordDraft: RecordFormValues | null): Promise<void> {
      store.setState({ recordDraft });
      return writer.saveState();
    },
  };
}
