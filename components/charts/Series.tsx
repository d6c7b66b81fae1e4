import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

import type { Point } from './scales';

// gifted-charts draws the series. It has no time axis, so scales and labels are the caller's, and
// these components take pixel coordinates.

/** gifted-charts adds this space above the height that it is given. */
const LIBRARY_TOP_PADDING = 10;

const BARE_CHART_PROPS = {
  disableScroll: true,
  hideAxesAndRules: true,
  hideYAxisText: true,
  endSpacing: 0,
  xAxisThickness: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: LIBRARY_TOP_PADDING,
} as const;

interface SeriesProps {
  width: number;
  /** The y coordinate on which the area or the bars stand. */
  baselineY: number;
}

interface LineProps extends SeriesProps {
  points: readonly Point[];
  color: string;
  thickness?: number;
}

export function LineSeries({ points, color, thickness = 2.5, width, baselineY }: LineProps) {
  const gradientId = useId();
  if (points.length < 2) return null;
  const data = points.map(({ x, y }, index) => ({
    value: baselineY - y,
    spacing: (points[index + 1]?.x ?? x) - x,
  }));
  return (
    <View style={styles.layer}>
      <LineChart
        {...BARE_CHART_PROPS}
        data={data}
        width={width}
        height={baselineY}
        maxValue={baselineY}
        initialSpacing={points[0]?.x}
        color={color}
        thickness={thickness}
        hideDataPoints
        areaChart
        areaGradientId={gradientId}
        areaGradientComponent={() => (
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.3} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        )}
      />
    </View>
  );
}

const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_RATIO = 0.74;

/** The x coordinate of the middle of each of `barCount` bars, spread evenly over `width`. */
export function getBarCenter(index: number, barCount: number, width: number): number {
  return ((index + 0.5) * width) / barCount;
}

export function BarSeries({
  bars,
  width,
  baselineY,
}: SeriesProps & { bars: readonly { y: number; color: string }[] }) {
  const slotWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  return (
    <View style={[styles.layer, { left: (slotWidth - barWidth) / 2 }]} aria-hidden>
      <BarChart
        {...BARE_CHART_PROPS}
        data={bars.map(({ y, color }) => ({ value: baselineY - y, frontColor: color }))}
        width={width}
        height={baselineY}
        maxValue={baselineY}
        barWidth={barWidth}
        spacing={slotWidth - barWidth}
        initialSpacing={0}
        barBorderRadius={6}
        disablePress
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: -LIBRARY_TOP_PADDING,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
