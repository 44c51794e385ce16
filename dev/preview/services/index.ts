import { openSocket } from '../../../src/services/native/sockets';
import type { FakeServices } from '../../fakes';
import { createDeviceServices } from '../../fakes/deviceServices';
import { FakeDevice } from '../../fakes/FakeDevice';
import { getSeedPhotoUrl } from '../seedPhotos';
import { DEVICE_SETTINGS_KEY } from '../storageKeys';
import { BrowserFileStorage } from './BrowserFileStorage';
import { openPersistentDatabase } from './database';
import { createBrowserImages } from './images';
import { browserKeyValueStorage } from './keyValueStorage';
import { createBrowserMap } from './map';
import { interceptNetwork } from './network';
import { resizePhoto } from './resizePhoto';

function createPersistentDevice(): FakeDevice {
  const device = new FakeDevice();
  device.configure(JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'));
  device.settings.subscribe((settings) => {
    localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
  });
  return device;
}

/** Reads `?link=` once, so that a reload is a launch without a link. */
function consumeInitialUrl(): string | null {
  const link = new URLSearchParams(location.search).get('link');
  history.replaceState(null, '', '/');
  return link;
}

/** A user changes a permission in system settings and then returns, which resumes the app. */
function resumeAfterPermissionChanges(device: FakeDevice): void {
  device.settings.subscribe(({ permissions }, previousSettings) => {
    if (JSON.stringify(permissions) !== JSON.stringify(previousSettings.permissions)) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

export async function createPreviewServices(apiUrl: string): Promise<FakeServices> {
  const device = createPersistentDevice();
  device.initialUrl = consumeInitialUrl();
  resumeAfterPermissionChanges(device);
  interceptNetwork(device, apiUrl);

  const [database, files] = await Promise.all([
    openPersistentDatabase(),
    BrowserFileStorage.open(),
  ]);
  const deviceServices = createDeviceServices(device, getSeedPhotoUrl);
  return {
    ...deviceServices,
    apiUrl,
    database,
    device,
    files,
    images: createBrowserImages(files),
    keyValueStorage: browserKeyValueStorage,
    map: { ...deviceServices.map, ...createBrowserMap(device, apiUrl) },
    openSocket,
    photos: {
      ...deviceServices.photos,
      resizePhoto: async (uri, options) => resizePhoto(await files.readUri(uri), options),
    },
  };
}
