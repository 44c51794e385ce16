import { screen } from '@testing-library/react-native';

import {
  type ApiStubs,
  createErrorResponse,
  createPage,
  neverRespond,
} from '../../../dev/testing/FakeApi';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../dev/testing/render';
import { createProfile } from '../../../dev/testing/userFactories';

function renderProfile(api: ApiStubs = {}) {
  const defaultApi = {
    'GET /users/atlas': createProfile({ followerCount: 4 }),
    'GET /users/atlas/*': createPage([]),
  };
  return renderScreen('UserProfile', { userId: 'atlas' }, { api: { ...defaultApi, ...api } });
}

test('hides the controls of the owner', async () => {
  await renderProfile();

  await screen.findByText('No public collections yet.');
  const name = /^(Settings|Edit profile|Logbook|Point history|My framies|New collection)/;
  expect(screen.queryAllByRole('button', { name })).toEqual([]);
});

test('shows a follow before the server answers', async () => {
  await renderProfile({ 'PUT /users/atlas/follow': neverRespond });

  await pressButton('Follow @atlas');

  expect(await screen.findByRole('button', { name: 'Following @atlas' })).toBeVisible();
  expect(screen.getByRole('button', { name: '5 followers' })).toBeVisible();
});

test('reverts a follow that the server refuses', async () => {
  await renderProfile({ 'PUT /users/atlas/follow': createErrorResponse(403, 'user_blocked') });

  await pressButton('Follow @atlas');

  expect(await screen.findByText(/one of you has blocked the other/)).toBeVisible();
  expect(await screen.findByRole('button', { name: '4 followers' })).toBeVisible();
});

test('shares the link of the profile', async () => {
  const { services } = await renderProfile();

  await pressButton('Share profile');

  expect(services.device.getActivity().sharedItems).toMatchObject([
    { url: `${services.apiUrl}/u/atlas` },
  ]);
});

test('asks before blocking', async () => {
  const { api } = await renderProfile();

  await pressButton('More options');
  await pressButton('Block');

  expect(await screen.findByText(/stop following each other/)).toBeVisible();
  expect(api.getRequests('PUT /users/atlas/block')).toEqual([]);
});

test('offers only Unblock for a blocked user', async () => {
  await renderProfile({ 'GET /users/atlas': createProfile({ isBlocked: true }) });

  expect(await screen.findByRole('button', { name: 'Unblock' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Follow @atlas' })).toBeNull();
});

test.each([
  [404, 'user_not_found'],
  [422, 'invalid_request'],
] as const)('shows the not-found state for status %i', async (status, code) => {
  await renderProfile({ 'GET /users/atlas': createErrorResponse(status, code) });

  expect(await screen.findByText('Traveller not found')).toBeVisible();
});

test('keeps the profile when one of its lists fails', async () => {
  await renderProfile({
    'GET /users/atlas/collections': createErrorResponse(503, 'service_unavailable'),
  });

  expect(await screen.findByText(/Framewalk is unavailable/)).toBeVisible();
  expect(screen.getByText('Medals')).toBeVisible();
});

test('links to the full list when it has more than three adventures', async () => {
  const profile = createProfile({ adventureCount: 4 });
  await renderProfile({ 'GET /users/atlas': profile, 'GET /users/atlas/adventures': neverRespond });

  await pressButton('See all public adventures');

  expect(getCurrentRoute()).toEqual({ name: 'UserAdventures', params: { userId: 'atlas' } });
});
