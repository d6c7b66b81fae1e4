import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { StatTiles } from '@/components/StatTiles';
import { TensionFigure } from '@/components/TensionFigure';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { sumBy } from '@/domain/numbers';
import type { MatchRecord, Racket, Unit } from '@/domain/schemas';
import { capitalizeText, formatCount, pluralizeNoun } from '@/domain/text';
import { formatTension, getDisplayTension } from '@/domain/units';
import { useRacketHistory, useUnit } from '@/hooks/useLogbook';

function describeLoss(record: MatchRecord, lifeRecords: MatchRecord[], unit: Unit): string {
  const playedRecords = lifeRecords.slice(0, lifeRecords.indexOf(record) + 1);
  const playedSets = formatCount(
    sumBy(playedRecords, ({ sets }) => sets),
    'set',
  );
  const hasLoss = getDisplayTension(record.lossFromBaseLbs, unit) > 0;
  return `${hasLoss ? formatTension(record.lossFromBaseLbs, unit) : 'No tension'} lost over ${playedSets} since stringing.`;
}

export function AnalysisCard({ record, racket }: { record: MatchRecord; racket: Racket }) {
  const unit = useUnit();
  const { lives } = useRacketHistory(racket.id);
  const life = lives.findLast(({ entries }) => entries.includes(record));
  const lengthStat = record.practiceMinutes
    ? { label: 'Practice', value: `${record.practiceMinutes} min` }
    : { label: pluralizeNoun(record.sets, 'Set'), value: record.sets };

  return (
    <Card style={styles.card}>
      <AppText variant="overline">{`Match-day analysis · ${racket.name}`}</AppText>
      <View
        style={styles.figures}
        accessible
        aria-label={`Perceived ${formatTension(record.perceivedTensionLbs, unit)} → estimated ${formatTension(record.estimatedTensionLbs, unit)}`}
      >
        <View>
          <AppText variant="caption">Perceived</AppText>
          <TensionFigure tensionLbs={record.perceivedTensionLbs} variant="figure" />
        </View>
        <Icon name="arrow-forward" size={22} color={colors.textMuted} />
        <View>
          <AppText variant="caption">Estimated</AppText>
          <TensionFigure
            tensionLbs={record.estimatedTensionLbs}
            variant="figure"
            color={colors.primary}
          />
        </View>
      </View>
      <StatTiles
        stats={[
          lengthStat,
          { label: 'Feel', value: capitalizeText(record.feel) },
          { label: 'String', value: record.stringType },
        ]}
      />
      <AppText variant="caption">{describeLoss(record, life?.entries ?? [], unit)}</AppText>
      {life !== lives.at(-1) && (
        <Row gap={spacing.tight}>
          <Icon name="time-outline" size={16} color={colors.info} />
          <AppText variant="action" color={colors.info}>
            Earlier strings
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.item },
  figures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
