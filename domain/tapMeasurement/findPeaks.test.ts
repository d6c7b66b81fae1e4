import {
  computeSine,
  SAMPLE_RATE,
  sampleWaveform,
  synthesizeNoise,
  synthesizeSilence,
  synthesizeTone,
} from '@/test/audio/signals';

import { createSpectrumAnalyzer } from './createSpectrumAnalyzer';
import { findPeaks } from './findPeaks';

const WINDOW_SECONDS = 0.16;

function findFrequencies(samples) {
  const spectrum = createSpectrumAnalyzer(WINDOW_SECONDS, SAMPLE_RATE)(samples);
  return findPeaks(spectrum).map((peak) => peak.frequencyHz);
}

test.each([600, 601.3, 603.5])('locates a tone of %d Hz between bins', (frequencyHz) => {
  const tone = synthesizeTone(frequencyHz, WINDOW_SECONDS);
  expect(findFrequencies(tone)).toEqual([expect.closeTo(frequencyHz, 1)]);
});

test('sorts peaks strongest first', () => {
  const tones = sampleWaveform(
    WINDOW_SECONDS,
    (seconds) => 0.1 * computeSine(500, seconds) + 0.5 * computeSine(900, seconds),
  );
  expect(findFrequencies(tones).map(Math.round)).toEqual([900, 500]);
});

test('reads a peak that beating has split at its centre', () => {
  // Tones 6.25 Hz apart cancel in the middle of the window.
  const tones = sampleWaveform(
    WINDOW_SECONDS,
    (seconds) => computeSine(596.875, seconds) + computeSine(603.125, seconds),
  );
  expect(findFrequencies(tones)[0]).toBeCloseTo(600, 0);
});

test.each([
  ['silence', synthesizeSilence],
  ['noise', synthesizeNoise],
])('finds no peak in %s', (_name, synthesizeSignal) => {
  expect(findFrequencies(synthesizeSignal(WINDOW_SECONDS))).toEqual([]);
});
