import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextAction {
  label: string;
  onPress(): void;
}

export function TextButton({ label, onPress }: TextAction) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <AppText variant="action" color={colors.primary}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: spacing.item },
});
