import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { RecordRow } from '@/components/RecordRow';
import { Section } from '@/components/Section';
import type { Racket } from '@/domain/schemas';
import { listRecentRecords } from '@/domain/tensionHistory';
import { useRacketHistory } from '@/hooks/useLogbook';

const RECENT_RECORD_COUNT = 5;

export function RecentRecords({ racket }: { racket: Racket }) {
  const navigation = useNavigation();
  const { lives } = useRacketHistory(racket.id);
  const rows = listRecentRecords(lives, RECENT_RECORD_COUNT);
  const openHistory = () => navigation.navigate('RecordHistory', { racketId: racket.id });

  return (
    <Section
      title={`Recent · ${racket.name}`}
      action={rows.length > 0 ? { label: 'See all', onPress: openHistory } : undefined}
    >
      <ListCard>
        {rows.length === 0 && (
          <ListRow
            icon="tennisball-outline"
            title="No matches yet"
            subtitle="After you play, tap Add record, then Save."
          />
        )}
        {rows.map((row) => (
          <RecordRow key={row.record.id} {...row} />
        ))}
      </ListCard>
    </Section>
  );
}
