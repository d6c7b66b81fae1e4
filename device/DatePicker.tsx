import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { colors } from '@/constants/colors';
import { parseCalendarDate, toCalendarDate } from '@/domain/dates';
import type { DatePickerProps } from '@/services/Services';

/** The system's date dialog on Android, and its calendar in a bottom sheet on iOS. */
export function DatePicker({ title, initialDate, maxDate, onClose }: DatePickerProps) {
  const [date, setDate] = useState(initialDate);
  const sharedProps = {
    value: parseCalendarDate(date),
    maximumDate: endOfDay(parseCalendarDate(maxDate)),
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...sharedProps}
        mode="date"
        onValueChange={(_event, picked) => onClose(toCalendarDate(picked))}
        onDismiss={() => onClose()}
        onError={() => onClose()}
      />
    );
  }
  return (
    <BottomSheet title={title} onCancel={onClose}>
      <DateTimePicker
        {...sharedProps}
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={colors.primary}
        onValueChange={(_event, picked) => setDate(toCalendarDate(picked))}
        style={styles.calendar}
      />
      <Button label="Done" onPress={() => onClose(date)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
