import { STRUNG_TENSION_RANGE_LBS } from '../limits';
import type { Sport, Unit } from '../schemas';
import {
  fitTensionToRange,
  formatTension,
  formatTensionRange,
  formatTensionValue,
  getDisplayTension,
  parseTension,
} from '../units';

/** `lbs` is NaN when `error` is set. */
export interface ParsedTension {
  lbs: number;
  error?: string;
}

/** Text that still shows `prefilledLbs` yields that exact value, so that saving never rounds it. */
function parseTensionField(text: string, unit: Unit, prefilledLbs?: number): number | null {
  const isUnchanged = prefilledLbs !== undefined && text === formatTensionValue(prefilledLbs, unit);
  return isUnchanged ? prefilledLbs : parseTension(text, unit);
}

export function parseStrungTension(
  text: string,
  { sport, unit, prefilledLbs }: { sport: Sport; unit: Unit; prefilledLbs?: number },
): ParsedTension {
  const range = STRUNG_TENSION_RANGE_LBS[sport];
  const typedLbs = parseTensionField(text, unit, prefilledLbs);
  const lbs = typedLbs === null ? null : fitTensionToRange(typedLbs, range, unit);
  if (lbs !== null) return { lbs };

  const quantity = text.includes('/') ? 'one' : 'a';
  return { lbs: NaN, error: `Enter ${quantity} tension from ${formatTensionRange(range, unit)}` };
}

export function parseMinTension(
  text: string,
  { baseLbs, unit, prefilledLbs }: { baseLbs: number; unit: Unit; prefilledLbs?: number },
): ParsedTension {
  const lbs = parseTensionField(text, unit, prefilledLbs);
  if (!lbs) return { lbs: NaN, error: 'Enter a tension above 0' };
  if (getDisplayTension(lbs, unit) >= getDisplayTension(baseLbs, unit)) {
    return {
      lbs: NaN,
      error: `The minimum must be below the strung tension, ${formatTension(baseLbs, unit)}`,
    };
  }
  return { lbs };
}
