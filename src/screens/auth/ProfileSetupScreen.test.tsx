import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { type ApiStubs, createErrorResponse, neverRespond } from '../../../dev/testing/FakeApi';
import { renderApp } from '../../../dev/testing/render';
import { createMe, TEST_TOKEN } from '../../../dev/testing/sessionFactories';

function renderProfileSetup(api: ApiStubs = {}) {
  let user = createMe({ handle: null, displayName: null });
  return renderApp({
    user,
    api: { 'GET /me': () => user, 'PATCH /me': () => (user = createMe()), ...api },
  });
}

async function submitProfile(handle = 'ada') {
  await userEvent.paste(screen.getByLabelText('Handle'), handle);
  await userEvent.paste(screen.getByLabelText('Display name'), 'Ada');
  await userEvent.press(screen.getByRole('button', { name: 'Start exploring' }));
}

test('saves a normalised handle', async () => {
  const { api } = await renderProfileSetup();

  await submitProfile(' @Ada_99 ');

  await screen.findByRole('tab', { name: 'Explore' });
  expect(api.getRequests('PATCH /me')[0]?.body).toMatchObject({ handle: 'ada_99' });
});

test.each(['ab', 'a'.repeat(21), 'ada lovelace', 'adà'])(
  'refuses the handle %j',
  async (handle) => {
    await renderProfileSetup();

    await submitProfile(handle);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Use 3 to 20 characters/);
  },
);

test('shows a taken handle inline', async () => {
  await renderProfileSetup({ 'PATCH /me': createErrorResponse(409, 'handle_taken') });

  await submitProfile();

  expect(await screen.findByRole('alert')).toHaveTextContent(/handle is taken/);
});

test('the keyboard’s Done key sends no second request during a save', async () => {
  const { api } = await renderProfileSetup({ 'PATCH /me': neverRespond });
  await submitProfile();
  await screen.findByRole('button', { name: 'Start exploring', busy: true });

  await act(async () => fireEvent(screen.getByLabelText('Display name'), 'submitEditing'));

  expect(api.getRequests('PATCH /me')).toHaveLength(1);
});

test('uploads and attaches a picked avatar', async () => {
  const { api } = await renderProfileSetup({ 'POST /media': { path: 'avatar.jpg' } });
  await userEvent.press(screen.getByRole('button', { name: 'Add a photo' }));

  await submitProfile();

  await screen.findByRole('tab', { name: 'Explore' });
  expect(api.getRequests('PATCH /me')[0]?.body).toMatchObject({ avatarPath: 'avatar.jpg' });
});

test('keeps the input when the avatar upload fails', async () => {
  await renderProfileSetup({ 'POST /media': createErrorResponse(503, 'service_unavailable') });
  await userEvent.press(screen.getByRole('button', { name: 'Add a photo' }));

  await submitProfile();

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('ada');
});

test('signs out while offline', async () => {
  await renderApp({ user: createMe({ handle: null }), device: { connectivity: 'offline' } });

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('revokes the session on sign-out', async () => {
  const { api } = await renderProfileSetup({ 'POST /auth/logout': null });

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() =>
    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      { authorization: `Bearer ${TEST_TOKEN}` },
    ]),
  );
});
