import { createFakeServices } from '../../dev/fakes';
import { loadPreferences, updatePreferences, usePreferencesStore } from './preferencesStore';

test('restores a saved preference', async () => {
  const { keyValueStorage } = await createFakeServices();
  await updatePreferences(keyValueStorage, { theme: 'dark' });
  usePreferencesStore.setState(usePreferencesStore.getInitialState());

  await loadPreferences(keyValueStorage);

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('uses defaults for missing and unknown values only', async () => {
  const { keyValueStorage } = await createFakeServices();
  await keyValueStorage.setItem('preferences', '{"theme":"sepia","distanceUnits":"imperial"}');

  await loadPreferences(keyValueStorage);

  expect(usePreferencesStore.getState()).toEqual({
    theme: 'system',
    distanceUnits: 'imperial',
    isWifiOnlyUploads: false,
    isUploadAcceptedNotificationOn: true,
    isUploadFailedNotificationOn: true,
    isNotificationPromptAnswered: false,
  });
});
