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

test('tells VoiceOver that a tab is one, and where it is in the bar', async () => {
  await renderApp();

  const tab = screen.getByRole('tab', { name: 'Adventures' });

  expect(tab).toHaveAccessibilityValue({ text: 'tab, 2 of 4' });
});
