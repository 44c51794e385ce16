import { useTranslation } from 'react-i18next';

import { showToast } from '../components/toast';
import type { Position } from '../lib/geo';
import { useServices } from '../services/ServicesContext';

/** Returns a handler that shows `destination` in the system's maps app. */
export function useOpenMaps({ lat, lng, title }: Position & { title: string }): () => void {
  const { t } = useTranslation('map');
  const { linking } = useServices();
  return () => {
    linking
      .openMaps({ lat, lng }, title)
      .catch(() => showToast({ message: t('openMapsFailed'), kind: 'error' }));
  };
}
