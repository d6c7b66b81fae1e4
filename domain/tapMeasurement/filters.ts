import type { NumberRange } from '../limits';

/** Keeps its state between calls, so consecutive buffers are filtered as one signal. */
export type Filter = (samples: Float32Array) => Float32Array;

/** The quality factor of a Butterworth filter, which has the flattest passband. */
const BUTTERWORTH_Q = Math.SQRT1_2;

export function createLowPassFilter(cutoffHz: number, sampleRate: number): Filter {
  const angle = (2 * Math.PI * cutoffHz) / sampleRate;
  const gain = (1 - Math.cos(angle)) / 2;
  return createBiquad([gain, 2 * gain, gain], angle, BUTTERWORTH_Q);
}

export function createBandPassFilter(bandHz: NumberRange, sampleRate: number): Filter {
  const centerHz = Math.sqrt(bandHz.min * bandHz.max);
  const q = centerHz / (bandHz.max - bandHz.min);
  const angle = (2 * Math.PI * centerHz) / sampleRate;
  const gain = Math.sin(angle) / (2 * q);
  return createBiquad([gain, 0, -gain], angle, q);
}

/** A second-order filter in transposed direct form II. `angle` is in radians per sample. */
function createBiquad([b0, b1, b2]: [number, number, number], angle: number, q: number): Filter {
  const alpha = Math.sin(angle) / (2 * q);
  const a0 = 1 + alpha;
  const a1 = -2 * Math.cos(angle);
  const a2 = 1 - alpha;
  let delay1 = 0;
  let delay2 = 0;

  return (samples) =>
    samples.map((input) => {
      const output = (b0 * input + delay1) / a0;
      delay1 = b1 * input - a1 * output + delay2;
      delay2 = b2 * input - a2 * output;
      return output;
    });
}
