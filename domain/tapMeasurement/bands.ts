import type { NumberRange } from '../limits';
import type { Sport } from '../schemas';

/** 90% of fresh string beds ring at 530-663 Hz in tennis and at 1,083-1,358 Hz in badminton. */
const SPORT_BAND_HZ: Record<Sport, NumberRange> = {
  tennis: { min: 420, max: 800 },
  badminton: { min: 750, max: 1600 },
};

/** Tension follows frequency squared, so this spans a loss of 44% to a gain of 12%. */
const REFERENCE_RATIO_RANGE: NumberRange = { min: 0.75, max: 1.06 };

/** A fundamental has weak side peaks up to about 10% away from it. */
const SEARCH_MARGIN_RATIO = 1.1;

/** The frequencies that may be reported as a measurement. */
export function getAcceptedBand(sport: Sport, referenceFrequencyHz?: number): NumberRange {
  if (referenceFrequencyHz === undefined) return SPORT_BAND_HZ[sport];
  return {
    min: referenceFrequencyHz * REFERENCE_RATIO_RANGE.min,
    max: referenceFrequencyHz * REFERENCE_RATIO_RANGE.max,
  };
}

/**
 * The frequencies that are searched. A fundamental outside `acceptedBandHz` must be found in order
 * to be refused. Otherwise a weaker peak inside that band would be measured.
 */
export function getSearchBand(sport: Sport, acceptedBandHz: NumberRange): NumberRange {
  return {
    min: Math.min(SPORT_BAND_HZ[sport].min, acceptedBandHz.min) / SEARCH_MARGIN_RATIO,
    max: Math.max(SPORT_BAND_HZ[sport].max, acceptedBandHz.max) * SEARCH_MARGIN_RATIO,
  };
}

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}
