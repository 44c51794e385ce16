import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';

const DATE_PATTERNS = {
  day: 'd',
  weekday: 'EEE',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  shortMonthYear: 'MMM yyyy',
  monthYear: 'MMMM yyyy',
  full: 'd MMMM yyyy',
  time: 'HH:mm',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

const UTC_OFFSET_PATTERN = /(Z|[+-]\d{2}:\d{2})$/;

/** Formats an instant in the device's time zone. */
export function formatDate(date: Date | string, style: DateStyle): string {
  return format(date, DATE_PATTERNS[style]);
}

/** A date whose local fields equal the wall clock at the capture site. It is not the instant. */
export function parseCaptureDate(takenAt: string): Date {
  return parseISO(takenAt.replace(UTC_OFFSET_PATTERN, ''));
}

/** Formats `takenAt` (ISO 8601 with offset) as it was at the capture site. */
export function formatCaptureDate(takenAt: string, style: DateStyle): string {
  return formatDate(parseCaptureDate(takenAt), style);
}

/** "today", "yesterday", "4 Jan", or "4 Jan 2025" in another year. */
export function formatRecentDate(date: Date | string, now: Date = new Date()): string {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 0) {
    return i18n.t('dates.today');
  }
  if (ageDays === 1) {
    return i18n.t('dates.yesterday');
  }
  return formatDate(date, isSameYear(date, now) ? 'dayMonth' : 'dayMonthYear');
}
