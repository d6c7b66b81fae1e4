import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/colors';
import { BORDER_WIDTH, CONTROL_HEIGHT } from '@/constants/layout';
import { fonts, MAX_FONT_SCALE } from '@/constants/typography';

import { AppText } from '../AppText';
import { Field, FieldBox, type FieldProps } from './Field';

export interface TextFieldProps
  extends
    FieldProps,
    Pick<TextInputProps, 'placeholder' | 'inputMode' | 'multiline' | 'autoCapitalize'> {
  value: string;
  onChange(text: string): void;
  /** A unit, shown after the text. */
  suffix?: string;
  /** Shown between the input and its error. */
  children?: ReactNode;
}

/** Has no `maxLength`, which would silently cut pasted text. The form reports the limit instead. */
export function TextField({
  label,
  error,
  hint,
  onChange,
  suffix,
  children,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} needsAttention={isFocused}>
      <FieldBox hasError={error !== undefined} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? suffix}
          autoCorrect={inputProps.multiline ?? false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          selectionColor={colors.primary}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="caption" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
      </FieldBox>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 86,
    maxHeight: 180,
    paddingTop: 12,
    paddingBottom: 12,
    fontSize: 15,
    textAlignVertical: 'top',
  },
  suffix: { flexShrink: 0 },
});
