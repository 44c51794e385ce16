import { focusManager, hashKey, onlineManager, type Query } from '@tanstack/react-query';

import { type GetAdventureResponse, listAdventures } from '../../api/generated';
import { getAdventureOptions } from '../../api/generated/@tanstack/react-query.gen';
import { getOperationId } from '../../api/operations';
import { queryClient } from '../../api/queryClient';
import { createTileCoverageOptions } from '../../api/tiles';
import type { Services } from '../../services';
import type { Unsubscribe } from '../../services/subscription';
import { getSession } from '../../session/sessionStore';
import { createSerialRunner } from '../createSerialRunner';
import { FAIL_FAST } from '../queryCache';
import { pruneStoredMedia } from '../storedMedia';
import { computeSignature, getMapPackPrefix, listDownloadSteps } from './downloadSteps';
import { addResource, deleteDownload, saveDownload, selectDownloads } from './downloadTable';
import { type AdventureDownload, useDownloadStore } from './useAdventureDownload';

const MAX_DOWNLOAD_COUNT = 20;

/** Keeps a copy of each active adventure of one signed-in account on the device. */
export class AdventureDownloader {
  private isStopped = false;
  private activeAdventureId: string | null = null;

  /** Downloads what is missing and deletes what is no longer active. Never rejects. */
  readonly synchronize = createSerialRunner(() => this.run());

  constructor(private readonly services: Services) {}

  /** Synchronises now, on reconnect, on resume and whenever a query shows a change. */
  start(): Unsubscribe {
    const subscriptions = [
      onlineManager.subscribe((isOnline) => isOnline && this.synchronize()),
      focusManager.subscribe((isFocused) => isFocused && this.synchronize()),
      queryClient.getQueryCache().subscribe((event) => {
        const isSuccess = event.type === 'updated' && event.action.type === 'success';
        if (isSuccess && this.indicatesChange(event.query as Query)) {
          void this.synchronize();
        }
      }),
    ];
    this.publishDownloads();
    void this.synchronize();
    return () => {
      this.isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      useDownloadStore.setState({}, true);
    };
  }

  private indicatesChange(query: Query): boolean {
    const operation = getOperationId(query);
    if (operation !== 'getAdventure') {
      // A deleted adventure shows only in the list.
      return operation === 'listAdventures';
    }
    const adventure = query.state.data as GetAdventureResponse;
    return adventure.id !== this.activeAdventureId && !this.isUpToDate(adventure);
  }

  private isUpToDate(adventure: GetAdventureResponse): boolean {
    const row = selectDownloads(this.services.database).find(
      ({ adventureId }) => adventureId === adventure.id,
    );
    if (adventure.view === 'owner' && adventure.status === 'active') {
      return row?.completedSignature === computeSignature(adventure);
    }
    return row === undefined;
  }

  private publishDownloads(): void {
    const entries = selectDownloads(this.services.database).map(
      ({ adventureId, completedSignature }): [string, AdventureDownload] => [
        adventureId,
        completedSignature === null
          ? { status: 'waiting', progress: 0 }
          : { status: 'available', progress: 1 },
      ],
    );
    if (!this.isStopped) {
      useDownloadStore.setState(Object.fromEntries(entries), true);
    }
  }

  private publishProgress(adventureId: string, progress: number): void {
    if (!this.isStopped) {
      useDownloadStore.setState({ [adventureId]: { status: 'downloading', progress } });
    }
  }

  /** Called after each await, so that nothing is stored for an account that has signed out. */
  private requireToken(): string {
    const token = getSession()?.token;
    if (this.isStopped || !token) {
      throw new Error('The download was stopped by a sign-out');
    }
    return token;
  }

  private async run(): Promise<void> {
    const activeIds = await this.fetchActiveIds();
    if (activeIds === null) {
      return;
    }
    await this.deleteOtherDownloads(activeIds);
    for (const adventureId of activeIds) {
      this.activeAdventureId = adventureId;
      // A failed download stays `waiting`, and the next trigger resumes it.
      await this.download(adventureId).catch(() => {});
      this.activeAdventureId = null;
      this.publishDownloads();
    }
    await pruneStoredMedia(this.services);
  }

  /** Null when the list cannot be loaded. */
  private async fetchActiveIds(): Promise<string[] | null> {
    try {
      const { data } = await listAdventures({
        query: { status: ['active'], limit: MAX_DOWNLOAD_COUNT },
      });
      this.requireToken();
      return data.items.filter(({ status }) => status === 'active').map(({ id }) => id);
    } catch {
      return null;
    }
  }

  private async deleteOtherDownloads(activeIds: string[]): Promise<void> {
    const { database, map } = this.services;
    for (const { adventureId } of selectDownloads(database)) {
      if (!activeIds.includes(adventureId)) {
        await map.deletePacks(getMapPackPrefix(adventureId));
        deleteDownload(database, adventureId);
      }
    }
    this.publishDownloads();
  }

  private async download(adventureId: string): Promise<void> {
    const { services } = this;
    const { database } = services;
    this.requireToken();
    const options = {
      ...getAdventureOptions({ path: { adventure_id: adventureId } }),
      ...FAIL_FAST,
    };
    const cachedAdventure = await queryClient.ensureQueryData(options);
    const token = this.requireToken();
    if (useDownloadStore.getState()[adventureId] && this.isUpToDate(cachedAdventure)) {
      return;
    }

    saveDownload(database, { adventureId, completedSignature: null });
    addResource(database, adventureId, hashKey(options.queryKey));
    // Without the coverage, a map has no source from which to draw the packs.
    addResource(database, adventureId, hashKey(createTileCoverageOptions().queryKey));
    this.publishProgress(adventureId, 0);
    const [adventure, { streetTiles }] = await Promise.all([
      queryClient.fetchQuery(options),
      queryClient.fetchQuery({ ...createTileCoverageOptions(), ...FAIL_FAST }),
    ]);
    if (adventure.view !== 'owner') {
      return;
    }

    const steps = listDownloadSteps({ services, token, adventureId }, adventure, streetTiles);
    for (const [index, runStep] of steps.entries()) {
      this.requireToken();
      this.publishProgress(adventureId, index / steps.length);
      await runStep((fraction) => {
        this.publishProgress(adventureId, (index + fraction) / steps.length);
      });
    }
    this.requireToken();
    saveDownload(database, { adventureId, completedSignature: computeSignature(adventure) });
  }
}
