import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { describeMatchesLeft, NO_DATE_TEXT } from '@/components/racket/racketText';
import { Row } from '@/components/Stack';
import { colors } from '@/constants/colors';
import { formatWeekdayDate } from '@/domain/dates';
import { isEarlyEstimate } from '@/domain/restringForecast';
import type { Racket } from '@/domain/schemas';
import { useToday } from '@/hooks/useLogbook';

function describeProjection(racket: Racket, today: string): { caption: string; headline: string } {
  if (racket.isRetired)
    return { caption: 'This racket is retired', headline: 'No restring planned' };
  if (racket.hasBrokenStrings) return { caption: 'These strings broke', headline: 'Restring now' };
  if (racket.matchesRemaining === 0)
    return { caption: 'These strings have no matches left', headline: 'Restring now' };
  if (!racket.projectedRestringDate)
    return { caption: 'No matches in the last 8 weeks', headline: NO_DATE_TEXT };
  return {
    caption: 'At current pace, restring recommended on',
    headline: formatWeekdayDate(racket.projectedRestringDate, today),
  };
}

export function ProjectionCard({ racket }: { racket: Racket }) {
  const { caption, headline } = describeProjection(racket, useToday());
  return (
    <Card isHighlighted style={styles.card}>
      <AppText variant="caption">{caption}</AppText>
      <Row>
        <Icon name="calendar" size={22} />
        <AppText variant="subtitle" color={colors.primary}>
          {headline}
        </AppText>
      </Row>
      {isEarlyEstimate(racket) && (
        <AppText variant="small">{`Early estimate · ${describeMatchesLeft(racket)}`}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
});
