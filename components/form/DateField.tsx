import { usePresentOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { formatRelativeDate, formatShortDate } from '@/domain/dates';
import { useToday } from '@/hooks/useLogbook';

import { Touchable } from '../Touchable';
import { Field, type FieldProps, PickerBox } from './Field';

interface Props extends FieldProps {
  value: string;
  onChange(date: string): void;
}

/** Picks a date up to today. */
export function DateField({ value, onChange, ...fieldProps }: Props) {
  const { DatePicker } = useServices();
  const presentOverlay = usePresentOverlay();
  const today = useToday();
  const text = formatRelativeDate(value, today, formatShortDate);

  async function pickDate() {
    const date = await presentOverlay<string>((close) => (
      <DatePicker title={fieldProps.label} initialDate={value} maxDate={today} onClose={close} />
    ));
    if (date && date !== value) onChange(date);
  }

  return (
    <Field {...fieldProps}>
      <Touchable label={`${fieldProps.label}, ${text}`} onPress={pickDate}>
        <PickerBox text={text} icon="calendar-outline" hasError={fieldProps.error !== undefined} />
      </Touchable>
    </Field>
  );
}
