import { Circle, Line } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { formatTension } from '@/domain/units';
import { useUnit } from '@/hooks/useLogbook';

import { ChartFrame, ShapeLayer } from './ChartFrame';
import { computeExtent, createScale, useCardContentWidth } from './scales';
import { LineSeries } from './Series';

const HEIGHT = 48;
const WIDTH_RATIO = 0.4;
const DOT_RADIUS = 4;
const MIN_SPAN_LBS = 2;

export function Sparkline({ valuesLbs, color }: { valuesLbs: readonly number[]; color: string }) {
  const unit = useUnit();
  const width = Math.round(useCardContentWidth() * WIDTH_RATIO);
  const firstLbs = valuesLbs[0];
  const lastLbs = valuesLbs.at(-1);
  if (firstLbs === undefined || lastLbs === undefined) return null;

  const lastX = width - DOT_RADIUS;
  const scaleX = createScale({ min: 0, max: valuesLbs.length - 1 }, 1, lastX);
  const scaleY = createScale(computeExtent(valuesLbs, MIN_SPAN_LBS), HEIGHT - 10, DOT_RADIUS + 1);
  const points = valuesLbs.map((value, index) => ({ x: scaleX(index), y: scaleY(value) }));
  const lastY = scaleY(lastLbs);
  const isSinglePoint = points.length === 1;
  const label = isSinglePoint
    ? `Tension starts at ${formatTension(lastLbs, unit)}`
    : `Tension went from ${formatTension(firstLbs, unit)} to ${formatTension(lastLbs, unit)}`;

  return (
    <ChartFrame label={label} width={width} height={HEIGHT}>
      <LineSeries points={points} color={color} width={width} baselineY={HEIGHT} />
      <ShapeLayer>
        {isSinglePoint && (
          <Line
            x1={0}
            x2={lastX}
            y1={lastY}
            y2={lastY}
            stroke={colors.track}
            strokeWidth={2}
            strokeDasharray="2 5"
          />
        )}
        <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={color} />
      </ShapeLayer>
    </ChartFrame>
  );
}
