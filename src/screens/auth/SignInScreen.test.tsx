import { screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse, createNetworkFailure } from '../../../dev/testing/FakeApi';
import { renderApp } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';

const SESSION = { token: 'new-token', user: createMe() };

async function submitCredentials({
  email = 'ada@example.com',
  password = 'correct horse',
  buttonName = 'Sign in',
} = {}) {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
}

async function submitSignUp(password?: string) {
  await userEvent.press(screen.getByRole('tab', { name: 'Create account' }));
  await submitCredentials({ password, buttonName: 'Create account' });
}

test('opens Explore for a returning user', async () => {
  await renderApp({ user: null, api: { 'POST /auth/login': SESSION } });

  await submitCredentials();

  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeSelected();
});

test('opens Profile setup for a new user', async () => {
  const user = createMe({ handle: null, displayName: null });
  await renderApp({ user: null, api: { 'POST /auth/signup': { ...SESSION, user } } });

  await submitSignUp();

  expect(await screen.findByLabelText('Handle')).toBeOnTheScreen();
});

test('normalises the email and leaves the password as typed', async () => {
  const { api } = await renderApp({ user: null, api: { 'POST /auth/login': SESSION } });

  await submitCredentials({ email: ' Ada@Example.COM ', password: ' Secret 123 ' });

  await screen.findByRole('tab', { name: 'Explore' });
  expect(api.getRequests('POST /auth/login')[0]?.body).toEqual({
    email: 'ada@example.com',
    password: ' Secret 123 ',
  });
});

test('refuses an invalid email', async () => {
  await renderApp({ user: null });

  await submitCredentials({ email: 'ada' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('refuses a new password of 7 characters', async () => {
  await renderApp({ user: null });

  await submitSignUp('1234567');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use between 8 and 128 characters.');
});

test('shows a wrong password inline', async () => {
  await renderApp({
    user: null,
    api: { 'POST /auth/login': createErrorResponse(401, 'invalid_credentials') },
  });

  await submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That email and password don’t match.',
  );
});

test('shows a taken email inline', async () => {
  await renderApp({
    user: null,
    api: { 'POST /auth/signup': createErrorResponse(409, 'email_taken') },
  });

  await submitSignUp();

  expect(await screen.findByRole('alert')).toHaveTextContent(/already has an account/);
});

test('retries with the same input after a network failure', async () => {
  const { api } = await renderApp({
    user: null,
    api: { 'POST /auth/login': createNetworkFailure() },
  });
  await submitCredentials();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stub({ 'POST /auth/login': SESSION });

  await userEvent.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeOnTheScreen();
});

test('fails at once while offline', async () => {
  await renderApp({ user: null, device: { connectivity: 'offline' } });

  await submitCredentials();

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

test('reveals the password', async () => {
  await renderApp({ user: null });

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
