import { act, screen } from '@testing-library/react-native';

import { createErrorResponse, neverRespond } from '../../../dev/testing/FakeApi';
import { FakeUploadServer } from '../../../dev/testing/FakeUploadServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen, type TestOptions } from '../../../dev/testing/render';
import { enqueueTestMatch } from '../../../dev/testing/uploadHelpers';
import { updatePreferences } from '../../preferences/preferencesStore';

const REFUSING_API = { 'POST /media': createErrorResponse(404, 'framie_not_found') };

async function renderUploads(options: TestOptions) {
  const context = await renderScreen('Uploads', undefined, options);
  await act(() => enqueueTestMatch('Old mill'));
  return context;
}

test('says that a photo waits for a connection', async () => {
  await renderUploads({ device: { connectivity: 'offline' } });

  expect(await screen.findByText('Waiting for signal')).toBeOnTheScreen();
});

test('shows the progress of the photo being sent', async () => {
  await renderUploads({ api: { 'POST /media': neverRespond } });

  expect(await screen.findByRole('progressbar', { name: 'Upload of Old mill' })).toBeOnTheScreen();
});

test('shows the reason and the attempt of a photo in backoff', async () => {
  await renderUploads({ api: { 'POST /media': createErrorResponse(429, 'rate_limited') } });

  expect(await screen.findByText(/Too many tries.*Attempt 1 of 5\./)).toBeOnTheScreen();
});

test('shares the file of a stopped photo on Save photo', async () => {
  const { services } = await renderUploads({ api: REFUSING_API });

  await pressButton('Save photo of Old mill');

  expect(services.device.getActivity().sharedItems).toMatchObject([
    { mimeType: 'image/jpeg', url: expect.stringContaining('file:///documents/photos/') },
  ]);
});

test('sends stopped photos on Retry all', async () => {
  const { api } = await renderUploads({ api: REFUSING_API });
  await screen.findByText('This framie was removed.');
  api.stub(new FakeUploadServer().stubs);

  await pressButton('Retry all');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test('discards a photo only after confirmation', async () => {
  const { services } = await renderUploads({ device: { connectivity: 'offline' } });
  await pressButton('Discard Old mill');
  expect(services.files.blobsByFileName.size).toBe(1);

  await pressButton('Discard photo');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test('uploads over mobile data when the user allows it', async () => {
  await renderUploads({
    api: new FakeUploadServer().stubs,
    device: { connectivity: 'cellular' },
    prepare: ({ keyValueStorage }) =>
      updatePreferences(keyValueStorage, { isWifiOnlyUploads: true }),
  });

  await pressButton('Use mobile data');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});
