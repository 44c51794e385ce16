import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/render';
import { navigationRef } from '../navigation/navigationRef';
import { openUrl } from '../navigation/useLinks';

async function openLinkAboveSheet() {
  const { services } = await renderScreen('DeleteAccount');
  await pressButton('Delete my account');
  await act(async () => openUrl('framewalk://uploads', services.apiUrl));
}

test('hides an open sheet while the screen of a link covers its own', async () => {
  await openLinkAboveSheet();

  expect(screen.queryByText('Delete for good', { includeHiddenElements: true })).toBeNull();
});

test('shows the sheet again after going back', async () => {
  await openLinkAboveSheet();

  await act(async () => navigationRef.goBack());

  expect(screen.getByText('Delete for good')).toBeOnTheScreen();
});
