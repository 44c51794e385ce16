import { screen, userEvent } from '@testing-library/react-native';

import {
  type ApiStubs,
  createErrorResponse,
  createPage,
  neverRespond,
} from '../../../dev/testing/FakeApi';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';
import type { ModerationItem } from '../../api/generated';

const item: ModerationItem = {
  targetType: 'framie',
  targetId: 'framie-1',
  preview: {
    title: 'Dune mural',
    description: '',
    placeLabel: null,
    photoPaths: ['cover.jpg'],
    owner: null,
  },
  reportCount: 3,
  reasons: [
    { reason: 'spam', reportCount: 2 },
    { reason: 'Painted over', reportCount: 1 },
  ],
  listedAt: '2026-03-02T08:00:00Z',
};
const page = createPage([item]);

function renderModeration(api: ApiStubs = {}) {
  return renderScreen('Moderation', undefined, {
    user: createMe({ role: 'moderator' }),
    api: { 'GET /moderation/queue': page, 'GET /moderation/hidden': page, ...api },
  });
}

test('requests no queue for a traveller', async () => {
  const { api } = await renderScreen('Moderation');

  await screen.findByRole('heading', { name: 'For moderators only' });
  expect(api.getRequests('GET /moderation/queue')).toEqual([]);
});

test('translates a listed reason', async () => {
  await renderModeration();

  expect(await screen.findByText('Spam or advertising')).toBeOnTheScreen();
});

test('quotes a typed reason', async () => {
  await renderModeration();

  expect(await screen.findByText('“Painted over”')).toBeOnTheScreen();
});

test('asks before hiding', async () => {
  const { api } = await renderModeration();

  await pressButton('Hide Dune mural');

  await screen.findByRole('heading', { name: 'Hide “Dune mural”?' });
  expect(api.getRequests('POST /moderation/framie/framie-1/hide')).toEqual([]);
});

test('removes a dismissed target before the queue has refetched', async () => {
  const { api } = await renderModeration({ 'POST /moderation/framie/framie-1/dismiss': null });
  await screen.findByText('Dune mural');
  api.stub({ 'GET /moderation/queue': neverRespond });

  await pressButton('Dismiss reports of Dune mural');

  expect(await screen.findByRole('heading', { name: 'All clear' })).toBeOnTheScreen();
});

test('restores a hidden target', async () => {
  await renderModeration({ 'POST /moderation/framie/framie-1/restore': null });
  await userEvent.press(screen.getByRole('tab', { name: 'Hidden' }));

  await pressButton('Restore Dune mural');

  expect(await screen.findByText('Dune mural is restored.')).toBeOnTheScreen();
});

test('shows a failed decision on its card', async () => {
  await renderModeration({
    'POST /moderation/framie/framie-1/dismiss': createErrorResponse(503, 'service_unavailable'),
  });

  await pressButton('Dismiss reports of Dune mural');

  expect(await screen.findByRole('alert')).toHaveTextContent(/unavailable right now/);
});
