import { createContext, type ReactNode, use } from 'react';

/** Resolves with the value passed to `close`, or undefined when the overlay is dismissed. */
export type PresentOverlay = <Result>(
  renderOverlay: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

export const OverlayContext = createContext<PresentOverlay | null>(null);

export function usePresentOverlay(): PresentOverlay {
  const presentOverlay = use(OverlayContext);
  if (!presentOverlay) throw new Error('usePresentOverlay requires an OverlayHost');
  return presentOverlay;
}
