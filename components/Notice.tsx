import { StyleSheet, View } from 'react-native';

import { colors, createTint } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Fill } from './Stack';
import { type TextAction, TextButton } from './TextButton';

interface Props {
  message: string;
  icon?: IconName;
  isError?: boolean;
  action?: TextAction;
}

/** A one-sentence insight, hint or error, with an optional way to act on it. */
export function Notice({ message, icon = 'bulb-outline', isError, action }: Props) {
  return (
    <Card
      isHighlighted
      style={[styles.notice, isError && styles.error, action && styles.withAction]}
    >
      <Icon
        name={isError ? 'alert-circle-outline' : icon}
        size={22}
        color={isError ? colors.danger : colors.primary}
      />
      <Fill>
        <AppText role={isError ? 'alert' : undefined} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.item, paddingVertical: 12 },
  error: {
    backgroundColor: createTint(colors.danger),
    borderColor: createTint(colors.danger, 0.35),
  },
  withAction: { alignItems: 'flex-start', paddingBottom: 2 },
  message: { fontSize: 14, lineHeight: 21 },
  action: { alignItems: 'flex-start' },
});
