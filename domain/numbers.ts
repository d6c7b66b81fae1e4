import type { NumberRange } from './limits';

/** Larger than accumulated floating-point error, smaller than any difference between real inputs. */
const EPSILON = 1e-9;

/** Rounds halves up, with the result that exact decimal arithmetic would give. */
export function roundToStep(value: number, step: number): number {
  const stepsPerUnit = 1 / step;
  return Math.floor(value * stepsPerUnit + 0.5 + EPSILON) / stepsPerUnit;
}

/** `Math.floor`, with the result that exact decimal arithmetic would give. */
export function floorExactly(value: number): number {
  return Math.floor(value + EPSILON);
}

export function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function divideOrNull(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : dividend / divisor;
}

export function computeMean(values: readonly number[]): number | null {
  const sum = sumBy(values, (value) => value);
  return divideOrNull(sum, values.length);
}

export function computeMedian(values: readonly number[]): number | null {
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return computeMean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** Parses a non-negative number with a decimal point or a decimal comma. Returns NaN otherwise. */
export function parseDecimal(text: string): number {
  const normalized = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}
