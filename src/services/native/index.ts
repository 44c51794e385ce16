import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';

import type { Services } from '..';
import { getApiUrl } from './apiUrl';
import { backgroundTask } from './backgroundTask';
import { CameraView } from './CameraView';
import { createConnectivity } from './connectivity';
import { openDatabase } from './database';
import { files } from './files';
import { images } from './images';
import { createLocation } from './location';
import { deletePacks, downloadPack, loadBundledSources } from './mapData';
import { MapView } from './MapView';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { photos } from './photos';
import { openSocket } from './sockets';
import { clipboard, haptics, linking, share } from './system';

export { registerHeadlessTask } from './backgroundTask';

export function createNativeServices(): Services {
  const apiUrl = getApiUrl();
  const permissions = createPermissions();

  return {
    apiUrl,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    backgroundTask,
    CameraView,
    clipboard,
    connectivity: createConnectivity(apiUrl),
    createUuid: randomUUID,
    database: openDatabase(),
    files,
    haptics,
    images,
    keyValueStorage: createAsyncStorage('framewalk'),
    linking,
    location: createLocation(permissions),
    map: { MapView, loadBundledSources, downloadPack, deletePacks },
    notifications: createNotifications(),
    openSocket,
    permissions,
    photos,
    share,
  };
}
