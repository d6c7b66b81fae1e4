import { PERCEIVED_TENSION_RANGE_LBS, SET_RANGE, TENSION_STEP_LBS } from './limits';
import { clampToRange, roundToStep } from './numbers';
import type { Feel, Sport, StringType } from './schemas';

const DECAY: Record<StringType, { initialDropRatio: number; lossRatePerSet: number }> = {
  POLY: { initialDropRatio: 0.08, lossRatePerSet: 0.004 },
  MULTI: { initialDropRatio: 0.05, lossRatePerSet: 0.003 },
  HYBRID: { initialDropRatio: 0.065, lossRatePerSet: 0.0035 },
};
const MIN_RETAINED_RATIO = 0.6;

const MODEL_WEIGHT = 0.6;
const PERCEPTION_WEIGHT = 0.4;
const FEEL_OFFSET_LBS: Record<Feel, number> = { crisp: 0.5, normal: 0, dull: -1, dead: -2 };

const DEFAULT_MIN_TENSION_RATIO: Record<StringType, number> = {
  POLY: 0.7,
  HYBRID: 0.75,
  MULTI: 0.78,
};

export const PRACTICE_MINUTES_PER_SET: Record<Sport, number> = { tennis: 40, badminton: 15 };

/** `setCount` is the number of sets since the stringing, the record's own sets included. */
export function computeModelTension(
  baseTensionLbs: number,
  stringType: StringType,
  setCount: number,
): number {
  const { initialDropRatio, lossRatePerSet } = DECAY[stringType];
  const retainedRatio = 1 - initialDropRatio - lossRatePerSet * setCount;
  return baseTensionLbs * Math.max(MIN_RETAINED_RATIO, retainedRatio);
}

export function computeEstimatedTension(
  modelTensionLbs: number,
  perceivedTensionLbs: number,
  feel: Feel,
): number {
  const perceptionLbs = perceivedTensionLbs + FEEL_OFFSET_LBS[feel];
  return roundToStep(
    MODEL_WEIGHT * modelTensionLbs + PERCEPTION_WEIGHT * perceptionLbs,
    TENSION_STEP_LBS,
  );
}

export function computeDefaultMinTension(baseTensionLbs: number, stringType: StringType): number {
  return roundToStep(baseTensionLbs * DEFAULT_MIN_TENSION_RATIO[stringType], TENSION_STEP_LBS);
}

/** The nearest value that the perceived tension slider can take. */
export function snapPerceivedTension(tensionLbs: number, sport: Sport): number {
  return clampToRange(
    roundToStep(tensionLbs, TENSION_STEP_LBS),
    PERCEIVED_TENSION_RANGE_LBS[sport],
  );
}

export function convertMinutesToSets(practiceMinutes: number, sport: Sport): number {
  return clampToRange(Math.round(practiceMinutes / PRACTICE_MINUTES_PER_SET[sport]), SET_RANGE);
}
