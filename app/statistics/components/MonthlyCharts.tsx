import { Fragment, useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChartFrame, ChartLabel } from '@/components/charts/ChartFrame';
import { CARD_INSET, createScale, useCardContentWidth } from '@/components/charts/scales';
import { BarSeries, getBarCenter } from '@/components/charts/Series';
import { Column, Pair, useIsCompact } from '@/components/Stack';
import { colors, createTint } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatMonth, getMonth } from '@/domain/dates';
import { roundToStep } from '@/domain/numbers';
import { getLastUsedDate } from '@/domain/rackets';
import type { Racket } from '@/domain/schemas';
import { buildMonthlyActivity } from '@/domain/statistics/monthlyActivity';
import { useRacketHistory, useToday } from '@/hooks/useLogbook';

const HEIGHT = 100;
const TALLEST_BAR_Y = 20;
const BASELINE_Y = 80;
/** A month without matches still shows a thin bar. */
const MIN_BAR_HEIGHT = 3;
const MIN_MONTH_WIDTH = 32;

interface ChartProps {
  title: string;
  color: string;
  width: number;
  items: { month: string; value: number }[];
}

function MonthlyChart({ title, color, width, items }: ChartProps) {
  const maxValue = Math.max(1, ...items.map(({ value }) => value));
  const scaleY = createScale({ min: 0, max: maxValue }, BASELINE_Y - MIN_BAR_HEIGHT, TALLEST_BAR_Y);
  const bars = items.map((item, index) => ({
    ...item,
    x: getBarCenter(index, items.length, width),
    y: scaleY(item.value),
    color: index === items.length - 1 ? color : createTint(color, 0.45),
  }));
  const summary = items
    .map(({ month, value }) => `${formatMonth(month, 'name')} ${value}`)
    .join(', ');

  return (
    <Card>
      <Column gap={4}>
        <AppText variant="overline">{title}</AppText>
        <ChartFrame label={`${title} by month: ${summary}`} width={width} height={HEIGHT}>
          <BarSeries bars={bars} width={width} baselineY={BASELINE_Y} />
          {bars.map(({ month, value, x, y }) => (
            <Fragment key={month}>
              <ChartLabel x={x} y={y - 10} color={colors.text}>
                {value}
              </ChartLabel>
              <ChartLabel x={x} y={HEIGHT - 8}>
                {formatMonth(month, 'short')}
              </ChartLabel>
            </Fragment>
          ))}
        </ChartFrame>
      </Column>
    </Card>
  );
}

export function MonthlyCharts({ racket }: { racket: Racket }) {
  const today = useToday();
  const { records } = useRacketHistory(racket.id);
  const fullWidth = useCardContentWidth();
  const width = useIsCompact() ? fullWidth : (fullWidth - CARD_INSET - spacing.item) / 2;
  const monthCount = Math.floor(width / MIN_MONTH_WIDTH);
  const lastMonth = getMonth((racket.isRetired && getLastUsedDate(racket)) || today);
  const months = useMemo(
    () => buildMonthlyActivity(records, lastMonth, monthCount),
    [records, lastMonth, monthCount],
  );

  return (
    <Pair>
      <MonthlyChart
        title="Matches"
        color={colors.primary}
        width={width}
        items={months.map(({ month, matchCount }) => ({ month, value: matchCount }))}
      />
      <MonthlyChart
        title="Average sets"
        color={colors.info}
        width={width}
        items={months.map(({ month, averageSets }) => ({
          month,
          value: roundToStep(averageSets, 0.1),
        }))}
      />
    </Pair>
  );
}
