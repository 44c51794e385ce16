import type { PendingUpload } from './types';

export const MAX_ATTEMPTS = 5;

const FIRST_RETRY_DELAY_MS = 3000;
const RETRY_DELAY_FACTOR = 4;
const MAX_RETRY_DELAY_MS = 3_600_000;

/** 3 s, 12 s, 48 s and 192 s, or the server's `Retry-After` when that is longer. */
export function computeRetryDelayMs(attempts: number, retryAfterMs = 0): number {
  const backoffMs = FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** (attempts - 1);
  return Math.min(Math.max(backoffMs, retryAfterMs), MAX_RETRY_DELAY_MS);
}

/** A queued framie precedes everything that refers to it, and covers are sent in order. */
export function findPrerequisite<Item extends PendingUpload>(
  upload: Item,
  uploads: readonly Item[],
): Item | undefined {
  const earlierUploads = uploads.slice(0, uploads.indexOf(upload));
  return earlierUploads.find(({ framieId, kind, status }) => {
    if (framieId !== upload.framieId || status === 'accepted') {
      return false;
    }
    const isEarlierCover = kind === 'framieCover' && upload.kind === 'framieCover';
    return kind === 'framie' || (isEarlierCover && status !== 'failed');
  });
}
