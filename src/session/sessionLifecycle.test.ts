import { neverRespond } from '../../dev/testing/FakeApi';
import { createTestContext } from '../../dev/testing/render';
import { EXPORT_FILE_NAME, GPX_FILE_NAME, POSTER_FILE_NAME } from '../api/exportFile';
import { runBackgroundSync } from '../offline/backgroundSync';
import { endSession } from './sessionLifecycle';
import { getSession } from './sessionStore';

test.each([EXPORT_FILE_NAME, GPX_FILE_NAME, POSTER_FILE_NAME])(
  'the end of a session deletes %s',
  async (fileName) => {
    const { services } = await createTestContext();
    await services.files.writeTextFile(fileName, 'content');

    await endSession(services);

    expect(services.files.hasFile(fileName)).toBe(false);
  },
);

test('a background fetch does not undo a sign-out that is still being written', async () => {
  const { services } = await createTestContext();
  jest.spyOn(services.keyValueStorage, 'removeItem').mockImplementation(neverRespond);
  void endSession(services);

  await runBackgroundSync(services);

  expect(getSession()).toBeNull();
});
