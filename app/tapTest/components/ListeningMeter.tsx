import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Column, Row, useIsCompact } from '@/components/Stack';
import { colors, createTint } from '@/constants/colors';
import { BORDER_WIDTH, radii } from '@/constants/layout';
import { REQUIRED_TAP_COUNT } from '@/domain/tapMeasurement/createTapDetector';

/** The level disc's share of the ring in silence. */
const MIN_LEVEL_SCALE = 0.6;
const BUFFER_DURATION_MS = 100;

export function ListeningMeter({ level, tapCount }: { level: number; tapCount: number }) {
  const ringSize = useIsCompact() ? 180 : 260;
  const levelStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: withTiming(MIN_LEVEL_SCALE + (1 - MIN_LEVEL_SCALE) * level, {
          duration: BUFFER_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label="Sound level"
        style={[styles.ring, { width: ringSize, height: ringSize }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.levelDisc, levelStyle]} />
        <Logo size={ringSize * 0.38} />
      </View>
      <Column gap={4}>
        <AppText variant="subtitle" role="heading" isCentered>
          Keep tapping
        </AppText>
        <AppText color={colors.textSecondary} aria-live="polite" isCentered>
          {`${tapCount} of ${REQUIRED_TAP_COUNT} matching taps`}
        </AppText>
      </Column>
      <Row>
        {Array.from({ length: REQUIRED_TAP_COUNT }, (_, index) => (
          <View key={index} style={[styles.mark, index < tapCount && styles.acceptedMark]}>
            {index < tapCount && <Icon name="checkmark" size={22} color={colors.onPrimary} />}
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 24 },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.highlightBorder,
  },
  levelDisc: { borderRadius: radii.pill, backgroundColor: createTint(colors.primary, 0.16) },
  mark: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  acceptedMark: { backgroundColor: colors.primary },
});
