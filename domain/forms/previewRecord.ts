import { findById } from '../arrays';
import { PERCEIVED_TENSION_RANGE_LBS } from '../limits';
import { clampToRange, parseDecimal, sumBy } from '../numbers';
import type { RacketHistory } from '../racketHistory';
import type { MatchRecord, Racket, Restring, StringType } from '../schemas';
import { buildStringLives, compareEntries, type TimelineEntry } from '../stringLives';
import {
  computeEstimatedTension,
  computeModelTension,
  convertMinutesToSets,
  snapPerceivedTension,
} from '../tensionModel';
import type { RecordFormValues } from './recordForm';

const DEFAULT_SET_COUNT = 3;
/** Sorts an unsaved record after every stored entry of its date. */
const UNSAVED_CREATED_AT = '9999-12-31T23:59:59.999Z';

/** The racket that the form's `racketId` refers to, and its history. */
export interface RecordFormContext extends RacketHistory {
  racket: Racket;
  /** The record being edited, which can belong to another racket. */
  editedRecord?: MatchRecord;
  today: string;
}

export interface RecordPreview {
  sets: number;
  stringType: StringType;
  perceivedTensionLbs: number;
  estimatedTensionLbs: number;
  /** The type of the stringing that the record belongs to. */
  strungType: StringType;
  /** The first stringing's date, when the record is dated before it. */
  laterFirstStringingDate: string | null;
  /** The record's order against a restring of its own date. Null when there is none. */
  sameDayRestringOrder: 'before' | 'after' | null;
}

/** Locates `entry` on the racket's timeline without regrouping the stored records. */
function locateEntry(entry: TimelineEntry, { racket, restrings, lives }: RecordFormContext) {
  const life = buildStringLives([entry], restrings).find(({ entries }) => entries.length > 0);
  if (!life) throw new Error(`restrings is empty for racket ${racket.id}`);

  const storedLife = lives.find(
    (other) =>
      other.restring === life.restring &&
      other.precedesFirstStringing === life.precedesFirstStringing,
  );
  const earlierRecords = (storedLife?.entries ?? []).filter(
    (record) => record.id !== entry.id && compareEntries(record, entry) < 0,
  );
  return { life, earlierSetCount: sumBy(earlierRecords, ({ sets }) => sets) };
}

function resolveSets(values: RecordFormValues, { racket, records }: RecordFormContext): number {
  if (values.isPractice)
    return convertMinutesToSets(parseDecimal(values.practiceMinutes) || 0, racket.sport);
  return values.sets ?? records.at(-1)?.sets ?? DEFAULT_SET_COUNT;
}

function getSameDayRestringOrder(
  date: string,
  ownRestring: Restring,
  { restrings, lives }: RecordFormContext,
) {
  const firstStringing = lives[0]?.restring;
  const sameDayRestrings = restrings.filter(
    (restring) => restring.date === date && restring !== firstStringing,
  );
  if (sameDayRestrings.length === 0) return null;
  return findById(sameDayRestrings, ownRestring.id) ? 'after' : 'before';
}

/** Fills in the untouched fields of `values` and computes the estimate that saving would store. */
export function previewRecord(values: RecordFormValues, context: RecordFormContext): RecordPreview {
  const { racket, editedRecord } = context;
  const { recordId: id, date, restringOrder } = values;
  const createdAt = editedRecord?.createdAt ?? UNSAVED_CREATED_AT;
  const { life, earlierSetCount } = locateEntry({ id, date, createdAt, restringOrder }, context);
  const { restring, precedesFirstStringing, replacedOn } = life;

  const sets = resolveSets(values, context);
  const startsFirstLife = precedesFirstStringing && values.wereStringsAlreadyOn;
  const setCount = startsFirstLife ? sets : earlierSetCount + sets;
  const stringType =
    values.stringType ?? (replacedOn === null ? racket.stringType : restring.stringType);
  const modelTensionLbs = computeModelTension(restring.tensionLbs, stringType, setCount);
  const perceivedTensionLbs =
    values.perceivedTensionLbs === null
      ? snapPerceivedTension(modelTensionLbs, racket.sport)
      : clampToRange(values.perceivedTensionLbs, PERCEIVED_TENSION_RANGE_LBS[racket.sport]);

  return {
    sets,
    stringType,
    perceivedTensionLbs,
    estimatedTensionLbs: computeEstimatedTension(modelTensionLbs, perceivedTensionLbs, values.feel),
    strungType: restring.stringType,
    laterFirstStringingDate: precedesFirstStringing ? restring.date : null,
    sameDayRestringOrder: getSameDayRestringOrder(date, restring, context),
  };
}
