import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPage } from '../../../dev/testing/FakeApi';
import { getCurrentRoute, renderScreen } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';
import { createUser } from '../../../dev/testing/userFactories';
import type { UserListItem } from '../../api/generated';
import { queryClient } from '../../api/queryClient';

const ME = createMe();

function renderFollowing(userId: string, items: UserListItem[]) {
  return renderScreen(
    'FollowList',
    { userId, kind: 'following' },
    {
      api: {
        'GET /users/*/following': createPage(items),
        'DELETE /users/*/follow': null,
      },
    },
  );
}

test('keeps an unfollowed user in the open list', async () => {
  await renderFollowing(ME.id, [createUser('atlas', { isFollowing: true })]);

  await userEvent.press(await screen.findByRole('button', { name: 'Following @atlas' }));

  await waitFor(() => expect(queryClient.isMutating() + queryClient.isFetching()).toBe(0));
  expect(await screen.findByRole('button', { name: 'Follow @atlas' })).toBeVisible();
});

test('has no Follow button on the row of the viewer', async () => {
  await renderFollowing('atlas', [createUser('wanderer', { id: ME.id })]);

  await screen.findByText('@wanderer');
  expect(screen.queryByRole('button', { name: 'Follow @wanderer' })).toBeNull();
});

test('leads from an empty list to Search', async () => {
  await renderFollowing(ME.id, []);

  await userEvent.press(await screen.findByRole('button', { name: 'Find people' }));

  expect(getCurrentRoute().name).toBe('Search');
});
