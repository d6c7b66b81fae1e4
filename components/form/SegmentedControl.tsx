import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import type { Option } from './options';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** Undefined while nothing is chosen. */
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const { system } = useServices();

  function selectValue(nextValue: Value) {
    system.playHaptic('step');
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[
              styles.segment,
              value === undefined && styles.unansweredSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant="action"
              color={isSelected ? colors.onPrimary : colors.textSecondary}
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SegmentedField<Value>({ error, hint, ...controlProps }: Props<Value> & FieldProps) {
  return (
    <Field label={controlProps.label} error={error} hint={hint}>
      <SegmentedControl {...controlProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: radii.control,
    backgroundColor: colors.input,
  },
  segment: { flex: 1, paddingHorizontal: 2, borderRadius: radii.segment },
  unansweredSegment: { marginHorizontal: 2, backgroundColor: colors.tile },
  selectedSegment: { backgroundColor: colors.primary },
});
