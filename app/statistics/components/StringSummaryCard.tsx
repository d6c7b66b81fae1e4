import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, SpreadRow } from '@/components/Stack';
import { StatTiles } from '@/components/StatTiles';
import { spacing } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { formatCost } from '@/domain/money';
import { roundToStep } from '@/domain/numbers';
import type { StringSummary } from '@/domain/statistics/stringComparison';
import { formatCount, joinDetails } from '@/domain/text';
import { formatAverageLoss } from '@/domain/units';
import { useUnit } from '@/hooks/useLogbook';

const NO_VALUE = 'No data';

export function StringSummaryCard({
  summary,
  maxAverageMatches,
}: {
  summary: StringSummary;
  maxAverageMatches: number;
}) {
  const { system } = useServices();
  const unit = useUnit();
  const {
    name,
    lifeCount,
    brokenCount,
    averageMatches,
    averageDays,
    lossPerMatchLbs,
    costPerMatch,
  } = summary;
  const averageLife = joinDetails(
    averageMatches !== null && formatCount(roundToStep(averageMatches, 0.1), 'match'),
    formatCount(Math.round(averageDays), 'day'),
  );

  return (
    <View testID={`string-${name}`}>
      <Card>
        <View>
          <AppText variant="name">{name}</AppText>
          <AppText variant="caption">
            {joinDetails(formatCount(lifeCount, 'stringing'), `${brokenCount || 'none'} broke`)}
          </AppText>
        </View>
        <Column gap={spacing.tight}>
          <SpreadRow>
            <AppText variant="caption">Lasts on average</AppText>
            <AppText variant="action">{averageLife}</AppText>
          </SpreadRow>
          {averageMatches !== null && <ProgressBar ratio={averageMatches / maxAverageMatches} />}
        </Column>
        <StatTiles
          stats={[
            {
              label: 'Lost per match',
              value:
                lossPerMatchLbs === null
                  ? NO_VALUE
                  : formatAverageLoss(Math.max(0, lossPerMatchLbs), unit),
            },
            {
              label: 'Cost per match',
              value:
                costPerMatch === null
                  ? NO_VALUE
                  : formatCost(costPerMatch, system.getCurrencyCode()),
            },
          ]}
        />
      </Card>
    </View>
  );
}
