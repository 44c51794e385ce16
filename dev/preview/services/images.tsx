import { useEffect, useEffectEvent, useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { ImageService, ImageSource, ImageViewProps } from '../../../src/services/images';
import type { FakeFileStorage } from '../../fakes/FakeFileStorage';

const CACHE_NAME = 'images';

const CONTAINER_STYLE = { overflow: 'hidden' } as const;
const IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** An <img> cannot send headers, so each image is fetched and then drawn from a blob URL. */
export function createBrowserImages(files: FakeFileStorage): ImageService {
  const blobUrlsByRemoteUri = new Map<string, string>();

  async function loadBlobUrl({ uri, headers }: ImageSource): Promise<string> {
    if (!uri.startsWith('http')) {
      return URL.createObjectURL(await files.readUri(uri));
    }
    const cache = await caches.open(CACHE_NAME);
    let blob = await (await cache.match(uri))?.blob();
    if (!blob) {
      blob = await files.readUri(uri, headers);
      await cache.put(uri, new Response(blob));
    }
    const blobUrl = URL.createObjectURL(blob);
    blobUrlsByRemoteUri.set(uri, blobUrl);
    return blobUrl;
  }

  function LoadedImage({
    source,
    contentFit,
    accessibilityLabel,
    onLoad,
    onError,
    style,
  }: ImageViewProps) {
    const [blobUrl, setBlobUrl] = useState(blobUrlsByRemoteUri.get(source.uri));
    const [hasFailed, setHasFailed] = useState(false);
    const reportError = useEffectEvent(() => onError?.());
    const loadImage = useEffectEvent(() => {
      if (!blobUrl) {
        loadBlobUrl(source).then(setBlobUrl, () => setHasFailed(true));
      }
    });

    useEffect(() => loadImage(), []);
    useEffect(() => {
      if (hasFailed) {
        reportError();
      }
    }, [hasFailed]);

    return (
      <View
        testID={blobUrl || hasFailed ? undefined : 'image-loading'}
        style={[CONTAINER_STYLE, style as ViewStyle]}
      >
        {blobUrl && (
          <img
            src={blobUrl}
            alt={accessibilityLabel ?? ''}
            data-uri={source.uri}
            draggable={false}
            onLoad={({ currentTarget }) =>
              onLoad?.({ width: currentTarget.naturalWidth, height: currentTarget.naturalHeight })
            }
            style={{ ...IMAGE_STYLE, objectFit: contentFit }}
          />
        )}
      </View>
    );
  }

  return {
    ImageView: (props) => <LoadedImage key={props.source.uri} {...props} />,
    async clearCache() {
      blobUrlsByRemoteUri.clear();
      await caches.delete(CACHE_NAME);
    },
  };
}
