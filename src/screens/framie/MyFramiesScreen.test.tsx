import { act, screen } from '@testing-library/react-native';

import { createErrorResponse, createPage } from '../../../dev/testing/FakeApi';
import { createFramieSummary } from '../../../dev/testing/framieFactories';
import { renderScreen } from '../../../dev/testing/render';
import { enqueueTestFramie } from '../../../dev/testing/uploadHelpers';
import { enqueueFramie } from '../../offline/uploads/enqueue';

function renderMyFramies(items: object[]) {
  return renderScreen('MyFramies', undefined, {
    api: { 'GET /me/framies': createPage(items) },
  });
}

test('invites a user without framies to create one', async () => {
  await renderMyFramies([]);

  expect(await screen.findByText('Put a spot on the map')).toBeOnTheScreen();
});

test('labels a hidden framie', async () => {
  await renderMyFramies([{ ...createFramieSummary(), status: 'hidden' }]);

  expect(await screen.findByText('hidden by moderator')).toBeOnTheScreen();
});

test('lists a queued framie offline', async () => {
  await renderScreen('MyFramies', undefined, { device: { connectivity: 'offline' } });

  await act(() =>
    enqueueFramie({
      id: 'queued-framie',
      photoUri: 'file:///cache/photo.jpg',
      fields: { ...createFramieSummary(), description: '' },
    }),
  );

  expect(await screen.findByRole('button', { name: /Gallery staircase/ })).toHaveTextContent(
    /Pending/,
  );
});

test('offers Retry under a queued framie when the saved ones fail to load', async () => {
  await renderScreen('MyFramies', undefined, {
    api: { 'GET /me/framies': createErrorResponse(503, 'service_unavailable') },
  });

  await act(() => enqueueTestFramie('New bridge'));

  await screen.findByRole('button', { name: /New bridge/ });
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
