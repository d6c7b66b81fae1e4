import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountsCard } from '@/components/CountsCard';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { colors } from '@/constants/colors';
import type { MonthlyReport } from '@/domain/statistics/monthlyReport';
import { describeMatchTrend, describePractice } from '@/domain/statistics/reportText';

export function MonthTotalsCard({ report }: { report: MonthlyReport }) {
  const { matchCount, previousMatchCount, setCount, restringCount, practiceCount } = report;
  const isRising = matchCount > previousMatchCount;

  return (
    <CountsCard counts={{ Match: matchCount, Set: setCount, Restring: restringCount }}>
      <Column gap={2}>
        {practiceCount > 0 && (
          <AppText variant="caption" isCentered>{`Plus ${describePractice(report)}`}</AppText>
        )}
        <Row gap={4} style={styles.trend}>
          {matchCount !== previousMatchCount && (
            <Icon
              name={isRising ? 'arrow-up' : 'arrow-down'}
              size={15}
              color={isRising ? colors.success : colors.warning}
            />
          )}
          <AppText variant="caption" isCentered>
            {describeMatchTrend(report)}
          </AppText>
        </Row>
      </Column>
    </CountsCard>
  );
}

const styles = StyleSheet.create({
  trend: { justifyContent: 'center' },
});
