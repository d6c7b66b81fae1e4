import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useActions } from '@/contexts/StoreContext';
import type { Racket, TapTest } from '@/domain/schemas';
import { confirmReferenceFrequency } from '@/domain/tapTests';

import { listenForTaps, type ListeningProblem } from '../listenForTaps';

export type TapTestProblem = ListeningProblem | 'roundsDisagree';

/** `firstRoundHz` is set while a first test waits for its confirming round. */
type TapTestState = { firstRoundHz?: number } & (
  | { phase: 'ready' }
  | { phase: 'listening'; level: number; tapCount: number }
  | { phase: 'failed'; problem: TapTestProblem }
  | { phase: 'saved'; frequencyHz: number }
);

/** Without a `reference`, the test becomes one, and takes two rounds that agree. */
export function useTapTest(racket: Racket, reference: TapTest | undefined) {
  const services = useServices();
  const { addTapTest } = useActions();
  const [state, setState] = useState<TapTestState>({ phase: 'ready' });
  const controllerRef = useRef<AbortController>(null);
  const { firstRoundHz } = state;

  const stopRound = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stopRound, [stopRound]));

  function saveTest(frequencyHz: number): TapTestState {
    addTapTest(racket.id, frequencyHz);
    services.system.playHaptic('success');
    return { phase: 'saved', frequencyHz };
  }

  function acceptRound(frequencyHz: number): TapTestState {
    if (reference) return saveTest(frequencyHz);
    if (firstRoundHz === undefined) return { phase: 'ready', firstRoundHz: frequencyHz };
    const confirmedHz = confirmReferenceFrequency(firstRoundHz, frequencyHz);
    return confirmedHz === null
      ? { phase: 'failed', problem: 'roundsDisagree' }
      : saveTest(confirmedHz);
  }

  async function startRound(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let tapCount = 0;
    setState({ phase: 'listening', level: 0, tapCount, firstRoundHz });

    const outcome = await listenForTaps(services, {
      sport: racket.sport,
      referenceFrequencyHz: reference?.frequencyHz,
      signal,
      onProgress({ level, agreeingTapCount }) {
        if (agreeingTapCount > tapCount) services.system.playHaptic('impact');
        tapCount = agreeingTapCount;
        setState({ phase: 'listening', level, tapCount, firstRoundHz });
      },
    });

    controllerRef.current = null;
    if (signal.aborted) setState({ phase: 'ready', firstRoundHz });
    else if ('problem' in outcome)
      setState({ phase: 'failed', problem: outcome.problem, firstRoundHz });
    else setState(acceptRound(outcome.frequencyHz));
  }

  return { state, startRound, stopRound };
}
