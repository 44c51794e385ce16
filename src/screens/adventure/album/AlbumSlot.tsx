import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import { MediaImage } from '../../../components/MediaImage';
import { PhotoFrame } from '../../../components/PhotoFrame';
import { PressableScale } from '../../../components/PressableScale';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useFormatDistance } from '../../../hooks/useFormatDistance';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useDistanceTo } from '../../../hooks/useLocation';
import { formatRecentDate, parseCaptureDate } from '../../../lib/dates';
import { createStyles, radii } from '../../../theme';
import type { Slot } from './slots';
import { useDropAnimation } from './useDropAnimation';

const TILTS_DEGREES = [-2, 1.5, -1, 2, -1.5];

interface AlbumSlotProps {
  slot: Slot;
  index: number;
  /** Marks the open stop that the main button matches. */
  isHighlighted: boolean;
  onPress(): void;
}

export function AlbumSlot({ slot, index, isHighlighted, onPress }: AlbumSlotProps) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const { stop, state, upload } = slot;
  const isLargeText = useIsLargeText();
  const hasPhoto = Boolean(upload ?? stop.match);
  const dropStyle = useDropAnimation(hasPhoto);
  return (
    <SlotButton
      slot={slot}
      isHighlighted={isHighlighted}
      isDisabled={state === 'unavailable' && !hasPhoto}
      onPress={onPress}
    >
      <View style={styles.square}>
        {!hasPhoto && (
          <View style={[styles.outline, isHighlighted && styles.highlightedOutline]}>
            <MediaImage path={stop.coverPath} isGreyscale style={styles.cover} />
          </View>
        )}
        {state === 'empty' && (
          <View style={[styles.cameraButton, isHighlighted && styles.highlightedCameraButton]}>
            <Icon icon={Camera} color={isHighlighted ? 'onPrimary' : 'primaryText'} />
          </View>
        )}
        {hasPhoto && (
          <Animated.View style={[StyleSheet.absoluteFill, dropStyle]}>
            <PhotoFrame
              tiltDegrees={TILTS_DEGREES[index % TILTS_DEGREES.length]}
              style={styles.photo}
            >
              <MediaImage
                path={stop.match?.photoPath}
                localUri={upload?.localUri}
                style={styles.fill}
              />
            </PhotoFrame>
            {state === 'matched' && (
              <View style={styles.checkBadge}>
                <Icon icon={Check} size={13} strokeWidth={3} color="onPrimary" />
              </View>
            )}
          </Animated.View>
        )}
        <View style={styles.tag}>
          {state === 'pending' && (
            <Tag label={t('album.pending')} tone="reward" icon={CloudUpload} />
          )}
          {state === 'failed' && <Tag label={t('album.failed')} tone="danger" icon={CircleAlert} />}
          {state === 'unavailable' && <Tag label={t('route.unavailable')} tone="onPhoto" />}
        </View>
      </View>
      <Text
        variant="label"
        color={state === 'unavailable' ? 'textSecondary' : 'text'}
        numberOfLines={isLargeText ? undefined : 1}
        style={styles.title}
      >
        {stop.title}
      </Text>
    </SlotButton>
  );
}

interface SlotButtonProps extends Omit<AlbumSlotProps, 'index'> {
  isDisabled: boolean;
  children: ReactNode;
}

/** Adds the caption under `children`, which a change of distance does not re-render. */
function SlotButton({ slot, isHighlighted, isDisabled, onPress, children }: SlotButtonProps) {
  const { t } = useTranslation('adventure');
  const formatDistance = useFormatDistance();
  const { stop, state, number, upload } = slot;
  const distanceM = useDistanceTo(state === 'empty' ? stop : null);

  function getCaption(): string {
    const takenAt = upload?.payload.takenAt ?? stop.match?.takenAt;
    if (number === null) {
      return t('album.notCounted');
    }
    if (takenAt) {
      return formatRecentDate(parseCaptureDate(takenAt));
    }
    return distanceM === null ? t('album.stopNumber', { number }) : formatDistance(distanceM);
  }

  const caption = getCaption();
  return (
    <PressableScale
      aria-label={t(`album.slotLabel.${state}`, { title: stop.title })}
      aria-valuetext={caption}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {children}
      <Text variant="caption" color={isHighlighted ? 'primaryText' : undefined} numberOfLines={1}>
        {caption}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, shadows, sizes, spacing }) => ({
  square: { aspectRatio: 0.97, alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  photo: { flex: 1, boxShadow: shadows.control },
  outline: {
    ...StyleSheet.absoluteFill,
    padding: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
  highlightedOutline: {
    padding: 2,
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: colors.primary,
  },
  cover: { flex: 1, borderRadius: radii.card - 4 },
  cameraButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  highlightedCameraButton: { backgroundColor: colors.primary },
  checkBadge: {
    position: 'absolute',
    top: -5,
    right: -4,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.photoBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  tag: { position: 'absolute', bottom: spacing.sm, maxWidth: '100%' },
  title: { marginTop: 7, marginBottom: 2 },
}));
