import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse, neverRespond } from '../../../dev/testing/FakeApi';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';

async function fillPasswords() {
  await userEvent.paste(screen.getByLabelText('Current password'), 'old password');
  await userEvent.paste(screen.getByLabelText('New password'), 'new password');
}

test('leaves without a question after saving', async () => {
  await renderScreen('SetPassword', undefined, { api: { 'PUT /me/password': createMe() } });
  await fillPasswords();

  await pressButton('Save password');

  await screen.findByText('Password saved.');
  expect(getCurrentRoute().name).toBe('Explore');
});

test('the keyboard’s Done key sends no second request during a save', async () => {
  const { api } = await renderScreen('SetPassword', undefined, {
    api: { 'PUT /me/password': neverRespond },
  });
  await fillPasswords();
  await pressButton('Save password');
  await screen.findByRole('button', { name: 'Save password', busy: true });

  await act(async () => fireEvent(screen.getByLabelText('New password'), 'submitEditing'));

  expect(api.getRequests('PUT /me/password')).toHaveLength(1);
});

test('shows a wrong current password inline', async () => {
  await renderScreen('SetPassword', undefined, {
    api: { 'PUT /me/password': createErrorResponse(403, 'wrong_password') },
  });
  await fillPasswords();

  await pressButton('Save password');

  expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your current password.');
});

test('omits the current password when the account needs none', async () => {
  await renderScreen('SetPassword', undefined, {
    user: createMe({ requiresCurrentPassword: false }),
  });

  expect(screen.queryByLabelText('Current password')).toBeNull();
});

test('keeps typed text when the user declines to discard it', async () => {
  await renderScreen('SetPassword');
  await fillPasswords();
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new password');
});

test('leaves when the user discards typed text', async () => {
  await renderScreen('SetPassword');
  await fillPasswords();
  await pressButton('Back');

  await pressButton('Discard');

  expect(getCurrentRoute().name).toBe('Explore');
});
