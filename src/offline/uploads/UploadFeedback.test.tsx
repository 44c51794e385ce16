import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes';
import { createErrorResponse, neverRespond } from '../../../dev/testing/FakeApi';
import { FakeUploadServer } from '../../../dev/testing/FakeUploadServer';
import { createTestContext, renderWithProviders } from '../../../dev/testing/render';
import { sendTestMatch, synchronizeUploads } from '../../../dev/testing/uploadHelpers';
import { updatePreferences } from '../../preferences/preferencesStore';
import { endSession } from '../../session/sessionLifecycle';

const listNotifications = (services: FakeServices) => services.device.getActivity().notifications;

test('shows the points and the new medal in a toast', async () => {
  const server = new FakeUploadServer();
  server.matchRewards.newMedals = ['first_match'];
  await renderWithProviders(<></>, { api: server.stubs });

  await act(sendTestMatch);

  expect(screen.getByText('Old mill matched. New medal: First match.')).toBeOnTheScreen();
  expect(screen.getByText('+20')).toBeOnTheScreen();
});

describe('notifications', () => {
  test('shows none for a photo that is accepted at once', async () => {
    const { services } = await createTestContext({ api: new FakeUploadServer().stubs });

    await sendTestMatch();

    expect(listNotifications(services)).toEqual([]);
  });

  test('shows one for all the photos that waited', async () => {
    const api = new FakeUploadServer().stubs;
    const { services } = await createTestContext({ api, device: { connectivity: 'offline' } });
    await sendTestMatch();
    await sendTestMatch();

    services.device.configure({ connectivity: 'wifi' });
    await synchronizeUploads();

    expect(listNotifications(services)).toMatchObject([{ title: '2 photos are uploaded' }]);
  });

  test('shows none after the owner signs out during a batch', async () => {
    const server = new FakeUploadServer();
    const uploadMedia = jest
      .fn()
      .mockImplementationOnce(server.uploadMedia)
      .mockImplementation(neverRespond);
    const api = { ...server.stubs, 'POST /media': uploadMedia };
    const { services } = await createTestContext({ api, device: { connectivity: 'offline' } });
    await sendTestMatch();
    await sendTestMatch();
    services.device.configure({ connectivity: 'wifi' });
    await waitFor(() => expect(uploadMedia).toHaveBeenCalledTimes(2));
    const displayNotification = jest.spyOn(services.notifications, 'displayNotification');

    await endSession(services);
    await synchronizeUploads();

    expect(displayNotification).not.toHaveBeenCalled();
  });

  test('names the reason when a photo that waited fails', async () => {
    const api = { 'POST /media': createErrorResponse(404, 'framie_not_found') };
    const { services } = await createTestContext({ api, device: { connectivity: 'offline' } });
    await sendTestMatch();

    services.device.configure({ connectivity: 'wifi' });
    await synchronizeUploads();

    expect(listNotifications(services)).toMatchObject([
      { body: 'This framie was removed.', url: 'framewalk://uploads' },
    ]);
  });

  test.each([
    ['isUploadAcceptedNotificationOn', new FakeUploadServer().stubs],
    [
      'isUploadFailedNotificationOn',
      { 'POST /media': createErrorResponse(404, 'framie_not_found') },
    ],
  ])('shows none for a waiting photo when %s is false', async (name, api) => {
    const { services } = await createTestContext({ api, device: { connectivity: 'offline' } });
    await updatePreferences(services.keyValueStorage, { [name]: false });
    await sendTestMatch();

    services.device.configure({ connectivity: 'wifi' });
    await synchronizeUploads();

    expect(listNotifications(services)).toEqual([]);
  });
});
