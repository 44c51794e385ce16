import { act, screen, userEvent, within } from '@testing-library/react-native';

import { createErrorResponse, createNetworkFailure } from '../../../dev/testing/FakeApi';
import { renderWithProviders } from '../../../dev/testing/render';
import { createRankingEntry } from '../../../dev/testing/userFactories';
import type { RankingEntry } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { RankingsView } from './RankingsView';

const LEADER = createRankingEntry('atlas', 1, 80);
const VIEWER = createRankingEntry('wanderer', 2, 30);

function createRankings(items: RankingEntry[], viewer = VIEWER) {
  const weekResetsAt = new Date(Date.now() + 60 * 60 * 60 * 1000).toISOString();
  return { items, viewer, weekResetsAt };
}

function renderRankings(response: object = createRankings([LEADER, VIEWER])) {
  return renderWithProviders(<RankingsView onFindPeople={jest.fn()} />, {
    api: { 'GET /rankings': response },
  });
}

function findPinnedRow() {
  return screen.findByRole('button', { name: /^Your position/ });
}

test('calls the viewer "You" on the board', async () => {
  await renderRankings();

  expect(await screen.findByLabelText('Rank 2, You, 30 points')).toBeVisible();
});

test('shows the same rank for tied users', async () => {
  await renderRankings(createRankings([LEADER, createRankingEntry('nomad', 1, 80)]));

  expect(await screen.findAllByLabelText(/^Rank 1,/)).toHaveLength(2);
});

test('never truncates the pinned rank of a viewer outside the top 100', async () => {
  await renderRankings(createRankings([LEADER], { ...VIEWER, rank: 1000 }));

  const rank = within(await findPinnedRow()).getByText('1,000');

  expect(rank).not.toHaveProp('numberOfLines');
});

test('gives a viewer without points no rank', async () => {
  await renderRankings(createRankings([LEADER], { ...VIEWER, points: 0 }));

  expect(await findPinnedRow()).toHaveAccessibleName(/Not ranked yet/);
});

test('shows an empty state when nobody has points', async () => {
  await renderRankings(createRankings([], { ...VIEWER, points: 0 }));

  expect(await screen.findByText('A fresh week')).toBeVisible();
});

test('counts down to the weekly reset', async () => {
  await renderRankings();

  expect(await screen.findByText('resets in 2 days')).toBeVisible();
});

test('requests the selected period and scope', async () => {
  const { api } = await renderRankings();

  await userEvent.press(screen.getByRole('tab', { name: 'All time' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Following' }));

  await findPinnedRow();
  expect(api.getRequests('GET /rankings').pop()?.query).toEqual({
    period: 'all',
    scope: 'following',
  });
});

test('suggests finding people to a viewer who follows nobody', async () => {
  await renderRankings(createRankings([VIEWER]));

  await userEvent.press(screen.getByRole('checkbox', { name: 'Following' }));

  expect(await screen.findByRole('button', { name: 'Find people' })).toBeVisible();
});

test('loads the board on Retry', async () => {
  const { api } = await renderRankings(createErrorResponse(503, 'service_unavailable'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stub({ 'GET /rankings': createRankings([VIEWER]) });

  await userEvent.press(retryButton);

  expect(await findPinnedRow()).toBeVisible();
});

describe('a cached board', () => {
  const emptyRankings = createRankings([], { ...VIEWER, points: 0 });

  function refetchRankings() {
    return act(async () => {
      void queryClient.invalidateQueries();
    });
  }

  test('without points is replaced by the offline state', async () => {
    const { services } = await renderRankings(emptyRankings);
    await screen.findByText('A fresh week');
    act(() => services.device.configure({ connectivity: 'offline' }));

    await refetchRankings();

    expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeVisible();
  });

  test('without points is replaced by the error when the server is unreachable', async () => {
    const { api } = await renderRankings(emptyRankings);
    await screen.findByText('A fresh week');
    api.stub({ 'GET /rankings': createNetworkFailure() });

    await refetchRankings();

    expect(await screen.findByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  });

  test('with points stays under a notice when the server is unreachable', async () => {
    const { api } = await renderRankings();
    await findPinnedRow();
    api.stub({ 'GET /rankings': createNetworkFailure() });

    await refetchRankings();

    expect(await screen.findByText(/Can’t reach Framewalk/)).toBeVisible();
    expect(screen.getByLabelText('Rank 2, You, 30 points')).toBeVisible();
  });
});
