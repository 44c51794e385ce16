import { createTestContext } from '../../dev/testing/render';
import { EXPORT_FILE_NAME, GPX_FILE_NAME, POSTER_FILE_NAME } from '../api/exportFile';
import { endSession } from './sessionLifecycle';

test.each([EXPORT_FILE_NAME, GPX_FILE_NAME, POSTER_FILE_NAME])(
  'the end of a session deletes %s',
  async (fileName) => {
    const { services } = await createTestContext();
    await services.files.writeTextFile(fileName, 'content');

    await endSession(services);

    expect(services.files.hasFile(fileName)).toBe(false);
  },
);
