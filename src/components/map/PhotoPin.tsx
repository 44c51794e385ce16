import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../lib/format';
import { createStyles } from '../../theme';
import { Icon } from '../Icon';
import { MediaImage } from '../MediaImage';
import { Text } from '../Text';

const PHOTO_SIZE = 46;
const BORDER_WIDTH = 3;
const TAIL_SIZE = 10;
const BADGE_SIZE = 22;
/** Android clips a marker to its frame, so the frame has room for the badge and the shadow. */
const FRAME_MARGIN = 10;

/** The camera padding that keeps a whole pin in view. A pin stands above its position. */
export const PHOTO_PIN_PADDING = { top: 70, right: 40, bottom: 24, left: 40 };

export interface PinContent {
  title: string;
  /** A media path from the API. */
  photoPath: string | null;
  /** A file on the device. It takes precedence over `photoPath`. */
  localUri?: string | null;
  isMatched?: boolean;
  /** For a map that chooses pins. */
  isSelected?: boolean;
}

interface PhotoPinProps extends PinContent {
  /** The size of the cluster that this pin represents. */
  count?: number;
  /** For screen readers. The marker's own `onPress` receives touches. */
  onActivate?(): void;
}

/** The element of a marker whose anchor is `bottom`. */
export function PhotoPin({
  title,
  photoPath,
  localUri,
  isMatched = false,
  isSelected,
  count = 1,
  onActivate,
}: PhotoPinProps) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const isCluster = count > 1;
  const isHighlighted = !isCluster && isSelected;

  function getLabel(): string {
    if (isCluster) {
      return t('cluster', { title, count: count - 1 });
    }
    return isMatched ? t('matchedPin', { title }) : title;
  }

  return (
    <View
      accessible
      // The pin of an unsaved framie has no title to announce.
      aria-hidden={title === ''}
      role={onActivate ? 'button' : 'img'}
      aria-label={getLabel()}
      aria-selected={isHighlighted}
      onAccessibilityTap={onActivate}
      style={styles.frame}
    >
      <View style={[styles.border, isHighlighted && styles.selected]}>
        <View style={[styles.tail, isHighlighted && styles.selected]} />
        {photoPath || localUri ? (
          <MediaImage path={photoPath} localUri={localUri} size="pin" style={styles.photo} />
        ) : (
          <View style={[styles.photo, styles.placeholder]}>
            <Icon icon={Camera} color="onPrimary" />
          </View>
        )}
      </View>
      {isCluster && (
        <View style={[styles.badge, styles.countBadge]}>
          <Text variant="tag" color="onInverse" allowFontScaling={false}>
            {formatNumber(count)}
          </Text>
        </View>
      )}
      {!isCluster && isMatched && (
        <View style={[styles.badge, styles.matchedBadge]}>
          <Icon icon={Check} size={13} strokeWidth={3} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  frame: { padding: FRAME_MARGIN, paddingBottom: TAIL_SIZE / 2 },
  border: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    padding: BORDER_WIDTH,
    borderRadius: radii.sm + BORDER_WIDTH,
    backgroundColor: colors.photoBorder,
    boxShadow: shadows.control,
  },
  selected: { backgroundColor: colors.primary },
  photo: { flex: 1, borderRadius: radii.sm },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
  tail: {
    position: 'absolute',
    bottom: -BORDER_WIDTH,
    left: (PHOTO_SIZE - TAIL_SIZE) / 2,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: 2,
    backgroundColor: colors.photoBorder,
    transform: [{ rotate: '45deg' }],
  },
  badge: {
    position: 'absolute',
    top: 1,
    right: 1,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.photoBorder,
  },
  countBadge: { paddingHorizontal: spacing.xs, backgroundColor: colors.inverse },
  matchedBadge: { backgroundColor: colors.primary },
}));
