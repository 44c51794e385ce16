import { HttpStatusCode } from 'axios';
import { useTranslation } from 'react-i18next';

import { useExportAccount } from '../../api/account';
import { ApiError } from '../../api/ApiError';
import { showErrorToast, showToast } from '../../components/toast';
import { DownloadStatusError } from '../../services/DownloadStatusError';

/** Reports a failure in a toast, since a large export can outlast its screen. */
export function useExport() {
  const { t } = useTranslation('settings');
  return useExportAccount((error) => {
    if (error instanceof ApiError) {
      showErrorToast(error);
    } else if (
      error instanceof DownloadStatusError &&
      error.status === HttpStatusCode.TooManyRequests
    ) {
      showToast({ message: t('export.rateLimited'), kind: 'error' });
    } else {
      showToast({ message: t('export.failed'), kind: 'error' });
    }
  });
}
