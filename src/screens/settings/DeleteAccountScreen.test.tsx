import { act, screen, waitFor } from '@testing-library/react-native';

import {
  type ApiStubs,
  createErrorResponse,
  createNetworkFailure,
  neverRespond,
} from '../../../dev/testing/FakeApi';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';
import { enqueueTestMatch } from '../../../dev/testing/uploadHelpers';
import { invalidateMe } from '../../api/me';
import { storeDraftPhoto, writeDraft } from '../../offline/drafts/draftStorage';
import { selectUploads } from '../../offline/uploads/uploadTable';
import { updatePreferences } from '../../preferences/preferencesStore';
import type { Services } from '../../services';
import { getSession } from '../../session/sessionStore';
import { createInitialDraft } from '../framie/editor/framieForm';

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

test('ends the session', async () => {
  await renderWithQueuedPhoto({ 'DELETE /me': null });

  await deleteAccount();

  await screen.findByText('Your account has been deleted.');
  expect(getSession()).toBeNull();
});

test('removes the queued photos from the device', async () => {
  const { services } = await renderWithQueuedPhoto({ 'DELETE /me': null });

  await deleteAccount();

  await screen.findByText('Your account has been deleted.');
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

describe('after a lost response', () => {
  const EXISTENCE_ROUTE = 'GET /users/*/existence';

  async function storeDraft(services: Services) {
    const cover = { photoId: await storeDraftPhoto(services, 'file:///cache/cover.jpg') };
    await writeDraft(services, { userId: createMe().id }, { ...createInitialDraft(null), cover });
  }

  /** Leaves a queued photo and a draft's photo on the device, and lets a 401 end the session. */
  async function loseResponse(existenceResponse: ApiStubs[string]) {
    const { api, services } = await renderWithQueuedPhoto({
      'DELETE /me': createNetworkFailure(),
      [EXISTENCE_ROUTE]: existenceResponse,
    });
    await storeDraft(services);
    await deleteAccount();
    await waitFor(() => expect(api.getRequests('DELETE /me')).toHaveLength(1));
    api.stub({ 'GET /me': createErrorResponse(401, 'unauthenticated') });
    await act(invalidateMe);
    await waitFor(() => expect(api.getRequests(EXISTENCE_ROUTE)).not.toHaveLength(0));
    await act(async () => {});
    return { api, services };
  }

  test('removes the photos of an account that no longer exists', async () => {
    const { services } = await loseResponse({ exists: false });

    await screen.findByText('Your account has been deleted.');

    expect(services.files.blobsByFileName.size).toBe(0);
  });

  test.each([
    ['still exists', { exists: true }],
    ['cannot be checked', createNetworkFailure()],
    ['is checked through a captive portal', '<html></html>'],
  ])('keeps the photos of an account that %s', async (_name, existenceResponse) => {
    const { services } = await loseResponse(existenceResponse);

    expect(services.files.blobsByFileName.size).toBe(2);
  });

  test('checks the account again on reconnect', async () => {
    const { api, services } = await loseResponse(createNetworkFailure());
    api.stub({ [EXISTENCE_ROUTE]: { exists: false } });

    act(() => services.device.configure({ connectivity: 'offline' }));
    act(() => services.device.configure({ connectivity: 'wifi' }));

    await screen.findByText('Your account has been deleted.');
    expect(services.files.blobsByFileName.size).toBe(0);
  });
});

test('disables deletion during an export', async () => {
  const { services } = await renderScreen('DeleteAccount');
  jest.spyOn(services.files, 'downloadFile').mockImplementation(neverRespond);

  await pressButton('Export my data');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled(),
  );
});
