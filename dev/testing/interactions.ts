import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, presses it, and flushes the updates of its asynchronous handler. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await screen.findByRole('button', { name });
  // A render during the await can replace the button, and a press on an unmounted one is ignored.
  const button = screen.getByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
