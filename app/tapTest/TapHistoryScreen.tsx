import { Button } from '@/components/Button';
import { StackHeader } from '@/components/screen/Headers';
import { MissingItemScreen } from '@/components/screen/MissingItemScreen';
import { Screen } from '@/components/screen/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { isPlayable } from '@/domain/rackets';
import { useRacket, useTapTestLives } from '@/hooks/useLogbook';
import { usePagedItems } from '@/hooks/usePagedItems';

import type { ScreenProps } from '../navigation/routes';
import { TapChart } from './components/TapChart';
import { TapTestList } from './components/TapTestList';

const INITIAL_LIFE_COUNT = 3;

export function TapHistoryScreen({ navigation, route }: ScreenProps<'TapHistory'>) {
  const { racketId } = route.params;
  const racket = useRacket(racketId);
  const lives = useTapTestLives(racketId);
  const testedLives = usePagedItems(
    lives.filter(({ entries }) => entries.length > 0).reverse(),
    INITIAL_LIFE_COUNT,
  );
  if (!racket) return <MissingItemScreen itemName="racket" />;

  const currentTests = lives.at(-1)?.entries ?? [];
  const [reference] = currentTests;

  return (
    <Screen
      header={<StackHeader title={`Tap tests · ${racket.name}`} />}
      footer={
        isPlayable(racket) && (
          <Button
            label="New tap test"
            icon="mic"
            onPress={() => navigation.navigate('TapTest', { racketId })}
          />
        )
      }
    >
      {testedLives.visibleItems.length === 0 && (
        <StatusMessage
          icon="pulse-outline"
          title="No tap tests"
          message="Your next test becomes the one that later tests are compared with."
        />
      )}
      {reference && (
        <TapChart key={currentTests.length} tapTests={currentTests} reference={reference} />
      )}
      {testedLives.visibleItems.map((life) => (
        <TapTestList key={life.entries[0]?.id} life={life} />
      ))}
      {testedLives.hasMore && (
        <Button label="Show earlier strings" variant="text" onPress={testedLives.showMore} />
      )}
    </Screen>
  );
}
