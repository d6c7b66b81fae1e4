import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Circle, Line } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { formatShortDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { useToday } from '@/hooks/useLogbook';

import { AppText } from '../AppText';
import { ChartFrame, ChartLabel, ShapeLayer } from './ChartFrame';
import { type Point, useCardContentWidth } from './scales';
import { LineSeries } from './Series';
import {
  CHART_HEIGHT,
  createTimeChartLayout,
  type DatedValue,
  findNearestIndex,
  PLOT,
} from './timeChartLayout';

const DENSE_POINT_COUNT = 60;

export interface TimePoint extends DatedValue {
  /** Shown after the date while the point is selected. */
  text: string;
  isMarked?: boolean;
}

interface Props {
  label: string;
  /** At least one, oldest first, in the display unit. */
  points: readonly TimePoint[];
  /** The end of a dashed line from the last point. */
  projection?: TimePoint;
  /** Drawn as a horizontal line. */
  limitValue?: number;
}

/** Holds the selection, so that moving a finger does not render the series again. */
function SelectionLayer({
  points,
  initialIndex,
}: {
  points: (TimePoint & Point)[];
  initialIndex: number;
}) {
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const selected = points[selectedIndex ?? initialIndex] ?? points[initialIndex];
  if (!selected) return null;

  function selectPoint({ nativeEvent }: GestureResponderEvent) {
    setSelectedIndex(
      findNearestIndex(points, { x: nativeEvent.locationX, y: nativeEvent.locationY }),
    );
  }

  return (
    <View
      testID="chart-touch-layer"
      style={[StyleSheet.absoluteFill, styles.touchLayer]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectPoint}
      onResponderMove={selectPoint}
    >
      <ShapeLayer>
        <Line
          x1={selected.x}
          x2={selected.x}
          y1={selected.y}
          y2={PLOT.bottom}
          stroke={colors.track}
        />
        <Circle
          cx={selected.x}
          cy={selected.y}
          r={5}
          fill={colors.primary}
          stroke={colors.text}
          strokeWidth={1.5}
        />
      </ShapeLayer>
      <AppText variant="action" maxFontSizeMultiplier={1.1} numberOfLines={1}>
        {joinDetails(formatShortDate(selected.date, today), selected.text)}
      </AppText>
    </View>
  );
}

/** A line on a true time axis. Touching it shows the nearest point's value. */
export function TimeChart({ label, points, projection, limitValue }: Props) {
  const today = useToday();
  const width = useCardContentWidth();
  const allPoints = projection ? [...points, projection] : points;
  const { scaleY, ticks, listDateLabels, locatePoint } = createTimeChartLayout(
    allPoints,
    limitValue === undefined ? [] : [limitValue],
    width,
  );
  const locatedPoints = allPoints.map((point) => ({ ...point, ...locatePoint(point) }));
  const linePoints = locatedPoints.slice(0, points.length);
  const [last, projected] = locatedPoints.slice(points.length - 1);
  const isDense = points.length > DENSE_POINT_COUNT;

  return (
    <ChartFrame label={label} width={width} height={CHART_HEIGHT}>
      <ShapeLayer>
        {ticks.map((tick) => (
          <Line
            key={tick}
            x1={PLOT.left}
            x2={width}
            y1={scaleY(tick)}
            y2={scaleY(tick)}
            stroke={colors.border}
          />
        ))}
      </ShapeLayer>
      <LineSeries
        points={linePoints}
        color={colors.primary}
        thickness={isDense ? 1.5 : undefined}
        width={width}
        baselineY={PLOT.bottom}
      />
      <ShapeLayer>
        {limitValue !== undefined && (
          <Line
            x1={PLOT.left}
            x2={width}
            y1={scaleY(limitValue)}
            y2={scaleY(limitValue)}
            stroke={colors.danger}
            strokeDasharray="4 4"
          />
        )}
        {last && projected && (
          <Line
            x1={last.x}
            y1={last.y}
            x2={projected.x}
            y2={projected.y}
            stroke={colors.primary}
            strokeWidth={2}
            strokeDasharray="2 5"
            strokeLinecap="round"
          />
        )}
        {linePoints.map(
          ({ x, y, isMarked }, index) =>
            isMarked && (
              <Circle key={index} cx={x} cy={y} r={isDense ? 2.5 : 4} fill={colors.success} />
            ),
        )}
      </ShapeLayer>
      {ticks.map((tick) => (
        <ChartLabel key={tick} x={0} y={scaleY(tick)} align="left">
          {tick}
        </ChartLabel>
      ))}
      {listDateLabels(last?.date ?? today).map(({ date, x, align }) => (
        <ChartLabel key={date} x={x} y={CHART_HEIGHT - 10} align={align}>
          {formatShortDate(date, today)}
        </ChartLabel>
      ))}
      <SelectionLayer points={locatedPoints} initialIndex={points.length - 1} />
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  // Touches on a child would report their location relative to that child.
  touchLayer: { pointerEvents: 'box-only' },
});
