import initSqlJs from 'sql.js';

import type { Services } from '../../src/services';
import { createDeviceServices } from './deviceServices';
import type { DeviceSettingsUpdate } from './deviceState';
import { FakeDatabase } from './FakeDatabase';
import { FakeDevice } from './FakeDevice';
import { FakeFileStorage } from './FakeFileStorage';

export interface FakeServices extends Services {
  device: FakeDevice;
  files: FakeFileStorage;
}

/** In-memory services with empty storage, for Jest. `device` controls them. */
export async function createFakeServices(
  settings: DeviceSettingsUpdate = {},
): Promise<FakeServices> {
  const sqlJs = await initSqlJs();
  const device = new FakeDevice();
  device.configure(settings);
  return {
    ...createDeviceServices(device, (fileName) => `file:///cache/${fileName}`),
    apiUrl: 'https://api.framewalk.test',
    database: new FakeDatabase(new sqlJs.Database()),
    device,
    files: new FakeFileStorage(),
  };
}
