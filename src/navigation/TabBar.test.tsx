import { screen, userEvent } from '@testing-library/react-native';

import { getCurrentRoute, renderApp } from '../../dev/testing/render';

test('selects Explore at launch', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
});

test('opens the pressed tab', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Adventures' }));

  expect(getCurrentRoute().name).toBe('Adventures');
});
