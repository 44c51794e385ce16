import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createErrorResponse, createNetworkFailure, neverRespond } from '../../dev/testing/FakeApi';
import { renderWithProviders } from '../../dev/testing/render';
import { createMe } from '../../dev/testing/sessionFactories';
import { getCurrentUserOptions } from '../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../api/queryClient';
import { QueryState } from './QueryState';
import { SkeletonRows } from './Skeleton';
import { Text } from './Text';

function UserName() {
  const query = useQuery(getCurrentUserOptions());
  return (
    <>
      <Text>{query.status}</Text>
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {(user) => <Text>{user.displayName}</Text>}
      </QueryState>
    </>
  );
}

async function renderFailedRefetch(failure: object) {
  const { api } = await renderWithProviders(<UserName />);
  await screen.findByText('Wanderer');
  api.stub({ 'GET /me': failure });
  await act(() => queryClient.refetchQueries());
  await screen.findByText('error');
}

test('shows the skeleton while loading', async () => {
  await renderWithProviders(<UserName />, { api: { 'GET /me': neverRespond } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the offline state without cached data', async () => {
  await renderWithProviders(<UserName />, { device: { connectivity: 'offline' } });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('announces a failed request to a screen reader', async () => {
  await renderWithProviders(<UserName />, { api: { 'GET /me': createNetworkFailure() } });

  await screen.findByRole('button', { name: 'Retry' });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'That didn’t load',
    { queue: true },
  );
});

test('loads the data on Retry', async () => {
  const { api } = await renderWithProviders(<UserName />, {
    api: { 'GET /me': createNetworkFailure() },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stub({ 'GET /me': createMe() });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Wanderer')).toBeOnTheScreen();
});

test('keeps cached data after a failed refetch', async () => {
  await renderFailedRefetch(createNetworkFailure());

  expect(screen.getByText('Wanderer')).toBeOnTheScreen();
});

test('hides cached data after a 404', async () => {
  await renderFailedRefetch(createErrorResponse(404, 'not_found'));

  expect(screen.queryByText('Wanderer')).toBeNull();
});
