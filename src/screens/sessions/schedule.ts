import { t } from 'i18next';
import { array, object, string } from 'yup';

import { describeFieldError } from '@/lib/api/errorMessages';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { addDaysToLocalDate, getLocalDate } from '@/lib/dateTime';
import { createCountSchema } from '@/lib/form/fieldSchemas';

export const DEFAULT_CAPACITY = 10;

interface ScheduleValues extends Required<Schemas['ScheduleInput']> {
  mode: 'single' | 'weekly';
}

/** The part of a schedule that decides when its sessions start. */
export type ScheduleDates = Omit<Schemas['ScheduleInput'], 'capacity'>;

/** suggestedCapacity is 0 for a draft that has neither a session nor a group size. */
export function createInitialSchedule(today: string, suggestedCapacity: number): ScheduleValues {
  return {
    mode: 'single',
    startDate: addDaysToLocalDate(today, 1),
    endDate: '',
    weekdays: [],
    startTimes: [],
    capacity: suggestedCapacity || DEFAULT_CAPACITY,
  };
}

export const scheduleSchema = object({
  startTimes: array().min(1, () => t('sessions.editor.errors.startTimes')),
  weekdays: array().when('mode', {
    is: 'weekly',
    then: (schema) => schema.min(1, () => t('sessions.editor.errors.weekdays')),
  }),
  endDate: string().when('mode', {
    is: 'weekly',
    then: (schema) => schema.required(() => t('sessions.editor.errors.date')),
  }),
  capacity: createCountSchema(limits.ScheduleInput.capacity),
});

/** Leaves out the weekly values in single mode; the form keeps them in case the partner switches back. */
export function getScheduleDates({ mode, startDate, endDate, weekdays, startTimes }: ScheduleValues): ScheduleDates {
  return mode === 'single' ? { startDate, startTimes } : { startDate, startTimes, endDate, weekdays };
}

export function areDatesComplete({ startTimes, endDate, weekdays }: ScheduleDates): boolean {
  return startTimes.length > 0 && endDate !== '' && weekdays?.length !== 0;
}

export function describeScheduleError(error: Schemas['FieldError']): string {
  const { field, code, limit } = error;
  if (field === 'startDate' && code === 'in_past') return t('sessions.editor.errors.datePassed');
  if (field === 'endDate' && code === 'too_many') return t('sessions.editor.errors.tooMany', { limit });
  return describeFieldError(error);
}

/** One list for each local date of the ascending instants. */
export function groupInstantsByDate(instants: string[], timezone: string): [string, ...string[]][] {
  const instantsByDate = new Map<string, [string, ...string[]]>();
  for (const instant of instants) {
    const localDate = getLocalDate(instant, timezone);
    const group = instantsByDate.get(localDate);
    if (group) group.push(instant);
    else instantsByDate.set(localDate, [instant]);
  }
  return [...instantsByDate.values()];
}
