import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ADVENTURE_ID, createOwnAdventure } from '../../../../dev/testing/adventureFactories';
import { createMatchDetail } from '../../../../dev/testing/collectionFactories';
import { type ApiStubs, createErrorResponse } from '../../../../dev/testing/FakeApi';
import { pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/render';
import { getMatchQueryKey } from '../../../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../../api/queryClient';

async function renderOpenMenu(stubs?: ApiStubs) {
  const api = {
    'GET /adventures/*': createOwnAdventure({ status: 'active' }),
    'PATCH /adventures/*': createOwnAdventure({ status: 'active', visibility: 'public' }),
    ...stubs,
  };
  const context = await renderScreen('AdventureDetail', { adventureId: ADVENTURE_ID }, { api });
  await pressButton('More options');
  return context;
}

test('the switch makes the adventure public', async () => {
  const { api } = await renderOpenMenu();

  fireEvent.press(screen.getByRole('switch', { name: 'Public adventure' }));

  await screen.findByText('Public');
  expect(api.getRequests('PATCH /adventures/*')[0]?.body).toEqual({ visibility: 'public' });
});

test('the switch turns back off after a failure', async () => {
  await renderOpenMenu({ 'PATCH /adventures/*': createErrorResponse(500, 'internal_error') });

  fireEvent.press(screen.getByRole('switch', { name: 'Public adventure' }));

  await screen.findByText(/Something went wrong on our side/);
  expect(screen.getByRole('switch', { name: 'Public adventure' })).not.toBeChecked();
});

test('a private adventure is shared after the user agrees to make it public', async () => {
  const { services } = await renderOpenMenu();
  await pressButton('Share link');

  await pressButton('Make public and share');

  await waitFor(() =>
    expect(services.device.getActivity().sharedItems).toEqual([
      { title: 'Harbour morning', url: `${services.apiUrl}/a/${ADVENTURE_ID}` },
    ]),
  );
});

test('Duplicate as draft opens the copy', async () => {
  await renderOpenMenu({ 'POST /adventures/*/copy': createOwnAdventure({ id: 'copy' }) });

  await pressButton(/Duplicate as draft/);

  await waitFor(() => expect(getCurrentRoute().params).toEqual({ adventureId: 'copy' }));
});

test('a confirmed deletion leaves the screen', async () => {
  await renderOpenMenu({ 'DELETE /adventures/*': null });
  await pressButton('Delete adventure');

  await pressButton('Delete');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Explore'));
});

test('a deletion invalidates cached matches, which name the adventure', async () => {
  await renderOpenMenu({ 'DELETE /adventures/*': null });
  const matchKey = getMatchQueryKey({ path: { match_id: 'match-1' } });
  queryClient.setQueryData(matchKey, createMatchDetail());
  await pressButton('Delete adventure');

  await pressButton('Delete');

  await waitFor(() => expect(queryClient.getQueryState(matchKey)?.isInvalidated).toBe(true));
});
