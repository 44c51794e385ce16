import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const RESIZE_OPTIONS = { maxEdgePx: 1600, quality: 0.8 };

const ORIGINAL_FILE = new File(Paths.cache, 'original.jpg');
const RESIZED_FILE = new File(Paths.cache, 'resized.jpg');

function createImage(width: number, height: number, file: File) {
  file.write(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  return {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: file.uri }),
  };
}

function mockSourceImage(width: number, height: number) {
  const image = createImage(width, height, ORIGINAL_FILE);
  const resizedImage = createImage(1600, 1600, RESIZED_FILE);
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(image).mockResolvedValueOnce(resizedImage),
    resize: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, image, resizedImage };
}

beforeEach(() => {
  Platform.OS = 'android';
});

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
  expect(uri).toBe(RESIZED_FILE.uri);
});

test('does not enlarge a small photo', async () => {
  const { context } = mockSourceImage(800, 600);

  await photos.resizePhoto('file:///photo.png', RESIZE_OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
});

test.each([[[]], [[0xff, 0xd8, 0xff]]])('rejects the truncated JPEG %j', async (bytes) => {
  mockSourceImage(4000, 3000);
  RESIZED_FILE.write(Uint8Array.from(bytes));

  await expect(photos.resizePhoto('file:///a.jpg', RESIZE_OPTIONS)).rejects.toThrow('truncated');
});

test('releases every native image when saving fails', async () => {
  const { context, image, resizedImage } = mockSourceImage(4000, 3000);
  resizedImage.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(photos.resizePhoto('file:///a.jpg', RESIZE_OPTIONS)).rejects.toThrow('disk full');

  for (const sharedObject of [context, image, resizedImage]) {
    expect(sharedObject.release).toHaveBeenCalledTimes(1);
  }
});
