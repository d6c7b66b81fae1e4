import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { AppText } from '../AppText';
import { FadeIn } from '../FadeIn';
import type { Point } from './scales';

const LABEL_WIDTH = 140;
const LABEL_HEIGHT = 16;
const LABEL_OFFSETS = { left: 0, center: LABEL_WIDTH / 2, right: LABEL_WIDTH };

interface FrameProps {
  children: ReactNode;
  /** One sentence that says what the chart shows. */
  label: string;
  width: number;
  height: number;
}

/** The box of a chart. Its children are layers that share its coordinates. */
export function ChartFrame({ label, width, height, children }: FrameProps) {
  return (
    <View accessible role="img" aria-label={label} style={{ width, height }}>
      <FadeIn style={styles.layers}>{children}</FadeIn>
    </View>
  );
}

/** A layer for guide lines and markers. */
export function ShapeLayer({ children }: { children: ReactNode }) {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

interface LabelProps extends Point {
  align?: keyof typeof LABEL_OFFSETS;
  color?: string;
  children: ReactNode;
}

/** Text whose `align` edge is at `x` and whose middle is at `y`. */
export function ChartLabel({ x, y, align = 'center', color, children }: LabelProps) {
  const position = { left: x - LABEL_OFFSETS[align], top: y - LABEL_HEIGHT / 2, textAlign: align };
  return (
    <AppText
      variant="chart"
      color={color}
      maxFontSizeMultiplier={1.1}
      style={[styles.label, position]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, overflow: 'hidden' },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
