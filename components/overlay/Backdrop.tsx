import { Pressable, StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';

/** Hidden from screen readers, which use the overlay's own Cancel button. */
export function Backdrop({ onPress }: { onPress(): void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
});
