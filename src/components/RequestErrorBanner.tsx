import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api/ApiError';
import { getErrorMessage } from '../api/errorMessages';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Banner } from './Banner';

interface RequestErrorBannerProps {
  /** Nothing renders without an error. */
  error: unknown;
  /** Offered when the same request can succeed later. */
  onRetry(): void;
}

/** A failed submission that belongs to no single field. */
export function RequestErrorBanner({ error, onRetry }: RequestErrorBannerProps) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  const canRetry = error instanceof ApiError && error.isTransient;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={message}
      action={canRetry ? { label: t('actions.retry'), onPress: onRetry } : undefined}
    />
  );
}
