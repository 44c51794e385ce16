import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getCurrentRoute, renderApp } from '../../dev/testing/render';
import { createMe } from '../../dev/testing/sessionFactories';
import { usePendingLinkStore } from './useLinks';

test('keeps the link of a notification that is pressed while signed out', async () => {
  const { services } = await renderApp({ user: null });
  const notification = { id: '1', title: 'Title', body: 'Body', url: 'framewalk://u/7' };
  await services.notifications.displayNotification(notification);

  act(() => services.device.pressNotification(notification.id));

  expect(usePendingLinkStore.getState().screenLink).toMatchObject({ params: { userId: '7' } });
});

test('opens a pending link after sign-in', async () => {
  await renderApp({
    user: null,
    api: { 'POST /auth/login': { token: 'new-token', user: createMe() } },
    prepare: () =>
      usePendingLinkStore.setState({ screenLink: { kind: 'screen', name: 'SetPassword' } }),
  });
  await userEvent.paste(screen.getByLabelText('Email'), 'ada@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('SetPassword'));
});
