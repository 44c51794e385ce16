import { screen, userEvent } from '@testing-library/react-native';

import { createPage } from '../../../dev/testing/FakeApi';
import { renderWithProviders, type TestOptions } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';
import { createMedal, createProfile, createUser } from '../../../dev/testing/userFactories';
import { ProfileScreen } from './ProfileScreen';

function renderProfile({ api, ...options }: TestOptions = {}) {
  const profile = createProfile({ medals: [createMedal({ progress: 7 })] });
  return renderWithProviders(<ProfileScreen />, {
    ...options,
    api: { 'GET /users/*': profile, ...api },
  });
}

test('invites an account without points to earn some', async () => {
  await renderProfile();

  expect(await screen.findByLabelText('Start your album')).toBeVisible();
});

test('drops the invitation once the account has points', async () => {
  await renderProfile({ user: createMe({ pointsTotal: 10 }) });

  await screen.findByText('Medals');
  expect(screen.queryByLabelText('Start your album')).toBeNull();
});

test('shows all-time points', async () => {
  await renderProfile({ user: createMe({ pointsTotal: 40, pointsWeek: 20 }) });

  expect(await screen.findByRole('button', { name: '40 points' })).toBeVisible();
});

test('shows weekly points', async () => {
  await renderProfile({ user: createMe({ pointsTotal: 40, pointsWeek: 20 }) });

  expect(await screen.findByText('20 points this week')).toBeVisible();
});

test('keeps the name and Settings offline with nothing cached', async () => {
  await renderProfile({ device: { connectivity: 'offline' } });

  expect(await screen.findByLabelText('Wanderer')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
});

test('explains a locked medal and what remains', async () => {
  await renderProfile();

  await userEvent.press(await screen.findByRole('button', { name: 'Explorer, 7 of 10' }));

  expect(await screen.findByText('Match 10 framies')).toBeVisible();
  expect(screen.getByText('3 to go')).toBeVisible();
});

test('lists private collections', async () => {
  const collection = {
    id: 'collection-1',
    title: 'Berlin at dusk',
    visibility: 'private',
    status: 'visible',
    owner: createUser('wanderer'),
    photoCount: 1,
    previewPhotoPaths: ['photo.jpg'],
    createdAt: '2026-05-01T10:00:00Z',
  };

  await renderProfile({ api: { 'GET /collections': createPage([collection]) } });

  expect(await screen.findByText('Berlin at dusk')).toBeVisible();
});
