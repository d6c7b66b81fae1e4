import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TimeChart, type TimePoint } from '@/components/charts/TimeChart';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { colors } from '@/constants/colors';
import { formatShortDate } from '@/domain/dates';
import type { Racket } from '@/domain/schemas';
import { projectTensionPoint } from '@/domain/statistics/tensionSeries';
import type { TensionPoint } from '@/domain/tensionHistory';
import { convertFromLbs, formatTension, formatTensionValue } from '@/domain/units';
import { useToday, useUnit } from '@/hooks/useLogbook';

function LegendItem({ icon, color, text }: { icon: IconName; color: string; text: string }) {
  return (
    <Row gap={4}>
      <Icon name={icon} size={icon === 'ellipse' ? 9 : 14} color={color} />
      <AppText variant="chart" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

export function TensionChart({ racket, series }: { racket: Racket; series: TensionPoint[] }) {
  const unit = useUnit();
  const today = useToday();
  const projection = projectTensionPoint(racket);

  function toTimePoint({ date, tensionLbs, isStringing }: TensionPoint, prefix: string): TimePoint {
    return {
      date,
      value: convertFromLbs(tensionLbs, unit),
      text: prefix + formatTension(tensionLbs, unit),
      isMarked: isStringing,
    };
  }

  const endpoints = [series[0], series.at(-1)].map(
    (point) =>
      point && `${formatTension(point.tensionLbs, unit)} on ${formatShortDate(point.date, today)}`,
  );
  return (
    <Column gap={4}>
      <AppText variant="overline">{`Tension · ${unit}`}</AppText>
      <TimeChart
        label={`Tension went from ${endpoints.join(' to ')}`}
        points={series.map((point) => toTimePoint(point, point.isStringing ? 'Strung at ' : ''))}
        projection={projection ? toTimePoint(projection, 'Projected ') : undefined}
        limitValue={convertFromLbs(racket.minTensionLbs, unit)}
      />
      <View style={styles.legend}>
        <LegendItem icon="ellipse" color={colors.success} text="Restrung" />
        {projection && (
          <LegendItem icon="ellipsis-horizontal" color={colors.primary} text="Projected" />
        )}
        <LegendItem
          icon="remove"
          color={colors.danger}
          text={`Minimum ${formatTensionValue(racket.minTensionLbs, unit)}`}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    marginTop: 2,
  },
});
