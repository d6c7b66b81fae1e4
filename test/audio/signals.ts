import { createRandom } from '@/dev/createRandom';
import { sumBy } from '@/domain/numbers';
import { createBandPassFilter } from '@/domain/tapMeasurement/filters';

export const SAMPLE_RATE = 16_000;

const BURST_COUNT = 8;
const BURST_INTERVAL_SECONDS = 0.6;

type Waveform = (seconds: number) => number;

export function sampleWaveform(durationSeconds: number, waveform: Waveform): Float32Array {
  const samples = new Float32Array(Math.round(durationSeconds * SAMPLE_RATE));
  return samples.map((_, index) => waveform(index / SAMPLE_RATE));
}

export function computeSine(frequencyHz: number, seconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * seconds);
}

export function computeRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

export function concatenateSignals(signals: Float32Array[]): Float32Array {
  return Float32Array.from(signals.flatMap((signal) => Array.from(signal)));
}

/** Adds `background`, scaled so that the RMS level of `signal` exceeds it by `snrDb`. */
export function mixSignals(
  signal: Float32Array,
  background: Float32Array,
  snrDb: number,
): Float32Array {
  const gain = computeRms(signal) / computeRms(background) / 10 ** (snrDb / 20);
  return signal.map((sample, index) => sample + gain * (background[index] ?? 0));
}

export function synthesizeSilence(durationSeconds: number): Float32Array {
  return sampleWaveform(durationSeconds, () => 0);
}

export function synthesizeTone(frequencyHz: number, durationSeconds: number): Float32Array {
  return sampleWaveform(durationSeconds, (seconds) => 0.1 * computeSine(frequencyHz, seconds));
}

export function synthesizeNoise(durationSeconds: number, seed = 1): Float32Array {
  const random = createRandom(seed);
  return sampleWaveform(durationSeconds, () => 0.2 * (random() - 0.5));
}

/** Repeats `waveform` at the pace of tapping. */
function synthesizeBursts(waveform: Waveform): Float32Array {
  return sampleWaveform(BURST_COUNT * BURST_INTERVAL_SECONDS, (seconds) =>
    waveform(seconds % BURST_INTERVAL_SECONDS),
  );
}

/** An amplitude that starts at 1 and loses 20 dB every `decaySeconds`. */
function computeDecay(decaySeconds: number, seconds: number): number {
  return 10 ** (-seconds / decaySeconds);
}

export function synthesizeBeeps(frequencyHz: number): Float32Array {
  return synthesizeBursts((seconds) =>
    seconds < 0.2 ? 0.1 * computeSine(frequencyHz, seconds) : 0,
  );
}

/** A resonance that ends much sooner than a string bed's, as of a table. */
export function synthesizeKnocks(frequencyHz: number): Float32Array {
  return synthesizeBursts(
    (seconds) => 0.3 * computeDecay(0.02, seconds) * computeSine(frequencyHz, seconds),
  );
}

/** Bursts of noise with the broad resonance of cupped hands. */
export function synthesizeClaps(decaySeconds: number, seed = 1): Float32Array {
  const random = createRandom(seed);
  const applyResonance = createBandPassFilter({ min: 600, max: 1200 }, SAMPLE_RATE);
  return applyResonance(
    synthesizeBursts((seconds) => computeDecay(decaySeconds, seconds) * (random() - 0.5)),
  );
}

/** Syllables that start and decay like taps, so that only their harmonics distinguish them. */
export function synthesizeVoice(pitchHz: number, formantHz: number): Float32Array {
  const formantWidthHz = 200;
  const harmonicsHz = Array.from({ length: 16 }, (_, index) => pitchHz * (index + 1));
  const computeGain = (frequencyHz: number) =>
    0.05 / Math.hypot(1, (frequencyHz - formantHz) / formantWidthHz);
  const syllable = sampleWaveform(
    BURST_INTERVAL_SECONDS,
    (seconds) =>
      computeDecay(0.15, seconds) *
      sumBy(
        harmonicsHz,
        (frequencyHz) => computeGain(frequencyHz) * computeSine(frequencyHz, seconds),
      ),
  );
  return concatenateSignals(Array.from({ length: BURST_COUNT }, () => syllable));
}
