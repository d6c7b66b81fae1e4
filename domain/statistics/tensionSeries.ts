import { addCalendarDays } from '../dates';
import type { Racket } from '../schemas';
import type { StringLife } from '../stringLives';
import { listTensionPoints, type TensionPoint } from '../tensionHistory';

export type TensionRange = 'currentStrings' | 'sixMonths' | 'all';

export const MAX_POINT_COUNT = 120;
const SIX_MONTH_DAY_COUNT = 183;

/** Keeps the endpoints, and the highest and lowest point of each run of consecutive points. */
function downsamplePoints(points: TensionPoint[]): TensionPoint[] {
  if (points.length <= MAX_POINT_COUNT) return points;

  const bucketSize = Math.ceil(points.length / (MAX_POINT_COUNT / 2 - 1));
  const retainedPoints = new Set([points[0], points.at(-1)]);
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    const bucket = points.slice(startIndex, startIndex + bucketSize);
    retainedPoints.add(
      bucket.reduce((high, point) => (point.tensionLbs > high.tensionLbs ? point : high)),
    );
    retainedPoints.add(
      bucket.reduce((low, point) => (point.tensionLbs < low.tensionLbs ? point : low)),
    );
  }
  return points.filter((point) => retainedPoints.has(point));
}

/** At most `MAX_POINT_COUNT` points, oldest first. */
export function buildTensionSeries(
  lives: readonly StringLife[],
  range: TensionRange,
  today: string,
): TensionPoint[] {
  const startDate = range === 'sixMonths' ? addCalendarDays(today, -SIX_MONTH_DAY_COUNT) : '';
  const points = (range === 'currentStrings' ? lives.slice(-1) : lives)
    .filter(({ replacedOn }) => replacedOn === null || replacedOn >= startDate)
    .flatMap(listTensionPoints)
    .filter(({ date }) => date >= startDate);
  return downsamplePoints(points);
}

/** The tension expected on the projected restring date, at the current average loss. */
export function projectTensionPoint(racket: Racket): TensionPoint | null {
  if (!racket.projectedRestringDate || racket.matchesRemaining === 0 || racket.isRetired)
    return null;
  const lossPerMatchLbs = Math.max(0, racket.averageLossPerMatchLbs ?? 0);
  return {
    date: racket.projectedRestringDate,
    tensionLbs: racket.estimatedTensionLbs - lossPerMatchLbs * racket.matchesRemaining,
    isStringing: false,
  };
}
