import type { RestringInput } from '../changes/restringChanges';
import { formatShortDate } from '../dates';
import type { Racket, Restring, Unit } from '../schemas';
import { findLatestEntry } from '../stringLives';
import { formatTensionValue } from '../units';
import { type FormResult, hasErrors } from './formResult';
import {
  createStringingValues,
  parseStringingValues,
  type StringingValues,
} from './stringingFields';
import { parseMinTension } from './tensionFields';

export interface RestringFormValues extends StringingValues {
  /** Used only when the player has set the racket's minimum. */
  minTension: string;
}

export interface RestringFormContext {
  racket: Racket;
  /** The racket's stringings. */
  restrings: readonly Restring[];
  /** The stringing being edited. Undefined for a new one. */
  restring?: Restring;
  unit: Unit;
  today: string;
}

export interface RestringFormOutput {
  stringing: RestringInput;
  /** Present when the racket's custom minimum applies to this stringing. */
  minTensionLbs?: number;
}

/** A new stringing repeats the previous setup, with the racket's type and default tension. */
function getPrefill({
  racket,
  restrings,
  restring,
  today,
}: RestringFormContext): Restring | undefined {
  if (restring) return restring;
  const previous = findLatestEntry(restrings);
  return (
    previous && {
      ...previous,
      date: today,
      stringType: racket.stringType,
      tensionLbs: racket.defaultTensionLbs,
    }
  );
}

export function createRestringFormValues(context: RestringFormContext): RestringFormValues {
  return {
    ...createStringingValues({ ...context, prefill: getPrefill(context) }),
    minTension: formatTensionValue(context.racket.minTensionLbs, context.unit),
  };
}

/** Whether the racket has a custom minimum and the form describes its latest stringing. */
export function isMinTensionEditable(
  { date }: RestringFormValues,
  { racket, restrings, restring }: RestringFormContext,
): boolean {
  const isLatest = restrings.every((other) => other.id === restring?.id || other.date <= date);
  return isLatest && racket.isMinTensionCustom === true;
}

export function parseRestringFields(values: RestringFormValues, context: RestringFormContext) {
  return parseStringingValues(values, {
    ...context,
    sport: context.racket.sport,
    prefill: getPrefill(context),
  });
}

export function parseRestringForm(
  values: RestringFormValues,
  context: RestringFormContext,
): FormResult<RestringFormValues, RestringFormOutput> {
  const { racket, restring, unit, today } = context;
  const { stringing, errors: stringingErrors } = parseRestringFields(values, context);
  const minTension = isMinTensionEditable(values, context)
    ? parseMinTension(values.minTension, {
        baseLbs: stringing.tensionLbs,
        unit,
        prefilledLbs: racket.minTensionLbs,
      })
    : undefined;

  const errors = { ...stringingErrors, minTension: minTension?.error };
  if (restring?.brokeOn && values.date > restring.brokeOn) {
    errors.date = `These strings broke on ${formatShortDate(restring.brokeOn, today)}. Choose that day or an earlier one`;
  }
  return hasErrors(errors) ? { errors } : { output: { stringing, minTensionLbs: minTension?.lbs } };
}
