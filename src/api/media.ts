import type { UploadPart } from '../services/storage';
import type { UploadMediaResponses } from './generated';
import { client } from './generated/client.gen';
import { getAuthorizationHeaders } from './mediaUrl';

/** Enough for a 3 MB photo at 150 kbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;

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
  const body = new FormData();
  body.append('file', part as Blob);
  const { data } = await client.post<UploadMediaResponses, unknown, true>({
    url: '/media',
    body,
    bodySerializer: null,
    headers: token ? getAuthorizationHeaders(token) : undefined,
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return data.path;
}
