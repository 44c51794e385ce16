import { focusManager } from '@tanstack/react-query';

import { updatePreferences } from '../../preferences/preferencesStore';
import { endSession, startSession } from '../../session/sessionLifecycle';
import { createErrorResponse, createNetworkFailure, neverRespond } from '../../testing/FakeApi';
import { FakeUploadServer } from '../../testing/FakeUploadServer';
import { createTestContext } from '../../testing/render';
import { createMe } from '../../testing/sessionFactories';
import {
  enqueueTestFramie,
  enqueueTestMatch,
  getTestPhotoUri,
  restartApp,
  TEST_CAPTURE,
} from '../../testing/uploadHelpers';
import { runBackgroundSync } from '../backgroundSync';
import {
  discardAccountUploads,
  discardUpload,
  enqueueFramieCover,
  retryUploads,
  waitForUploadOutcome,
} from './enqueue';
import { useUploadStore } from './uploadStore';
import { selectUploads } from './uploadTable';

const HOUR_MS = 3_600_000;
const OTHER_SESSION = { token: 'other-token', user: createMe({ id: 'other-user' }) };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createQueueContext(connectivity = 'wifi') {
  const server = new FakeUploadServer();
  const context = await createTestContext({ api: server.stubs, device: { connectivity } });
  return { ...context, server };
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listUploads = () => useUploadStore.getState().uploads;
const listPhotoContents = (server) => [...server.records.values()].map((r) => r.photoContent);

function failOnce(failure, handleRequest) {
  return jest.fn(handleRequest).mockReturnValueOnce(failure);
}

describe('storing', () => {
  test('commits the row and the file before the first request', async () => {
    const { api, services } = await createQueueContext();
    let storedFileCount = 0;
    api.stub({
      'POST /media': () => {
        const rows = selectUploads(services.database, createMe().id);
        storedFileCount = rows.filter(({ fileName }) => services.files.hasFile(fileName)).length;
        return neverRespond();
      },
    });

    await enqueueTestMatch();
    await advanceTime();

    expect(storedFileCount).toBe(1);
  });

  test('resizes to 1600 px at quality 0.8', async () => {
    const { services } = await createQueueContext('offline');
    const resizePhoto = jest.spyOn(services.photos, 'resizePhoto');

    await enqueueTestMatch();

    expect(resizePhoto).toHaveBeenCalledWith(expect.any(String), { maxEdgePx: 1600, quality: 0.8 });
  });

  test('rejects and keeps no row when the disk is full', async () => {
    const { services } = await createQueueContext();
    jest.spyOn(services.files, 'copyFile').mockRejectedValue(new Error('No space left'));

    await expect(enqueueTestMatch()).rejects.toThrow('No space left');

    expect(selectUploads(services.database, createMe().id)).toEqual([]);
  });

  test('recovers a photo when the app is killed during the resize', async () => {
    const { server, services } = await createQueueContext();
    jest.spyOn(services.photos, 'resizePhoto').mockImplementationOnce(neverRespond);
    void enqueueTestMatch('Old mill');

    await restartApp(services);
    await advanceTime();

    expect(listPhotoContents(server)).toEqual([getTestPhotoUri('Old mill')]);
  });

  test('uploads after the documents directory moves and the cache is cleared', async () => {
    const { server, services } = await createQueueContext('offline');
    await enqueueTestMatch('Old mill');
    services.files.documentsUri = 'file:///moved/';
    jest.spyOn(services.photos, 'resizePhoto').mockRejectedValue(new Error('No such file'));

    await restartApp(services);
    services.device.configure({ connectivity: 'wifi' });
    await advanceTime();

    expect(listPhotoContents(server)).toEqual([getTestPhotoUri('Old mill')]);
  });

  test('stops an upload whose file is missing', async () => {
    const { services } = await createQueueContext('offline');
    await enqueueTestMatch();
    services.files.blobsByFileName.clear();

    services.device.configure({ connectivity: 'wifi' });
    await advanceTime();

    expect(listUploads()).toMatchObject([{ status: 'failed', errorCode: 'photo_missing' }]);
  });
});

describe('attempts', () => {
  test.each([408, 429, 500, 503])('retries status %d with a growing delay', async (status) => {
    const { api } = await createQueueContext();
    const requestTimesMs = [];
    const startMs = Date.now();
    api.stub({
      'POST /matches': () => {
        requestTimesMs.push(Date.now() - startMs);
        return createErrorResponse(status, 'service_unavailable');
      },
    });

    await enqueueTestMatch();
    await advanceTime(HOUR_MS);

    expect(requestTimesMs).toEqual([0, 3000, 15_000, 63_000, 255_000]);
  });

  test('keeps the photo after five attempts', async () => {
    const { api, services } = await createQueueContext();
    api.stub({ 'POST /matches': createErrorResponse(500, 'internal_error') });

    await enqueueTestMatch();
    await advanceTime(HOUR_MS);

    expect(listUploads()).toMatchObject([{ status: 'failed', attempts: 5 }]);
    expect(services.files.hasFile(listUploads()[0].fileName)).toBe(true);
  });

  test('stops at once on another 4xx, with its reason', async () => {
    const { api } = await createQueueContext();
    api.stub({ 'POST /matches': createErrorResponse(422, 'match_radius_exceeded') });

    await enqueueTestMatch();
    await advanceTime(HOUR_MS);

    expect(listUploads()).toMatchObject([
      { status: 'failed', attempts: 1, errorCode: 'match_radius_exceeded' },
    ]);
  });

  test('sends a failed upload again on Retry', async () => {
    const { api, server } = await createQueueContext();
    const refusal = createErrorResponse(404, 'framie_not_found');
    api.stub({ 'POST /matches': failOnce(refusal, server.createMatch) });
    const { id } = await enqueueTestMatch();
    await advanceTime();

    await retryUploads([id]);

    expect(server.records.size).toBe(1);
  });

  test.each([
    ['drops every request', createNetworkFailure()],
    ['is a captive portal that answers 200', '<html>Log in to the hotel Wi-Fi</html>'],
    ['is a captive portal that answers 403', createErrorResponse(403, undefined)],
  ])('uses no attempt while the connection %s', async (_name, response) => {
    const { api } = await createQueueContext();
    api.stub({ 'GET /health': response, 'POST /media': response, 'POST /matches': response });

    await enqueueTestMatch();
    await advanceTime(HOUR_MS);

    expect(listUploads()).toMatchObject([{ status: 'pending', attempts: 0, mediaPath: null }]);
  });

  test('uploads within a minute after a dead connection recovers unannounced', async () => {
    const { api, server } = await createQueueContext();
    api.stub({ 'GET /health': createNetworkFailure(), 'POST /media': createNetworkFailure() });
    await enqueueTestMatch();
    await advanceTime(HOUR_MS);

    api.stub(server.stubs);
    await advanceTime(60_000);

    expect(server.records.size).toBe(1);
  });

  test('does not count a portal page as the acceptance of a match', async () => {
    const { api } = await createQueueContext();
    api.stub({ 'GET /health': '<html></html>', 'POST /matches': '<html></html>' });

    await enqueueTestMatch();
    await advanceTime();

    expect(listUploads()).toMatchObject([{ status: 'pending' }]);
  });

  test('replays the same id, without the photo, after a lost response', async () => {
    const { api, server } = await createQueueContext();
    const createMatch = jest.fn(server.createMatch).mockImplementationOnce((request) => {
      server.createMatch(request);
      return createNetworkFailure();
    });
    api.stub({ 'POST /matches': createMatch });

    await enqueueTestMatch();
    await advanceTime(HOUR_MS);

    expect(createMatch).toHaveBeenCalledTimes(2);
    expect(api.getRequests('POST /media')).toHaveLength(1);
    expect(server.records.size).toBe(1);
  });

  test('uploads the photo again on media_not_found', async () => {
    const { api, server } = await createQueueContext();
    api.stub({ 'POST /media': failOnce({ path: 'expired.jpg' }, server.uploadMedia) });

    await enqueueTestMatch('Old mill');
    await advanceTime();

    expect(listPhotoContents(server)).toEqual([getTestPhotoUri('Old mill')]);
  });
});

describe('order', () => {
  test('sends both photos when one is enqueued during an upload and the app is killed', async () => {
    const { api, server, services } = await createQueueContext();
    api.stub({ 'POST /media': failOnce(neverRespond(), server.uploadMedia) });
    await enqueueTestMatch('A');
    await advanceTime();
    await enqueueTestMatch('B');

    await restartApp(services);
    await advanceTime();

    expect(listPhotoContents(server)).toEqual(['A', 'B'].map(getTestPhotoUri));
  });

  test('sends one photo at a time on a slow link, past one that fails', async () => {
    const { api, server } = await createQueueContext();
    const transferMs = (500_000 * 8 * 1000) / 150_000;
    const uploadMedia = failOnce(createErrorResponse(422, 'image_corrupt'), server.uploadMedia);
    api.stub({
      'POST /media': async (request) => {
        await new Promise((resolve) => setTimeout(resolve, transferMs));
        return uploadMedia(request);
      },
    });
    await Promise.all(['A', 'B', 'C'].map((title) => enqueueTestMatch(title)));

    await advanceTime(transferMs / 2);
    expect(api.getRequests('POST /media')).toHaveLength(1);
    await advanceTime(3 * transferMs);

    expect(listPhotoContents(server)).toEqual(['B', 'C'].map(getTestPhotoUri));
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

    const { coverPath } = api.getRequests('PATCH /framies/mill').at(-1).body;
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

    const takenAts = [...server.records.values()].map(({ body }) => body.takenAt);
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
      'POST /media': async (request) => {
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

  test('sends a photo once when background fetches overlap the foreground', async () => {
    const { api, services } = await createQueueContext();

    await enqueueTestMatch();
    await Promise.all([runBackgroundSync(services), runBackgroundSync(services)]);

    expect(api.getRequests('POST /media')).toHaveLength(1);
    expect(api.getRequests('POST /matches')).toHaveLength(1);
  });
});

describe('outcome', () => {
  test.each([
    ['accepted', 'wifi', {}],
    ['waiting', 'offline', {}],
    ['waiting', 'wifi', { 'POST /media': neverRespond }],
    ['failed', 'wifi', { 'POST /media': createErrorResponse(422, 'image_corrupt') }],
  ])('resolves with %s on %s', async (status, connectivity, stubs) => {
    const { api } = await createQueueContext(connectivity);
    api.stub(stubs);

    const outcome = waitForUploadOutcome((await enqueueTestFramie()).id);
    await advanceTime(10_000);

    expect(await outcome).toMatchObject({ status });
  });

  test('deletes the row and the file on Discard', async () => {
    const { services } = await createQueueContext('offline');
    const { id } = await enqueueTestMatch();

    await discardUpload(id);

    expect(listUploads()).toEqual([]);
    expect(services.files.blobsByFileName.size).toBe(0);
  });
});
