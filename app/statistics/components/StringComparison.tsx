import { useMemo } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useServices } from '@/contexts/ServicesContext';
import type { Sport } from '@/domain/schemas';
import { compareStrings, describeStringFinding } from '@/domain/statistics/stringComparison';
import { useLogbook } from '@/hooks/useLogbook';
import { usePagedItems } from '@/hooks/usePagedItems';

import { StringSummaryCard } from './StringSummaryCard';

const INITIAL_CARD_COUNT = 5;

export function StringComparison({ sport }: { sport: Sport }) {
  const { system } = useServices();
  const logbook = useLogbook();
  const summaries = useMemo(() => compareStrings(logbook, sport), [logbook, sport]);
  const { visibleItems, hasMore, showMore } = usePagedItems(summaries, INITIAL_CARD_COUNT);
  const finding = describeStringFinding(summaries, system.getCurrencyCode());

  return (
    <Section title={`Your ${sport} strings`}>
      {summaries.length === 0 && (
        <ListCard>
          <ListRow
            icon="git-compare-outline"
            title="No strings to compare yet"
            subtitle="Name your strings under More details when you restring. Each appears here once it has broken or been replaced."
          />
        </ListCard>
      )}
      {finding && <Notice message={finding} />}
      {visibleItems.map((summary) => (
        <StringSummaryCard
          key={summary.name}
          summary={summary}
          maxAverageMatches={summaries[0]?.averageMatches ?? 1}
        />
      ))}
      {hasMore && <Button label="Show more strings" variant="text" onPress={showMore} />}
    </Section>
  );
}
