import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ADVENTURE_ID, createOwnAdventure } from '../../../../dev/testing/adventureFactories';
import { createNetworkFailure } from '../../../../dev/testing/FakeApi';
import { pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/render';

async function submitTitle(title: string, buttonName = 'Create adventure') {
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await pressButton(buttonName);
}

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
