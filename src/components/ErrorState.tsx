import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { isNotFoundError } from '../api/ApiError';
import { getErrorMessage } from '../api/errorMessages';
import { navigationRef } from '../navigation/navigationRef';
import { AnnouncedEmptyState } from './AnnouncedEmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  style?: StyleProp<ViewStyle>;
}

export function ErrorState({ error, onRetry, style }: ErrorStateProps) {
  const { t } = useTranslation();
  if (isNotFoundError(error)) {
    return (
      <AnnouncedEmptyState
        icon={MapPinOff}
        tone="neutral"
        title={t('notFoundState.title')}
        message={getErrorMessage(error)}
        action={{ label: t('notFoundState.action'), onPress: () => navigationRef.goBack() }}
        style={style}
      />
    );
  }
  return (
    <AnnouncedEmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('errorState.title')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), icon: RefreshCw, variant: 'outline', onPress: onRetry }}
      style={style}
    />
  );
}

export function OfflineState({ style }: Pick<ErrorStateProps, 'style'>) {
  const { t } = useTranslation();
  return (
    <AnnouncedEmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('offlineState.title')}
      message={t('offlineState.message')}
      style={style}
    />
  );
}
