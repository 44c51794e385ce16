import { act } from '@testing-library/react-native';

import { renderApp } from '../../dev/testing/render';
import { useToastStore } from '../components/toast';
import { navigationRef } from '../navigation/navigationRef';

test('removes the clearances of a screen that loses the focus', async () => {
  await renderApp();
  expect(useToastStore.getState().clearances).not.toEqual([]);

  await act(async () => navigationRef.navigate('Credits'));

  expect(useToastStore.getState().clearances).toEqual([]);
});
