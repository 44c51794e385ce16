import type { Services } from '../services';
import type { Unsubscribe } from '../services/subscription';
import { createSerialRunner } from './createSerialRunner';
import { migrateDatabase } from './migrations';
import { persistQueryCache } from './queryCache';
import { loadStoredMedia } from './storedMedia';
import { subscribeQueueTriggers } from './uploads/queueTriggers';
import { settleAcceptedUploads } from './uploads/settleUploads';
import { UploadFeedback } from './uploads/UploadFeedback';
import { UploadQueue } from './uploads/UploadQueue';
import { useUploadStore } from './uploads/uploadStore';

/** The offline machinery of one process. It works without a mounted component. */
class OfflineRuntime {
  readonly feedback: UploadFeedback;
  readonly queue: UploadQueue;
  private readonly subscriptions: Unsubscribe[];
  private idleWork: Promise<unknown> = Promise.resolve();

  private readonly settleUploads = createSerialRunner(async () => {
    // After a failure the uploads stay accepted, and the queue's next run settles them.
    await settleAcceptedUploads(this.services).catch(() => {});
    this.queue.publishUploads();
  });

  constructor(readonly services: Services) {
    migrateDatabase(services.database);
    loadStoredMedia(services.database);
    this.feedback = new UploadFeedback(services);
    this.queue = new UploadQueue(services, {
      onAccepted: (upload, rewards) => this.feedback.reportAccepted(upload, rewards),
      onFailed: (upload, errorCode) => this.feedback.reportFailed(upload, errorCode),
      onIdle: () => {
        this.idleWork = Promise.all([this.feedback.reportIdle(), this.settleUploads()]);
      },
    });
    this.subscriptions = [
      persistQueryCache(services.database),
      ...subscribeQueueTriggers(services, this.queue),
    ];
    this.queue.publishUploads();
    void this.queue.process();
  }

  /** Resolves when every photo that can be sent now has been sent and reported. */
  async synchronize(): Promise<void> {
    await this.queue.processImmediately();
    await this.idleWork;
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.queue.stop();
  }
}

let runtime: OfflineRuntime | null = null;

export function isOfflineRuntimeRunning(services: Services): boolean {
  return runtime?.services === services;
}

/** Does nothing when it is already running: the app and a background task share one queue. */
export function startOfflineRuntime(services: Services): void {
  if (!isOfflineRuntimeRunning(services)) {
    stopOfflineRuntime();
    runtime = new OfflineRuntime(services);
  }
}

export function stopOfflineRuntime(): void {
  runtime?.stop();
  runtime = null;
  useUploadStore.setState(useUploadStore.getInitialState());
}

export function getOfflineRuntime(): OfflineRuntime {
  if (!runtime) {
    throw new Error('getOfflineRuntime() requires an earlier initializeApp()');
  }
  return runtime;
}
