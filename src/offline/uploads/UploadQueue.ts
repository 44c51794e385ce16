import type { Rewards } from '../../api/generated';
import { usePreferencesStore } from '../../preferences/preferencesStore';
import type { Services } from '../../services';
import { getSession, type Session } from '../../session/sessionStore';
import { createSerialRunner } from '../createSerialRunner';
import { attemptUpload } from './attemptUpload';
import {
  createUpload,
  destroyUpload,
  getLocalUri,
  recoverUpload,
  restoreUpload,
} from './photoFiles';
import { findPrerequisite } from './retryPolicy';
import type { NewUpload, PauseReason, PendingUpload, Upload, UploadErrorCode } from './types';
import { useUploadStore } from './uploadStore';
import { resetUpload, selectUploads } from './uploadTable';

/** How often the queue tries again while the device is online and the API does not answer. */
const UNREACHABLE_RETRY_DELAY_MS = 15_000;

type TimeoutId = ReturnType<typeof setTimeout>;

export interface UploadListener {
  onAccepted(upload: PendingUpload, rewards: Rewards): void;
  onFailed(upload: PendingUpload, errorCode: UploadErrorCode): void;
  /** Called when nothing more can be sent for now. */
  onIdle(): void;
}

/** Sends the signed-in account's photos one at a time. SQLite holds all state that must last. */
export class UploadQueue {
  private isStopped = false;
  private activeRequest: { uploadId: string; controller: AbortController } | null = null;
  private unreachableTimeoutId: TimeoutId | undefined;
  /** An upload is in backoff while it has an entry. A timer is immune to clock changes. */
  private readonly backoffTimeoutIds = new Map<string, TimeoutId>();
  /** Rows with status `storing` that this process is copying, and so need no recovery. */
  private readonly storingIds = new Set<string>();

  /** Sends every upload that is due. Overlapping calls share one run, and none rejects. */
  readonly process = createSerialRunner(() => this.run());

  constructor(
    private readonly services: Services,
    private readonly listener: UploadListener,
  ) {}

  /** Resolves when the photo is in durable storage, and rejects when it cannot be stored. */
  async enqueue(upload: NewUpload): Promise<void> {
    const session = getSession();
    if (!session) {
      throw new Error(`Cannot enqueue the upload id=${upload.id} without a session`);
    }
    const queuedUpload = this.listUploads().find(({ id }) => id === upload.id);
    if (queuedUpload && this.services.files.hasFile(queuedUpload.fileName)) {
      return;
    }
    this.storingIds.add(upload.id);
    try {
      if (queuedUpload) {
        await restoreUpload(this.services, { ...queuedUpload, sourceUri: upload.sourceUri });
      } else {
        await createUpload(this.services, session.user.id, upload);
      }
    } finally {
      this.storingIds.delete(upload.id);
    }
    this.publishUploads();
    void this.process();
  }

  /** Like `process`, without waiting for any backoff. */
  processImmediately(): Promise<void> {
    this.clearBackoffs();
    return this.process();
  }

  /** Gives each upload all of its attempts again. */
  retry(uploadIds: string[]): Promise<void> {
    for (const { id, status, errorCode } of this.listUploads()) {
      if (uploadIds.includes(id) && ['pending', 'failed'].includes(status)) {
        resetUpload(
          this.services.database,
          id,
          errorCode === 'photo_not_stored' ? 'storing' : 'pending',
        );
        this.clearBackoff(id);
      }
    }
    this.publishUploads();
    return this.process();
  }

  async discard(upload: PendingUpload): Promise<void> {
    if (this.activeRequest?.uploadId === upload.id) {
      this.abortRequest();
    }
    await destroyUpload(this.services, upload);
    this.publishUploads();
    void this.process();
  }

  /** The interrupted upload uses no attempt, and restarts if it may still be sent. */
  abortRequest(): void {
    this.activeRequest?.controller.abort();
  }

  stop(): void {
    this.isStopped = true;
    this.abortRequest();
    this.clearBackoffs();
    clearTimeout(this.unreachableTimeoutId);
  }

