import { sumBy } from '../numbers';

/** 30 ms. Onsets this soon after the start of a sound belong to the same attack. */
const ATTACK_FRAME_COUNT = 3;

/** 160 ms. A sound that the next onset interrupts earlier is too short to measure. */
const MIN_FRAME_COUNT = 16;

/** 280 ms. Beating modes can hold a tap's level for 200 ms before its decay is measurable. */
const MAX_FRAME_COUNT = 28;

/**
 * Returns a function that collects the frames after each onset. It returns the samples of a sound
 * once, when the sound reaches `MAX_FRAME_COUNT` or the next one starts, and null otherwise.
 */
export function createSegmenter(): (frame: Float32Array, isOnset: boolean) => Float32Array | null {
  let frames: Float32Array[] = [];

  function flushSound(): Float32Array | null {
    const sound = frames.length >= MIN_FRAME_COUNT ? concatenateFrames(frames) : null;
    frames = [];
    return sound;
  }

  return (frame, isOnset) => {
    const isInterrupted = isOnset && frames.length >= ATTACK_FRAME_COUNT;
    const sound = isInterrupted || frames.length === MAX_FRAME_COUNT ? flushSound() : null;
    if (isOnset || frames.length > 0) frames.push(frame);
    return sound;
  };
}

function concatenateFrames(frames: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(sumBy(frames, (frame) => frame.length));
  frames.forEach((frame, index) => samples.set(frame, index * frame.length));
  return samples;
}
