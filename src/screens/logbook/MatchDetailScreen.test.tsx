import { screen, waitFor } from '@testing-library/react-native';

import { createMatchDetail } from '../../../dev/testing/collectionFactories';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../dev/testing/render';
import type { MatchDetail } from '../../api/generated';

async function renderMatch(overrides: Partial<MatchDetail> = {}) {
  const api = { 'GET /matches/match-1': createMatchDetail(overrides) };
  await renderScreen('MatchDetail', { matchId: 'match-1' }, { api });
  await screen.findByRole('heading', { name: 'Pont du Gard' });
}

test('opens the camera for a retake', async () => {
  await renderMatch();

  await pressButton('Retake photo');

  expect(getCurrentRoute()).toEqual({ name: 'MatchCamera', params: { framieId: 'framie-1' } });
});

test('explains why a removed framie cannot be retaken', async () => {
  await renderMatch({ isFramieVisible: false });

  expect(screen.getByText(/no longer on the map/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retake photo' })).toBeNull();
});

test('names the points that a deletion reverts', async () => {
  await renderMatch({ deletionImpact: { points: 80, reopenedAdventures: [] } });

  await pressButton('Delete match');

  expect(screen.getByText('You lose 80 points.')).toBeOnTheScreen();
});

test('names an album that a deletion reopens', async () => {
  const reopenedAdventures = [{ id: 'adventure-1', title: 'Stones of France' }];
  await renderMatch({ deletionImpact: { points: 80, reopenedAdventures } });

  await pressButton('Delete match');

  expect(screen.getByText('The album “Stones of France” is no longer complete.')).toBeOnTheScreen();
});

test.each([
  [{ itemCount: 3, isPublic: true }, 'The photo leaves “Bridges”.'],
  [{ itemCount: 1, isPublic: false }, '“Bridges” loses its only photo.'],
  [{ itemCount: 1, isPublic: true }, '“Bridges” loses its only photo and becomes private.'],
])('names the effect of a deletion on a collection with %j', async (fields, expectedText) => {
  await renderMatch({ collections: [{ id: 'collection-1', title: 'Bridges', ...fields }] });

  await pressButton('Delete match');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('stays on the match and shows the error when the deletion fails', async () => {
  await renderMatch();

  await pressButton('Delete match');
  await pressButton('Delete');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Framewalk/);
  expect(getCurrentRoute().name).toBe('MatchDetail');
});

test('reopens the confirmation without the error of an earlier deletion', async () => {
  await renderMatch();
  await pressButton('Delete match');
  await pressButton('Delete');
  await screen.findByRole('alert');
  await pressButton('Cancel');

  await pressButton('Delete match');

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});
