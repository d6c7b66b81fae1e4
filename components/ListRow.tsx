import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, createTint } from '@/constants/colors';
import { radii } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Fill, Row, useIsCompact } from './Stack';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: string;
  accessory?: ReactNode;
  isDisabled?: boolean;
}

export function Chevron() {
  return <Icon name="chevron-forward" size={18} color={colors.textMuted} />;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor = colors.primary,
  accessory,
  isDisabled,
}: RowProps) {
  const isCompact = useIsCompact();
  const color = isDisabled ? colors.textMuted : iconColor;
  return (
    <Row style={styles.row}>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: createTint(color) }]}>
          <Icon name={icon} size={18} color={color} />
        </View>
      )}
      <Fill style={styles.text}>
        <AppText variant="label" color={isDisabled ? colors.textMuted : undefined}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="small">{subtitle}</AppText> : null}
        {value && isCompact ? <AppText variant="small">{value}</AppText> : null}
      </Fill>
      {value && !isCompact ? (
        <AppText variant="caption" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {accessory}
    </Row>
  );
}

/** A row that is one button, named by all of its text. */
export function ListButton({ onPress, ...rowProps }: RowProps & { onPress(): void }) {
  const { title, subtitle, value, isDisabled, accessory } = rowProps;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={isDisabled}
    >
      <ListRow {...rowProps} accessory={accessory ?? (!isDisabled && <Chevron />)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58 },
  iconTile: {
    width: 34,
    height: 34,
    borderRadius: radii.segment,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { paddingVertical: 9 },
  value: { maxWidth: '38%' },
});
