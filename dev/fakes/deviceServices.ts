import type { Services } from '../../src/services';
import { createFakeCameraView } from './camera';
import type { FakeDevice } from './FakeDevice';
import { FakeSocket } from './FakeSocket';
import { createFakeImages } from './images';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import {
  createFakeConnectivity,
  createFakeLinking,
  createFakeNotifications,
  createFakePermissions,
  createFakeShare,
} from './system';

/** The services that Jest and the preview share. `getPhotoUri` locates a seed photo. */
export function createDeviceServices(
  device: FakeDevice,
  getPhotoUri: (fileName: string) => string,
): Omit<Services, 'apiUrl' | 'database' | 'files'> {
  return {
    appVersion: '1.0.0 (preview)',
    backgroundTask: {
      async registerTask(task) {
        device.backgroundTask = task;
      },
    },
    CameraView: createFakeCameraView(device, getPhotoUri),
    clipboard: { copyText: (clipboardText) => device.activity.setState({ clipboardText }) },
    connectivity: createFakeConnectivity(device),
    createUuid: () => crypto.randomUUID(),
    haptics: {
      playFeedback: (kind) =>
        device.activity.setState(({ haptics }) => ({ haptics: [...haptics, kind] })),
    },
    images: createFakeImages(),
    keyValueStorage: createFakeKeyValueStorage(),
    linking: createFakeLinking(device),
    location: createFakeLocation(device),
    map: createFakeMap(device),
    notifications: createFakeNotifications(device),
    openSocket(url, listener) {
      const socket = new FakeSocket(url, listener);
      device.sockets.push(socket);
      return socket;
    },
    permissions: createFakePermissions(device),
    photos: {
      async pickPhoto() {
        const { libraryPhoto } = device.settings.getState();
        return libraryPhoto === null ? null : getPhotoUri(libraryPhoto);
      },
      resizePhoto: async (uri) => uri,
    },
    share: createFakeShare(device),
  };
}
