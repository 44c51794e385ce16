import { Image } from 'react-native';

import type { ImageService, ImageViewProps } from '../../src/services/images';

function FakeImageView({
  source,
  contentFit,
  accessibilityLabel,
  onLoad,
  onError,
  style,
}: ImageViewProps) {
  return (
    <Image
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      accessibilityRole="image"
      onLoad={({ nativeEvent }) => onLoad?.(nativeEvent.source)}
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
