import { screen, waitFor } from '@testing-library/react-native';

import {
  ADVENTURE_ID,
  createCompletionRewards,
  createOwnAdventure,
  createStop,
} from '../../../../dev/testing/adventureFactories';
import {
  type ApiStubs,
  createErrorResponse,
  neverRespond,
  type RecordedRequest,
} from '../../../../dev/testing/FakeApi';
import { pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/render';
import type { OwnStop } from '../../../api/generated';

const PIER = createStop('Pier', 0);
const TOWER = createStop('Tower', 800);
const MARKET = createStop('Market', 300);
const HIDDEN = createStop('Mural', 5000, { isAvailable: false, isFramieVisible: false });

function renderDraft(stops: OwnStop[], api?: ApiStubs) {
  function replaceStops({ body }: RecordedRequest) {
    const { framieIds } = body as { framieIds: string[] };
    return createOwnAdventure({
      stops: framieIds.map((id) => stops.find(({ framieId }) => framieId === id)!),
    });
  }
  return renderScreen(
    'AdventureDetail',
    { adventureId: ADVENTURE_ID },
    {
      api: {
        'GET /adventures/*': createOwnAdventure({ stops }),
        'PATCH /adventures/*': replaceStops,
        ...api,
      },
    },
  );
}

function findStop(name: string) {
  return screen.findByRole('button', { name });
}

test('shows each leg from the previous stop', async () => {
  await renderDraft([PIER, TOWER, MARKET]);

  expect(await findStop('Stop 3: Market, 500 m')).toBeOnTheScreen();
});

test('leaves an unavailable stop out of the total', async () => {
  await renderDraft([PIER, HIDDEN, TOWER]);

  expect(await screen.findByText('800 m · about 15 min')).toBeOnTheScreen();
});

test('says why a draft with one available stop cannot start', async () => {
  await renderDraft([PIER, HIDDEN]);

  expect(await screen.findByText('Add 1 more stop to start.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('Shortest order saves the shorter route', async () => {
  const { api } = await renderDraft([PIER, TOWER, MARKET]);

  await pressButton('Shortest order');

  await findStop('Stop 2: Market, 300 m');
  expect(api.getRequests('PATCH /adventures/*')[0]?.body).toEqual({
    framieIds: ['Pier', 'Market', 'Tower'],
  });
});

test('Undo restores the order before Shortest order', async () => {
  await renderDraft([PIER, TOWER, MARKET]);
  await pressButton('Shortest order');

  await pressButton('Undo shortest order');

  expect(await findStop('Stop 2: Tower, 800 m')).toBeOnTheScreen();
});

test('Shortest order says when it has nothing to improve', async () => {
  await renderDraft([PIER, MARKET, TOWER]);

  await pressButton('Shortest order');

  expect(await screen.findByText('This is already the shortest order')).toBeOnTheScreen();
});

test('a stop moves without dragging', async () => {
  await renderDraft([PIER, TOWER, MARKET]);
  await pressButton(/^Stop 3/);

  await pressButton('Move up');

  expect(await findStop('Stop 2: Market, 300 m')).toBeOnTheScreen();
});

test('Undo returns a removed stop to its index', async () => {
  await renderDraft([PIER, TOWER, MARKET]);
  await pressButton('Remove Tower');
  await findStop('Stop 2: Market, 300 m');

  await pressButton('Undo');

  expect(await findStop('Stop 2: Tower, 800 m')).toBeOnTheScreen();
});

test('a refused edit is reverted', async () => {
  await renderDraft([PIER, TOWER], {
    'PATCH /adventures/*': createErrorResponse(500, 'internal_error'),
  });

  await pressButton('Remove Tower');

  await screen.findByText(/Something went wrong on our side/);
  expect(await findStop('Stop 2: Tower, 800 m')).toBeOnTheScreen();
});

test('Start waits for an edit that is being saved', async () => {
  await renderDraft([PIER, TOWER, MARKET], { 'PATCH /adventures/*': neverRespond });

  await pressButton('Remove Tower');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled());
});

test('Start opens Completion when every stop is already matched', async () => {
  const started = {
    ...createOwnAdventure({ status: 'completed' }),
    rewards: createCompletionRewards(),
  };
  await renderDraft([PIER, TOWER], { 'POST /adventures/*/start': started });

  await pressButton('Start');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Completion'));
});
