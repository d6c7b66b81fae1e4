import { useNavigation } from '@react-navigation/native';

import { FadeIn } from '@/components/FadeIn';
import { RacketCard } from '@/components/racket/RacketCard';
import {
  describeCondition,
  describeMatchesLeft,
  describeRestringTiming,
} from '@/components/racket/racketText';
import { Touchable } from '@/components/Touchable';
import type { Racket } from '@/domain/schemas';
import { formatTension } from '@/domain/units';
import { useToday, useUnit } from '@/hooks/useLogbook';

export function RacketCardButton({ racket, isSelected }: { racket: Racket; isSelected: boolean }) {
  const navigation = useNavigation();
  const unit = useUnit();
  const today = useToday();
  const label = [
    racket.name,
    formatTension(racket.estimatedTensionLbs, unit),
    describeCondition(racket),
    describeMatchesLeft(racket),
    describeRestringTiming(racket, today),
  ].join(', ');

  return (
    <FadeIn>
      <Touchable
        label={label}
        onPress={() => navigation.navigate('RacketDetail', { racketId: racket.id })}
      >
        <RacketCard racket={racket} isSelected={isSelected} />
      </Touchable>
    </FadeIn>
  );
}
