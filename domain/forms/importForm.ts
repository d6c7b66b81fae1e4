import type { ImportedLog } from '../changes/importChanges';
import type { CsvOptions, MissingOption } from '../csv/types';
import { needsFirstStringing, type RacketImport } from '../planImport';
import { racketSchema, type Unit } from '../schemas';
import { findFutureDateError } from './dateFields';
import { findFieldErrors, type FormErrors, type FormResult, hasErrors } from './formResult';
import { parseStrungTension } from './tensionFields';

/** The player's answers to what a CSV file leaves open. */
export type CsvAnswers = Pick<CsvOptions, MissingOption>;

export function parseCsvAnswers(
  answers: CsvAnswers,
  questions: readonly MissingOption[],
): FormResult<CsvAnswers, CsvAnswers> {
  const errors: FormErrors<CsvAnswers> = {};
  for (const question of questions) {
    if (!answers[question]) errors[question] = 'Choose one';
  }
  if (questions.includes('racketName')) {
    errors.racketName = findFieldErrors(racketSchema.shape, {
      name: answers.racketName?.trim() ?? '',
    }).name;
  }
  return hasErrors(errors)
    ? { errors }
    : { output: { ...answers, racketName: answers.racketName?.trim() } };
}

/** The first stringing of each new racket. The number is the racket's index in the import. */
export type FirstStringingValues = Partial<Record<`${'tension' | 'date'}-${number}`, string>>;

/** Until the player picks a date, all of the racket's records count toward its current strings. */
export function getDefaultStringingDate({ records }: RacketImport, today: string): string {
  return records[0]?.date ?? today;
}

export function parseFirstStringings(
  values: FirstStringingValues,
  { rackets, unit, today }: { rackets: readonly RacketImport[]; unit: Unit; today: string },
): FormResult<FirstStringingValues, ImportedLog> {
  const errors: FormErrors<FirstStringingValues> = {};
  const log = rackets.map((racket, index): RacketImport => {
    const latestRecord = racket.records.at(-1);
    if (!needsFirstStringing(racket) || !latestRecord) return racket;

    const { racketName, sport, stringType } = latestRecord;
    const tension = parseStrungTension(values[`tension-${index}`] ?? '', { sport, unit });
    const date = values[`date-${index}`] ?? getDefaultStringingDate(racket, today);
    errors[`tension-${index}`] = tension.error;
    errors[`date-${index}`] = findFutureDateError(date, today);
    return {
      ...racket,
      restrings: [{ racketName, sport, date, tensionLbs: tension.lbs, stringType }],
    };
  });
  return hasErrors(errors) ? { errors } : { output: log };
}
