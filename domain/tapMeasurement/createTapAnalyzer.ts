import type { NumberRange } from '../limits';
import type { Sport } from '../schemas';
import { createSpectrumAnalyzer } from './createSpectrumAnalyzer';
import { findPeaks } from './findPeaks';
import { hasStringDecay } from './hasStringDecay';
import { isHarmonic } from './isHarmonic';
import { selectFundamental } from './selectFundamental';

/** A tap has lost about 25 dB by then, so a longer window would add mostly noise. */
const SPECTRUM_WINDOW_SECONDS = 0.16;

/** Returns a function that gives the fundamental of a sound in Hz, or null if it is not a tap. */
export function createTapAnalyzer(
  sport: Sport,
  searchBandHz: NumberRange,
  sampleRate: number,
): (sound: Float32Array) => number | null {
  const computeSpectrum = createSpectrumAnalyzer(SPECTRUM_WINDOW_SECONDS, sampleRate);

  return (sound) => {
    const peaks = findPeaks(computeSpectrum(sound));
    const fundamental = selectFundamental(peaks, sport, searchBandHz);
    if (!fundamental) return null;

    const { frequencyHz } = fundamental;
    const isTap = !isHarmonic(peaks, frequencyHz) && hasStringDecay(sound, frequencyHz, sampleRate);
    return isTap ? frequencyHz : null;
  };
}
