import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createAdventureListStub,
  createAdventureSummary,
  createOwnAdventure,
  createPosition,
} from '../../../../dev/testing/adventureFactories';
import { createErrorResponse, type RecordedRequest } from '../../../../dev/testing/FakeApi';
import { createFramieSummary } from '../../../../dev/testing/framieFactories';
import { pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen, type TestOptions } from '../../../../dev/testing/render';
import type { Position } from '../../../lib/geo';
import { navigationRef } from '../../../navigation/navigationRef';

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

test('a saved walk is in the Adventures tab when that first opens offline', async () => {
  const { api, services } = await renderPlanner({
    api: { 'GET /adventures': createAdventureListStub([]) },
  });
  api.stub({ 'GET /adventures': createAdventureListStub([createAdventureSummary()]) });
  await pressButton('Save as draft');
  await screen.findByRole('button', { name: 'Start' });

  await act(async () => services.device.configure({ connectivity: 'offline' }));
  await act(async () =>
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Adventures' })),
  );

  expect(await screen.findByText('2 stops · 300 m')).toBeOnTheScreen();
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
