import { type ReactNode, use, useEffect, useRef } from 'react';
import { type HostInstance, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { BORDER_WIDTH, CONTROL_HEIGHT, radii, spacing } from '@/constants/layout';
import { ScrollContext } from '@/contexts/ScrollContext';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Fill, Row } from '../Stack';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A label, a control, and its error or hint. An error or `needsAttention` scrolls it into view. */
export function Field({
  label,
  error,
  hint,
  needsAttention,
  children,
}: FieldProps & { needsAttention?: boolean; children: ReactNode }) {
  const scrollIntoView = use(ScrollContext);
  const fieldRef = useRef<HostInstance>(null);
  const hasError = error !== undefined;

  useEffect(() => {
    if (hasError) scrollIntoView?.(fieldRef.current);
  }, [hasError, scrollIntoView]);

  useEffect(() => {
    if (needsAttention) scrollIntoView?.(fieldRef.current);
  }, [needsAttention, scrollIntoView]);

  return (
    <View ref={fieldRef} collapsable={false} testID={`field-${label}`} style={styles.field}>
      <AppText variant="overline">{label}</AppText>
      {children}
      {hasError && (
        <Row gap={4} style={styles.error}>
          <Icon name="alert-circle" size={17} color={colors.danger} />
          <AppText variant="caption" color={colors.danger} role="alert" aria-live="polite">
            {error}
          </AppText>
        </Row>
      )}
      {!hasError && hint ? <AppText variant="small">{hint}</AppText> : null}
    </View>
  );
}

interface FieldBoxProps {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldBox({ hasError, isFocused, children }: FieldBoxProps) {
  return (
    <Row
      gap={spacing.tight}
      style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}
    >
      {children}
    </Row>
  );
}

/** The closed state of a field that opens a picker. */
export function PickerBox({
  text,
  icon,
  hasError,
}: {
  text: string;
  icon: IconName;
  hasError?: boolean;
}) {
  return (
    <FieldBox hasError={hasError}>
      <Fill>
        <AppText variant="label" numberOfLines={1}>
          {text}
        </AppText>
      </Fill>
      <Icon name={icon} size={18} />
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tight },
  error: { alignItems: 'flex-start' },
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 13,
    borderRadius: radii.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
});
