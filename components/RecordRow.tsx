import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { formatRelativeDate } from '@/domain/dates';
import type { RecordWithDrop } from '@/domain/tensionHistory';
import { capitalizeText, formatCount, joinDetails } from '@/domain/text';
import { formatTension, formatTensionValue, getDisplayTension } from '@/domain/units';
import { useToday, useUnit } from '@/hooks/useLogbook';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Chevron, ListRow } from './ListRow';
import { Row, useIsCompact } from './Stack';
import { Touchable } from './Touchable';

export function RecordRow({ record, dropLbs }: RecordWithDrop) {
  const navigation = useNavigation();
  const unit = useUnit();
  const isCompact = useIsCompact();
  const date = formatRelativeDate(record.date, useToday());
  const details = joinDetails(
    record.practiceMinutes
      ? `Practice · ${record.practiceMinutes} min`
      : formatCount(record.sets, 'set'),
    capitalizeText(record.feel),
  );
  const tension = formatTension(record.estimatedTensionLbs, unit);
  const showsChange = !isCompact && getDisplayTension(Math.abs(dropLbs), unit) > 0;

  return (
    <Touchable
      label={`${date}, ${details}, ${tension}`}
      onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
    >
      <ListRow
        title={date}
        subtitle={details}
        accessory={
          <>
            {showsChange && (
              <Row gap={2}>
                <Icon
                  name={dropLbs > 0 ? 'arrow-down' : 'arrow-up'}
                  size={13}
                  color={dropLbs > 0 ? colors.warning : colors.success}
                />
                <AppText variant="small">{formatTensionValue(Math.abs(dropLbs), unit)}</AppText>
              </Row>
            )}
            <AppText variant="strong" style={styles.tension}>
              {tension}
            </AppText>
            <Chevron />
          </>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tension: { minWidth: 62, textAlign: 'right' },
});
