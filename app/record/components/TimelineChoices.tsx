import { SegmentedField } from '@/components/form/SegmentedControl';
import { Notice } from '@/components/Notice';
import { formatShortDate } from '@/domain/dates';
import type { RecordPreview } from '@/domain/forms/previewRecord';
import type { RecordFormValues } from '@/domain/forms/recordForm';
import type { Form } from '@/hooks/useForm';
import { useToday } from '@/hooks/useLogbook';

const ORDER_OPTIONS = [
  { value: 'before', label: 'Before restring' },
  { value: 'after', label: 'After restring' },
] as const;

interface Props {
  form: Form<RecordFormValues>;
  preview: RecordPreview;
}

/** Asks which strings the record was played on, when its date leaves that open. */
export function TimelineChoices({ form: { values, setFields }, preview }: Props) {
  const today = useToday();

  if (preview.sameDayRestringOrder) {
    return (
      <SegmentedField
        label="Restrung that day. You played"
        options={ORDER_OPTIONS}
        value={preview.sameDayRestringOrder}
        onChange={(restringOrder) => setFields({ restringOrder })}
      />
    );
  }
  if (!preview.laterFirstStringingDate) return null;

  return values.wereStringsAlreadyOn ? (
    <Notice
      icon="checkmark-circle-outline"
      message={`Saving moves the first stringing back to ${formatShortDate(values.date, today)}, so this record counts toward those strings.`}
      action={{ label: 'Undo', onPress: () => setFields({ wereStringsAlreadyOn: false }) }}
    />
  ) : (
    <Notice
      icon="time-outline"
      message={`This is before the first stringing on ${formatShortDate(preview.laterFirstStringingDate, today)}, so it will not change the racket’s current state.`}
      action={{
        label: 'These strings were already on',
        onPress: () => setFields({ wereStringsAlreadyOn: true }),
      }}
    />
  );
}
