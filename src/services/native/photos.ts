import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoService } from '../photos';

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
      return jpeg.uri;
    } finally {
      // A decoded photo holds tens of megabytes that the garbage collector would free late.
      image.release();
      context.release();
    }
  },
};
