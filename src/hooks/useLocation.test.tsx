import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../dev/testing/render';
import { DistanceText } from '../components/DistanceText';
import { useLocationTracking } from './useLocation';

const TARGET = { lat: 0.001, lng: 0 };
const ORIGIN = { lat: 0, lng: 0 };

function TrackingScreen({ onRender }: { onRender?(): void }) {
  useLocationTracking();
  onRender?.();
  return <DistanceText position={TARGET} />;
}

function setForeground(isForeground: boolean) {
  return act(async () => focusManager.setFocused(isForeground));
}

test('updates the distance without re-rendering the screen', async () => {
  const onRender = jest.fn();
  const { services } = await renderWithProviders(<TrackingScreen onRender={onRender} />, {
    device: { position: ORIGIN },
  });
  await screen.findByText('111 m');
  onRender.mockClear();

  await act(async () => services.device.configure({ position: TARGET }));

  await screen.findByText('0 m');
  expect(onRender).not.toHaveBeenCalled();
});

test('stops the GPS in the background', async () => {
  const { services } = await renderWithProviders(<TrackingScreen />, {
    device: { position: ORIGIN },
  });
  await screen.findByText('111 m');

  await setForeground(false);

  expect(services.device.getActivity().locationWatcherCount).toBe(0);
});

test('starts the GPS after permission is granted in system settings', async () => {
  const { services } = await renderWithProviders(<TrackingScreen />, {
    device: { position: ORIGIN, permissions: { location: 'blocked' } },
  });
  await setForeground(false);
  services.device.configure({ permissions: { location: 'granted' } });

  await setForeground(true);

  expect(await screen.findByText('111 m')).toBeOnTheScreen();
});
