import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';

import type { AppState } from '@/store/appState';
import type { AppStore } from '@/store/createAppStore';

export const StoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreContext provider');
  return store;
}

export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selectValue);
}

export function useActions(): AppStore['actions'] {
  return useAppStore().actions;
}

/** The value at mount. Later changes to it cause no render. */
export function useInitialAppState<Value>(selectValue: (state: AppState) => Value): Value {
  const store = useAppStore();
  const [value] = useState(() => selectValue(store.getState()));
  return value;
}
