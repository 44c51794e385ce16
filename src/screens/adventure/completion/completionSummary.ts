import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { MatchPhoto, OwnStop, Rewards } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { parseCaptureDate } from '../../../lib/dates';

const t = i18n.getFixedT(null, 'adventure');

export interface PointLine {
  id: string;
  label: string;
  points: number;
  /** Says why the line pays nothing. */
  note?: string;
}

/** The last match's own award, then every adventure that it completed. */
export function createPointLines(rewards: Rewards, adventureId: string): PointLine[] {
  const matchLines = rewards.pointEvents
    .filter(({ kind }) => kind === 'match')
    .map(({ id, points, subjectTitle }) => ({
      id,
      points,
      label: t('completion.matchLine', { title: subjectTitle }),
    }));
  const adventureLines = rewards.completedAdventures.map(({ id, points, title }) => ({
    id,
    points,
    label:
      id === adventureId
        ? t('completion.adventureLine')
        : t('completion.namedAdventureLine', { title }),
    note: points === 0 ? t('completion.repeatReason') : undefined,
  }));
  return [...matchLines, ...adventureLines];
}

export function listPhotosNewestFirst(stops: readonly OwnStop[]): MatchPhoto[] {
  return stops
    .flatMap(({ match }) => match ?? [])
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
}

/** Calendar days at the capture sites from the first photo to the last, both included. */
export function countCaptureDays(photos: readonly MatchPhoto[]): number {
  const times = photos.map(({ takenAt }) => parseCaptureDate(takenAt).getTime());
  return differenceInCalendarDays(Math.max(...times), Math.min(...times)) + 1;
}
