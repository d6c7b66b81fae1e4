import { createRandom } from '../createRandom';

const LEAD_IN_SECONDS = 0.3;

/** The fundamental of a firm tap at arm's length from the microphone. */
const TAP_AMPLITUDE = 0.03;

/** A quiet room, at about -75 dBFS. */
const NOISE_AMPLITUDE = 0.0003;

/** The burst of noise from the impact. */
const CLICK_SECONDS = 0.004;
const CLICK_AMPLITUDE = 0.1;

/** How far a tap's frequency and each mode's amplitude deviate from their means, as ratios. */
const FREQUENCY_VARIATION = 0.001;
const AMPLITUDE_VARIATION = 0.25;

export interface Mode {
  /** The mode's frequency over the fundamental's. */
  ratio: number;
  /** The mode's amplitude over `TAP_AMPLITUDE`. */
  gain: number;
}

/** A string bed vibrates like a membrane, whose modes are not multiples of the fundamental. */
const STRING_BED_MODES: Mode[] = [
  { ratio: 1, gain: 1 },
  { ratio: 1.58, gain: 0.5 },
  { ratio: 2.12, gain: 0.2 },
  { ratio: 2.28, gain: 0.25 },
];

export interface TapSynthesisOptions {
  frequencyHz: number;
  sampleRate: number;
  tapCount: number;
  intervalSeconds?: number;
  /** The time in which a tap loses 20 dB. */
  decaySeconds?: number;
  modes?: readonly Mode[];
  seed?: number;
}

/** Returns mono samples of taps on a string bed in a quiet room, after a short lead-in. */
export function synthesizeTaps({
  frequencyHz,
  sampleRate,
  tapCount,
  intervalSeconds = 0.6,
  decaySeconds = 0.12,
  modes = STRING_BED_MODES,
  seed = 1,
}: TapSynthesisOptions): Float32Array {
  const random = createRandom(seed);
  const applyVariation = (value: number, ratio: number) => value * (1 + ratio * (2 * random() - 1));
  const countSamples = (seconds: number) => Math.round(seconds * sampleRate);
  const samples = new Float32Array(countSamples(LEAD_IN_SECONDS + tapCount * intervalSeconds));
  addNoise(samples, NOISE_AMPLITUDE, random);

  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    const startIndex = countSamples(LEAD_IN_SECONDS + tapIndex * intervalSeconds);
    const tap = samples.subarray(startIndex, startIndex + countSamples(intervalSeconds));
    const tapFrequencyHz = applyVariation(frequencyHz, FREQUENCY_VARIATION);
    addNoise(tap.subarray(0, countSamples(CLICK_SECONDS)), CLICK_AMPLITUDE, random);
    for (const { ratio, gain } of modes) {
      const amplitude = applyVariation(TAP_AMPLITUDE * gain, AMPLITUDE_VARIATION);
      const cyclesPerSample = (tapFrequencyHz * ratio) / sampleRate;
      addDampedSine(tap, amplitude, cyclesPerSample, countSamples(decaySeconds));
    }
  }
  return samples;
}

function addNoise(samples: Float32Array, amplitude: number, random: () => number): void {
  samples.forEach((sample, index) => {
    samples[index] = sample + amplitude * (2 * random() - 1);
  });
}

/** Adds a sine wave that loses 20 dB every `decaySampleCount` samples. */
function addDampedSine(
  samples: Float32Array,
  amplitude: number,
  cyclesPerSample: number,
  decaySampleCount: number,
): void {
  const radiansPerSample = 2 * Math.PI * cyclesPerSample;
  samples.forEach((sample, index) => {
    const envelope = amplitude * 10 ** (-index / decaySampleCount);
    samples[index] = sample + envelope * Math.sin(radiansPerSample * index);
  });
}
