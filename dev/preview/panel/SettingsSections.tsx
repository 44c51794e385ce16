import { useStore } from 'zustand';

import type { PermissionName, PermissionStatus } from '../../../src/services/permissions';
import { MONACO_POSITION } from '../../fakes/deviceState';
import type { FakeDevice } from '../../fakes/FakeDevice';
import { SEED_PHOTO_FILE_NAMES } from '../seedPhotos';
import { NumberField, SelectField } from './fields';
import { FramieField } from './FramieField';

const PERMISSION_NAMES: PermissionName[] = ['location', 'camera', 'notifications'];
const PERMISSION_STATUSES: PermissionStatus[] = [
  'granted',
  'approximate',
  'requestable',
  'blocked',
  'unavailable',
];

export function SettingsSections({ device }: { device: FakeDevice }) {
  const settings = useStore(device.settings);
  const { position } = settings;

  return (
    <>
      <h2>Position</h2>
      <FramieField device={device} />
      <NumberField
        label="Latitude"
        step={0.001}
        value={position.lat}
        onChange={(lat) => device.configure({ position: { ...position, lat } })}
      />
      <NumberField
        label="Longitude"
        step={0.001}
        value={position.lng}
        onChange={(lng) => device.configure({ position: { ...position, lng } })}
      />
      <NumberField
        label="Accuracy (m)"
        step={10}
        value={settings.accuracyM}
        onChange={(accuracyM) => device.configure({ accuracyM })}
      />
      <SelectField
        label="GPS"
        options={['available', 'no_signal', 'disabled']}
        value={settings.gpsStatus}
        onChange={(gpsStatus) => device.configure({ gpsStatus })}
      />
      <button onClick={() => device.configure({ position: MONACO_POSITION })}>
        Back to Monaco
      </button>

      <h2>Device</h2>
      <SelectField
        label="Connectivity"
        options={['wifi', 'cellular', 'offline']}
        value={settings.connectivity}
        onChange={(connectivity) => device.configure({ connectivity })}
      />
      <SelectField
        label="Camera scene"
        options={SEED_PHOTO_FILE_NAMES}
        value={settings.cameraScene}
        onChange={(cameraScene) => device.configure({ cameraScene })}
      />
      <SelectField
        label="Library photo"
        options={SEED_PHOTO_FILE_NAMES}
        value={settings.libraryPhoto ?? ''}
        onChange={(libraryPhoto) => device.configure({ libraryPhoto })}
      />
      <SelectField
        label="Font scale"
        options={['1', '1.3', '2']}
        value={String(settings.fontScale)}
        onChange={(fontScale) => {
          device.configure({ fontScale: Number(fontScale) });
          location.reload();
        }}
      />
      <button onClick={() => device.runBackgroundTask()}>Run background fetch</button>

      <h2>Permissions</h2>
      {PERMISSION_NAMES.map((name) => (
        <SelectField
          key={name}
          label={name}
          options={PERMISSION_STATUSES}
          value={settings.permissions[name]}
          onChange={(status) => device.configure({ permissions: { [name]: status } })}
        />
      ))}
    </>
  );
}
