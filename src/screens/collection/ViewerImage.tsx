import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { MediaImage } from '../../components/MediaImage';
import type { ViewerPhoto } from '../../navigation/types';

interface ViewerImageProps {
  photo: ViewerPhoto;
  /** The gallery also mounts the neighbouring photos, which a screen reader must skip. */
  isCurrent: boolean;
}

/**
 * Shows the small variant, which is usually cached, until the full one has loaded. The frame takes
 * the photo's own shape, because the gallery limits panning to the frame's edges.
 */
export function ViewerImage({ photo, isCurrent }: ViewerImageProps) {
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isFullLoaded, setIsFullLoaded] = useState(false);
  return (
    <View style={fitContainer(aspectRatio, windowSize)}>
      <MediaImage
        path={photo.path}
        contentFit="contain"
        label={isCurrent ? photo.title : undefined}
        onLoad={({ width, height }) => setAspectRatio(width / height)}
        style={StyleSheet.absoluteFill}
      />
      <MediaImage
        path={photo.path}
        size="full"
        contentFit="contain"
        onLoad={({ width, height }) => {
          setAspectRatio(width / height);
          setIsFullLoaded(true);
        }}
        style={[StyleSheet.absoluteFill, !isFullLoaded && styles.hidden]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
