import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Position } from '../../../lib/geo';
import { createOwnAdventure, createPosition } from '../../../testing/adventureFactories';
import { createErrorResponse, type RecordedRequest } from '../../../testing/FakeApi';
import { createFramieSummary } from '../../../testing/framieFactories';
import { getCurrentRoute, renderScreen, type TestOptions } from '../../../testing/render';

const FRAMIES = [
  createFramieSummary({
    id: 'Tower',
    title: 'Tower',
    category: 'landmark',
    ...createPosition({ northM: 2000 }),
  }),
  createFramieSummary({
    id: 'Mural',
    title: 'Mural',
    category: 'art',
    ...createPosition({ northM: 200 }),
  }),
];

function listFramies({ query }: RecordedRequest) {
  const items = FRAMIES.filter(({ category }) => !query.category || category === query.category);
  return { items, isTruncated: false };
}

function renderPlanner({ api, device }: TestOptions = {}, origin?: Position) {
  return renderScreen(
    'PlanWalk',
    { origin },
    {
      device,
      api: { 'GET /framies': listFramies, 'POST /adventures': createOwnAdventure(), ...api },
    },
  );
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('Save as draft creates the previewed route, named after its town', async () => {
  const { api } = await renderPlanner();

  await pressButton('Save as draft');

  await waitFor(() => expect(getCurrentRoute().name).toBe('AdventureDetail'));
  expect(api.getRequests('POST /adventures')[0]?.body).toMatchObject({
    title: 'Walk around Monte-Carlo',
    framieIds: ['Mural', 'Tower'],
  });
});

test('a walk that fails to start opens as a draft', async () => {
  await renderPlanner({
    api: { 'POST /adventures/*/start': createErrorResponse(500, 'internal_error') },
  });

  await pressButton('Start now');

  expect(await screen.findByText(/^Saved as a draft, but not started/)).toBeOnTheScreen();
  await waitFor(() => expect(getCurrentRoute().name).toBe('AdventureDetail'));
});

test('offers more time when too few framies fit', async () => {
  await renderPlanner();

  fireEvent.press(await screen.findByRole('tab', { name: '30 min' }));

  expect(await screen.findByRole('button', { name: 'Try 1 h' })).toBeOnTheScreen();
});

test('offers every category when the chosen ones have too few framies', async () => {
  await renderPlanner();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Art' }));

  expect(await screen.findByRole('button', { name: 'Include everything' })).toBeOnTheScreen();
});

test('links to settings without location access', async () => {
  await renderPlanner({ device: { permissions: { location: 'blocked' } } });

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('plans from a given origin without location access', async () => {
  await renderPlanner(
    { device: { permissions: { location: 'blocked' } } },
    createPosition({ northM: 2100 }),
  );

  expect(await screen.findByRole('button', { name: 'Stop 1: Tower, 100 m' })).toBeOnTheScreen();
});
