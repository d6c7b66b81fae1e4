import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Fill, Row } from '@/components/Stack';
import { TensionFigure } from '@/components/TensionFigure';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { RecordPreview } from '@/domain/forms/previewRecord';
import { PERCEIVED_TENSION_RANGE_LBS, TENSION_STEP_LBS } from '@/domain/limits';
import type { Sport } from '@/domain/schemas';
import { snapPerceivedTension } from '@/domain/tensionModel';
import { formatTension, formatTensionValue } from '@/domain/units';
import { useUnit } from '@/hooks/useLogbook';

import { Stepper } from './Stepper';

interface Props {
  sport: Sport;
  preview: RecordPreview;
  onChange(perceivedTensionLbs: number): void;
}

export function PerceivedTensionCard({
  sport,
  preview: { perceivedTensionLbs, estimatedTensionLbs },
  onChange,
}: Props) {
  const unit = useUnit();
  const range = PERCEIVED_TENSION_RANGE_LBS[sport];

  /** The native slider emits 32-bit floats, and can echo a value that it was given. */
  function reportChange(tensionLbs: number) {
    const snappedLbs = snapPerceivedTension(tensionLbs, sport);
    if (snappedLbs !== perceivedTensionLbs) onChange(snappedLbs);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="overline" style={styles.label}>
        Perceived tension
      </AppText>
      <Stepper
        quantityName="tension"
        value={perceivedTensionLbs}
        range={range}
        step={TENSION_STEP_LBS}
        onChange={reportChange}
      >
        <TensionFigure tensionLbs={perceivedTensionLbs} />
      </Stepper>
      <Slider
        // Remounts with a new range, which the native view would otherwise apply one limit at a time.
        key={sport}
        accessible
        role="slider"
        accessibilityLabel="Perceived tension"
        accessibilityValue={{ text: formatTension(perceivedTensionLbs, unit) }}
        minimumValue={range.min}
        maximumValue={range.max}
        step={TENSION_STEP_LBS}
        value={perceivedTensionLbs}
        onValueChange={reportChange}
        tapToSeek
        thumbSize={26}
        thumbTintColor={colors.primary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.neutralBar}
        style={styles.slider}
      />
      <Row>
        <AppText variant="small">{formatTensionValue(range.min, unit)}</AppText>
        <Fill>
          <AppText variant="caption" isCentered>
            {'Estimated tension '}
            <AppText variant="action">{formatTension(estimatedTensionLbs, unit)}</AppText>
          </AppText>
        </Fill>
        <AppText variant="small">{formatTensionValue(range.max, unit)}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 14 },
  label: { marginBottom: 6 },
  slider: { height: MIN_TOUCH_SIZE },
});
