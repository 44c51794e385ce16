import { useMemo } from 'react';

import type { FramieStatus, FramieSummary } from '../../api/generated';
import type { Upload } from '../../offline/uploads/types';
import { useQueuedFramies } from '../../offline/uploads/uploadStore';

/** The state of a photo that the server does not have. */
export type UnsentStatus = 'pending' | 'failed';

/** A framie from the server, or one that is still in the upload queue. */
export interface ListedFramie extends Omit<FramieSummary, 'coverPath'> {
  coverPath: string | null;
  localUri?: string;
  status?: FramieStatus;
  uploadStatus?: UnsentStatus;
}

export function getUploadStatus({ status }: Upload): UnsentStatus | undefined {
  return status === 'accepted' ? undefined : status;
}

export function toListedFramie(upload: Upload<'framie'>): ListedFramie & { description: string } {
  return {
    ...upload.payload,
    id: upload.framieId,
    placeLabel: null,
    coverPath: null,
    localUri: upload.localUri,
    matchCount: 0,
    isMatched: false,
    uploadStatus: getUploadStatus(upload),
  };
}

/** Newest first. */
export function useQueuedListedFramies(): ListedFramie[] {
  const uploads = useQueuedFramies();
  return useMemo(() => uploads.map(toListedFramie).reverse(), [uploads]);
}

/** Queued framies come first. One that the server already lists appears once. */
export function mergeFramies(
  queuedFramies: ListedFramie[],
  savedFramies: ListedFramie[],
): ListedFramie[] {
  const savedIds = new Set(savedFramies.map(({ id }) => id));
  return [...queuedFramies.filter(({ id }) => !savedIds.has(id)), ...savedFramies];
}
