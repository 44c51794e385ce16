import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { OwnStop } from '../../../api/generated';
import { ADVENTURE_ID, createOwnAdventure, createStop } from '../../../testing/adventureFactories';
import { createNetworkFailure } from '../../../testing/FakeApi';
import { createFramieSummary } from '../../../testing/framieFactories';
import { pressButton } from '../../../testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../testing/render';

async function submitTitle(title: string, buttonName = 'Create adventure') {
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

describe('AdventureEditor', () => {
  test('creates a draft with a trimmed title and the given framies', async () => {
    const { api } = await renderScreen(
      'AdventureEditor',
      { framieIds: ['Pier'] },
      { api: { 'POST /adventures': createOwnAdventure() } },
    );

    await submitTitle('  Harbour morning ');

    await waitFor(() => expect(getCurrentRoute().name).toBe('AdventureDetail'));
    expect(api.getRequests('POST /adventures')[0]?.body).toMatchObject({
      title: 'Harbour morning',
      framieIds: ['Pier'],
    });
  });

  test('refuses a title of two characters', async () => {
    await renderScreen('AdventureEditor');

    await submitTitle('Hi ');

    expect(await screen.findByText('Use between 3 and 60 characters.')).toBeOnTheScreen();
  });

  test('a retry sends the same id', async () => {
    const { api } = await renderScreen('AdventureEditor', undefined, {
      api: { 'POST /adventures': createNetworkFailure() },
    });
    await submitTitle('Harbour morning');

    await pressButton('Retry');

    await waitFor(() => expect(api.getRequests('POST /adventures')).toHaveLength(2));
    const [first, second] = api.getRequests('POST /adventures');
    expect(second?.body).toEqual(first?.body);
  });

  test('renames an adventure', async () => {
    const { api } = await renderScreen(
      'AdventureEditor',
      { adventureId: ADVENTURE_ID },
      {
        api: {
          'GET /adventures/*': createOwnAdventure(),
          'PATCH /adventures/*': createOwnAdventure(),
        },
      },
    );

    await submitTitle('Harbour evening', 'Save');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Explore'));
    expect(api.getRequests('PATCH /adventures/*')[0]?.body).toEqual({ title: 'Harbour evening' });
  });
});

describe('AddStops', () => {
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
});
