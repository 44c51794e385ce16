import type { Device } from './Device';

/** Resolves once the server delivers live events to the app. */
export async function launchWithLiveUpdates(device: Device): Promise<void> {
  const subscription = new Promise<void>((resolve) =>
    device.page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.includes('"subscribed"') && resolve()),
    ),
  );
  await device.launchApp();
  await subscription;
}
