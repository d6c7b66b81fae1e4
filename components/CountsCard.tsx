import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { formatCount, formatInteger, pluralizeNoun } from '@/domain/text';

import { AppText } from './AppText';
import { Card } from './Card';

/** A highlighted row of large numbers. The keys of `counts` are singular nouns. */
export function CountsCard({
  counts,
  children,
}: {
  counts: Record<string, number>;
  children?: ReactNode;
}) {
  return (
    <Card isHighlighted>
      <View style={styles.counts}>
        {Object.entries(counts).map(([noun, count]) => (
          <View
            key={noun}
            style={styles.count}
            accessible
            aria-label={formatCount(count, noun.toLowerCase())}
          >
            <AppText variant="figure" color={colors.primary} maxFontSizeMultiplier={1.1}>
              {formatInteger(count)}
            </AppText>
            <AppText variant="caption">{pluralizeNoun(count, noun)}</AppText>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap' },
  count: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
});
