import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { colors } from '@/constants/colors';
import type { TapTest } from '@/domain/schemas';
import type { StringLife } from '@/domain/stringLives';
import {
  computeLossPercent,
  describeTapResult,
  describeTestTiming,
  formatLossPercent,
} from '@/domain/tapTests';
import { useToday } from '@/hooks/useLogbook';

import { TapChart } from './TapChart';

interface Props {
  frequencyHz: number;
  /** Undefined when this test is the first of its life. */
  reference: TapTest | undefined;
  life: StringLife<TapTest>;
}

export function TapResult({ frequencyHz, reference, life }: Props) {
  const today = useToday();
  if (!reference) {
    return (
      <StatusMessage
        icon="checkmark"
        color={colors.success}
        title="First test saved"
        message={`Taken ${describeTestTiming(today, life.restring)}, ringing at ${Math.round(frequencyHz)} Hz. Test again after a few matches to see how much looser the strings are.`}
      />
    );
  }

  return (
    <>
      <Card isHighlighted>
        <Column gap={2}>
          <AppText
            variant="hero"
            role="heading"
            color={colors.primary}
            maxFontSizeMultiplier={1}
            isCentered
          >
            {formatLossPercent(computeLossPercent(frequencyHz, reference.frequencyHz))}
          </AppText>
          <AppText isCentered>{describeTapResult(frequencyHz, reference, life.restring)}</AppText>
        </Column>
      </Card>
      <TapChart tapTests={life.entries} reference={reference} />
      <AppText variant="small" isCentered>
        Tap tests stand beside your tension estimate. They do not change it, or your reminders.
      </AppText>
    </>
  );
}
