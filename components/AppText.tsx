import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors } from '@/constants/colors';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '@/constants/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        textStyles[variant],
        color !== undefined && { color },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1, includeFontPadding: false },
  centered: { textAlign: 'center' },
});
