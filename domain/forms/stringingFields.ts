import type { RestringInput } from '../changes/restringChanges';
import { parseCost } from '../money';
import { type Restring, restringSchema, type Sport, type StringType, type Unit } from '../schemas';
import { combineTensions, getMainsTension } from '../stringSetup';
import { formatTensionValue } from '../units';
import { findFutureDateError } from './dateFields';
import { findFieldErrors, type FormErrors } from './formResult';
import { parseStrungTension } from './tensionFields';

// The fields that describe a stringing, shared by the racket form and the restring form.

export const SETUP_FIELDS = [
  'stringName',
  'gauge',
  'crossStringName',
  'crossGauge',
  'crossTension',
  'cost',
  'stringer',
] as const;

export type SetupValues = Record<(typeof SETUP_FIELDS)[number], string>;

export interface StringingValues extends SetupValues {
  tension: string;
  date: string;
  stringType: StringType;
}

interface StringingContext {
  sport: Sport;
  unit: Unit;
  today: string;
  /** The stringing that the values were created from. */
  prefill?: Restring;
}

export function createStringingValues({
  prefill,
  unit,
  today,
}: Omit<StringingContext, 'sport'>): StringingValues {
  return {
    tension: prefill ? formatTensionValue(getMainsTension(prefill), unit) : '',
    date: prefill?.date ?? today,
    stringType: prefill?.stringType ?? 'POLY',
    stringName: prefill?.stringName ?? '',
    gauge: prefill?.gauge ?? '',
    crossStringName: prefill?.crossStringName ?? '',
    crossGauge: prefill?.crossGauge ?? '',
    crossTension: prefill?.splitTension
      ? formatTensionValue(prefill.splitTension.crossesLbs, unit)
      : '',
    cost: prefill?.cost?.toString() ?? '',
    stringer: prefill?.stringer ?? '',
  };
}

function parseOptionalText(text: string): string | undefined {
  return text.trim() || undefined;
}

function parseOptionalCost(
  text: string,
  prefilledCost?: number,
): { cost?: number; error?: string } {
  if (text === prefilledCost?.toString()) return { cost: prefilledCost };
  return text.trim() ? parseCost(text) : {};
}

/** `stringing` is valid only when `errors` is empty. Its tension is NaN while that is invalid. */
export function parseStringingValues(
  values: StringingValues,
  { sport, unit, today, prefill }: StringingContext,
): { stringing: RestringInput; errors: FormErrors<StringingValues> } {
  const mains = parseStrungTension(values.tension, {
    sport,
    unit,
    prefilledLbs: prefill && getMainsTension(prefill),
  });
  const crosses = values.crossTension.trim()
    ? parseStrungTension(values.crossTension, {
        sport,
        unit,
        prefilledLbs: prefill?.splitTension?.crossesLbs,
      })
    : undefined;
  const { cost, error: costError } = parseOptionalCost(values.cost, prefill?.cost);
  const setup = {
    stringName: parseOptionalText(values.stringName),
    gauge: parseOptionalText(values.gauge),
    crossStringName: parseOptionalText(values.crossStringName),
    crossGauge: parseOptionalText(values.crossGauge),
    stringer: parseOptionalText(values.stringer),
    cost,
  };

  return {
    stringing: {
      date: values.date,
      stringType: values.stringType,
      ...combineTensions(mains.lbs, crosses?.lbs),
      ...setup,
    },
    errors: {
      tension: mains.error,
      date: findFutureDateError(values.date, today),
      crossTension: crosses?.error,
      cost: costError,
      ...findFieldErrors(restringSchema.shape, setup),
    },
  };
}
