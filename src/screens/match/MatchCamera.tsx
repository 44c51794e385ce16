import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { MediaImage } from '../../components/MediaImage';
import { Text } from '../../components/Text';
import { useFormatDistance } from '../../hooks/useFormatDistance';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { createStyles, sizes } from '../../theme';
import { CameraControls, FlashButton } from './CameraControls';
import { CameraLayout } from './CameraLayout';
import { type Capture, createMatchPayload } from './capture';
import { ConfirmPanel } from './ConfirmPanel';
import { GateOverlay } from './GateOverlay';
import { useCamera } from './useCamera';
import { useMatchGate } from './useMatchGate';
import type { MatchTarget } from './useMatchTarget';
import { Viewfinder } from './Viewfinder';

interface MatchCameraProps {
  target: MatchTarget;
  /** The photo under review, if any. */
  capture: Capture | null;
  onCaptureChange(capture: Capture | null): void;
  onClose(): void;
}

/** The camera keeps running under the confirm step, so that Retake is instant. */
export function MatchCamera({ target, capture, onCaptureChange, onClose }: MatchCameraProps) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const formatDistance = useFormatDistance();
  const isActive = useIsScreenActive();
  const camera = useCamera();
  const { gate, permission, evaluateNow } = useMatchGate(target);
  const [isGuideShown, setIsGuideShown] = useState(false);

  async function takePhoto() {
    const shutterGate = evaluateNow();
    if (shutterGate.state !== 'in_range') {
      return;
    }
    const payload = createMatchPayload(shutterGate.fix, new Date());
    const photoUri = await camera.capturePhoto();
    if (photoUri) {
      onCaptureChange({ photoUri, payload, distanceM: shutterGate.distanceM });
    }
  }

  function getCaption(): string | undefined {
    if (capture) {
      return t('confirm.caption', { distance: formatDistance(capture.distanceM) });
    }
    return target.stop ? t('stopCaption', target.stop) : undefined;
  }

  const controls = (
    <>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.5}>
        {gate.fix ? t('accuracy', { distance: formatDistance(gate.fix.accuracyM) }) : t('noFix')}
      </Text>
      <CameraControls
        camera={camera}
        isLocked={gate.state !== 'in_range'}
        onShutterPress={takePhoto}
        leading={
          camera.problem === null && (
            <IconButton
              icon={Layers}
              label={t('guide')}
              variant="onDark"
              size={sizes.control}
              isChecked={isGuideShown}
              onPress={() => setIsGuideShown(!isGuideShown)}
            />
          )
        }
      />
    </>
  );
  const isLive = !capture && camera.problem === null;

  return (
    <CameraLayout
      title={target.title}
      caption={getCaption()}
      onClose={onClose}
      headerAction={isLive && <FlashButton camera={camera} />}
      footer={
        capture ? (
          <ConfirmPanel target={target} capture={capture} onRetake={() => onCaptureChange(null)} />
        ) : (
          controls
        )
      }
    >
      <Viewfinder camera={camera} isActive={isActive} />
      {isLive && isGuideShown && (
        <View testID="cover-guide" style={[StyleSheet.absoluteFill, styles.guide]}>
          <MediaImage
            path={target.coverPath}
            localUri={target.coverUri}
            size="full"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {isLive && <GateOverlay target={target} gate={gate} permission={permission} />}
      {capture && (
        <MediaImage
          localUri={capture.photoUri}
          contentFit="contain"
          label={t('confirm.photo', { title: target.title })}
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
    </CameraLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  guide: { opacity: 0.4, pointerEvents: 'none' },
  photo: { backgroundColor: colors.cameraBackground },
}));
