import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { SYSTEM_SETTINGS_URL } from '../../../dev/fakes/deviceState';
import { createNetworkFailure, createPage, neverRespond } from '../../../dev/testing/FakeApi';
import { renderScreen, type TestOptions } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';
import { enqueueTestMatch } from '../../../dev/testing/uploadHelpers';
import { EXPORT_FILE_NAME } from '../../api/exportFile';
import { usePreferencesStore } from '../../preferences/preferencesStore';
import { DownloadStatusError } from '../../services/DownloadStatusError';
import { endSession } from '../../session/sessionLifecycle';

const preferences = { newFollower: true, framieMatched: true, adventureCopied: true };

function renderSettings({ api, ...options }: TestOptions = {}) {
  return renderScreen('Settings', undefined, {
    ...options,
    api: { 'GET /notifications/preferences': preferences, ...api },
  });
}

async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function exportData() {
  await pressControl('button', 'Export my data');
  await pressControl('button', 'Export');
}

test('hides Moderation from a traveller', async () => {
  await renderSettings();

  expect(screen.queryByText('Moderation')).toBeNull();
});

test('offers Moderation to a moderator', async () => {
  await renderSettings({ user: createMe({ role: 'moderator' }) });

  expect(screen.getByText('Moderation')).toBeOnTheScreen();
});

test.each([
  ['tab', 'Dark', { theme: 'dark' }],
  ['tab', 'Miles', { distanceUnits: 'imperial' }],
  ['switch', 'Wi-Fi only', { isWifiOnlyUploads: true }],
  ['switch', 'Finished uploads', { isUploadAcceptedNotificationOn: false }],
  ['switch', 'Failed uploads', { isUploadFailedNotificationOn: false }],
])('the %s "%s" changes its preference', async (role, name, expectedPreferences) => {
  await renderSettings();

  await pressControl(role, name);

  expect(usePreferencesStore.getState()).toMatchObject(expectedPreferences);
});

describe('notifications', () => {
  test('moves a switch before the server answers', async () => {
    await renderSettings({ api: { 'PATCH /notifications/preferences': neverRespond } });

    await pressControl('switch', 'New followers');

    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'New followers' })).not.toBeChecked(),
    );
  });

  test('moves a switch back when saving fails', async () => {
    await renderSettings({ api: { 'PATCH /notifications/preferences': createNetworkFailure() } });

    await pressControl('switch', 'New followers');

    await screen.findByText(/Can’t reach Framewalk/);
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'New followers' })).toBeChecked(),
    );
  });

  test('links to the system settings when the permission is blocked', async () => {
    const { services } = await renderSettings({
      device: { permissions: { notifications: 'blocked' } },
    });

    await pressControl('button', 'Open settings');

    expect(services.device.getActivity().openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  test('requests the permission while the system can prompt', async () => {
    const { services } = await renderSettings({
      device: { permissions: { notifications: 'requestable' } },
    });

    await pressControl('button', 'Turn on');

    expect(await services.permissions.checkPermission('notifications')).toBe('granted');
  });
});

describe('export', () => {
  test('shares nothing when the user signs out during the download', async () => {
    const { services } = await renderSettings();
    const { files } = services;
    jest.spyOn(files, 'downloadFile').mockImplementation(async () => {
      await endSession(services);
      await files.writeTextFile(EXPORT_FILE_NAME, 'archive');
    });

    await exportData();

    await screen.findByLabelText('Email');
    expect(services.device.getActivity().sharedItems).toEqual([]);
    expect(files.hasFile(EXPORT_FILE_NAME)).toBe(false);
  });

  test('reports a failed download', async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.files, 'downloadFile').mockRejectedValue(new DownloadStatusError(503));

    await exportData();

    expect(await screen.findByText(/The export didn’t finish/)).toBeOnTheScreen();
  });

  test('says when to try again after too many exports', async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.files, 'downloadFile').mockRejectedValue(new DownloadStatusError(429));

    await exportData();

    expect(await screen.findByText(/Try again in an hour/)).toBeOnTheScreen();
  });

  test('says so when the device is offline', async () => {
    await renderSettings({ device: { connectivity: 'offline' } });

    await exportData();

    expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
  });
});

test('warns about pending photos before signing out', async () => {
  await renderSettings({ device: { connectivity: 'offline' } });
  await act(enqueueTestMatch);

  await pressControl('button', 'Sign out');

  expect(await screen.findByText(/stays on this phone until you sign in/)).toBeOnTheScreen();
});

test('removes an unblocked user from the list', async () => {
  const user = { id: 'user-atlas', handle: 'atlas', displayName: 'Atlas', avatarPath: null };
  const { api } = await renderScreen('BlockedUsers', undefined, {
    api: { 'GET /me/blocked-users': createPage([user]) },
  });
  await screen.findByText('Atlas');
  api.stub({
    'DELETE /users/user-atlas/block': null,
    'GET /me/blocked-users': createPage([]),
  });

  await pressControl('button', 'Unblock @atlas');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
