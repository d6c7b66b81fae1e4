import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { ListButton } from '@/components/ListRow';
import { describeMatchesLeft, describeRestringTiming } from '@/components/racket/racketText';
import { RestringBadge } from '@/components/racket/RestringBadge';
import { isEarlyEstimate } from '@/domain/restringForecast';
import type { Racket } from '@/domain/schemas';
import { joinDetails } from '@/domain/text';
import { useToday } from '@/hooks/useLogbook';

export function RacketStatusCard({ racket }: { racket: Racket }) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <ListCard>
      <ListButton
        title={describeMatchesLeft(racket)}
        subtitle={joinDetails(
          describeRestringTiming(racket, today),
          isEarlyEstimate(racket) && 'Early estimate',
        )}
        accessory={<RestringBadge racket={racket} />}
        onPress={() => navigation.navigate('RacketDetail', { racketId: racket.id })}
      />
    </ListCard>
  );
}
