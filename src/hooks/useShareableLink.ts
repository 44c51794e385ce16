import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errorMessages';
import { showToast } from '../components/toast';
import { useServices } from '../services/ServicesContext';

export interface ShareableLink {
  shareLink(): void;
  copyLink(): void;
}

/** `path` comes from `linkPaths`. `failureMessage` replaces the generic error text. */
export function useShareableLink(
  path: string,
  title: string,
  failureMessage?: string,
): ShareableLink {
  const { t } = useTranslation();
  const { apiUrl, clipboard, share } = useServices();
  const url = `${apiUrl}/${path}`;

  function showShareError(error: unknown) {
    showToast({ message: failureMessage ?? getErrorMessage(error), kind: 'error' });
  }

  return {
    shareLink: () => {
      share.shareLink({ title, url }).catch(showShareError);
    },
    copyLink: () => {
      clipboard.copyText(url);
      showToast({ message: t('linkCopied') });
    },
  };
}
