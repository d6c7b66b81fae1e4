import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListButton } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { colors } from '@/constants/colors';
import { formatShortDate } from '@/domain/dates';
import type { Racket } from '@/domain/schemas';
import { formatStringNames } from '@/domain/stringSetup';
import { formatCount, joinDetails } from '@/domain/text';
import { formatStrungTension } from '@/domain/units';
import { useRacketHistory, useToday, useUnit } from '@/hooks/useLogbook';
import { usePagedItems } from '@/hooks/usePagedItems';

const INITIAL_ROW_COUNT = 5;

export function RestringHistory({ racket }: { racket: Racket }) {
  const navigation = useNavigation();
  const unit = useUnit();
  const today = useToday();
  const { lives } = useRacketHistory(racket.id);
  const strungLives = lives
    .filter(({ precedesFirstStringing }) => !precedesFirstStringing)
    .reverse();
  const { visibleItems, hasMore, showMore } = usePagedItems(strungLives, INITIAL_ROW_COUNT);

  return (
    <Section title="Restring history">
      <ListCard>
        {visibleItems.map(({ restring, entries }, index) => {
          const status = joinDetails(
            formatShortDate(restring.date, today),
            index === strungLives.length - 1 ? 'First stringing' : index === 0 && 'Current',
            restring.brokeOn && `Broke ${formatShortDate(restring.brokeOn, today)}`,
          );
          return (
            <ListButton
              key={restring.id}
              icon={restring.brokeOn ? 'flash-outline' : 'grid-outline'}
              iconColor={restring.brokeOn ? colors.danger : colors.primary}
              title={joinDetails(formatStrungTension(restring, unit), restring.stringType)}
              subtitle={`${status}\n${joinDetails(formatCount(entries.length, 'match'), formatStringNames(restring))}`}
              onPress={() =>
                navigation.navigate('RestringForm', {
                  racketId: racket.id,
                  restringId: restring.id,
                })
              }
            />
          );
        })}
        {hasMore && <Button label="Show earlier stringings" variant="text" onPress={showMore} />}
      </ListCard>
    </Section>
  );
}
