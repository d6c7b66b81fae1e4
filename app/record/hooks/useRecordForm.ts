import { useEffect, useEffectEvent } from 'react';

import { useActions, useInitialAppState } from '@/contexts/StoreContext';
import { findById } from '@/domain/arrays';
import type { RecordFormContext } from '@/domain/forms/previewRecord';
import {
  createEditRecordValues,
  createNewRecordValues,
  parseRecordForm,
  type RecordFormValues,
} from '@/domain/forms/recordForm';
import { createId } from '@/domain/ids';
import { getRacketHistory } from '@/domain/racketHistory';
import { useForm } from '@/hooks/useForm';
import { useLogbook, useRecord, useToday } from '@/hooks/useLogbook';

import type { StackRoutes } from '../../navigation/routes';

/** The record form's state, mirrored to a draft so that it survives the app being ended. */
export function useRecordForm(
  { racketId, recordId }: StackRoutes['RecordForm'],
  onSaved: (recordId: string) => void,
) {
  const { saveRecord, saveRecordDraft } = useActions();
  const logbook = useLogbook();
  const today = useToday();
  const editedRecord = useRecord(recordId);
  const draft = useInitialAppState(({ recordDraft }) => recordDraft);
  const isOwnDraft = recordId
    ? draft?.recordId === recordId
    : draft?.isNew && draft.racketId === racketId;

  /** Undefined when the racket or the edited record has been deleted. */
  function getContext(values: RecordFormValues): RecordFormContext | undefined {
    const racket = findById(logbook.rackets, values.racketId);
    if (!racket || (recordId && !editedRecord)) return undefined;
    return { racket, ...getRacketHistory(logbook, racket.id), editedRecord, today };
  }

  const form = useForm({
    createValues: () =>
      editedRecord
        ? createEditRecordValues(editedRecord)
        : createNewRecordValues(createId(), racketId, today),
    draftValues: draft && isOwnDraft ? draft : undefined,
    parseValues(values) {
      const context = getContext(values);
      return context ? parseRecordForm(values, context) : { errors: {} };
    },
    onSubmit(output) {
      saveRecord(output);
      onSaved(output.recordId);
    },
  });

  const updateDraft = useEffectEvent((values: RecordFormValues | null) => {
    if (!form.isFinished()) void saveRecordDraft(values);
  });
  const changedValues = form.isChanged ? form.values : null;
  useEffect(() => updateDraft(changedValues), [changedValues]);
  useEffect(() => () => updateDraft(null), []);

  return { form, context: getContext(form.values), saveDraft: () => saveRecordDraft(form.values) };
}
