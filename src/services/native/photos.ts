import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoService } from '../photos';

const JPEG_END_MARKER = [0xff, 0xd9];

/** On Android, `saveAsync` ignores a failed write, so a full disk leaves a truncated file. */
async function validateJpeg(uri: string): Promise<void> {
  const bytes = await new File(uri).bytes();
  const [first, second] = bytes.slice(-2);
  if (first !== JPEG_END_MARKER[0] || second !== JPEG_END_MARKER[1]) {
    throw new Error(`The JPEG at uri=${uri} is truncated at byteCount=${bytes.length}`);
  }
}

export const photos: PhotoService = {
  async pickPhoto() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode=${errorCode}: ${errorMessage}`);
    }
    return assets?.[0]?.uri ?? null;
  },

  async resizePhoto(uri, { maxEdgePx, quality }) {
    // Both platforms apply the EXIF orientation on load, so `width` and `height` are upright.
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    try {
      const { width, height } = image;
      if (Math.max(width, height) > maxEdgePx) {
        context.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
        const resizedImage = await context.renderAsync();
        image.release();
        image = resizedImage;
      }
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      if (Platform.OS === 'android') {
        await validateJpeg(jpeg.uri);
      }
      return jpeg.uri;
    } finally {
      // A decoded photo holds tens of megabytes that the garbage collector would free late.
      image.release();
      context.release();
    }
  },
};
