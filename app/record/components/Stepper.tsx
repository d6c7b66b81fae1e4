import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { useServices } from '@/contexts/ServicesContext';
import type { NumberRange } from '@/domain/limits';
import { clampToRange } from '@/domain/numbers';

interface Props {
  /** Completes the buttons' names: "Decrease …" and "Increase …". */
  quantityName: string;
  value: number;
  range: NumberRange;
  step: number;
  onChange(value: number): void;
  /** The displayed value. */
  children: ReactNode;
}

export function Stepper({ quantityName, value, range, step, onChange, children }: Props) {
  const { system } = useServices();

  function addToValue(difference: number) {
    system.playHaptic('step');
    onChange(clampToRange(value + difference, range));
  }

  return (
    <Row gap={4} style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${quantityName}`}
        isFilled
        isDisabled={value <= range.min}
        onPress={() => addToValue(-step)}
      />
      {children}
      <IconButton
        icon="add"
        label={`Increase ${quantityName}`}
        isFilled
        isDisabled={value >= range.max}
        onPress={() => addToValue(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between' },
});
