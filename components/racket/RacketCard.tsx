import { StyleSheet, View } from 'react-native';

import { colors, conditionColors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { getRemainingRatio, isEarlyEstimate } from '@/domain/restringForecast';
import type { Racket } from '@/domain/schemas';
import { listSparklineValues } from '@/domain/tensionHistory';
import { joinDetails } from '@/domain/text';
import { formatStrungTension, preventUnitWrap } from '@/domain/units';
import { useRacketHistory, useToday, useUnit } from '@/hooks/useLogbook';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Sparkline } from '../charts/Sparkline';
import { ProgressBar } from '../ProgressBar';
import { Fill, Row, SpreadRow } from '../Stack';
import { TensionFigure } from '../TensionFigure';
import { describeCondition, describeMatchesLeft, describeRestringTiming } from './racketText';
import { RestringBadge } from './RestringBadge';

export function RacketCard({ racket, isSelected }: { racket: Racket; isSelected?: boolean }) {
  const unit = useUnit();
  const today = useToday();
  const { lives } = useRacketHistory(racket.id);
  const stringing = lives.at(-1)?.restring;
  const color = racket.isRetired ? colors.textMuted : conditionColors[racket.condition];

  return (
    <Card edgeColor={color} style={[styles.card, isSelected && styles.selected]}>
      <View>
        <Row style={styles.titleRow}>
          <Fill>
            <AppText variant="name">{racket.name}</AppText>
          </Fill>
          <RestringBadge racket={racket} />
        </Row>
        <AppText variant="caption">
          {joinDetails(
            racket.manufacturer,
            stringing?.stringType,
            stringing && `strung at ${preventUnitWrap(formatStrungTension(stringing, unit))}`,
          )}
        </AppText>
        <SpreadRow style={styles.figureRow}>
          <TensionFigure tensionLbs={racket.estimatedTensionLbs} />
          <Sparkline valuesLbs={listSparklineValues(lives)} color={color} />
        </SpreadRow>
      </View>
      <ProgressBar ratio={getRemainingRatio(racket)} color={color} />
      <SpreadRow>
        <AppText variant="caption">
          <AppText variant="action" color={color}>
            {describeCondition(racket)}
          </AppText>
          {` · ${joinDetails(describeMatchesLeft(racket), isEarlyEstimate(racket) && 'Early estimate')}`}
        </AppText>
        <AppText variant="caption">{describeRestringTiming(racket, today)}</AppText>
      </SpreadRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingLeft: spacing.screen },
  selected: { borderColor: colors.primaryOutline },
  titleRow: { alignItems: 'flex-start' },
  figureRow: { marginTop: 4 },
});
