import { addCalendarDays, countDaysBetween } from '@/domain/dates';

import { computeExtent, computeTicks, createScale, type Point } from './scales';

export const CHART_HEIGHT = 196;
export const PLOT = { left: 32, top: 34, bottom: 170, rightInset: 6 } as const;

const MIN_VALUE_SPAN = 4;
const EXTENT_PADDING_RATIO = 0.08;
/** Three dates with a year need this much room. */
const MIN_WIDTH_FOR_MIDDLE_DATE = 290;
const MAX_MIDDLE_DATE_OFFSET_RATIO = 0.1;

export interface DatedValue {
  date: string;
  value: number;
}

/** `points` is oldest first. `extraValues` must also fit on the value axis. */
export function createTimeChartLayout(
  points: readonly DatedValue[],
  extraValues: readonly number[],
  width: number,
) {
  const startDate = points[0]?.date ?? '';
  const endDate = points.at(-1)?.date ?? '';
  const dayCount = countDaysBetween(startDate, endDate);
  const right = width - PLOT.rightInset;
  const middleX = (PLOT.left + right) / 2;
  const scaleDay =
    dayCount > 0 ? createScale({ min: 0, max: dayCount }, PLOT.left + 4, right) : () => middleX;

  const { min, max } = computeExtent(
    [...points.map(({ value }) => value), ...extraValues],
    MIN_VALUE_SPAN,
  );
  const extent = { min: min - (max - min) * EXTENT_PADDING_RATIO, max };
  const scaleY = createScale(extent, PLOT.bottom, PLOT.top);

  /** The first date, the last, and `preferredDate` between them if it has room, else the middle. */
  function listDateLabels(preferredDate: string) {
    if (dayCount <= 0) return [{ date: startDate, x: middleX, align: 'center' as const }];
    const preferredDay = countDaysBetween(startDate, preferredDate);
    const hasRoom = Math.abs(preferredDay / dayCount - 0.5) <= MAX_MIDDLE_DATE_OFFSET_RATIO;
    const middleDay = hasRoom ? preferredDay : Math.round(dayCount / 2);
    const hasMiddleLabel = width >= MIN_WIDTH_FOR_MIDDLE_DATE && dayCount >= 6;
    return [
      { date: startDate, x: PLOT.left, align: 'left' as const },
      ...(hasMiddleLabel
        ? [
            {
              date: addCalendarDays(startDate, middleDay),
              x: scaleDay(middleDay),
              align: 'center' as const,
            },
          ]
        : []),
      { date: endDate, x: width, align: 'right' as const },
    ];
  }

  return {
    scaleY,
    ticks: computeTicks(extent),
    listDateLabels,
    locatePoint: ({ date, value }: DatedValue): Point => ({
      x: scaleDay(countDaysBetween(startDate, date)),
      y: scaleY(value),
    }),
  };
}

/** Horizontal distance decides. Vertical distance separates the points of one date. */
export function findNearestIndex(points: readonly Point[], touch: Point): number {
  const distances = points.map(
    ({ x, y }) => Math.abs(x - touch.x) + Math.abs(y - touch.y) / CHART_HEIGHT,
  );
  return distances.indexOf(Math.min(...distances));
}
