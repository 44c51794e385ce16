import { useMemo } from 'react';
import { create } from 'zustand';

import type { PauseReason, Upload, UploadKind } from './types';

interface UploadState {
  /** The signed-in account's uploads, oldest first. */
  uploads: Upload[];
  /** `progress` is a fraction from 0 to 1. */
  activeUpload: { id: string; progress: number } | null;
  pauseReason: PauseReason | null;
}

/** A read-only view of the queue, which `UploadQueue` keeps current. */
export const useUploadStore = create<UploadState>(() => ({
  uploads: [],
  activeUpload: null,
  pauseReason: null,
}));

function useUploadsOfKind<Kind extends UploadKind>(kind: Kind): Upload<Kind>[] {
  const uploads = useUploadStore((state) => state.uploads);
  return useMemo(
    () => uploads.filter((upload): upload is Upload<Kind> => upload.kind === kind),
    [kind, uploads],
  );
}

function useNewestUpload<Kind extends UploadKind>(
  kind: Kind,
  framieId: string,
): Upload<Kind> | undefined {
  return useUploadsOfKind(kind).findLast((upload) => upload.framieId === framieId);
}

/** The newest queued match of each framie, by framie id. */
export function usePendingMatches(): ReadonlyMap<string, Upload<'match'>> {
  const matches = useUploadsOfKind('match');
  return useMemo(() => new Map(matches.map((match) => [match.framieId, match])), [matches]);
}

export function usePendingMatch(framieId: string): Upload<'match'> | undefined {
  return useNewestUpload('match', framieId);
}

/** New framies that the cached queries do not hold yet. They can be shown and matched. */
export function useQueuedFramies(): Upload<'framie'>[] {
  return useUploadsOfKind('framie');
}

export function useQueuedFramie(framieId: string): Upload<'framie'> | undefined {
  return useNewestUpload('framie', framieId);
}

export function usePendingCover(framieId: string): Upload<'framieCover'> | undefined {
  return useNewestUpload('framieCover', framieId);
}

/** The number of photos that exist only on this device, failed ones included. */
export function usePendingUploadCount(): number {
  return useUploadStore(
    ({ uploads }) => uploads.filter(({ status }) => status !== 'accepted').length,
  );
}
