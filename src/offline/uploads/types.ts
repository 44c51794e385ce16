import type { ApiErrorCode } from '../../api/ApiError';
import type { Category } from '../../api/generated';

// Payloads are stored as JSON, so changing either interface needs a migration.
export interface MatchPayload {
  takenLat: number;
  takenLng: number;
  accuracyM: number;
  /** ISO 8601 with the UTC offset of the capture site. */
  takenAt: string;
}

export interface FramiePayload {
  title: string;
  description: string;
  category: Category;
  lat: number;
  lng: number;
}

export type UploadContent =
  | { kind: 'match'; payload: MatchPayload }
  | { kind: 'framie'; payload: FramiePayload }
  | { kind: 'framieCover'; payload: null };

export type UploadKind = UploadContent['kind'];

/** `photo_not_stored`: the copy failed, and the original is still at `sourceUri`. */
export type UploadErrorCode = ApiErrorCode | 'photo_missing' | 'photo_not_stored';

export type NewUpload = UploadContent & {
  /** The idempotency key of the request. For a new framie it equals `framieId`. */
  id: string;
  framieId: string;
  title: string;
  /** The original photo in temporary storage. */
  sourceUri: string;
};

/**
 * `storing`: the photo is being copied to durable storage. `failed`: only the user restarts it.
 * `accepted`: the server has it, and the cached queries do not show it yet.
 */
export type UploadStatus = 'storing' | 'pending' | 'failed' | 'accepted';

export type PendingUpload = NewUpload & {
  userId: string;
  /** Relative to the documents directory. */
  fileName: string;
  /** Set once the server has the photo, so that a retry does not send it again. */
  mediaPath: string | null;
  status: UploadStatus;
  attempts: number;
  errorCode: UploadErrorCode | null;
  createdAtMs: number;
};

/** A stored upload as screens see it. */
export type Upload<Kind extends UploadKind = UploadKind> = PendingUpload & {
  kind: Kind;
  status: Exclude<UploadStatus, 'storing'>;
  localUri: string;
};

/** Why the queue sends nothing. `unreachable`: the device is online but the API does not answer. */
export type PauseReason = 'offline' | 'wifi_required' | 'unreachable';
