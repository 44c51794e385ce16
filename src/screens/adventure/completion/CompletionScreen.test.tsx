import { screen } from '@testing-library/react-native';

import {
  ADVENTURE_ID,
  createCompletionRewards,
  createMatchPhoto,
  createOwnAdventure,
  createStop,
} from '../../../../dev/testing/adventureFactories';
import type { ApiStubs } from '../../../../dev/testing/FakeApi';
import { renderScreen } from '../../../../dev/testing/render';
import { createPointEvent } from '../../../../dev/testing/rewardFactories';
import type { Rewards } from '../../../api/generated';

const [COMPLETED] = createCompletionRewards().completedAdventures;

function renderCompletion(overrides: Partial<Rewards>, api?: ApiStubs) {
  const rewards = createCompletionRewards(overrides);
  return renderScreen('Completion', { adventureId: ADVENTURE_ID, rewards }, { api });
}

test('adds the last match’s points to the completion award', async () => {
  const matchEvent = createPointEvent({ points: 20 });
  const completionEvent = createPointEvent({
    id: 'event-2',
    kind: 'adventure_completed',
    points: 60,
  });

  await renderCompletion({ pointEvents: [matchEvent, completionEvent] });

  expect(await screen.findByRole('img', { name: '80 points' })).toBeOnTheScreen();
});

test('names the other adventures that the same match completed', async () => {
  await renderCompletion({
    completedAdventures: [COMPLETED!, { ...COMPLETED!, id: 'other', title: 'Old town' }],
  });

  expect(await screen.findByText('Old town completed')).toBeOnTheScreen();
});

test('says why a repeat pays nothing', async () => {
  await renderCompletion({ completedAdventures: [{ ...COMPLETED!, points: 0 }] });

  expect(await screen.findByText(/already counted towards an earlier adventure/)).toBeOnTheScreen();
});

test('lists new medals', async () => {
  await renderCompletion({ newMedals: ['explorer_10'] });

  expect(await screen.findByText('Explorer')).toBeOnTheScreen();
});

test('counts the calendar days at the capture sites', async () => {
  const stops = ['2026-03-01T23:50:00+09:00', '2026-03-02T00:10:00+09:00'].map((takenAt) =>
    createStop(takenAt, 0, { match: createMatchPhoto({ id: takenAt, takenAt }) }),
  );

  await renderCompletion({}, { 'GET /adventures/*': createOwnAdventure({ stops }) });

  expect(await screen.findByText('2 places in 2 days.')).toBeOnTheScreen();
});
