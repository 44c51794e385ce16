import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';

import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const RESIZE_OPTIONS = { maxEdgePx: 1600, quality: 0.8 };

function createImage(width: number, height: number, uri: string) {
  return { width, height, release: jest.fn(), saveAsync: jest.fn().mockResolvedValue({ uri }) };
}

function mockSourceImage(width: number, height: number) {
  const image = createImage(width, height, 'file:///original.jpg');
  const resizedImage = createImage(1600, 1600, 'file:///resized.jpg');
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(image).mockResolvedValueOnce(resizedImage),
    resize: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, image, resizedImage };
}

test('resolves with the picked photo', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///picked.jpg' }] });

  expect(await photos.pickPhoto()).toBe('file:///picked.jpg');
});

test('resolves with null when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await photos.pickPhoto()).toBeNull();
});

test('rejects on a picker error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(photos.pickPhoto()).rejects.toThrow('errorCode=others');
});

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('limits the long edge of a %ix%i photo', async (width, height, expected) => {
  const { context } = mockSourceImage(width, height);

  await photos.resizePhoto('file:///photo.heic', RESIZE_OPTIONS);

  expect(context.resize).toHaveBeenCalledWith(expected);
});

test('saves the resized image as a JPEG of the given quality', async () => {
  const { resizedImage } = mockSourceImage(4000, 3000);

  const uri = await photos.resizePhoto('file:///photo.heic', RESIZE_OPTIONS);

  expect(resizedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(uri).toBe('file:///resized.jpg');
});

test('does not enlarge a small photo', async () => {
  const { context } = mockSourceImage(800, 600);

  await photos.resizePhoto('file:///photo.png', RESIZE_OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
});

test('releases every native image when saving fails', async () => {
  const { context, image, resizedImage } = mockSourceImage(4000, 3000);
  resizedImage.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(photos.resizePhoto('file:///a.jpg', RESIZE_OPTIONS)).rejects.toThrow('disk full');

  for (const sharedObject of [context, image, resizedImage]) {
    expect(sharedObject.release).toHaveBeenCalledTimes(1);
  }
});
