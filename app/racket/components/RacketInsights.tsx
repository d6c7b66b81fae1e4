import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { Notice, NoticeRow } from '@/components/Notice';
import { useActions } from '@/contexts/StoreContext';
import { formatShortDate } from '@/domain/dates';
import { feelsDeadWhileOk, suggestThreshold } from '@/domain/insights';
import type { Racket } from '@/domain/schemas';
import { formatCount } from '@/domain/text';
import { useRacketHistory, useTapTestLives, useToday, useUnit } from '@/hooks/useLogbook';

import { describeLimit } from '../usageText';

export function RacketInsights({ racket }: { racket: Racket }) {
  const navigation = useNavigation();
  const { updateRacket, setBreakDate } = useActions();
  const unit = useUnit();
  const today = useToday();
  const { lives, restrings } = useRacketHistory(racket.id);
  const currentTapTests = useTapTestLives(racket.id).at(-1)?.entries ?? [];
  const stringing = lives.at(-1)?.restring;

  if (racket.isRetired) {
    return (
      <Notice
        icon="archive-outline"
        message="This racket is retired. It stays off Home and sends no reminders, and its history is kept."
      />
    );
  }
  if (stringing?.brokeOn) {
    return (
      <Notice
        icon="flash-outline"
        message={`These strings broke on ${formatShortDate(stringing.brokeOn, today)}. Mark the racket restrung when you have it back.`}
        action={{ label: 'Undo break', onPress: () => setBreakDate(stringing.id, undefined) }}
      />
    );
  }

  const isJustRestrung = restrings.length > 1 && racket.matchesSinceRestring === 0;
  const typicalMatchCount = suggestThreshold(racket, lives);
  return (
    <ListCard isHighlighted>
      {isJustRestrung && currentTapTests.length === 0 && (
        <NoticeRow
          icon="mic-outline"
          message="Tap your new strings now, to measure later how much they have loosened."
          action={{
            label: 'Take a tap test',
            onPress: () => navigation.navigate('TapTest', { racketId: racket.id }),
          }}
        />
      )}
      <NoticeRow message={describeLimit(racket, unit)} />
      {feelsDeadWhileOk(racket, lives) && (
        <NoticeRow
          icon="hand-left-outline"
          message="You last marked these strings dead. The tension is still OK, but feel alone is a good reason to restring."
        />
      )}
      {typicalMatchCount !== null && (
        <NoticeRow
          icon="analytics-outline"
          message={`Strings on this racket typically last you ${formatCount(typicalMatchCount, 'match')}, and your limit is ${racket.restringAfterMatches}.`}
          action={{
            label: `Set the limit to ${typicalMatchCount}`,
            onPress: () => updateRacket(racket.id, { restringAfterMatches: typicalMatchCount }),
          }}
        />
      )}
    </ListCard>
  );
}
