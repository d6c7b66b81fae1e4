import { useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Runs `action` one call at a time, and exposes its progress and its last error for rendering. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const { system } = useServices();
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false });
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true });
    try {
      await action(...args);
      setState({ isRunning: false });
    } catch (error) {
      system.logError(error);
      setState({ isRunning: false, error });
    }
    isRunningRef.current = false;
  }

  return { runAction, ...state, hasFailed: 'error' in state };
}
