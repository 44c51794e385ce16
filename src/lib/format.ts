import { i18n } from '../i18n';
import type { Preferences } from '../preferences/preferencesStore';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;

/** From here on, an imperial distance is given in miles. */
export const MAX_FEET = 1000;

const integerFormat = new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return integerFormat.format(value);
}

/** "+20", "−20" or "0". */
export function formatSignedNumber(value: number): string {
  if (value < 0) {
    return `−${formatNumber(-value)}`;
  }
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(0);
}

function formatLargeUnit(value: number): string {
  return value < 10 ? decimalFormat.format(value) : formatNumber(value);
}

export function formatDistance(distanceM: number, units: Preferences['distanceUnits']): string {
  if (units === 'imperial') {
    const feet = Math.round(distanceM / METRES_PER_FOOT);
    return feet < MAX_FEET
      ? i18n.t('units.feet', { value: formatNumber(feet) })
      : i18n.t('units.miles', { value: formatLargeUnit(distanceM / METRES_PER_MILE) });
  }
  return Math.round(distanceM) < 1000
    ? i18n.t('units.metres', { value: formatNumber(distanceM) })
    : i18n.t('units.kilometres', { value: formatLargeUnit(distanceM / 1000) });
}

/** "25 min", "2 h" or "1 h 30 min". */
export function formatDuration(durationMinutes: number): string {
  const totalMinutes = Math.round(durationMinutes);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('units.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('units.hours', { hours })
    : i18n.t('units.hoursAndMinutes', { hours, minutes });
}

/** Joins the non-empty parts of a caption: "art · 126 matches". */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "@atlas". The handle is null only before profile setup. */
export function formatHandle({ handle }: { handle: string | null }): string {
  return handle === null ? '' : `@${handle}`;
}
