import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { StackHeader } from '@/components/screen/Headers';
import { MissingItemScreen } from '@/components/screen/MissingItemScreen';
import { Screen } from '@/components/screen/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import type { Racket, TapTest } from '@/domain/schemas';
import type { StringLife } from '@/domain/stringLives';
import { useRacket, useTapTestLives } from '@/hooks/useLogbook';

import type { ScreenProps } from '../navigation/routes';
import { ListeningMeter } from './components/ListeningMeter';
import { TapInstructions } from './components/TapInstructions';
import { TapProblem } from './components/TapProblem';
import { TapResult } from './components/TapResult';
import { useTapTest } from './hooks/useTapTest';

export function TapTestScreen({ route }: ScreenProps<'TapTest'>) {
  const racket = useRacket(route.params.racketId);
  const life = useTapTestLives(route.params.racketId).at(-1);
  return racket && life ? (
    <TapTestFlow racket={racket} life={life} />
  ) : (
    <MissingItemScreen itemName="racket" />
  );
}

function TapTestFlow({ racket, life }: { racket: Racket; life: StringLife<TapTest> }) {
  const navigation = useNavigation();
  // Fixed at mount, because saving a first test makes that test the life's reference.
  const [reference] = useState(life.entries[0]);
  const { state, startRound, stopRound } = useTapTest(racket, reference);
  const header = <StackHeader title={`Tap test · ${racket.name}`} />;
  const isConfirming = state.firstRoundHz !== undefined;

  switch (state.phase) {
    case 'ready':
      return (
        <Screen
          header={header}
          footer={
            <Button
              label={isConfirming ? 'Start second round' : 'Start listening'}
              icon="mic"
              onPress={startRound}
            />
          }
        >
          {isConfirming ? (
            <StatusMessage
              icon="repeat"
              title="Once more, to be sure"
              message="Every later test is compared with this one, so a second round of taps confirms it."
            />
          ) : (
            <TapInstructions hasReference={reference !== undefined} />
          )}
        </Screen>
      );
    case 'listening':
      return (
        <Screen
          header={header}
          footer={<Button label="Stop" variant="neutral" onPress={stopRound} />}
        >
          <ListeningMeter level={state.level} tapCount={state.tapCount} />
        </Screen>
      );
    case 'failed':
      return (
        <Screen
          header={header}
          footer={<Button label="Try again" icon="mic" onPress={startRound} />}
        >
          <TapProblem problem={state.problem} hasReference={reference !== undefined} />
        </Screen>
      );
    case 'saved':
      return (
        <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
          <TapResult frequencyHz={state.frequencyHz} reference={reference} life={life} />
        </Screen>
      );
  }
}
