import { neverRespond } from '../../../dev/testing/FakeApi';
import { createMe } from '../../../dev/testing/sessionFactories';
import {
  advanceTime,
  createQueueContext,
  enqueueTestMatch,
  getTestPhotoUri,
  listUploads,
  restartApp,
} from '../../../dev/testing/uploadHelpers';
import { discardUpload, enqueueFramie, retryUploads } from './enqueue';
import { selectUploads } from './uploadTable';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('storing', () => {
  test('commits the row and the file before the first request', async () => {
    const { api, services } = await createQueueContext();
    let storedFileCount = 0;
    api.stub({
      'POST /media': () => {
        const rows = selectUploads(services.database, createMe().id);
        storedFileCount = rows.filter(({ fileName }) => services.files.hasFile(fileName)).length;
        return neverRespond();
      },
    });

    await enqueueTestMatch();
    await advanceTime();

    expect(storedFileCount).toBe(1);
  });

  test('resizes to 1600 px at quality 0.8', async () => {
    const { services } = await createQueueContext('offline');
    const resizePhoto = jest.spyOn(services.photos, 'resizePhoto');

    await enqueueTestMatch();

    expect(resizePhoto).toHaveBeenCalledWith(expect.any(String), { maxEdgePx: 1600, quality: 0.8 });
  });

  test('rejects and keeps no row when the disk is full', async () => {
    const { services } = await createQueueContext();
    jest.spyOn(services.files, 'copyFile').mockRejectedValue(new Error('No space left'));

    await expect(enqueueTestMatch()).rejects.toThrow('No space left');

    expect(selectUploads(services.database, createMe().id)).toEqual([]);
  });

  test('recovers a photo when the app is killed during the resize', async () => {
    const { server, services } = await createQueueContext();
    jest.spyOn(services.photos, 'resizePhoto').mockImplementationOnce(neverRespond);
    void enqueueTestMatch('Old mill');

    await restartApp(services);
    await advanceTime();

    expect(server.listPhotoContents()).toEqual([getTestPhotoUri('Old mill')]);
  });

  test('uploads after the documents directory moves and the cache is cleared', async () => {
    const { server, services } = await createQueueContext('offline');
    await enqueueTestMatch('Old mill');
    services.files.documentsUri = 'file:///moved/';
    jest.spyOn(services.photos, 'resizePhoto').mockRejectedValue(new Error('No such file'));

    await restartApp(services);
    services.device.configure({ connectivity: 'wifi' });
    await advanceTime();

    expect(server.listPhotoContents()).toEqual([getTestPhotoUri('Old mill')]);
  });

  test('stops an upload whose file is missing', async () => {
    const { services } = await createQueueContext('offline');
    await enqueueTestMatch();
    services.files.blobsByFileName.clear();

    services.device.configure({ connectivity: 'wifi' });
    await advanceTime();

    expect(listUploads()).toMatchObject([{ status: 'failed', errorCode: 'photo_missing' }]);
  });
});

describe('after a kill during the resize', () => {
  const FIELDS = { title: 'Bridge', description: '', category: 'art', lat: 1, lng: 2 } as const;

  function enqueueBridge(photoUri = 'file:///cache/original.jpg') {
    return enqueueFramie({ id: 'bridge', photoUri, fields: FIELDS });
  }

  /** The copy that the next launch attempts fails. */
  async function failRecovery({ hasOriginal = true } = {}) {
    const context = await createQueueContext();
    const { files, photos } = context.services;
    jest.spyOn(photos, 'resizePhoto').mockImplementationOnce(neverRespond);
    void enqueueBridge();
    jest.spyOn(files, 'copyFile').mockRejectedValueOnce(new Error('The copy failed'));
    jest.spyOn(files, 'hasFileAtUri').mockReturnValue(hasOriginal);
    await restartApp(context.services);
    await advanceTime();
    return context;
  }

  test('offers the original when the disk is full', async () => {
    await failRecovery();

    expect(listUploads()).toMatchObject([
      { status: 'failed', errorCode: 'photo_not_stored', localUri: 'file:///cache/original.jpg' },
    ]);
  });

  test('copies the original again on Retry', async () => {
    const { server } = await failRecovery();

    await retryUploads(['bridge']);

    expect(server.listPhotoContents()).toEqual(['file:///cache/original.jpg']);
  });

  test('reports an original that the system deleted', async () => {
    await failRecovery({ hasOriginal: false });

    expect(listUploads()).toMatchObject([{ status: 'failed', errorCode: 'photo_missing' }]);
  });

  test('stores the photo of a draft that is saved again', async () => {
    const { server } = await failRecovery({ hasOriginal: false });

    await enqueueBridge('file:///moved/draft.jpg');
    await advanceTime();

    expect(server.listPhotoContents()).toEqual(['file:///moved/draft.jpg']);
  });
});

describe('discarding', () => {
  test('deletes the row and the file on Discard', async () => {
    const { services } = await createQueueContext('offline');
    const { id } = await enqueueTestMatch();

    await discardUpload(id);

    expect(listUploads()).toEqual([]);
    expect(services.files.blobsByFileName.size).toBe(0);
  });
});
