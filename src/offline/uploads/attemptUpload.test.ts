import {
  createErrorResponse,
  createNetworkFailure,
  createProxyErrorResponse,
} from '../../../dev/testing/FakeApi';
import {
  advanceTime,
  createQueueContext,
  enqueueTestMatch,
  failOnce,
  getTestPhotoUri,
  HOUR_MS,
  listUploads,
} from '../../../dev/testing/uploadHelpers';
import { retryUploads } from './enqueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('attempts', () => {
  test.each([408, 429, 500, 503])('retries status %d with a growing delay', async (status) => {
    const { api } = await createQueueContext();
    const requestTimesMs: number[] = [];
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
    expect(services.files.hasFile(listUploads()[0]!.fileName)).toBe(true);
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
    ['is a captive portal that answers 403', createProxyErrorResponse(403)],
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

    expect(server.listPhotoContents()).toEqual([getTestPhotoUri('Old mill')]);
  });
});
