import type { NumberRange } from '../limits';
import { clampToRange } from '../numbers';
import type { Sport } from '../schemas';
import { getAcceptedBand, getSearchBand } from './bands';
import { createDownsampler } from './createDownsampler';
import { createEnvelopeFollower } from './createEnvelopeFollower';
import { createSegmenter } from './createSegmenter';
import { createTapAnalyzer } from './createTapAnalyzer';
import { addTap, EMPTY_TALLY, REQUIRED_TAP_COUNT, type Tally } from './tally';

export { REQUIRED_TAP_COUNT };

/** From a quiet room to a firm tap near the microphone, in dBFS. */
const METER_RANGE_DB: NumberRange = { min: -80, max: -30 };

/** Below a soft tap, in dBFS. Audio without taps that never reaches it is `tooQuiet`. */
const AUDIBLE_LEVEL_DB = -60;

export type RejectionReason = 'tooQuiet' | 'notStrings' | 'tooFewTaps' | 'inconsistentTaps';

export type TapMeasurement = { frequencyHz: number } | { rejectionReason: RejectionReason };

export interface TapDetectorOptions {
  sampleRate: number;
  sport: Sport;
  /** An earlier measurement of the same strings. A fundamental far from it is `notStrings`. */
  referenceFrequencyHz?: number;
}

export interface TapProgress {
  /** The peak level of the last 100 ms, from 0 to 1, for a live meter. */
  level: number;
  /** The size of the largest group of agreeing taps so far. It never decreases. */
  agreeingTapCount: number;
  /** A frequency, which is final, once `agreeingTapCount` reaches `REQUIRED_TAP_COUNT`. */
  measurement: TapMeasurement;
}

export interface TapDetector {
  /** Takes the next mono samples, from -1 to 1. The result does not depend on buffer lengths. */
  pushSamples(samples: Float32Array): TapProgress;
}

export function createTapDetector({
  sampleRate,
  sport,
  referenceFrequencyHz,
}: TapDetectorOptions): TapDetector {
  const acceptedBandHz = getAcceptedBand(sport, referenceFrequencyHz);
  const searchBandHz = getSearchBand(sport, acceptedBandHz);
  const downsampler = createDownsampler(sampleRate);
  const followEnvelope = createEnvelopeFollower(searchBandHz, downsampler.outputSampleRate);
  const collectSound = createSegmenter();
  const analyzeTap = createTapAnalyzer(sport, searchBandHz, downsampler.outputSampleRate);
  let tally = EMPTY_TALLY;
  let levelDb = -Infinity;
  let maxLevelDb = -Infinity;

  function processFrame(frame: Float32Array): void {
    const { peakLevelDb, isOnset } = followEnvelope(frame);
    levelDb = peakLevelDb;
    maxLevelDb = Math.max(maxLevelDb, levelDb);
    if (tally.frequencyHz !== null) return;

    const sound = collectSound(frame, isOnset);
    const tapFrequencyHz = sound && analyzeTap(sound);
    if (tapFrequencyHz !== null) tally = addTap(tally, tapFrequencyHz, acceptedBandHz);
  }

  return {
    pushSamples(samples) {
      downsampler.pushSamples(samples).forEach(processFrame);
      return {
        level: scaleToMeter(levelDb),
        agreeingTapCount: tally.agreeingTapCount,
        measurement: getMeasurement(tally, maxLevelDb),
      };
    },
  };
}

function getMeasurement(tally: Tally, maxLevelDb: number): TapMeasurement {
  if (tally.frequencyHz !== null) return { frequencyHz: tally.frequencyHz };
  if (tally.isOutOfBand) return { rejectionReason: 'notStrings' };

  const tapCount = tally.recentFrequenciesHz.length;
  if (tapCount >= REQUIRED_TAP_COUNT) return { rejectionReason: 'inconsistentTaps' };
  if (tapCount > 0) return { rejectionReason: 'tooFewTaps' };
  return { rejectionReason: maxLevelDb < AUDIBLE_LEVEL_DB ? 'tooQuiet' : 'notStrings' };
}

function scaleToMeter(levelDb: number): number {
  const { min, max } = METER_RANGE_DB;
  return (clampToRange(levelDb, METER_RANGE_DB) - min) / (max - min);
}
