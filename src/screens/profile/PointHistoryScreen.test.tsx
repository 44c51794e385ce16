import { screen } from '@testing-library/react-native';

import { createPage } from '../../../dev/testing/FakeApi';
import { renderScreen } from '../../../dev/testing/render';
import { createPointEvent } from '../../../dev/testing/rewardFactories';

function renderHistory(pointValues: number[]) {
  const items = pointValues.map((points, index) =>
    createPointEvent({ id: `event-${index}`, points }),
  );
  return renderScreen('PointHistory', undefined, {
    api: { 'GET /me/points': createPage(items) },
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
