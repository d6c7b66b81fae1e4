import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { NoRacketsMessage } from '@/components/racket/NoRacketsMessage';
import { TabHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { useSortedRackets } from '@/hooks/useLogbook';

import { RacketListItem } from './components/RacketListItem';

export function RacketListScreen() {
  const navigation = useNavigation();
  const { activeRackets, retiredRackets } = useSortedRackets();
  const hasRackets = activeRackets.length + retiredRackets.length > 0;

  return (
    <Screen
      presentation="tab"
      header={<TabHeader title="Rackets" />}
      floatingAction={
        hasRackets && (
          <Button
            label="Add racket"
            icon="add"
            variant="floating"
            onPress={() => navigation.navigate('RacketForm')}
          />
        )
      }
    >
      {!hasRackets && <NoRacketsMessage />}
      {activeRackets.map((racket) => (
        <RacketListItem key={racket.id} racket={racket} />
      ))}
      {retiredRackets.length > 0 && (
        <Section title="Retired">
          {retiredRackets.map((racket) => (
            <RacketListItem key={racket.id} racket={racket} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
