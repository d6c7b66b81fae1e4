import type { NumberRange } from '../limits';
import type { Sport } from '../schemas';
import { isInRange } from './bands';
import type { Peak } from './findPeaks';

/** A string bed's higher modes lie near 1.57, 2.0, 2.12 and 2.3 times its fundamental. */
const MODE_RATIO_RANGES: NumberRange[] = [
  { min: 1.45, max: 1.68 },
  { min: 1.95, max: 2.36 },
];

/**
 * How much stronger than the fundamental an off-centre tap makes a higher mode. The tennis limit is
 * lower also because the frame's weak resonance near 400 Hz must not count as a fundamental.
 */
const MAX_MODE_EXCESS_DB: Record<Sport, number> = { tennis: 12, badminton: 25 };

/**
 * Returns the strongest peak in `searchBandHz`, or the lower peak of which it is a higher mode.
 * `peaks` must be sorted strongest first.
 */
export function selectFundamental(
  peaks: readonly Peak[],
  sport: Sport,
  searchBandHz: NumberRange,
): Peak | null {
  const strongest = peaks.find((peak) => isInRange(peak.frequencyHz, searchBandHz));
  if (!strongest) return null;

  const lowerMode = peaks.find(
    (peak) =>
      strongest.levelDb - peak.levelDb <= MAX_MODE_EXCESS_DB[sport] &&
      MODE_RATIO_RANGES.some((range) => isInRange(strongest.frequencyHz / peak.frequencyHz, range)),
  );
  return lowerMode ?? strongest;
}
