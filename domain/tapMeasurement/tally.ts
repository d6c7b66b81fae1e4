import type { NumberRange } from '../limits';
import { computeMedian } from '../numbers';
import { isInRange } from './bands';

export const REQUIRED_TAP_COUNT = 3;

/** 0.7% in frequency is 1.4% in tension, less than the smallest change that the app reports. */
const MAX_RELATIVE_SPREAD = 0.007;

/** Bounds memory, and the chance that unrelated sounds agree over a long recording. */
const MAX_RECENT_TAP_COUNT = 8;

export interface Tally {
  recentFrequenciesHz: readonly number[];
  /** Whether the largest group of recent taps is outside the accepted band. */
  isOutOfBand: boolean;
  agreeingTapCount: number;
  /** The median of the agreeing taps, or null while they are fewer than `REQUIRED_TAP_COUNT`. */
  frequencyHz: number | null;
}

export const EMPTY_TALLY: Tally = {
  recentFrequenciesHz: [],
  isOutOfBand: false,
  agreeingTapCount: 0,
  frequencyHz: null,
};

/**
 * Taps outside `acceptedBandHz` are grouped too, so that they outnumber the occasional tap on the
 * same racket that is read on a wrong peak inside the band.
 */
export function addTap(tally: Tally, frequencyHz: number, acceptedBandHz: NumberRange): Tally {
  const recentFrequenciesHz = [...tally.recentFrequenciesHz, frequencyHz].slice(
    -MAX_RECENT_TAP_COUNT,
  );
  const group = findLargestGroup(recentFrequenciesHz);
  const medianHz = computeMedian(group) ?? frequencyHz;
  const isOutOfBand = !isInRange(medianHz, acceptedBandHz);
  const tapCount = isOutOfBand ? 0 : Math.min(group.length, REQUIRED_TAP_COUNT);
  return {
    recentFrequenciesHz,
    isOutOfBand,
    agreeingTapCount: Math.max(tally.agreeingTapCount, tapCount),
    frequencyHz: tapCount === REQUIRED_TAP_COUNT ? medianHz : null,
  };
}

/** The largest group of frequencies that are all within `MAX_RELATIVE_SPREAD` of each other. */
function findLargestGroup(frequenciesHz: readonly number[]): number[] {
  const groups = frequenciesHz.map((min) => {
    const rangeHz = { min, max: min * (1 + MAX_RELATIVE_SPREAD) };
    return frequenciesHz.filter((frequencyHz) => isInRange(frequencyHz, rangeHz));
  });
  return groups.reduce((largest, group) => (group.length > largest.length ? group : largest), []);
}
