import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { colors } from '@/constants/colors';
import type { RowError } from '@/domain/csv/types';
import { formatCount } from '@/domain/text';
import { usePagedItems } from '@/hooks/usePagedItems';

const INITIAL_ROW_COUNT = 3;

export function RejectedLines({ rowErrors }: { rowErrors: RowError[] }) {
  const { visibleItems, hasMore, showMore } = usePagedItems(rowErrors, INITIAL_ROW_COUNT);
  if (rowErrors.length === 0) return null;

  return (
    <Section title={`${formatCount(rowErrors.length, 'line')} left out`}>
      <ListCard>
        {visibleItems.map(({ lineNumber, message }) => (
          <ListRow
            key={lineNumber}
            icon="alert-circle-outline"
            iconColor={colors.danger}
            title={`Line ${lineNumber}`}
            subtitle={message}
          />
        ))}
        {hasMore && <Button label="Show more lines" variant="text" onPress={showMore} />}
      </ListCard>
    </Section>
  );
}
