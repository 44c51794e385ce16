import { type AxiosAdapter, type AxiosProgressEvent, CanceledError } from 'axios';

import { createTestContext } from '../../dev/testing/render';
import { client } from './generated/client.gen';
import { uploadPhoto } from './media';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Reports progress every 30 s for `progressDurationMs`, and responds after `totalDurationMs`. */
async function startSlowUpload(progressDurationMs: number, totalDurationMs: number) {
  await createTestContext();
  const adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      for (let timeMs = 0; timeMs < progressDurationMs; timeMs += MINUTE_MS / 2) {
        const event = { progress: timeMs / totalDurationMs } as AxiosProgressEvent;
        setTimeout(() => config.onUploadProgress?.(event), timeMs);
      }
      const response = {
        status: 201,
        statusText: '',
        headers: {},
        config,
        data: { path: 'photo.jpg' },
      };
      setTimeout(() => resolve(response), totalDurationMs);
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    });
  client.setConfig({ adapter });
  return { result: uploadPhoto(new Blob(['photo'])).catch((error) => error) };
}

test('lets an upload that makes progress run for twenty minutes', async () => {
  const { result } = await startSlowUpload(20 * MINUTE_MS, 20 * MINUTE_MS);

  await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);

  expect(await result).toBe('photo.jpg');
});

test('times out after a minute without progress', async () => {
  const { result } = await startSlowUpload(MINUTE_MS, 20 * MINUTE_MS);

  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});
