import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** Scrolls the enclosing screen until `node` is visible. Null outside a scrolling screen. */
export const ScrollContext = createContext<((node: HostInstance | null) => void) | null>(null);
