import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { SpreadRow } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import {
  addCalendarDays,
  addCalendarMonths,
  formatMonth,
  getMonth,
  parseCalendarDate,
} from '@/domain/dates';
import type { DatePickerProps } from '@/services/Services';

const CELL_WIDTH_PERCENT = 14.28;

/** A calendar in place of the native picker. Each day is named by its ISO date. */
export function FakeDatePicker({ title, initialDate, maxDate, onClose }: DatePickerProps) {
  const [month, setMonth] = useState(getMonth(initialDate));
  const firstDay = parseCalendarDate(`${month}-01`);
  const dates = Array.from({ length: getDaysInMonth(firstDay) }, (_, index) =>
    addCalendarDays(`${month}-01`, index),
  );

  return (
    <BottomSheet title={title} onCancel={onClose}>
      <SpreadRow>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(addCalendarMonths(month, -1))}
        />
        <AppText variant="strong">{formatMonth(month, 'full')}</AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={month >= getMonth(maxDate)}
          onPress={() => setMonth(addCalendarMonths(month, 1))}
        />
      </SpreadRow>
      <View style={styles.grid}>
        <View style={{ width: `${firstDay.getDay() * CELL_WIDTH_PERCENT}%` }} />
        {dates.map((date, index) => (
          <Touchable
            key={date}
            label={date}
            disabled={date > maxDate}
            onPress={() => onClose(date)}
            style={[
              styles.day,
              date === initialDate && styles.selectedDay,
              date > maxDate && styles.disabledDay,
            ]}
          >
            <AppText
              variant="label"
              color={date === initialDate ? colors.onPrimary : undefined}
              isCentered
            >
              {index + 1}
            </AppText>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -16 },
  day: { width: `${CELL_WIDTH_PERCENT}%`, borderRadius: radii.control },
  selectedDay: { backgroundColor: colors.primary },
  disabledDay: { opacity: 0.3 },
});
