import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { useIsCompact } from './Stack';

export function StatTiles({ stats }: { stats: { label: string; value: string | number }[] }) {
  // Otherwise each tile is as wide as its text needs, and wraps when the row is full.
  const hasEqualWidths = !useIsCompact() && stats.length === 3;
  return (
    <View style={styles.tiles}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          style={[styles.tile, hasEqualWidths && styles.equalTile]}
          accessible
          aria-label={`${label}: ${value}`}
        >
          <AppText variant="name">{value}</AppText>
          <AppText variant="small">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  equalTile: { flexBasis: 0 },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    paddingLeft: 12,
    paddingRight: spacing.tight,
    paddingVertical: spacing.item,
    borderRadius: radii.control,
    backgroundColor: colors.tile,
  },
});
