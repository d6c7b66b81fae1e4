import type { NumberRange } from '../limits';
import { convertPowerToDb } from './decibels';
import { createBandPassFilter } from './filters';

/** 100 ms: long enough that the dip of two beating modes is not followed by an onset. */
const HISTORY_FRAME_COUNT = 10;

/** Taps rise by 20 dB or more in a quiet room. Steady noise rarely exceeds its own peak by 6 dB. */
const MIN_ONSET_RISE_DB = 6;

/** The background level of a quiet room, in dBFS. Soft taps reach -60 dBFS. */
const MIN_ONSET_LEVEL_DB = -90;

export interface EnvelopePoint {
  /** The level of the loudest of the last `HISTORY_FRAME_COUNT` frames, in dBFS. */
  peakLevelDb: number;
  isOnset: boolean;
}

/**
 * Returns a function that follows the level within `bandHz` over consecutive frames. The first
 * frames have no background, so a sound that is already ringing counts as an onset.
 */
export function createEnvelopeFollower(
  bandHz: NumberRange,
  sampleRate: number,
): (frame: Float32Array) => EnvelopePoint {
  const applyBandPass = createBandPassFilter(bandHz, sampleRate);
  let historyDb: number[] = [];

  return (frame) => {
    const energy = applyBandPass(frame).reduce((sum, sample) => sum + sample * sample, 0);
    const levelDb = convertPowerToDb(energy / frame.length);
    // An attack can span two frames, so the previous frame is not part of the background.
    const backgroundDb = Math.max(...historyDb.slice(0, -1));
    historyDb = [...historyDb, levelDb].slice(-HISTORY_FRAME_COUNT);
    return {
      peakLevelDb: Math.max(...historyDb),
      isOnset: levelDb >= Math.max(MIN_ONSET_LEVEL_DB, backgroundDb + MIN_ONSET_RISE_DB),
    };
  };
}
