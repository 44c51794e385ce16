import type { ProfileMedal } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDate } from '../../lib/dates';

/** Only the owner receives `awardedAt` and `progress`. */
export function describeMedalStatus(medal: ProfileMedal): string {
  const { isAwarded, awardedAt, progress, target } = medal;
  if (awardedAt !== null) {
    return i18n.t('profile:medals.awardedOn', { date: formatDate(awardedAt, 'full') });
  }
  if (isAwarded) {
    return i18n.t('profile:medals.awarded');
  }
  return progress === null
    ? i18n.t('profile:medals.locked')
    : i18n.t('profile:medals.progress', { progress, target });
}
