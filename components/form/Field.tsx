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

/** A label above a control, and its error or hint below. Scrolls into view on focus and on error. */
export function Field({
  label,
  error,
  hint,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  const scrollControls = use(ScrollContext);
  const fieldRef = useRef<HostInstance>(null);
  const hasError = error !== undefined;

  useEffect(() => {
    if (hasError) scrollControls?.scrollIntoView(fieldRef.current);
  }, [hasError, scrollControls]);

  useEffect(() => {
    if (!isFocused) return;
    scrollControls?.setFocusedField(fieldRef.current);
    scrollControls?.scrollIntoView(fieldRef.current);
    return () => scrollControls?.setFocusedField(null);
  }, [isFocused, scrollControls]);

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
