import { Image } from 'react-native';

import type { ImageService, ImageViewProps } from '../../src/services/images';

function FakeImageView({ source, contentFit, accessibilityLabel, onError, style }: ImageViewProps) {
  return (
    <Image
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      accessibilityRole="image"
      onError={onError}
      resizeMode={contentFit}
      source={source}
      style={style}
    />
  );
}

export function createFakeImages(): ImageService {
  return { ImageView: FakeImageView, clearCache: async () => {} };
}
