import { createContext } from 'react';
import type { HostInstance } from 'react-native';

export interface ScrollControls {
  scrollIntoView(node: HostInstance | null): void;
  /** The field to keep visible when the keyboard opens. */
  setFocusedField(field: HostInstance | null): void;
}

/** Null outside a scrolling screen. */
export const ScrollContext = createContext<ScrollControls | null>(null);
