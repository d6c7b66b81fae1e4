import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { TextField } from '@/components/form/TextField';
import { Fill, Row } from '@/components/Stack';
import { spacing } from '@/constants/layout';
import type { RecordFormValues } from '@/domain/forms/recordForm';
import { SET_RANGE } from '@/domain/limits';
import type { Sport } from '@/domain/schemas';
import { PRACTICE_MINUTES_PER_SET } from '@/domain/tensionModel';
import { formatCount } from '@/domain/text';
import type { Form } from '@/hooks/useForm';

import { Stepper } from './Stepper';

const SESSION_OPTIONS = [
  { value: false, label: 'Match' },
  { value: true, label: 'Practice' },
];

interface Props {
  form: Form<RecordFormValues>;
  sets: number;
  sport: Sport;
}

export function SessionCard({ form: { values, bindField, setFields }, sets, sport }: Props) {
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Kind of session"
        options={SESSION_OPTIONS}
        {...bindField('isPractice')}
      />
      {values.isPractice ? (
        <TextField
          label="Minutes played"
          inputMode="numeric"
          suffix="min"
          hint={`Counts as ${formatCount(sets, 'set')}, at one set per ${PRACTICE_MINUTES_PER_SET[sport]} minutes.`}
          {...bindField('practiceMinutes')}
        />
      ) : (
        <Row style={styles.setsRow}>
          <Fill>
            <AppText variant="strong">Sets played</AppText>
          </Fill>
          <Stepper
            quantityName="sets"
            value={sets}
            range={SET_RANGE}
            step={1}
            onChange={(next) => setFields({ sets: next })}
          >
            <AppText
              variant="subtitle"
              aria-label={formatCount(sets, 'set')}
              aria-live="polite"
              isCentered
              style={styles.setCount}
            >
              {sets}
            </AppText>
          </Stepper>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.item, padding: spacing.item },
  setsRow: { paddingHorizontal: spacing.tight },
  setCount: { minWidth: 44 },
});
