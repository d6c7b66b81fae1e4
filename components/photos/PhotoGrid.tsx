import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { MAX_PHOTO_COUNT } from '@/domain/limits';

/** A row of square cells, one for each photo that a record or racket can have. */
export function PhotoGrid({ cells }: { cells: ReactNode[] }) {
  return (
    <View style={styles.grid}>
      {Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          {cells[index]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.item },
  cell: { flex: 1, aspectRatio: 1, borderRadius: radii.control, overflow: 'hidden' },
});
