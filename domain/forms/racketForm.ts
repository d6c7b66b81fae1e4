import type { RacketInput } from '../changes/racketChanges';
import type { RestringInput } from '../changes/restringChanges';
import { DEFAULT_THRESHOLD } from '../limits';
import { parseDecimal } from '../numbers';
import { createDuplicateName, findRacketByName } from '../rackets';
import { type Racket, racketSchema, type Restring, type Sport, type Unit } from '../schemas';
import { findLatestEntry } from '../stringLives';
import { combineTensions, getMainsTension } from '../stringSetup';
import { computeDefaultMinTension } from '../tensionModel';
import { formatTensionValue } from '../units';
import { findFieldErrors, type FormResult, hasErrors } from './formResult';
import {
  createStringingValues,
  parseStringingValues,
  type StringingValues,
} from './stringingFields';
import { type ParsedTension, parseMinTension } from './tensionFields';

export interface RacketFormValues extends StringingValues {
  name: string;
  manufacturer: string;
  sport: Sport;
  photoUris: string[];
  /** Null until edited: the sport's default applies. */
  threshold: string | null;
  /** Null until edited: the default for the base tension and string type applies. */
  minTension: string | null;
}

export interface RacketFormContext {
  rackets: readonly Racket[];
  unit: Unit;
  today: string;
  /** The racket being edited or duplicated, with its stringings. */
  source?: { mode: 'edit' | 'duplicate'; racket: Racket; restrings: readonly Restring[] };
}

export interface RacketFormOutput {
  racket: RacketInput;
  /** Ignored when a racket is edited. */
  firstStringing: RestringInput;
}

function getPrefill({ source, today }: RacketFormContext): Restring | undefined {
  const latest = source && findLatestEntry(source.restrings);
  if (!source || !latest) return undefined;
  if (source.mode === 'duplicate') return { ...latest, date: today };

  const { defaultTensionLbs, stringType } = source.racket;
  return {
    ...latest,
    ...combineTensions(defaultTensionLbs, latest.splitTension?.crossesLbs),
    stringType,
    date: today,
  };
}

export function createRacketFormValues(context: RacketFormContext): RacketFormValues {
  const { source, rackets, unit } = context;
  const stringingValues = createStringingValues({ ...context, prefill: getPrefill(context) });
  if (!source) {
    const sport = rackets.at(-1)?.sport ?? 'tennis';
    return {
      ...stringingValues,
      name: '',
      manufacturer: '',
      sport,
      photoUris: [],
      threshold: null,
      minTension: null,
    };
  }

  const { mode, racket } = source;
  return {
    ...stringingValues,
    name: mode === 'edit' ? racket.name : createDuplicateName(racket.name, rackets),
    manufacturer: racket.manufacturer,
    sport: racket.sport,
    photoUris: mode === 'edit' ? racket.photoUris : [],
    threshold: String(racket.restringAfterMatches),
    minTension: racket.isMinTensionCustom ? formatTensionValue(racket.minTensionLbs, unit) : null,
  };
}

function parseStringing(values: RacketFormValues, context: RacketFormContext) {
  const { source } = context;
  // An edit does not show the crosses. They count only while it corrects their stringing's mains.
  const ignoresCrosses =
    source?.mode === 'edit' &&
    (source.restrings.length > 1 || source.racket.sport !== values.sport);
  return parseStringingValues(ignoresCrosses ? { ...values, crossTension: '' } : values, {
    ...context,
    sport: values.sport,
    prefill: getPrefill(context),
  });
}

/** The stringing that will be the racket's current one after saving. Its tension can be NaN. */
export function getResultingStringing(
  values: RacketFormValues,
  context: RacketFormContext,
): RestringInput {
  const { source } = context;
  const isRestrung = source?.mode === 'edit' && source.restrings.length > 1;
  return (
    (isRestrung && findLatestEntry(source.restrings)) || parseStringing(values, context).stringing
  );
}

export function getThresholdText({ threshold, sport }: RacketFormValues): string {
  return threshold ?? String(DEFAULT_THRESHOLD[sport]);
}

/** Pickers and CSV files identify a racket by its name alone. */
function findDuplicateNameError(
  name: string,
  { rackets, source }: RacketFormContext,
): string | undefined {
  const sameNameRacket = findRacketByName(rackets, name);
  if (!sameNameRacket || (source?.mode === 'edit' && source.racket.id === sameNameRacket.id))
    return undefined;
  return `You already have a racket with this name. Try “${createDuplicateName(name, rackets)}”`;
}

export function parseRacketForm(
  values: RacketFormValues,
  context: RacketFormContext,
): FormResult<RacketFormValues, RacketFormOutput> {
  const { stringing, errors: stringingErrors } = parseStringing(values, context);
  const { tensionLbs: baseLbs, stringType } = getResultingStringing(values, context);
  const minTension: ParsedTension =
    values.minTension === null
      ? { lbs: computeDefaultMinTension(baseLbs, stringType) }
      : parseMinTension(values.minTension, {
          baseLbs,
          unit: context.unit,
          prefilledLbs: context.source?.racket.minTensionLbs,
        });

  const fields = {
    name: values.name.trim(),
    manufacturer: values.manufacturer.trim(),
    photoUris: values.photoUris,
    restringAfterMatches: parseDecimal(getThresholdText(values)),
  };
  const { restringAfterMatches: thresholdError, ...fieldErrors } = findFieldErrors(
    racketSchema.shape,
    fields,
  );
  const errors = {
    name: findDuplicateNameError(fields.name, context),
    ...fieldErrors,
    ...stringingErrors,
    threshold: thresholdError,
    minTension: minTension.error,
  };
  if (hasErrors(errors)) return { errors };

  const racket = {
    ...fields,
    sport: values.sport,
    defaultTensionLbs: getMainsTension(stringing),
    stringType: values.stringType,
    minTensionLbs: minTension.lbs,
    isMinTensionCustom: values.minTension !== null,
  };
  return { output: { racket, firstStringing: stringing } };
}
