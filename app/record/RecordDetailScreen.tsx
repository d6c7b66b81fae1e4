import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useConfirm } from '@/components/overlay/useConfirm';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { StackHeader } from '@/components/screen/Headers';
import { MissingItemScreen } from '@/components/screen/MissingItemScreen';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { colors } from '@/constants/colors';
import { useActions } from '@/contexts/StoreContext';
import { formatWeekdayDate } from '@/domain/dates';
import { buildRecordComparison } from '@/domain/tensionHistory';
import { useRacket, useRacketHistory, useRecord, useToday } from '@/hooks/useLogbook';

import type { ScreenProps } from '../navigation/routes';
import { AnalysisCard } from './components/AnalysisCard';
import { ComparisonChart } from './components/ComparisonChart';
import { RacketStatusCard } from './components/RacketStatusCard';

export function RecordDetailScreen({ navigation, route }: ScreenProps<'RecordDetail'>) {
  const { recordId } = route.params;
  const { deleteRecord } = useActions();
  const askConfirmation = useConfirm();
  const today = useToday();
  const record = useRecord(recordId);
  const racket = useRacket(record?.racketId);
  const { records } = useRacketHistory(record?.racketId);
  if (!record || !racket) return <MissingItemScreen itemName="record" />;

  async function confirmDelete() {
    const isConfirmed = await askConfirmation({
      title: 'Delete this record?',
      message: 'Its note and photos go with it, and the later estimates are worked out again.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deleteRecord(recordId);
  }

  const comparison = buildRecordComparison(records, record);
  const comparedCount = comparison.records.length;
  const header = (
    <StackHeader title={formatWeekdayDate(record.date, today)}>
      <IconButton
        icon="create-outline"
        label="Edit record"
        onPress={() => navigation.navigate('RecordForm', { racketId: racket.id, recordId })}
      />
      <IconButton
        icon="trash-outline"
        label="Delete record"
        color={colors.danger}
        onPress={confirmDelete}
      />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <AnalysisCard record={record} racket={racket} />
      <RacketStatusCard racket={racket} />
      <Section title={comparedCount === 1 ? 'First match' : `Last ${comparedCount} matches`}>
        <Card>
          <ComparisonChart {...comparison} />
        </Card>
      </Section>
      {record.note.trim() !== '' && (
        <Section title="Note">
          <Card>
            <AppText selectable>{record.note}</AppText>
          </Card>
        </Section>
      )}
      <PhotoGallery photoUris={record.photoUris} />
    </Screen>
  );
}
