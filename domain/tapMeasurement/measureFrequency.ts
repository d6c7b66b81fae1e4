import {
  createTapDetector,
  type TapDetectorOptions,
  type TapMeasurement,
} from './createTapDetector';

/** Measures a whole recording, with the result that the streaming detector gives for it. */
export function measureFrequency(
  samples: Float32Array,
  options: TapDetectorOptions,
): TapMeasurement {
  return createTapDetector(options).pushSamples(samples).measurement;
}
