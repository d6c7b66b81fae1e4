import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { Touchable } from '@/components/Touchable';
import { colors, createTint } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { suggestEarlierEntries } from '@/domain/stringSetup';
import { useLogbook } from '@/hooks/useLogbook';

/** A text field that offers what the player entered on earlier stringings. */
export function SuggestingField({
  kind,
  ...fieldProps
}: TextFieldProps & { kind: 'string' | 'stringer' }) {
  const { label, value, onChange } = fieldProps;
  const { restrings } = useLogbook();
  const suggestions = useMemo(
    () => suggestEarlierEntries(restrings, kind, value),
    [restrings, kind, value],
  );

  return (
    <TextField autoCapitalize="words" {...fieldProps}>
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Touchable
              key={suggestion}
              label={`${label}: ${suggestion}`}
              onPress={() => onChange(suggestion)}
              style={styles.target}
            >
              <View style={styles.chip}>
                <AppText variant="action" color={colors.primary} numberOfLines={1}>
                  {suggestion}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.tight,
    marginVertical: -4,
  },
  target: { maxWidth: '100%' },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: createTint(colors.primary),
  },
});
