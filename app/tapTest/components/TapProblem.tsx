import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { StatusMessage } from '@/components/StatusMessage';
import { colors } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';

import type { TapTestProblem } from '../hooks/useTapTest';

const EXPLANATIONS: Record<TapTestProblem, { icon: IconName; title: string; message: string }> = {
  tooQuiet: {
    icon: 'volume-low-outline',
    title: 'No taps heard',
    message:
      'Hold the strings a hand’s width from the bottom of your phone, and tap a little harder.',
  },
  notStrings: {
    icon: 'ear-outline',
    title: 'That did not sound like these strings',
    message:
      'Take the dampener off, move somewhere quieter, and let the strings ring after each tap.',
  },
  tooFewTaps: {
    icon: 'ellipsis-horizontal',
    title: 'Not enough clear taps',
    message: 'Keep tapping, about once a second, until the test stops by itself.',
  },
  inconsistentTaps: {
    icon: 'shuffle',
    title: 'The taps did not agree',
    message: 'Hold the racket by its grip, and tap the same spot in the middle each time.',
  },
  roundsDisagree: {
    icon: 'shuffle',
    title: 'The two rounds did not agree',
    message: 'Nothing was saved. Start again somewhere quiet, and tap the same spot each time.',
  },
  denied: {
    icon: 'mic-off-outline',
    title: 'Microphone blocked',
    message:
      'The test needs the microphone to hear your strings. Allow it in your phone’s settings. The sound is never stored.',
  },
  interrupted: {
    icon: 'pause',
    title: 'The test was interrupted',
    message: 'Listening stops when a call comes in or you leave Tautline. Nothing was saved.',
  },
  unavailable: {
    icon: 'mic-off-outline',
    title: 'The microphone did not start',
    message: 'A call or another app may be using it. Close that, then try again.',
  },
};

export function TapProblem({
  problem,
  hasReference,
}: {
  problem: TapTestProblem;
  hasReference: boolean;
}) {
  const { system } = useServices();
  return (
    <>
      <StatusMessage {...EXPLANATIONS[problem]} color={colors.warning}>
        {problem === 'denied' && (
          <Button label="Open settings" variant="secondary" onPress={system.openSettings} />
        )}
      </StatusMessage>
      {problem === 'notStrings' && hasReference && (
        <Notice message="New strings since your first test? Mark the racket restrung, then test again." />
      )}
    </>
  );
}
