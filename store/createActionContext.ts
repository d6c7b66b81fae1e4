import type { StoreApi } from 'zustand/vanilla';

import { toCalendarDate } from '@/domain/dates';
import { type Logbook, recomputeLogbook } from '@/domain/logbook';
import { planReminderChanges } from '@/domain/reminders';
import type { Services } from '@/services/Services';

import type { AppState } from './appState';
import { createPhotoCleaner } from './createPhotoCleaner';
import { createReminderScheduler } from './createReminderScheduler';
import { createStateWriter } from './createStateWriter';
import { LogbookRepository } from './persistence/LogbookRepository';

export type ActionContext = ReturnType<typeof createActionContext>;

/** What the actions share. */
export function createActionContext(store: StoreApi<AppState>, services: Services) {
  const repository = new LogbookRepository(services.storage, services.system.logError);
  const writer = createStateWriter(store, repository, services);
  const photoCleaner = createPhotoCleaner(store, repository, writer, services);
  const reminders = createReminderScheduler(store, services);
  let lastTimestampMs = 0;

  const getLogbook = () => store.getState().logbook;
  const getToday = () => toCalendarDate(services.clock.getNow());

  /** Strictly increasing, because `createdAt` orders the entries of one date. */
  function createTimestamp(): string {
    lastTimestampMs = Math.max(lastTimestampMs + 1, services.clock.getNow().getTime());
    return new Date(lastTimestampMs).toISOString();
  }

  /** The path of every change: recompute, set the state, queue the write, update reminders. */
  function commitChange(changedLogbook: Logbook, affectedRacketIds: readonly string[] = []): void {
    const previous = store.getState();
    const today = getToday();
    const logbook = recomputeLogbook(
      changedLogbook,
      today,
      today === previous.today ? affectedRacketIds : undefined,
    );
    store.setState({ logbook, today });
    void photoCleaner.saveAndCleanUp();
    reminders.applyChanges(planReminderChanges(previous.logbook, logbook));
  }

  return {
    store,
    services,
    repository,
    writer,
    photoCleaner,
    reminders,
    getLogbook,
    getToday,
    createTimestamp,
    commitChange,
  };
}
