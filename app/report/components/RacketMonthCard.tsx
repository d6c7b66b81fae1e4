import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { StatTiles } from '@/components/StatTiles';
import type { RacketMonth } from '@/domain/statistics/monthlyReport';
import { describePractice, formatLostTension } from '@/domain/statistics/reportText';
import { formatCount, pluralizeNoun } from '@/domain/text';
import { formatTension } from '@/domain/units';
import { useUnit } from '@/hooks/useLogbook';

export function RacketMonthCard({
  totals,
  isMonthOver,
}: {
  totals: RacketMonth;
  isMonthOver: boolean;
}) {
  const unit = useUnit();
  const sentences = [
    totals.practiceCount > 0 && `Sets include ${describePractice(totals)}.`,
    totals.restringCount > 0 && `${formatCount(totals.restringCount, 'restring')}.`,
    `${isMonthOver ? 'Ended the month' : 'Now'} at ${formatTension(totals.endTensionLbs, unit)}.`,
  ];

  return (
    <Card>
      <Column>
        <AppText variant="name">{totals.racket.name}</AppText>
        <StatTiles
          stats={[
            { label: pluralizeNoun(totals.matchCount, 'Match'), value: totals.matchCount },
            { label: pluralizeNoun(totals.setCount, 'Set'), value: totals.setCount },
            { label: 'Lost', value: formatLostTension(totals, unit) },
          ]}
        />
        <AppText variant="caption">{sentences.filter(Boolean).join(' ')}</AppText>
      </Column>
    </Card>
  );
}
