import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, createTint } from '@/constants/colors';
import { BORDER_WIDTH, radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';
import { Column, useIsCompact } from './Stack';

interface Props {
  title: string;
  message: string;
  /** Without an icon, the logo is shown. */
  icon?: IconName;
  color?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Fills a screen that is empty, busy, finished or has failed. */
export function StatusMessage({ title, message, icon, color = colors.primary, children }: Props) {
  const circleSize = (icon ? 116 : 164) * (useIsCompact() ? 0.7 : 1);
  const circleStyle = {
    width: circleSize,
    height: circleSize,
    backgroundColor: createTint(color, 0.09),
    borderColor: createTint(color, 0.25),
  };

  return (
    <FadeIn style={styles.container}>
      <View style={[styles.circle, circleStyle]}>
        {icon ? (
          <Icon name={icon} size={circleSize * 0.44} color={color} />
        ) : (
          <Logo size={circleSize * 0.62} />
        )}
      </View>
      <Column gap={spacing.tight}>
        <AppText variant="subtitle" role="heading" aria-live="polite" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </Column>
      {children && <Column style={styles.actions}>{children}</Column>}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 22, padding: spacing.item },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
  },
  actions: { alignSelf: 'center', width: '100%', maxWidth: 300 },
});
