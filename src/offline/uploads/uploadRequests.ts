import { ApiError } from '../../api/ApiError';
import {
  createFramie,
  createMatch,
  getHealth,
  type Rewards,
  updateFramie,
} from '../../api/generated';
import { uploadPhoto } from '../../api/media';
import type { Services } from '../../services';
import type { PendingUpload } from './types';
import { updateMediaPath } from './uploadTable';

const NO_REWARDS: Rewards = { pointEvents: [], newMedals: [], completedAdventures: [] };

export interface RequestOptions {
  /** The token of the account that owns the upload. */
  token: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

async function attachPhoto(
  upload: PendingUpload,
  mediaPath: string,
  { token, signal }: RequestOptions,
): Promise<{ id: string; rewards?: Rewards }> {
  const { id, framieId } = upload;
  const options = { auth: token, signal };
  switch (upload.kind) {
    case 'match': {
      const body = { ...upload.payload, id, framieId, photoPath: mediaPath };
      return (await createMatch({ ...options, body })).data;
    }
    case 'framie': {
      const body = { ...upload.payload, id, coverPath: mediaPath };
      return (await createFramie({ ...options, body })).data;
    }
    case 'framieCover': {
      const body = { coverPath: mediaPath };
      return (await updateFramie({ ...options, path: { framie_id: framieId }, body })).data;
    }
  }
}

/** Status 200 alone proves nothing: a captive portal or a truncated body can carry it. */
function requireResponseField(value: unknown, fieldName: string): string {
  if (typeof value !== 'string') {
    throw new ApiError({ code: 'unreachable', message: `The response has no field=${fieldName}` });
  }
  return value;
}

/** Sends the photo unless the server has it, then the record. Safe to repeat after any failure. */
export async function sendUpload(
  { database, files }: Services,
  upload: PendingUpload,
  options: RequestOptions,
): Promise<Rewards> {
  let { mediaPath } = upload;
  if (mediaPath === null) {
    const part = files.createJpegUploadPart(upload.fileName);
    mediaPath = requireResponseField(await uploadPhoto(part, options), 'path');
    updateMediaPath(database, upload.id, mediaPath);
  }
  const record = await attachPhoto(upload, mediaPath, options);
  requireResponseField(record.id, 'id');
  return record.rewards ?? NO_REWARDS;
}

export async function isApiReachable(): Promise<boolean> {
  try {
    return (await getHealth()).data.status === 'ok';
  } catch {
    return false;
  }
}
