import type { ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { COMPACT_WIDTH, spacing } from '@/constants/layout';

interface Props {
  children: ReactNode;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

/** True on a narrow phone, or with large text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}

export function Column({ children, gap = spacing.item, style }: Props) {
  return <View style={[{ gap }, style]}>{children}</View>;
}

export function Row({ children, gap = spacing.item, style }: Props) {
  return <View style={[styles.row, { gap }, style]}>{children}</View>;
}

/** Pushes its children to both ends, and wraps them when they do not fit on one line. */
export function SpreadRow({ children, gap = spacing.item, style }: Props) {
  return <View style={[styles.row, styles.spread, { columnGap: gap }, style]}>{children}</View>;
}

/** Takes the free width of a `Row`. */
export function Fill({ children, gap = 0, style }: Props) {
  return <View style={[styles.fill, { gap }, style]}>{children}</View>;
}

/** Two equal columns, or one above the other in the compact layout. */
export function Pair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const isCompact = useIsCompact();
  const itemStyle = !isCompact && styles.fill;
  return (
    <View style={isCompact ? styles.stackedPair : styles.pair}>
      <View style={itemStyle}>{first}</View>
      <View style={itemStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
  fill: { flex: 1 },
  pair: { flexDirection: 'row', gap: spacing.item },
  stackedPair: { gap: spacing.block },
});
