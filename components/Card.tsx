import { LinearGradient } from 'expo-linear-gradient';
import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, gradients } from '@/constants/colors';
import { BORDER_WIDTH, radii, spacing } from '@/constants/layout';

interface Props {
  children: ReactNode;
  isHighlighted?: boolean;
  edgeColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isHighlighted, edgeColor, style }: Props) {
  return (
    <View style={[styles.card, isHighlighted && styles.highlighted, style]}>
      {!isHighlighted && (
        <LinearGradient
          colors={gradients.card}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {edgeColor && <View style={[styles.edge, { backgroundColor: edgeColor }]} />}
      {children}
    </View>
  );
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children, isHighlighted, style }: Omit<Props, 'edgeColor'>) {
  const dividerStyle = {
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: isHighlighted ? colors.highlightBorder : colors.border,
  };
  return (
    <Card isHighlighted={isHighlighted} style={[styles.list, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && dividerStyle}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    gap: spacing.block,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  highlighted: { backgroundColor: colors.highlight, borderColor: colors.highlightBorder },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  list: { paddingVertical: 2, gap: 0 },
});
