import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';

export function StatTiles({ stats }: { stats: { label: string; value: string | number }[] }) {
  return (
    <View style={styles.tiles}>
      {stats.map(({ label, value }) => (
        <View key={label} style={styles.tile} accessible aria-label={`${label}: ${value}`}>
          <AppText variant="name">{value}</AppText>
          <AppText variant="small">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: spacing.item,
    borderRadius: radii.control,
    backgroundColor: colors.tile,
  },
});
