import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { MONACO_POSITION } from '../../../dev/fakes/deviceState';
import { renderWithProviders } from '../../../dev/testing/render';
import { useMatchGate } from './useMatchGate';

function GateState() {
  return <Text>{useMatchGate(MONACO_POSITION).gate.state}</Text>;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A good fix at the framie, then five minutes without one. */
async function loseSignal() {
  const { services } = await renderWithProviders(<GateState />);
  await screen.findByText('in_range');
  act(() => services.device.configure({ gpsStatus: 'no_signal' }));
  act(() => jest.advanceTimersByTime(300_000));
  return services.device;
}

test('closes when the last fix is too old', async () => {
  await loseSignal();

  expect(screen.getByText('stale_fix')).toBeOnTheScreen();
});

test('opens again on a fresh fix', async () => {
  const device = await loseSignal();

  act(() => device.configure({ gpsStatus: 'available' }));

  expect(screen.getByText('in_range')).toBeOnTheScreen();
});

test('closes 30 s after the last fix when the clock is set back', async () => {
  const { services } = await renderWithProviders(<GateState />);
  await screen.findByText('in_range');
  act(() => services.device.configure({ gpsStatus: 'no_signal' }));

  jest.setSystemTime(Date.now() - 3_600_000);
  act(() => jest.advanceTimersByTime(31_000));

  expect(screen.getByText('stale_fix')).toBeOnTheScreen();
});
