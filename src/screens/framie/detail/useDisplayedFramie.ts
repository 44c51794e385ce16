import { useEffect, useMemo, useState } from 'react';

import { hasErrorCode } from '../../../api/ApiError';
import { evictFramie, useFramie } from '../../../api/framies';
import type { FramieDetail } from '../../../api/generated';
import { findCachedFramie } from '../../../offline/framieCache';
import { usePendingCover, useQueuedFramie } from '../../../offline/uploads/uploadStore';
import { useServices } from '../../../services/ServicesContext';
import { type ListedFramie, toListedFramie } from '../listedFramie';

/** The detail fields are undefined for a framie known only from the map or the upload queue. */
export type DisplayedFramie = ListedFramie & Partial<Omit<FramieDetail, keyof ListedFramie>>;

export type FramieQuery = ReturnType<typeof useFramie>;

/** The most complete version of a framie that the device has, or null. */
export function useDisplayedFramie(framieId: string): {
  framie: DisplayedFramie | null;
  query: FramieQuery;
  /** Its upload left the queue without reaching the server. */
  isDiscarded: boolean;
} {
  const { database } = useServices();
  const upload = useQueuedFramie(framieId);
  const [wasQueued] = useState(upload !== undefined);
  const pendingCover = usePendingCover(framieId);
  const queuedFramie = upload && toListedFramie(upload);
  const query = useFramie(framieId, { isEnabled: !queuedFramie?.uploadStatus });
  const cachedFramie = useMemo(() => findCachedFramie(database, framieId), [database, framieId]);
  const isNotFound = !upload && hasErrorCode(query.error, 'framie_not_found');

  useEffect(() => {
    if (isNotFound) {
      evictFramie(database, framieId);
    }
  }, [database, framieId, isNotFound]);

  const framie: DisplayedFramie | null = query.data ?? queuedFramie ?? cachedFramie;
  if (!framie || isNotFound) {
    // An accepted upload leaves the queue only after its framie has loaded.
    return { framie: null, query, isDiscarded: wasQueued };
  }
  const displayedFramie = pendingCover ? { ...framie, localUri: pendingCover.localUri } : framie;
  return { framie: displayedFramie, query, isDiscarded: false };
}
