import { MAX_FREQUENCY_HZ } from './createDownsampler';
import type { Spectrum } from './createSpectrumAnalyzer';
import { convertPowerToDb } from './decibels';

export interface Peak {
  frequencyHz: number;
  levelDb: number;
}

/** The random peaks of noise and claps reach about 12 dB above the noise floor. */
const MIN_PROMINENCE_DB = 15;

/** Beating splits a peak into two maxima about 12 Hz apart. This covers both from either one. */
const PEAK_RADIUS_HZ = 20;

/** Several times `PEAK_RADIUS_HZ`, so that the median bin belongs to the noise floor. */
const FLOOR_RADIUS_HZ = 100;

/** The side lobes of a Hann window are 31 dB below their peak. */
const DYNAMIC_RANGE_DB = 30;

/** Returns the narrow peaks that stand out from the bins around them, strongest first. */
export function findPeaks({ powers, binWidthHz }: Spectrum): Peak[] {
  const levelsDb = powers
    .subarray(0, Math.ceil(MAX_FREQUENCY_HZ / binWidthHz))
    .map(convertPowerToDb);
  const minLevelDb = Math.max(...levelsDb) - DYNAMIC_RANGE_DB;
  const peakRadius = Math.round(PEAK_RADIUS_HZ / binWidthHz);
  const floorRadius = Math.round(FLOOR_RADIUS_HZ / binWidthHz);
  const peaks: Peak[] = [];

  levelsDb.forEach((levelDb, bin) => {
    const leftDb = levelsDb[bin - 1] ?? Infinity;
    const rightDb = levelsDb[bin + 1] ?? Infinity;
    if (levelDb < minLevelDb || levelDb <= leftDb || levelDb < rightDb) return;
    if (levelDb - computeFloorDb(levelsDb, bin, floorRadius) < MIN_PROMINENCE_DB) return;
    peaks.push({ frequencyHz: computeCentroid(powers, bin, peakRadius) * binWidthHz, levelDb });
  });
  return peaks.sort((left, right) => right.levelDb - left.levelDb);
}

/** The median level around `bin`. A typed array sorts natively, far faster than `computeMedian`. */
function computeFloorDb(levelsDb: Float64Array, bin: number, radius: number): number {
  const sortedDb = levelsDb.slice(Math.max(0, bin - radius), bin + radius + 1).sort();
  return sortedDb[Math.floor(sortedDb.length / 2)] ?? Infinity;
}

/** The power-weighted mean of the bins around `bin`, which locates a peak between bins. */
function computeCentroid(powers: Float64Array, bin: number, radius: number): number {
  const firstBin = Math.max(0, bin - radius);
  const peakPowers = powers.subarray(firstBin, bin + radius + 1);
  const totalPower = peakPowers.reduce((sum, power) => sum + power, 0);
  const moment = peakPowers.reduce((sum, power, offset) => sum + power * offset, 0);
  return firstBin + moment / totalPower;
}
