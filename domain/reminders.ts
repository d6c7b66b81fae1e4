import { setHours } from 'date-fns/setHours';

import { findById } from './arrays';
import { addCalendarDays, parseCalendarDate } from './dates';
import { filterByRacket, type Logbook } from './logbook';
import { isPlayable } from './rackets';
import { getBadge } from './restringForecast';
import type { Racket } from './schemas';
import { findLatestEntry } from './stringLives';

const REMINDER_HOUR = 9;

export interface ReminderChanges {
  racketIdsToCancel: string[];
  racketsToSchedule: Racket[];
}

function needsReminder(racket: Racket | undefined, { settings }: Logbook): boolean {
  if (!racket || !settings.notificationsOn) return false;
  return getBadge(racket.condition) !== 'OK' && isPlayable(racket);
}

function getCurrentRestringId({ restrings }: Logbook, racketId: string): string | undefined {
  return findLatestEntry(filterByRacket(restrings, racketId))?.id;
}

/** Derives the notification calls for a change from `previous` to `next`. Cancel first. */
export function planReminderChanges(previous: Logbook, next: Logbook): ReminderChanges {
  const hasNewCondition = ({ id }: Racket) =>
    findById(previous.rackets, id)?.condition !== findById(next.rackets, id)?.condition;
  const isReminderObsolete = (racket: Racket) =>
    hasNewCondition(racket) ||
    !needsReminder(findById(next.rackets, racket.id), next) ||
    getCurrentRestringId(previous, racket.id) !== getCurrentRestringId(next, racket.id);

  return {
    racketIdsToCancel: previous.rackets
      .filter((racket) => needsReminder(racket, previous) && isReminderObsolete(racket))
      .map(({ id }) => id),
    racketsToSchedule: next.rackets.filter(
      (racket) => needsReminder(racket, next) && hasNewCondition(racket),
    ),
  };
}

/** 9:00 local time on the day after `today`. */
export function getReminderTime(today: string): Date {
  return setHours(parseCalendarDate(addCalendarDays(today, 1)), REMINDER_HOUR);
}

/** The text has no figures, because the unit and the match count can change before delivery. */
export function buildReminderText({ name, condition }: Racket): string {
  return condition === 'restring'
    ? `${name} is due for a restring.`
    : `The strings on ${name} are getting worn. Plan a restring soon.`;
}
