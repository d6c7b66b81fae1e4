import type { Sport } from './schemas';

export interface NumberRange {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 40;
export const MAX_GAUGE_LENGTH = 10;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PHOTO_COUNT = 3;
export const MAX_COST = 100_000_000;

export const SET_RANGE: NumberRange = { min: 1, max: 10 };
export const PRACTICE_MINUTE_RANGE: NumberRange = { min: 1, max: 600 };
export const THRESHOLD_RANGE: NumberRange = { min: 1, max: 200 };

export const TENSION_STEP_LBS = 0.5;

export const PERCEIVED_TENSION_RANGE_LBS: Record<Sport, NumberRange> = {
  tennis: { min: 30, max: 70 },
  badminton: { min: 16, max: 35 },
};

export const STRUNG_TENSION_RANGE_LBS: Record<Sport, NumberRange> = {
  tennis: { min: 30, max: 80 },
  badminton: { min: 16, max: 40 },
};

export const DEFAULT_THRESHOLD: Record<Sport, number> = { tennis: 20, badminton: 15 };
