import { createStore } from 'zustand/vanilla';

import { toCalendarDate } from '@/domain/dates';
import type { Services } from '@/services/Services';

import { createAdActions } from './actions/adActions';
import { createExportActions } from './actions/exportActions';
import { createLifecycleActions } from './actions/lifecycleActions';
import { createRacketActions } from './actions/racketActions';
import { createRecordActions } from './actions/recordActions';
import { createRestoreActions } from './actions/restoreActions';
import { createRestringActions } from './actions/restringActions';
import { createSettingsActions } from './actions/settingsActions';
import { createTapTestActions } from './actions/tapTestActions';
import { createInitialState } from './appState';
import { createActionContext } from './createActionContext';

export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(services: Services) {
  const store = createStore(() => createInitialState(toCalendarDate(services.clock.getNow())));
  const context = createActionContext(store, services);
  const actions = {
    ...createLifecycleActions(context),
    ...createRacketActions(context),
    ...createRecordActions(context),
    ...createRestringActions(context),
    ...createTapTestActions(context),
    ...createSettingsActions(context),
    ...createAdActions(context),
    ...createExportActions(context),
    ...createRestoreActions(context),
  };
  return { ...store, actions };
}
