import { focusManager } from '@tanstack/react-query';

import { ApiError } from '../../api/ApiError';
import type { Rewards } from '../../api/generated';
import type { Services } from '../../services';
import { insertCompletion } from './completionTable';
import { computeRetryDelayMs, MAX_ATTEMPTS } from './retryPolicy';
import type { PendingUpload, UploadErrorCode } from './types';
import { isApiReachable, type RequestOptions, sendUpload } from './uploadRequests';
import { updateMediaPath, updateUploadStatus } from './uploadTable';

/** `aborted` and `unreachable` use no attempt. A 401 is `unreachable` until the next sign-in. */
export type AttemptResult =
  | { type: 'accepted'; rewards: Rewards }
  | { type: 'retry'; delayMs: number }
  | { type: 'failed'; errorCode: UploadErrorCode }
  | { type: 'aborted' }
  | { type: 'unreachable' };

/** Codes of failures that a dead link, a captive portal or a proxy can cause. */
const CONNECTION_ERROR_CODES = ['timeout', 'unreachable', 'unknown'];

async function isConnectionFailure(error: ApiError, wasInBackground: boolean): Promise<boolean> {
  // The system suspends an app in the background, which drops its connections.
  if (wasInBackground && error.status === undefined) {
    return true;
  }
  if (error.code === 'offline' || error.status === 401) {
    return true;
  }
  return CONNECTION_ERROR_CODES.includes(error.code) && !(await isApiReachable());
}

function recordFailure(
  { database }: Services,
  upload: PendingUpload,
  error: ApiError,
): AttemptResult {
  const attempts = upload.attempts + 1;
  const errorCode = error.code;
  const isMediaLost = errorCode === 'media_not_found';
  if (isMediaLost) {
    updateMediaPath(database, upload.id, null);
  }
  if ((error.isTransient || isMediaLost) && attempts < MAX_ATTEMPTS) {
    updateUploadStatus(database, upload.id, { status: 'pending', attempts, errorCode });
    const delayMs = isMediaLost ? 0 : computeRetryDelayMs(attempts, error.retryAfterMs);
    return { type: 'retry', delayMs };
  }
  updateUploadStatus(database, upload.id, { status: 'failed', attempts, errorCode });
  return { type: 'failed', errorCode };
}

/** Sends `upload` once and commits the result to its row. */
export async function attemptUpload(
  services: Services,
  upload: PendingUpload,
  options: RequestOptions,
): Promise<AttemptResult> {
  const { database, files } = services;
  const { id, attempts } = upload;
  if (upload.mediaPath === null && !files.hasFile(upload.fileName)) {
    updateUploadStatus(database, id, { status: 'failed', attempts, errorCode: 'photo_missing' });
    return { type: 'failed', errorCode: 'photo_missing' };
  }

  let wasInBackground = !focusManager.isFocused();
  const unsubscribe = focusManager.subscribe((isFocused) => {
    wasInBackground ||= !isFocused;
  });
  let rewards: Rewards;
  try {
    rewards = await sendUpload(services, upload, options);
  } catch (error) {
    if (options.signal.aborted) {
      return { type: 'aborted' };
    }
    const apiError = error instanceof ApiError ? error : new ApiError({ code: 'unknown' });
    if (await isConnectionFailure(apiError, wasInBackground)) {
      return { type: 'unreachable' };
    }
    return recordFailure(services, upload, apiError);
  } finally {
    unsubscribe();
  }

  database.runTransaction(() => {
    updateUploadStatus(database, id, { status: 'accepted', attempts, errorCode: null });
    insertCompletion(database, upload.userId, rewards);
  });
  return { type: 'accepted', rewards };
}
