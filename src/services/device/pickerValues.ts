import type { DateTimePickerProps } from '@/services/types';

type Mode = DateTimePickerProps['mode'];

/**
 * The native pickers exchange instants. A time is picked in UTC, which skips and repeats no hour. A date is picked at
 * noon in the phone's zone, because Android reads minimumDate in that zone whatever timeZoneName says.
 */
export function getPickerTimezone(mode: Mode): string | undefined {
  return mode === 'time' ? 'UTC' : undefined;
}

export function parsePickerValue(mode: Mode, text: string): Date {
  return new Date(mode === 'time' ? `2000-01-01T${text}:00Z` : `${text}T12:00:00`);
}

export function formatPickerValue(mode: Mode, date: Date): string {
  if (mode === 'time') return date.toISOString().slice(11, 16);
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

/** A picker displays minimumDate in place of an earlier value, but reports no change. */
export function getInitialPickerValue({ value, minimumDate }: DateTimePickerProps): string {
  return minimumDate && value < minimumDate ? minimumDate : value;
}
