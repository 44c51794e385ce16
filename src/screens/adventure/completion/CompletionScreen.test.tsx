import { screen } from '@testing-library/react-native';

import type { PointEventItem, Rewards } from '../../../api/generated';
import {
  ADVENTURE_ID,
  createCompletionRewards,
  createMatchPhoto,
  createOwnAdventure,
  createStop,
} from '../../../testing/adventureFactories';
import type { ApiStubs } from '../../../testing/FakeApi';
import { renderScreen } from '../../../testing/render';

const [COMPLETED] = createCompletionRewards().completedAdventures;

const MATCH_EVENT: PointEventItem = {
  id: 'event-1',
  kind: 'match',
  points: 20,
  refId: 'match-1',
  subjectTitle: 'Tower',
  createdAt: '2026-03-01T10:00:00Z',
};

function renderCompletion(overrides: Partial<Rewards>, api?: ApiStubs) {
  const rewards = createCompletionRewards(overrides);
  return renderScreen('Completion', { adventureId: ADVENTURE_ID, rewards }, { api });
}

test('adds the last match’s points to the completion award', async () => {
  const completionEvent = {
    ...MATCH_EVENT,
    id: 'event-2',
    kind: 'adventure_completed' as const,
    points: 60,
  };

  await renderCompletion({ pointEvents: [MATCH_EVENT, completionEvent] });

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
