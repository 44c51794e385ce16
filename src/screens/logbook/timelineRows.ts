import type { LogbookEntry } from '../../api/generated';
import type { Upload } from '../../offline/uploads/types';

export type TimelineRow =
  | { kind: 'queueHeading'; key: string }
  | { kind: 'upload'; key: string; upload: Upload<'match'> }
  | { kind: 'month'; key: string; takenAt: string }
  | { kind: 'match'; key: string; match: LogbookEntry; isFirstOfDay: boolean };

// `takenAt` is written in the capture site's time, so its prefixes are the month and day there.
const MONTH_PREFIX_LENGTH = 'YYYY-MM'.length;
const DAY_PREFIX_LENGTH = 'YYYY-MM-DD'.length;

/** `matches` are latest first. A heading precedes each change of month at the capture site. */
export function createMatchRows(matches: readonly LogbookEntry[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let previousTakenAt = '';
  for (const match of matches) {
    const { id, takenAt } = match;
    if (!previousTakenAt.startsWith(takenAt.slice(0, MONTH_PREFIX_LENGTH))) {
      // A month can recur after a flight across time zones, so it is not a unique key.
      rows.push({ kind: 'month', key: `month-${id}`, takenAt });
    }
    const isFirstOfDay = !previousTakenAt.startsWith(takenAt.slice(0, DAY_PREFIX_LENGTH));
    rows.push({ kind: 'match', key: id, match, isFirstOfDay });
    previousTakenAt = takenAt;
  }
  return rows;
}

/** Queued matches, latest first. An accepted one stays until `matches` includes its framie. */
export function createQueueRows(
  uploads: Iterable<Upload<'match'>>,
  matches: readonly LogbookEntry[],
): TimelineRow[] {
  const rows = [...uploads]
    .filter(
      (upload) =>
        upload.status !== 'accepted' ||
        !matches.some(({ framieId }) => framieId === upload.framieId),
    )
    .sort((a, b) => b.createdAtMs - a.createdAtMs)
    .map((upload): TimelineRow => ({ kind: 'upload', key: `upload-${upload.id}`, upload }));
  return rows.length > 0 ? [{ kind: 'queueHeading', key: 'queue' }, ...rows] : [];
}
