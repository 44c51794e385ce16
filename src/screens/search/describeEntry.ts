import type { RankingEntry } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatHandle } from '../../lib/format';
import { isRanked } from './rankingRules';

export interface RankingEntryProps {
  entry: RankingEntry;
  isViewer: boolean;
}

/** The visible name of an entry, and the whole entry as a screen reader says it. */
export function describeEntry({ entry, isViewer }: RankingEntryProps): {
  name: string;
  label: string;
} {
  const name = isViewer ? i18n.t('search:rankings.you') : formatHandle(entry.user);
  const values = { name, rank: entry.rank, points: i18n.t('points', { count: entry.points }) };
  const labelKey = isRanked(entry) ? 'entryLabel' : 'unrankedLabel';
  return { name, label: i18n.t(`search:rankings.${labelKey}`, values) };
}
