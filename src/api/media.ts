import type { AxiosProgressEvent } from 'axios';

import type { UploadPart } from '../services/storage';
import { ApiError } from './ApiError';
import type { UploadMediaResponses } from './generated';
import { client } from './generated/client.gen';
import { getAuthorizationHeaders } from './mediaUrl';

/** An upload has no total time limit. It fails when it makes no progress for this long. */
const STALL_TIMEOUT_MS = 60_000;
/** Progress counts bytes in the socket's buffer, which a slow link then takes long to drain. */
const RESPONSE_TIMEOUT_MS = 180_000;

interface UploadOptions {
  /** Defaults to the current session's token. */
  token?: string;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Resolves with the media path. The generated serialiser would stringify a React Native part. */
export async function uploadPhoto(
  part: UploadPart,
  { token, signal, onProgress }: UploadOptions = {},
): Promise<string> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timeoutId = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);

  function handleProgress({ progress = 0 }: AxiosProgressEvent) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortRequest, progress < 1 ? STALL_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
    onProgress?.(progress);
  }

  const body = new FormData();
  body.append('file', part as Blob);
  try {
    const { data } = await client.post<UploadMediaResponses, unknown, true>({
      url: '/media',
      body,
      bodySerializer: null,
      // React Native appends the boundary. Without the header, axios declares a URL-encoded form.
      headers: {
        'Content-Type': 'multipart/form-data',
        ...(token && getAuthorizationHeaders(token)),
      },
      signal: controller.signal,
      timeout: 0,
      onUploadProgress: handleProgress,
    });
    return data.path;
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal?.aborted;
    throw hasStalled ? new ApiError({ code: 'timeout' }) : error;
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
}
