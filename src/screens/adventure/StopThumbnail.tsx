import Route from 'lucide-react-native/icons/route';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ImageSize, OwnStop } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import { usePendingMatches } from '../../offline/uploads/uploadStore';
import { createStyles } from '../../theme';

interface StopThumbnailProps {
  /** Undefined for an adventure without stops. */
  stop: OwnStop | undefined;
  size?: ImageSize;
  /** Must give the thumbnail its size. */
  style: StyleProp<ViewStyle>;
}

/** The user's photo of a stop, or its cover in grey. */
export function StopThumbnail({ stop, size = 'pin', style }: StopThumbnailProps) {
  const styles = useStyles();
  const pendingMatches = usePendingMatches();
  if (!stop) {
    return (
      <View style={[styles.thumbnail, styles.empty, style]}>
        <Icon icon={Route} color="textSecondary" />
      </View>
    );
  }
  const localUri = pendingMatches.get(stop.framieId)?.localUri;
  return (
    <MediaImage
      localUri={localUri}
      path={stop.match?.photoPath ?? stop.coverPath}
      size={size}
      isGreyscale={!stop.match && !localUri}
      style={[styles.thumbnail, style]}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  thumbnail: { borderRadius: radii.md },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