  /** Copies the signed-in account's rows to `useUploadStore`. */
  publishUploads(): void {
    const uploads = this.listUploads()
      .map((upload) => ({ ...upload, localUri: getLocalUri(this.services, upload) }))
      .filter((upload): upload is Upload => upload.status !== 'storing');
    this.publishState({ uploads });
  }

  private publishState(state: Partial<ReturnType<typeof useUploadStore.getState>>): void {
    if (!this.isStopped) {
      useUploadStore.setState(state);
    }
  }

  private listUploads(): PendingUpload[] {
    const session = getSession();
    return session ? selectUploads(this.services.database, session.user.id) : [];
  }

  private async run(): Promise<void> {
    clearTimeout(this.unreachableTimeoutId);
    await this.recoverInterruptedUploads();
    let hasSentUpload = true;
    while (hasSentUpload) {
      hasSentUpload = await this.sendNextUpload();
    }
    if (!this.isStopped) {
      this.listener.onIdle();
    }
  }

  private async recoverInterruptedUploads(): Promise<void> {
    const interruptedUploads = this.listUploads().filter(
      ({ id, status }) => status === 'storing' && !this.storingIds.has(id),
    );
    for (const upload of interruptedUploads) {
      await recoverUpload(this.services, upload);
      this.publishUploads();
    }
  }

  private async getPauseReason(): Promise<PauseReason | null> {
    const { isOnline, isWifi } = await this.services.connectivity.getState();
    if (!isOnline) {
      return 'offline';
    }
    return usePreferencesStore.getState().isWifiOnlyUploads && !isWifi ? 'wifi_required' : null;
  }

  private findDueUpload(): PendingUpload | undefined {
    const uploads = this.listUploads();
    return uploads.find(
      (upload) =>
        upload.status === 'pending' &&
        !this.backoffTimeoutIds.has(upload.id) &&
        !findPrerequisite(upload, uploads),
    );
  }

  /** Resolves with false when nothing can be sent now. */
  private async sendNextUpload(): Promise<boolean> {
    const pauseReason = await this.getPauseReason();
    this.publishState({ pauseReason });
    // Read in the same tick, so the token belongs to the upload's owner.
    const session = getSession();
    const upload = this.findDueUpload();
    if (this.isStopped || pauseReason || !session || !upload) {
      return false;
    }

    const result = await this.runAttempt(upload, session);
    if (this.isStopped) {
      return false;
    }
    switch (result.type) {
      case 'accepted':
        this.listener.onAccepted(upload, result.rewards);
        return true;
      case 'failed':
        this.listener.onFailed(upload, result.errorCode);
        return true;
      case 'retry':
        this.startBackoff(upload.id, result.delayMs);
        return true;
      case 'aborted':
        return true;
      case 'unreachable':
        this.publishState({ pauseReason: 'unreachable' });
        this.unreachableTimeoutId = setTimeout(() => this.process(), UNREACHABLE_RETRY_DELAY_MS);
        return false;
    }
  }

  private async runAttempt(upload: PendingUpload, { token }: Session) {
    const { id } = upload;
    const controller = new AbortController();
    this.activeRequest = { uploadId: id, controller };
    this.publishState({ activeUpload: { id, progress: upload.mediaPath === null ? 0 : 1 } });
    try {
      return await attemptUpload(this.services, upload, {
        token,
        signal: controller.signal,
        onProgress: (progress) => {
          // axios throttles progress events, so the last one can follow the response.
          if (this.activeRequest?.controller === controller) {
            this.publishState({ activeUpload: { id, progress } });
          }
        },
      });
    } finally {
      this.activeRequest = null;
      this.publishUploads();
      this.publishState({ activeUpload: null });
    }
  }

  private startBackoff(uploadId: string, delayMs: number): void {
    if (delayMs === 0) {
      return;
    }
    const timeoutId = setTimeout(() => {
      this.backoffTimeoutIds.delete(uploadId);
      void this.process();
    }, delayMs);
    this.backoffTimeoutIds.set(uploadId, timeoutId);
  }

  private clearBackoff(uploadId: string): void {
    clearTimeout(this.backoffTimeoutIds.get(uploadId));
    this.backoffTimeoutIds.delete(uploadId);
  }

  private clearBackoffs(): void {
    this.backoffTimeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
    this.backoffTimeoutIds.clear();
  }
}
