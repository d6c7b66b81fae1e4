import { Line, Polygon } from 'react-native-svg';

import { ChartFrame, ChartLabel, ShapeLayer } from '@/components/charts/ChartFrame';
import { computeExtent, createScale, useCardContentWidth } from '@/components/charts/scales';
import { BarSeries, getBarCenter } from '@/components/charts/Series';
import { colors } from '@/constants/colors';
import { formatShortDate } from '@/domain/dates';
import { TENSION_STEP_LBS } from '@/domain/limits';
import type { RecordComparison } from '@/domain/tensionHistory';
import { formatCount } from '@/domain/text';
import { formatTension, formatTensionValue } from '@/domain/units';
import { useToday, useUnit } from '@/hooks/useLogbook';

const HEIGHT = 176;
const LEGEND_Y = 8;
const TALLEST_BAR_Y = 42;
const SHORTEST_BAR_Y = 108;
const BASELINE_Y = 152;
const ARROW_Y = BASELINE_Y - 13;
const ARROW_RADIUS = 4.5;
const DATE_Y = HEIGHT - 8;

function getArrowPoints(x: number, isUp: boolean): string {
  const tipOffset = isUp ? -ARROW_RADIUS : ARROW_RADIUS;
  const baseY = ARROW_Y - tipOffset;
  return `${x},${ARROW_Y + tipOffset} ${x - ARROW_RADIUS - 1},${baseY} ${x + ARROW_RADIUS + 1},${baseY}`;
}

function describePosition(tensionLbs: number, averageLbs: number): string {
  if (tensionLbs === averageLbs) return 'equal to';
  return tensionLbs > averageLbs ? 'above' : 'below';
}

export function ComparisonChart({ records, averageLbs }: RecordComparison) {
  const unit = useUnit();
  const today = useToday();
  const width = useCardContentWidth();
  const extent = computeExtent(
    records.map(({ estimatedTensionLbs }) => estimatedTensionLbs),
    2,
  );
  const scaleY = createScale(extent, SHORTEST_BAR_Y, TALLEST_BAR_Y);
  const bars = records.map(({ id, date, estimatedTensionLbs: tensionLbs }, index) => {
    const isCurrent = index === records.length - 1;
    const isAbove = tensionLbs > averageLbs;
    const trendColor = isAbove ? colors.success : colors.warning;
    return {
      id,
      date,
      tensionLbs,
      isAbove,
      x: getBarCenter(index, records.length, width),
      y: scaleY(tensionLbs),
      color: isCurrent ? colors.primary : colors.neutralBar,
      arrowColor: isCurrent ? colors.onPrimary : trendColor,
    };
  });
  const first = bars[0];
  const current = bars.at(-1);
  if (!first || !current) return null;

  const averageY = scaleY(averageLbs);
  // Explains the arrow on a bar that shows the same figure as the rounded average.
  const isAverageRounded = averageLbs % TENSION_STEP_LBS !== 0;
  const average = `${isAverageRounded ? 'about ' : ''}${formatTension(averageLbs, unit)}`;
  const label = `This match, at ${formatTension(current.tensionLbs, unit)}, is ${describePosition(current.tensionLbs, averageLbs)} the average of ${average} over ${formatCount(records.length, 'match')}`;
  /** Above the bar, and above the average line when that would cross the text. */
  const getValueY = (barY: number) =>
    (barY > averageY && barY - averageY < 20 ? averageY : barY) - 10;
  const hasWideSlots = records.length <= 3;

  return (
    <ChartFrame label={label} width={width} height={HEIGHT}>
      <BarSeries bars={bars} width={width} baselineY={BASELINE_Y} />
      <ShapeLayer>
        <Line
          x1={0}
          x2={width}
          y1={averageY}
          y2={averageY}
          stroke={colors.textSecondary}
          strokeDasharray="4 4"
        />
        <Line
          x1={0}
          x2={20}
          y1={LEGEND_Y}
          y2={LEGEND_Y}
          stroke={colors.textSecondary}
          strokeDasharray="4 4"
        />
        {bars
          .filter(({ tensionLbs }) => tensionLbs !== averageLbs)
          .map(({ id, x, isAbove, arrowColor }) => (
            <Polygon
              key={id}
              testID={isAbove ? 'arrow-up' : 'arrow-down'}
              points={getArrowPoints(x, isAbove)}
              fill={arrowColor}
            />
          ))}
      </ShapeLayer>
      <ChartLabel x={26} y={LEGEND_Y} align="left">{`Average ${average}`}</ChartLabel>
      {[...new Set([first, current])].map(({ id, x, y, tensionLbs }) => (
        <ChartLabel key={id} x={x} y={getValueY(y)} color={colors.text}>
          {formatTensionValue(tensionLbs, unit)}
        </ChartLabel>
      ))}
      {first !== current && (
        <ChartLabel
          x={hasWideSlots ? first.x : 0}
          y={DATE_Y}
          align={hasWideSlots ? 'center' : 'left'}
        >
          {formatShortDate(first.date, today)}
        </ChartLabel>
      )}
      <ChartLabel
        x={hasWideSlots ? current.x : width}
        y={DATE_Y}
        align={hasWideSlots ? 'center' : 'right'}
      >
        {formatShortDate(current.date, today)}
      </ChartLabel>
    </ChartFrame>
  );
}
