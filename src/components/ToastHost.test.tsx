import { act, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../dev/testing/render';
import { showToast } from './toast';

async function renderUndoToast() {
  const onPress = jest.fn();
  await renderWithProviders(<></>);
  act(() => showToast({ message: 'Removed Pier', action: { label: 'Undo', onPress } }));
  return onPress;
}

test('runs the pressed action', async () => {
  const onPress = await renderUndoToast();

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('closes without running the action when the message is pressed', async () => {
  const onPress = await renderUndoToast();

  await userEvent.press(screen.getByText('Removed Pier'));

  expect(screen.queryByText('Removed Pier')).toBeNull();
  expect(onPress).not.toHaveBeenCalled();
});
