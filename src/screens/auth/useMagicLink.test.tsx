import { act, screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/testing/FakeApi';
import { renderApp } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';

const MAGIC_LINK = 'framewalk://auth/magic?token=abc';

function createSignInResult({ hasPassword = false, isPasswordCleared = false } = {}) {
  const user = createMe({ hasPassword, requiresCurrentPassword: false });
  return { token: 'new-token', user, isPasswordCleared };
}

function launchWithMagicLink(response: object) {
  return renderApp({
    user: null,
    api: { 'POST /auth/magic/verify': response },
    prepare: ({ device }) => (device.initialUrl = MAGIC_LINK),
  });
}

async function requestLink() {
  await userEvent.paste(screen.getByLabelText('Email'), 'ada@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Email me a sign-in link' }));
}

test('names the address that the link was sent to', async () => {
  await renderApp({ user: null, api: { 'POST /auth/magic': null } });

  await requestLink();

  expect(await screen.findByText(/sent a sign-in link to ada@example.com/)).toBeOnTheScreen();
});

test('resends the link', async () => {
  const { api } = await renderApp({ user: null, api: { 'POST /auth/magic': null } });
  await requestLink();

  await userEvent.press(await screen.findByRole('button', { name: 'Send it again' }));

  await screen.findByText('We sent a new link.');
  expect(api.getRequests('POST /auth/magic')).toHaveLength(2);
});

test('redeems a launch link exactly once', async () => {
  const { api } = await launchWithMagicLink(createSignInResult());

  await screen.findByRole('tab', { name: 'Explore' });

  expect(api.getRequests('POST /auth/magic/verify').map(({ body }) => body)).toEqual([
    { token: 'abc' },
  ]);
});

test('shows an expired link inline', async () => {
  await launchWithMagicLink(createErrorResponse(401, 'magic_link_invalid'));

  expect(await screen.findByText(/link has expired/)).toBeOnTheScreen();
});

test('opens Set password when the link cleared the password', async () => {
  await launchWithMagicLink(createSignInResult({ isPasswordCleared: true }));

  expect(await screen.findByText(/we removed the password/)).toBeOnTheScreen();
});

test('offers a new password to a user who has one', async () => {
  await launchWithMagicLink(createSignInResult({ hasPassword: true }));

  await userEvent.press(await screen.findByRole('button', { name: 'Set a new one' }));

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test('does not redeem a link while a user is signed in', async () => {
  const { api, services } = await renderApp();

  act(() => services.device.openLink(MAGIC_LINK));

  await screen.findByText(/already signed in/);
  expect(api.getRequests('POST /auth/magic/verify')).toEqual([]);
});
