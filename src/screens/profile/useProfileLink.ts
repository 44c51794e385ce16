import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/generated';
import { type ShareableLink, useShareableLink } from '../../hooks/useShareableLink';
import { formatHandle } from '../../lib/format';
import { linkPaths } from '../../navigation/links';

export function useProfileLink(user: UserSummary): ShareableLink {
  const { t } = useTranslation('profile');
  const title = t('shareTitle', { name: user.displayName ?? formatHandle(user) });
  return useShareableLink(linkPaths.user(user.id), title);
}
