import { act, screen, waitFor } from '@testing-library/react-native';

import { type ApiStubs, createErrorResponse, neverRespond } from '../../../dev/testing/FakeApi';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';
import { enqueueTestMatch } from '../../../dev/testing/uploadHelpers';
import { selectUploads } from '../../offline/uploads/uploadTable';
import { updatePreferences } from '../../preferences/preferencesStore';
import { getSession } from '../../session/sessionStore';

/** The photo stays queued, because it waits for Wi-Fi. */
async function renderWithQueuedPhoto(api: ApiStubs = {}) {
  const context = await renderScreen('DeleteAccount', undefined, {
    api,
    device: { connectivity: 'cellular' },
    prepare: ({ keyValueStorage }) =>
      updatePreferences(keyValueStorage, { isWifiOnlyUploads: true }),
  });
  await act(enqueueTestMatch);
  return context;
}

async function deleteAccount() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

test('warns that a queued photo is not in the export', async () => {
  await renderWithQueuedPhoto();

  expect(screen.getByText(/isn’t in the export/)).toBeOnTheScreen();
});

test('removes the session and the queued photos from the device', async () => {
  const { services } = await renderWithQueuedPhoto({ 'DELETE /me': null });

  await deleteAccount();

  await screen.findByText('Your account has been deleted.');
  expect(getSession()).toBeNull();
  expect(selectUploads(services.database, createMe().id)).toEqual([]);
  expect(services.files.blobsByFileName.size).toBe(0);
});

test('keeps the session and the queued photos when the server fails', async () => {
  const { services } = await renderWithQueuedPhoto({
    'DELETE /me': createErrorResponse(503, 'service_unavailable'),
  });

  await deleteAccount();

  await screen.findByText(/unavailable right now/);
  expect(getSession()).not.toBeNull();
  expect(selectUploads(services.database, createMe().id)).toHaveLength(1);
});

test('disables deletion during an export', async () => {
  const { services } = await renderScreen('DeleteAccount');
  jest.spyOn(services.files, 'downloadFile').mockImplementation(neverRespond);

  await pressButton('Export my data');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled(),
  );
});
