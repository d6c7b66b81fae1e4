import type { Peak } from './findPeaks';

/** The pitch of a low speaking voice. */
const MIN_PITCH_HZ = 80;

/** As a fraction of the pitch. One unrelated peak in 10 is this near to a multiple by chance. */
const MAX_HARMONIC_DEVIATION = 0.05;

/** A string bed has modes near 2 and 3 times its fundamental, but only among many other peaks. */
const MIN_HARMONIC_SHARE = 0.75;

/**
 * Whether `peaks` are multiples of one pitch, as in a voice or an instrument, and `frequencyHz` is
 * one of those multiples.
 */
export function isHarmonic(peaks: readonly Peak[], frequencyHz: number): boolean {
  for (let divisor = 1; frequencyHz / divisor >= MIN_PITCH_HZ; divisor += 1) {
    if (matchesPitch(peaks, frequencyHz / divisor)) return true;
  }
  return false;
}

function matchesPitch(peaks: readonly Peak[], pitchHz: number): boolean {
  const harmonicNumbers = peaks
    .map((peak) => peak.frequencyHz / pitchHz)
    .filter((ratio) => Math.abs(ratio - Math.round(ratio)) <= MAX_HARMONIC_DEVIATION)
    .map(Math.round);
  // A few modes fit some low pitch by chance (1.57 is 11/7), but not as consecutive multiples.
  const hasThreeConsecutive = harmonicNumbers.some(
    (number) => harmonicNumbers.includes(number + 1) && harmonicNumbers.includes(number + 2),
  );
  return hasThreeConsecutive && harmonicNumbers.length >= MIN_HARMONIC_SHARE * peaks.length;
}
