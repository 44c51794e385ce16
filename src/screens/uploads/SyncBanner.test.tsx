import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/testing/FakeApi';
import { renderWithProviders } from '../../../dev/testing/render';
import { enqueueTestMatch } from '../../../dev/testing/uploadHelpers';
import { SyncBanner } from './SyncBanner';

test('says nothing online with an empty queue', async () => {
  await renderWithProviders(<SyncBanner />);

  expect(screen.queryByText(/./)).toBeNull();
});

test('counts the photos that wait offline', async () => {
  await renderWithProviders(<SyncBanner />, { device: { connectivity: 'offline' } });

  await act(() => enqueueTestMatch());

  expect(screen.getByText('You’re offline. 1 photo is waiting.')).toBeOnTheScreen();
});

test('counts the photos that failed', async () => {
  const api = { 'POST /media': createErrorResponse(422, 'image_corrupt') };
  await renderWithProviders(<SyncBanner />, { api });

  await act(() => enqueueTestMatch());

  expect(await screen.findByText('1 photo couldn’t be uploaded.')).toBeOnTheScreen();
});
