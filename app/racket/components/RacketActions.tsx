import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { ListButton } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useActions } from '@/contexts/StoreContext';
import type { Racket } from '@/domain/schemas';
import { formatCount, joinDetails } from '@/domain/text';
import { useToday } from '@/hooks/useLogbook';

import { describeLastUse } from '../usageText';

export function RacketActions({ racket }: { racket: Racket }) {
  const navigation = useNavigation();
  const { setRacketRetired } = useActions();
  const today = useToday();
  const racketId = racket.id;

  return (
    <Section title="This racket">
      <ListCard>
        <ListButton
          icon="list-outline"
          title="All records"
          subtitle={joinDetails(
            formatCount(racket.totalMatches, 'record'),
            describeLastUse(racket, today),
          )}
          onPress={() => navigation.navigate('RecordHistory', { racketId })}
        />
        <ListButton
          icon="copy-outline"
          title="Duplicate racket"
          subtitle="Another frame with the same setup"
          onPress={() => navigation.navigate('RacketForm', { mode: 'duplicate', racketId })}
        />
        {!racket.isRetired && (
          <ListButton
            icon="archive-outline"
            title="Retire racket"
            subtitle="Put it away and keep its history"
            onPress={() => setRacketRetired(racketId, true)}
          />
        )}
      </ListCard>
    </Section>
  );
}
