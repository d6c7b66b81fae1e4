import { colors } from '@/constants/colors';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextAction {
  label: string;
  onPress(): void;
}

export function TextButton({ label, onPress }: TextAction) {
  return (
    <Touchable label={label} onPress={onPress}>
      <AppText variant="action" color={colors.primary}>
        {label}
      </AppText>
    </Touchable>
  );
}
