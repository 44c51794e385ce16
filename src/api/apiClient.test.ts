import { createErrorResponse } from '../../dev/testing/FakeApi';
import { createTestContext } from '../../dev/testing/render';
import { TEST_TOKEN } from '../../dev/testing/sessionFactories';
import { getSession } from '../session/sessionStore';
import { SESSION_STORAGE_KEY } from '../session/storageKey';
import { ApiError, type ApiErrorCode } from './ApiError';
import { getErrorMessage } from './errorMessages';
import { getCurrentUser } from './generated';
import { uploadPhoto } from './media';
import { queryClient, shouldRetryQuery } from './queryClient';

const EXPIRED_SESSION_STUBS = { 'GET /me': createErrorResponse(401, 'unauthenticated') };

test('sends the session token', async () => {
  const { api } = await createTestContext();

  await getCurrentUser();

  expect(api.getRequests('GET /me')[0]?.authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

test('uploads with an explicit token instead of the session token', async () => {
  const { api } = await createTestContext({ api: { 'POST /media': { path: 'photo.jpg' } } });

  await uploadPhoto(new Blob(), { token: 'other-token' });

  expect(api.getRequests('POST /media')[0]?.authorization).toBe('Bearer other-token');
});

test('rejects with the code and status of the response', async () => {
  await createTestContext({ api: { 'GET /me': createErrorResponse(429, 'rate_limited') } });

  await expect(getCurrentUser()).rejects.toMatchObject({ code: 'rate_limited', status: 429 });
});

test('rejects with "offline" while the device is offline', async () => {
  await createTestContext({ device: { connectivity: 'offline' } });

  await expect(getCurrentUser()).rejects.toMatchObject({ code: 'offline' });
});

test('deletes the stored session after a 401', async () => {
  const { services } = await createTestContext({ api: EXPIRED_SESSION_STUBS });

  await getCurrentUser({ throwOnError: false });

  expect(await services.keyValueStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
});

test('clears cached queries after a 401', async () => {
  await createTestContext({ api: EXPIRED_SESSION_STUBS });
  queryClient.setQueryData(['logbook'], []);

  await getCurrentUser({ throwOnError: false });

  expect(queryClient.getQueryData(['logbook'])).toBeUndefined();
});

test('keeps the session after a 401 for another token', async () => {
  await createTestContext({ api: EXPIRED_SESSION_STUBS });

  await getCurrentUser({ auth: 'earlier-token', throwOnError: false });

  expect(getSession()?.token).toBe(TEST_TOKEN);
});

test.each([
  [404, false],
  [422, false],
  [503, true],
  [undefined, true],
])('status %s retries a query: %s', (status, expected) => {
  expect(shouldRetryQuery(0, new ApiError({ code: 'unknown', status }))).toBe(expected);
});

test('shows general text for a code from a newer server', () => {
  const error = new ApiError({ code: 'future_code' as ApiErrorCode });

  expect(getErrorMessage(error)).toBe('Something went wrong. Try again in a moment.');
});
