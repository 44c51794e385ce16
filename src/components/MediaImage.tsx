import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ImageSize } from '../api/generated';
import { getAuthorizationHeaders, getMediaUrl } from '../api/mediaUrl';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStoredMediaUri } from '../offline/storedMedia';
import type { ImageSource, ImageViewProps } from '../services/images';
import { useServices } from '../services/ServicesContext';
import { useSessionStore } from '../session/sessionStore';
import { createStyles } from '../theme';
import { Icon } from './Icon';

export interface MediaImageProps {
  /** A media path from the API. */
  path?: string | null;
  /** A file on the device. It takes precedence over `path`. */
  localUri?: string | null;
  size?: ImageSize;
  /** The washed-out look of an unmatched cover. */
  isGreyscale?: boolean;
  contentFit?: 'cover' | 'contain';
  /** Without a label the image is decorative. */
  label?: string;
  onLoad?: ImageViewProps['onLoad'];
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

function useImageSource({ path, localUri, size = 'card' }: MediaImageProps): ImageSource | null {
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  const storedUri = useStoredMediaUri(path);
  const fileUri = localUri || storedUri;
  return useMemo(() => {
    if (fileUri) {
      return { uri: fileUri };
    }
    if (!path) {
      return null;
    }
    const headers = token ? getAuthorizationHeaders(token) : undefined;
    return { uri: getMediaUrl(apiUrl, path, size), headers };
  }, [apiUrl, fileUri, path, size, token]);
}

export function MediaImage(props: MediaImageProps) {
  const { isGreyscale = false, contentFit = 'cover', label, onLoad, style } = props;
  const styles = useStyles();
  const { ImageView } = useServices().images;
  const source = useImageSource(props);
  // A recycled list cell or a change of connectivity gets a new attempt.
  const attemptKey = `${useIsOnline()} ${source?.uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const isAvailable = source !== null && failedAttemptKey !== attemptKey;
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, contentFit === 'cover' && styles.placeholder, style]}
    >
      {isAvailable ? (
        <View style={[StyleSheet.absoluteFill, isGreyscale && styles.greyscale]}>
          <ImageView
            source={source}
            contentFit={contentFit}
            onLoad={onLoad}
            onError={() => setFailedAttemptKey(attemptKey)}
            style={styles.image}
          />
          {isGreyscale && Platform.OS !== 'android' && (
            <View style={[StyleSheet.absoluteFill, styles.desaturation]} />
          )}
        </View>
      ) : (
        <Icon icon={ImageOff} color="borderStrong" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.surfaceMuted },
  image: { width: '100%', height: '100%' },
  // iOS ignores the grayscale filter, and blend modes need Android 10.
  greyscale: {
    opacity: 0.5,
    ...Platform.select<ViewStyle>({
      android: { filter: 'grayscale(1)' },
      default: { isolation: 'isolate' },
    }),
  },
  desaturation: { backgroundColor: colors.photoBorder, mixBlendMode: 'saturation' },
}));
