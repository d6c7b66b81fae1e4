import { useWindowDimensions } from 'react-native';

import { BORDER_WIDTH, spacing } from '@/constants/layout';
import type { NumberRange } from '@/domain/limits';

export interface Point {
  x: number;
  y: number;
}

const TICK_STEPS = [1, 2, 5, 10, 20];
const MAX_TICK_INTERVAL_COUNT = 4;

export const CARD_INSET = 2 * (spacing.card + BORDER_WIDTH);

/** The width inside a card that spans the screen. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * spacing.screen - CARD_INSET;
}

/** The extent of `values`, widened around its middle to at least `minSpan`. */
export function computeExtent(values: readonly number[], minSpan: number): NumberRange {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

/** Maps `extent` linearly onto the pixels from `start` to `end`. An empty extent maps to `end`. */
export function createScale(
  { min, max }: NumberRange,
  start: number,
  end: number,
): (value: number) => number {
  return (value) => (max === min ? end : start + ((value - min) / (max - min)) * (end - start));
}

/** Up to five round values inside `extent`. */
export function computeTicks({ min, max }: NumberRange): number[] {
  const step =
    TICK_STEPS.find((candidate) => (max - min) / candidate <= MAX_TICK_INTERVAL_COUNT) ?? 50;
  const firstMultiple = Math.ceil(min / step);
  return Array.from(
    { length: Math.floor(max / step) - firstMultiple + 1 },
    (_, index) => (firstMultiple + index) * step,
  );
}
