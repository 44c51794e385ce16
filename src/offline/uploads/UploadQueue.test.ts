import { focusManager } from '@tanstack/react-query';

import {
  createErrorResponse,
  createNetworkFailure,
  neverRespond,
  type RecordedRequest,
} from '../../../dev/testing/FakeApi';
import { createMe } from '../../../dev/testing/sessionFactories';
import {
  advanceTime,
  createQueueContext,
  enqueueTestFramie,
  enqueueTestMatch,
  failOnce,
  getTestPhotoUri,
  HOUR_MS,
  listUploads,
  restartApp,
  TEST_CAPTURE,
} from '../../../dev/testing/uploadHelpers';
import type { FramieCreate, MatchCreate } from '../../api/generated';
import { updatePreferences } from '../../preferences/preferencesStore';
import { endSession, startSession } from '../../session/sessionLifecycle';
import { runBackgroundSync } from '../backgroundSync';
import { discardAccountUploads, enqueueFramieCover } from './enqueue';
import { selectUploads } from './uploadTable';

const OTHER_SESSION = { token: 'other-token', user: createMe({ id: 'other-user' }) };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('order', () => {
  test('sends both photos when one is enqueued during an upload and the app is killed', async () => {
    const { api, server, services } = await createQueueContext();
    api.stub({ 'POST /media': failOnce(neverRespond(), server.uploadMedia) });
    await enqueueTestMatch('A');
    await advanceTime();
    await enqueueTestMatch('B');

    await restartApp(services);
    await advanceTime();

    expect(server.listPhotoContents()).toEqual(['A', 'B'].map(getTestPhotoUri));
  });

  test('sends one photo at a time on a slow link, past one that fails', async () => {
    const { api, server } = await createQueueContext();
    const transferMs = (500_000 * 8 * 1000) / 150_000;
    const uploadMedia = failOnce(createErrorResponse(422, 'image_corrupt'), server.uploadMedia);
    api.stub({
      'POST /media': async (request: RecordedRequest) => {
        await new Promise((resolve) => setTimeout(resolve, transferMs));
        return uploadMedia(request);
      },
    });
    await Promise.all(['A', 'B', 'C'].map((title) => enqueueTestMatch(title)));

    await advanceTime(transferMs / 2);
    expect(api.getRequests('POST /media')).toHaveLength(1);
    await advanceTime(3 * transferMs);

    expect(server.listPhotoContents()).toEqual(['B', 'C'].map(getTestPhotoUri));
  });

  test('holds a match until its queued framie is accepted', async () => {
    const { api, server } = await createQueueContext();
    const failure = createErrorResponse(500, 'internal_error');
    api.stub({ 'POST /framies': failOnce(failure, server.createFramie) });

    const framie = await enqueueTestFramie();
    const match = await enqueueTestMatch('Match', framie.framieId);
    await advanceTime(HOUR_MS);

    expect([...server.records.keys()]).toEqual([framie.id, match.id]);
  });

  test('ends with the newer of two covers when the older one is retried', async () => {
    const { api, server } = await createQueueContext();
    const failure = createErrorResponse(500, 'internal_error');
    api.stub({ 'PATCH /framies/*': failOnce(failure, () => ({ id: 'mill' })) });

    await enqueueFramieCover({ framieId: 'mill', title: 'Mill', photoUri: 'older' });
    await enqueueFramieCover({ framieId: 'mill', title: 'Mill', photoUri: 'newer' });
    await advanceTime(HOUR_MS);

    const { coverPath } = api.getRequests('PATCH /framies/mill').at(-1)?.body as FramieCreate;
    expect(server.photoContentsByPath.get(coverPath)).toBe('newer');
  });
});

