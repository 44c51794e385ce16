import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/render';

function renderHistory(pointValues: number[]) {
  const items = pointValues.map((points, index) => ({
    id: `event-${index}`,
    kind: 'match',
    points,
    refId: 'match-1',
    subjectTitle: 'Pont du Gard',
    createdAt: '2026-05-15T10:00:00Z',
  }));
  return renderScreen('PointHistory', undefined, {
    api: { 'GET /me/points': { items, nextCursor: null } },
  });
}

test('shows an award with its reason', async () => {
  await renderHistory([20]);

  expect(await screen.findByText('+20')).toBeVisible();
  expect(screen.getByText(/^matched ·/)).toBeVisible();
});

test('shows a reversal with its reason', async () => {
  await renderHistory([-20]);

  expect(await screen.findByText('−20')).toBeVisible();
  expect(screen.getByText(/^match deleted ·/)).toBeVisible();
});

test('says how to earn points when there are none', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No points yet')).toBeVisible();
});
