import { act, render, screen, userEvent } from '@testing-library/react-native';

import {
  createTestContext,
  renderApp,
  renderScreen,
  type TestOptions,
} from '../../dev/testing/render';
import { enqueueTestMatch } from '../../dev/testing/uploadHelpers';
import { App } from '../App';
import { navigationRef } from '../navigation/navigationRef';
import { updatePreferences } from '../preferences/preferencesStore';

const ALLOW_BUTTON = { name: 'Turn on notifications' };
const options: TestOptions = {
  device: { connectivity: 'offline', permissions: { notifications: 'requestable' } },
};

test('does not ask at launch, even with a photo in the queue', async () => {
  const { services } = await createTestContext(options);
  await enqueueTestMatch();

  render(<App services={services} />);

  await screen.findByText(/1 photo is waiting/);
  await act(async () => {});
  expect(screen.queryByRole('button', ALLOW_BUTTON)).toBeNull();
});

test('requests the permission after the user saves a photo and agrees', async () => {
  const { services } = await renderApp(options);
  await act(enqueueTestMatch);

  await userEvent.press(await screen.findByRole('button', ALLOW_BUTTON));

  expect(await services.permissions.checkPermission('notifications')).toBe('granted');
});

test('waits until the user leaves a form', async () => {
  await renderScreen('SetPassword', undefined, options);
  await act(enqueueTestMatch);
  expect(screen.queryByRole('button', ALLOW_BUTTON)).toBeNull();

  await act(async () => navigationRef.goBack());

  expect(await screen.findByRole('button', ALLOW_BUTTON)).toBeOnTheScreen();
});

test('does not ask again after an answer', async () => {
  await renderApp({
    ...options,
    prepare: ({ keyValueStorage }) =>
      updatePreferences(keyValueStorage, { isNotificationPromptAnswered: true }),
  });

  await act(enqueueTestMatch);

  expect(screen.queryByRole('button', ALLOW_BUTTON)).toBeNull();
});
