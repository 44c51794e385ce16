import Lock from 'lucide-react-native/icons/lock';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme';
import type { Camera } from './useCamera';

const SHUTTER_SIZE = 80;

export function FlashButton({ camera }: { camera: Camera }) {
  const { t } = useTranslation('match');
  if (!camera.hasFlash) {
    return null;
  }
  return (
    <IconButton
      icon={Zap}
      label={t('flash')}
      variant="onDark"
      isChecked={camera.isFlashOn}
      onPress={camera.toggleFlash}
    />
  );
}

function ZoomButton({ camera }: { camera: Camera }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const zoom = Math.round(camera.zoom * 10) / 10;
  return (
    <PressableScale
      aria-label={t('zoomLabel', { zoom })}
      onPress={camera.stepZoom}
      style={styles.zoom}
    >
      <Text variant="label" color="onPhoto" maxFontSizeMultiplier={1.3}>
        {t('zoom', { zoom })}
      </Text>
    </PressableScale>
  );
}

interface CameraControlsProps {
  camera: Camera;
  /** Disables the shutter for a reason other than the camera's own state. */
  isLocked?: boolean;
  leading?: ReactNode;
  onShutterPress(): void;
}

export function CameraControls({
  camera,
  isLocked = false,
  leading,
  onShutterPress,
}: CameraControlsProps) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const showsLock = isLocked || camera.problem !== null;
  return (
    <>
      {/* A toast would be hidden by the cover camera, which has its own window on Android. */}
      <InlineError message={camera.hasCaptureFailed ? t('captureFailed') : null} />
      <View style={styles.row}>
        <View style={styles.side}>{leading}</View>
        <PressableScale
          aria-label={t('takePhoto')}
          disabled={isLocked || !camera.canCapture}
          onPress={() => onShutterPress()}
          style={[styles.shutter, showsLock && styles.lockedShutter]}
        >
          <View style={[styles.disc, showsLock && styles.lockedDisc]}>
            {showsLock && <Icon icon={Lock} size={22} color="textSecondary" />}
          </View>
        </PressableScale>
        <View style={styles.side}>{camera.maxZoom > 1 && <ZoomButton camera={camera} />}</View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  lockedShutter: { borderColor: colors.photoControl },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPhoto,
  },
  lockedDisc: { backgroundColor: colors.photoControl },
  zoom: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoControl,
  },
}));
