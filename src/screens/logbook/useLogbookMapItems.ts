import { useMemo } from 'react';

import type { LogbookPin } from '../../api/generated';
import type { PhotoMapItem } from '../../components/map/ClusteredPhotoMap';
import { usePendingMatches } from '../../offline/uploads/uploadStore';

export interface LogbookMapItem extends PhotoMapItem {
  /** The `id` is an upload's, not a match's. */
  isQueued?: boolean;
}

/** Queued matches, then `pins`. */
export function useLogbookMapItems(pins: readonly LogbookPin[] | undefined): LogbookMapItem[] {
  const pendingMatches = usePendingMatches();
  return useMemo(() => {
    const queuedItems = [...pendingMatches.values()]
      .filter(({ status }) => status !== 'accepted')
      .map(({ id, title, localUri, payload }) => ({
        id,
        title,
        localUri,
        photoPath: null,
        lat: payload.takenLat,
        lng: payload.takenLng,
        isQueued: true,
      }));
    const matchItems = pins?.map(({ framieTitle, ...pin }) => ({ ...pin, title: framieTitle }));
    return [...queuedItems, ...(matchItems ?? [])];
  }, [pendingMatches, pins]);
}
