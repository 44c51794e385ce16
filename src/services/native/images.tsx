import { Image } from 'expo-image';

import type { ImageService, ImageViewProps } from '../images';

const FADE_DURATION_MS = 120;

function ImageView({
  source,
  contentFit,
  accessibilityLabel,
  onLoad,
  onError,
  style,
}: ImageViewProps) {
  const isLocalFile = source.uri.startsWith('file:');
  return (
    <Image
      // Android's default cache key includes the headers, which change with the session token.
      source={isLocalFile ? source : { ...source, cacheKey: source.uri }}
      cachePolicy={isLocalFile ? 'memory' : 'memory-disk'}
      recyclingKey={source.uri}
      contentFit={contentFit}
      transition={FADE_DURATION_MS}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
      onError={() => onError?.()}
      style={style}
    />
  );
}

export const images: ImageService = {
  ImageView,
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
