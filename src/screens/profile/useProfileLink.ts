import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/generated';
import { showErrorToast, showToast } from '../../components/toast';
import { linkPaths } from '../../navigation/links';
import { useServices } from '../../services/ServicesContext';
import { formatHandle } from './formatHandle';

export function useProfileLink(user: UserSummary): { shareLink(): void; copyLink(): void } {
  const { t } = useTranslation('profile');
  const { apiUrl, clipboard, share } = useServices();
  const url = `${apiUrl}/${linkPaths.user(user.id)}`;
  const title = t('shareTitle', { name: user.displayName ?? formatHandle(user) });
  return {
    shareLink: () => {
      share.shareLink({ title, url }).catch(showErrorToast);
    },
    copyLink: () => {
      clipboard.copyText(url);
      showToast({ message: t('linkCopied') });
    },
  };
}
