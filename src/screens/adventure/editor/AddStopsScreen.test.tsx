import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  ADVENTURE_ID,
  createOwnAdventure,
  createStop,
} from '../../../../dev/testing/adventureFactories';
import { createFramieSummary } from '../../../../dev/testing/framieFactories';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/render';
import type { OwnStop } from '../../../api/generated';

function renderAddStops(stops: OwnStop[]) {
  const items = ['Pier', 'Market'].map((title) => createFramieSummary({ id: title, title }));
  const api = {
    'GET /adventures/*': createOwnAdventure({ stops }),
    'PATCH /adventures/*': createOwnAdventure(),
    'GET /framies': { items, isTruncated: false },
    'GET /search/framies': { items: [createFramieSummary({ id: 'Gate', title: 'Gate' })] },
  };
  return renderScreen('AddStops', { adventureId: ADVENTURE_ID }, { api });
}

test('appends framies from the map and from a search in the order chosen', async () => {
  const { api } = await renderAddStops([createStop('Pier', 0)]);
  fireEvent.press(await screen.findByRole('checkbox', { name: /Market/ }));
  fireEvent.changeText(screen.getByLabelText('Search framies by name'), 'gate');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Gate/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Add 2 stops' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Explore'));
  expect(api.getRequests('PATCH /adventures/*')[0]?.body).toEqual({
    framieIds: ['Pier', 'Market', 'Gate'],
  });
});

test('disables a framie that is already a stop', async () => {
  await renderAddStops([createStop('Pier', 0)]);

  expect(await screen.findByRole('checkbox', { name: /Pier/ })).toBeDisabled();
});

test('refuses a 31st stop', async () => {
  await renderAddStops(Array.from({ length: 30 }, (_, index) => createStop(`Stop ${index}`, 0)));

  fireEvent.press(await screen.findByRole('checkbox', { name: /Market/ }));

  expect(await screen.findByText('An adventure holds up to 30 stops.')).toBeOnTheScreen();
});
