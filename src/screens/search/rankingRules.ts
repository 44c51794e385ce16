import { intervalToDuration } from 'date-fns/intervalToDuration';

import type { RankingEntry } from '../../api/generated';

const PODIUM_SIZE = 3;

/** The Following board also lists users without points, who hold no rank. */
export function isRanked(entry: RankingEntry): boolean {
  return entry.points > 0;
}

export function splitPodium(entries: RankingEntry[]): {
  podiumEntries: RankingEntry[];
  rowEntries: RankingEntry[];
} {
  const podiumEntries = entries.slice(0, PODIUM_SIZE).filter(isRanked);
  return { podiumEntries, rowEntries: entries.slice(podiumEntries.length) };
}

interface Countdown {
  unit: 'days' | 'hours' | 'minutes';
  count: number;
}

/** The time until `resetsAt` in its largest whole unit, or null once it has passed. */
export function computeCountdown(resetsAt: string, nowMs: number): Countdown | null {
  if (Date.parse(resetsAt) <= nowMs) {
    return null;
  }
  const { days, hours, minutes = 1 } = intervalToDuration({ start: nowMs, end: resetsAt });
  if (days) {
    return { unit: 'days', count: days };
  }
  return hours ? { unit: 'hours', count: hours } : { unit: 'minutes', count: minutes };
}
