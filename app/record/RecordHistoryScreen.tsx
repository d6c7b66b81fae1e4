import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordRow } from '@/components/RecordRow';
import { StackHeader } from '@/components/screen/Headers';
import { MissingItemScreen } from '@/components/screen/MissingItemScreen';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { StatusMessage } from '@/components/StatusMessage';
import { colors } from '@/constants/colors';
import { BORDER_WIDTH, radii, spacing } from '@/constants/layout';
import { groupBy } from '@/domain/arrays';
import { formatMonth, getMonth } from '@/domain/dates';
import type { StringLife } from '@/domain/stringLives';
import { listRecordsWithDrop, type RecordWithDrop } from '@/domain/tensionHistory';
import { formatCount } from '@/domain/text';
import { useRacket, useRacketHistory } from '@/hooks/useLogbook';

import type { ScreenProps } from '../navigation/routes';

type HistoryItem =
  | { type: 'month'; key: string; recordCount: number }
  | { type: 'record'; key: string; row: RecordWithDrop; isFirst: boolean; isLast: boolean };

/** Newest first, with a heading before each month's records. */
function buildHistoryItems(lives: readonly StringLife[]): HistoryItem[] {
  const rowsByMonth = groupBy(lives.flatMap(listRecordsWithDrop).reverse(), ({ record }) =>
    getMonth(record.date),
  );
  return [...rowsByMonth].flatMap(([month, rows]): HistoryItem[] => [
    { type: 'month', key: month, recordCount: rows.length },
    ...rows.map((row, index): HistoryItem => ({
      type: 'record',
      key: row.record.id,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);
}

function renderItem({ item }: { item: HistoryItem }) {
  if (item.type === 'month') {
    return (
      <View style={styles.month}>
        <Section
          title={`${formatMonth(item.key, 'full')} · ${formatCount(item.recordCount, 'record')}`}
        />
      </View>
    );
  }
  return (
    <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
      <RecordRow {...item.row} />
    </View>
  );
}

export function RecordHistoryScreen({ route }: ScreenProps<'RecordHistory'>) {
  const racket = useRacket(route.params.racketId);
  const { lives } = useRacketHistory(route.params.racketId);
  const items = useMemo(() => buildHistoryItems(lives), [lives]);
  if (!racket) return <MissingItemScreen itemName="racket" />;

  return (
    <Screen
      header={<StackHeader title={`Records · ${racket.name}`} />}
      isScrollable={items.length === 0}
    >
      {items.length === 0 ? (
        <StatusMessage
          icon="list-outline"
          title="No records yet"
          message="Every match and practice that you log with this racket appears here."
        />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.tight },
  month: { paddingBottom: spacing.item },
  row: {
    paddingHorizontal: spacing.card,
    borderWidth: BORDER_WIDTH,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.flatCard,
  },
  firstRow: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.block,
  },
});
