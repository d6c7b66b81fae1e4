import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, createTint, gradients } from '@/constants/colors';
import { BUTTON_HEIGHT, CONTROL_HEIGHT, radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  primary: colors.onPrimary,
  floating: colors.onPrimary,
  secondary: colors.primary,
  text: colors.primary,
  neutral: colors.text,
  danger: colors.danger,
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isBusy = false }: ButtonProps) {
  const color = TEXT_COLORS[variant];
  const hasGradient = variant === 'primary' || variant === 'floating';
  const borderRadius = variant === 'floating' ? radii.pill : radii.button;

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], { borderRadius }]}
    >
      {hasGradient && (
        <LinearGradient
          colors={gradients.primaryButton}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      )}
      {isBusy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant={hasGradient ? 'button' : 'strong'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tight,
  },
  primary: { minHeight: BUTTON_HEIGHT },
  floating: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 22,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  secondary: { backgroundColor: createTint(colors.primary) },
  text: {},
  neutral: { backgroundColor: colors.input },
  danger: { backgroundColor: createTint(colors.danger) },
});
