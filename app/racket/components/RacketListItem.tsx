import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FadeIn } from '@/components/FadeIn';
import { Chevron } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Photo } from '@/components/photos/Photo';
import { getBadgeLabel } from '@/components/racket/racketText';
import { RestringBadge } from '@/components/racket/RestringBadge';
import { Fill, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { colors, createTint } from '@/constants/colors';
import { BORDER_WIDTH, radii, spacing } from '@/constants/layout';
import type { Racket } from '@/domain/schemas';
import { formatStringNames } from '@/domain/stringSetup';
import { capitalizeText, joinDetails } from '@/domain/text';
import { formatStrungTension, preventUnitWrap } from '@/domain/units';
import { useRacketHistory, useToday, useUnit } from '@/hooks/useLogbook';

import { describeLastUse, describeStringAge } from '../usageText';

export function RacketListItem({ racket }: { racket: Racket }) {
  const navigation = useNavigation();
  const unit = useUnit();
  const today = useToday();
  const stringing = useRacketHistory(racket.id).lives.at(-1)?.restring;
  const [photoUri] = racket.photoUris;
  const usage = joinDetails(describeStringAge(racket, today), describeLastUse(racket, today));

  return (
    <FadeIn>
      <Touchable
        label={`${racket.name}, ${getBadgeLabel(racket)}, ${usage}`}
        onPress={() => navigation.navigate('RacketDetail', { racketId: racket.id })}
      >
        <Card style={styles.card}>
          <Row gap={12}>
            <View style={styles.thumbnail}>
              {photoUri ? <Photo photoUri={photoUri} isSmall /> : <Logo size={36} />}
            </View>
            <Fill>
              <AppText variant="name">{racket.name}</AppText>
              <AppText variant="caption">
                {joinDetails(
                  racket.manufacturer,
                  capitalizeText(racket.sport),
                  racket.isDefault && 'Default',
                )}
              </AppText>
            </Fill>
            <Chevron />
          </Row>
          <View style={styles.strings}>
            <Row>
              <Fill>
                {stringing && (
                  <AppText variant="action">{`${formatStringNames(stringing) || stringing.stringType} at ${preventUnitWrap(formatStrungTension(stringing, unit))}`}</AppText>
                )}
              </Fill>
              <RestringBadge racket={racket} />
            </Row>
            <AppText variant="small">{usage}</AppText>
          </View>
        </Card>
      </Touchable>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  thumbnail: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: createTint(colors.primary),
    overflow: 'hidden',
  },
  strings: {
    gap: 2,
    paddingTop: spacing.item,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
  },
});
