import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { isNotFoundError } from '../api/ApiError';
import { getErrorMessage } from '../api/errorMessages';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  style?: StyleProp<ViewStyle>;
}

export function ErrorState({ error, onRetry, style }: ErrorStateProps) {
  const { t } = useTranslation();
  const isNotFound = isNotFoundError(error);
  return (
    <EmptyState
      icon={isNotFound ? MapPinOff : TriangleAlert}
      tone={isNotFound ? 'neutral' : 'danger'}
      title={t(isNotFound ? 'notFoundState.title' : 'errorState.title')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), icon: RefreshCw, variant: 'outline', onPress: onRetry }}
      style={style}
    />
  );
}

export function OfflineState({ style }: Pick<ErrorStateProps, 'style'>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('offlineState.title')}
      message={t('offlineState.message')}
      style={style}
    />
  );
}
