import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogbookPin } from '../../api/generated';
import type { PhotoMapItem } from '../../components/map/ClusteredPhotoMap';

export function useLogbookMapItems(pins: readonly LogbookPin[] | undefined): PhotoMapItem[] {
  const title = useTranslation('logbook').t('pinLabel');
  return useMemo(() => pins?.map((pin) => ({ ...pin, title })) ?? [], [pins, title]);
}
