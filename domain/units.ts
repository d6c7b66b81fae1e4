import { type NumberRange, TENSION_STEP_LBS } from './limits';
import { clampToRange, parseDecimal, roundToStep } from './numbers';
import type { Restring, Unit } from './schemas';

const KG_PER_LB = 0.4536;
const DISPLAY_STEP: Record<Unit, number> = { lbs: TENSION_STEP_LBS, kg: 0.1 };
const UNIT_SUFFIX = /(?:(kgs?|kilos?|kilograms?|kp)|lbs?|pounds?|#)\.?$/i;

export function convertFromLbs(tensionLbs: number, unit: Unit): number {
  return unit === 'kg' ? tensionLbs * KG_PER_LB : tensionLbs;
}

export function convertToLbs(tension: number, unit: Unit): number {
  return unit === 'kg' ? tension / KG_PER_LB : tension;
}

/** The number that screens show for `tensionLbs`: rounded to 0.5 lbs or 0.1 kg. */
export function getDisplayTension(tensionLbs: number, unit: Unit): number {
  return roundToStep(convertFromLbs(tensionLbs, unit), DISPLAY_STEP[unit]);
}

export function formatTensionValue(tensionLbs: number, unit: Unit): string {
  const tension = getDisplayTension(tensionLbs, unit);
  return unit === 'kg' ? tension.toFixed(1) : String(tension);
}

export function formatTension(tensionLbs: number, unit: Unit): string {
  return `${formatTensionValue(tensionLbs, unit)} ${unit}`;
}

export function formatTensionRange(rangeLbs: NumberRange, unit: Unit): string {
  return `${formatTensionValue(rangeLbs.min, unit)} to ${formatTension(rangeLbs.max, unit)}`;
}

/** "52 lbs", or "52/50 lbs" when mains and crosses differ. */
export function formatStrungTension(
  { tensionLbs, splitTension }: Pick<Restring, 'tensionLbs' | 'splitTension'>,
  unit: Unit,
): string {
  if (!splitTension) return formatTension(tensionLbs, unit);
  return `${formatTensionValue(splitTension.mainsLbs, unit)}/${formatTension(splitTension.crossesLbs, unit)}`;
}

export function formatAverageLoss(lossLbs: number, unit: Unit): string {
  return `${roundToStep(convertFromLbs(lossLbs, unit), 0.01).toFixed(2)} ${unit}`;
}

/** Separates a trailing unit from the text before it. `unit` is undefined when `text` has none. */
export function splitUnitSuffix(text: string): { valueText: string; unit?: Unit } {
  const normalized = text.normalize('NFKC').trim();
  const match = UNIT_SUFFIX.exec(normalized);
  if (!match) return { valueText: normalized };
  return { valueText: normalized.slice(0, match.index), unit: match[1] ? 'kg' : 'lbs' };
}

/** Returns unrounded lbs, or null when `text` is not a tension. A unit in `text` overrides `unit`. */
export function parseTension(text: string, unit: Unit): number | null {
  const { valueText, unit: statedUnit } = splitUnitSuffix(text);
  const tension = parseDecimal(valueText);
  return Number.isFinite(tension) ? convertToLbs(tension, statedUnit ?? unit) : null;
}

/**
 * Returns null when `tensionLbs` is outside `rangeLbs`. A limit as displayed in kg can convert to
 * just outside the range (13.6 kg is 29.98 lbs), so such a value is clamped to the limit.
 */
export function fitTensionToRange(
  tensionLbs: number,
  rangeLbs: NumberRange,
  unit: Unit,
): number | null {
  const clampedLbs = clampToRange(tensionLbs, rangeLbs);
  const isDisplayedLimit =
    unit === 'kg' && getDisplayTension(clampedLbs, unit) === getDisplayTension(tensionLbs, unit);
  return clampedLbs === tensionLbs || isDisplayedLimit ? clampedLbs : null;
}

/** Joins each tension in `text` to its unit with a no-break space. */
export function preventUnitWrap(text: string): string {
  return text.replace(/(\d) (lbs|kg)\b/g, '$1\u00A0$2');
}
