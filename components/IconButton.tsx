import { StyleSheet } from 'react-native';

import { colors, createTint } from '@/constants/colors';
import { radii } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.primary,
  isFilled,
  isDisabled,
}: Props) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        isFilled && { backgroundColor: createTint(color) },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={isFilled ? 22 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
  disabled: { opacity: 0.35 },
});
