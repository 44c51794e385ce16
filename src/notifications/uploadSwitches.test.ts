import { createErrorResponse } from '../../dev/testing/FakeApi';
import { FakeUploadServer } from '../../dev/testing/FakeUploadServer';
import { createTestContext } from '../../dev/testing/render';
import { enqueueTestMatch } from '../../dev/testing/uploadHelpers';
import { getOfflineRuntime } from '../offline/runtime';
import { updatePreferences } from '../preferences/preferencesStore';

test.each([
  ['isUploadAcceptedNotificationOn', new FakeUploadServer().stubs],
  ['isUploadFailedNotificationOn', { 'POST /media': createErrorResponse(404, 'framie_not_found') }],
])('displays no notification for a waiting photo when %s is false', async (name, api) => {
  const { services } = await createTestContext({ api, device: { connectivity: 'offline' } });
  await updatePreferences(services.keyValueStorage, { [name]: false });
  await enqueueTestMatch();
  await getOfflineRuntime().synchronize();

  services.device.configure({ connectivity: 'wifi' });
  await getOfflineRuntime().synchronize();

  expect(services.device.getActivity().notifications).toEqual([]);
});