describe('accounts', () => {
  test('keeps 30 matches through three days offline and an expired session', async () => {
    const { api, server, services } = await createQueueContext('offline');
    for (let index = 0; index < 30; index++) {
      await enqueueTestMatch(`Framie ${index}`);
    }
    await advanceTime(72 * HOUR_MS);
    api.stub({ 'POST /media': createErrorResponse(401, 'unauthenticated') });
    services.device.configure({ connectivity: 'wifi' });
    await advanceTime(HOUR_MS);
    const rows = selectUploads(services.database, createMe().id);
    expect(rows.map(({ attempts }) => attempts)).toEqual(Array(30).fill(0));

    api.stub(server.stubs);
    await startSession(services, { token: 'new-token', user: createMe() });
    await advanceTime(1000);

    const takenAts = [...server.records.values()].map(({ body }) => (body as MatchCreate).takenAt);
    expect(takenAts).toEqual(Array(30).fill(TEST_CAPTURE.takenAt));
  });

  test('neither shows nor sends a photo while another account is signed in', async () => {
    const { api, services } = await createQueueContext('offline');
    await enqueueTestMatch();

    await endSession(services);
    await startSession(services, OTHER_SESSION);
    services.device.configure({ connectivity: 'wifi' });
    await advanceTime(HOUR_MS);

    expect(listUploads()).toEqual([]);
    expect(api.getRequests('POST /media')).toEqual([]);
  });

  test('creates no match when the account changes during the photo upload', async () => {
    const { api, server, services } = await createQueueContext();
    api.stub({
      'POST /media': async (request: RecordedRequest) => {
        await startSession(services, OTHER_SESSION);
        return server.uploadMedia(request);
      },
    });

    await enqueueTestMatch();
    await advanceTime(HOUR_MS);

    expect(api.getRequests('POST /matches')).toEqual([]);
  });

  test('deletes the photos of a deleted account', async () => {
    const { services } = await createQueueContext('offline');
    await enqueueTestMatch();
    await endSession(services);

    await discardAccountUploads(createMe().id);

    expect(selectUploads(services.database, createMe().id)).toEqual([]);
    expect(services.files.blobsByFileName.size).toBe(0);
  });
});

describe('triggers', () => {
  test('waits on mobile data until Wi-Fi when the preference is on', async () => {
    const { server, services } = await createQueueContext('cellular');
    await updatePreferences(services.keyValueStorage, { isWifiOnlyUploads: true });
    await enqueueTestMatch();
    await advanceTime(HOUR_MS);
    expect(server.records.size).toBe(0);

    services.device.configure({ connectivity: 'wifi' });
    await advanceTime();

    expect(server.records.size).toBe(1);
  });

  test('cuts a backoff short on reconnect', async () => {
    const { api, server, services } = await createQueueContext();
    api.stub({ 'POST /matches': createErrorResponse(500, 'internal_error') });
    await enqueueTestMatch();
    await advanceTime(70_000);
    api.stub(server.stubs);

    services.device.configure({ connectivity: 'offline' });
    services.device.configure({ connectivity: 'cellular' });
    await advanceTime();

    expect(server.records.size).toBe(1);
  });

  test('processes the queue on resume', async () => {
    const { api, server } = await createQueueContext();
    api.stub({ 'GET /health': createNetworkFailure(), 'POST /media': createNetworkFailure() });
    await enqueueTestMatch();
    await advanceTime();
    api.stub(server.stubs);

    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await advanceTime();

    expect(server.records.size).toBe(1);
  });

  test('uses no attempt when a suspension drops the connection', async () => {
    const { api } = await createQueueContext();
    api.stub({
      'POST /media': () => {
        focusManager.setFocused(false);
        return createNetworkFailure();
      },
    });

    await enqueueTestMatch();
    await advanceTime();

    expect(listUploads()).toMatchObject([{ status: 'pending', attempts: 0 }]);
  });

  test('checks the connection again in a background fetch', async () => {
    const { server, services } = await createQueueContext('offline');
    await enqueueTestMatch();
    services.connectivity.refreshState = async () =>
      services.device.configure({ connectivity: 'cellular' });

    await runBackgroundSync(services);

    expect(server.records.size).toBe(1);
  });

  test('sends a photo once when background fetches overlap the foreground', async () => {
    const { api, services } = await createQueueContext();

    await enqueueTestMatch();
    await Promise.all([runBackgroundSync(services), runBackgroundSync(services)]);

    expect(api.getRequests('POST /media')).toHaveLength(1);
    expect(api.getRequests('POST /matches')).toHaveLength(1);
  });
});
