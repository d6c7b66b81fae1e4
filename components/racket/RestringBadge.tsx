import { StyleSheet } from 'react-native';

import { colors, createTint } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { Racket } from '@/domain/schemas';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { getBadgeLabel } from './racketText';

const APPEARANCES = {
  OK: { icon: 'checkmark-circle', color: colors.success },
  Soon: { icon: 'time', color: colors.warning },
  Restring: { icon: 'alert-circle', color: colors.danger },
  Retired: { icon: 'archive', color: colors.textSecondary },
} as const;

export function RestringBadge({ racket }: { racket: Racket }) {
  const label = getBadgeLabel(racket);
  const { icon, color } = APPEARANCES[label];
  return (
    <Row gap={5} style={[styles.badge, { backgroundColor: createTint(color) }]}>
      <Icon name={icon} size={15} color={color} />
      <AppText testID="restring-badge" variant="action" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.item, paddingVertical: 4, borderRadius: radii.pill },
});
