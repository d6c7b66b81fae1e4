import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatShortDate } from '@/domain/dates';
import type { Racket, Restring } from '@/domain/schemas';
import { formatCount, joinDetails } from '@/domain/text';
import { formatStrungTension } from '@/domain/units';
import { useRacketHistory, useToday, useUnit } from '@/hooks/useLogbook';

/** Names the racket and the stringing that a form is about: `restring`, or else the current one. */
export function StringingSummary({ racket, restring }: { racket: Racket; restring?: Restring }) {
  const unit = useUnit();
  const today = useToday();
  const { lives } = useRacketHistory(racket.id);
  const life = restring ? lives.findLast((other) => other.restring === restring) : lives.at(-1);
  if (!life) return null;

  const stringing = `Strung at ${formatStrungTension(life.restring, unit)} on ${formatShortDate(life.restring.date, today)}`;
  return (
    <ListCard>
      <ListRow
        icon="grid-outline"
        title={racket.name}
        subtitle={joinDetails(stringing, formatCount(life.entries.length, 'match'))}
      />
    </ListCard>
  );
}
