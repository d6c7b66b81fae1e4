import * as z from 'zod/mini';

import type { RecordInput } from '../changes/recordChanges';
import { parseDecimal } from '../numbers';
import { type MatchRecord, matchRecordSchema } from '../schemas';
import { findFutureDateError } from './dateFields';
import { findFieldErrors, type FormResult, hasErrors } from './formResult';
import { previewRecord, type RecordFormContext } from './previewRecord';

const DEFAULT_PRACTICE_MINUTES = 60;

const { shape } = matchRecordSchema;

/** Also the format of a stored draft. A null field is untouched, and `previewRecord` fills it in. */
export const recordFormValuesSchema = z.object({
  /** Chosen when the form opens, so that submitting twice saves one record. */
  recordId: shape.id,
  isNew: z.boolean(),
  racketId: shape.racketId,
  date: shape.date,
  isPractice: z.boolean(),
  sets: z.nullable(shape.sets),
  practiceMinutes: z.string(),
  perceivedTensionLbs: z.nullable(shape.perceivedTensionLbs),
  feel: shape.feel,
  stringType: z.nullable(shape.stringType),
  note: z.string(),
  photoUris: shape.photoUris,
  restringOrder: shape.restringOrder,
  wereStringsAlreadyOn: z.boolean(),
});

export type RecordFormValues = z.infer<typeof recordFormValuesSchema>;

export interface RecordFormOutput {
  recordId: string;
  record: RecordInput;
  /** Whether to move the racket's first stringing back to the record's date. */
  wereStringsAlreadyOn: boolean;
}

export function createNewRecordValues(
  recordId: string,
  racketId: string,
  today: string,
): RecordFormValues {
  return {
    recordId,
    isNew: true,
    racketId,
    date: today,
    isPractice: false,
    sets: null,
    practiceMinutes: String(DEFAULT_PRACTICE_MINUTES),
    perceivedTensionLbs: null,
    feel: 'normal',
    stringType: null,
    note: '',
    photoUris: [],
    restringOrder: undefined,
    wereStringsAlreadyOn: false,
  };
}

export function createEditRecordValues(record: MatchRecord): RecordFormValues {
  return {
    recordId: record.id,
    isNew: false,
    racketId: record.racketId,
    date: record.date,
    isPractice: record.practiceMinutes !== undefined,
    sets: record.sets,
    practiceMinutes: String(record.practiceMinutes ?? DEFAULT_PRACTICE_MINUTES),
    perceivedTensionLbs: record.perceivedTensionLbs,
    feel: record.feel,
    stringType: record.stringType,
    note: record.note,
    photoUris: record.photoUris,
    restringOrder: record.restringOrder,
    wereStringsAlreadyOn: false,
  };
}

export function parseRecordForm(
  values: RecordFormValues,
  context: RecordFormContext,
): FormResult<RecordFormValues, RecordFormOutput> {
  const fields = {
    note: values.note,
    photoUris: values.photoUris,
    practiceMinutes: values.isPractice ? parseDecimal(values.practiceMinutes) : undefined,
  };
  const errors = {
    date: findFutureDateError(values.date, context.today),
    ...findFieldErrors(shape, fields),
  };
  if (hasErrors(errors)) return { errors };

  const { recordId, racketId, date, feel, wereStringsAlreadyOn } = values;
  const { sets, perceivedTensionLbs, stringType, sameDayRestringOrder } = previewRecord(
    values,
    context,
  );
  const restringOrder = sameDayRestringOrder ? values.restringOrder : undefined;
  const record = {
    racketId,
    date,
    sets,
    perceivedTensionLbs,
    feel,
    stringType,
    ...fields,
    restringOrder,
  };
  return { output: { recordId, record, wereStringsAlreadyOn } };
}
