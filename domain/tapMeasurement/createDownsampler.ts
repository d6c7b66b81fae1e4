import { createLowPassFilter } from './filters';

const FRAME_SECONDS = 0.01;

/** The modes that identify a string bed, and the strong harmonics of a voice, are below this. */
export const MAX_FREQUENCY_HZ = 2800;

/** The lowest common rate that holds `MAX_FREQUENCY_HZ`. A low rate keeps the FFT small. */
const MIN_OUTPUT_SAMPLE_RATE = 8000;

export interface Downsampler {
  outputSampleRate: number;
  /** Returns the frames that `samples` completes, and keeps the remainder for the next call. */
  pushSamples(samples: Float32Array): Float32Array[];
}

export function getFrameLength(sampleRate: number): number {
  return Math.round(sampleRate * FRAME_SECONDS);
}

/** Converts buffers of any length to frames of `FRAME_SECONDS` at a lower sample rate. */
export function createDownsampler(sampleRate: number): Downsampler {
  if (!Number.isFinite(sampleRate) || sampleRate < MIN_OUTPUT_SAMPLE_RATE) {
    throw new RangeError(
      `sampleRate must be at least ${MIN_OUTPUT_SAMPLE_RATE}, got ${sampleRate}`,
    );
  }
  const stride = Math.floor(sampleRate / MIN_OUTPUT_SAMPLE_RATE);
  const outputSampleRate = sampleRate / stride;
  const applyLowPass = createLowPassFilter(MAX_FREQUENCY_HZ, sampleRate);
  const frame = new Float32Array(getFrameLength(outputSampleRate));
  let writeIndex = 0;
  let readIndex = 0;

  function pushSamples(samples: Float32Array): Float32Array[] {
    const filtered = applyLowPass(samples);
    const frames: Float32Array[] = [];
    for (; readIndex < filtered.length; readIndex += stride) {
      frame[writeIndex] = filtered[readIndex] ?? 0;
      writeIndex += 1;
      if (writeIndex === frame.length) {
        frames.push(frame.slice());
        writeIndex = 0;
      }
    }
    readIndex -= filtered.length;
    return frames;
  }

  return { outputSampleRate, pushSamples };
}
