import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LightStatusBar } from '../../components/LightStatusBar';
import { Overlay } from '../../components/Overlay';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { ThemeProvider } from '../../theme';
import { CameraControls, FlashButton } from './CameraControls';
import { CameraLayout } from './CameraLayout';
import { useCamera } from './useCamera';
import { Viewfinder } from './Viewfinder';

interface CoverCameraProps {
  isOpen: boolean;
  /** Also called after `onCapture`. */
  onClose(): void;
  /** Receives the temporary URI of a full-size photo. */
  onCapture(uri: string): void;
}

function CoverViewfinder({ onClose, onCapture }: Omit<CoverCameraProps, 'isOpen'>) {
  const { t } = useTranslation('match');
  const camera = useCamera();
  const isActive = useIsScreenActive();

  // A keyboard left open by the form would cover the shutter.
  useEffect(() => Keyboard.dismiss(), []);

  async function takePhoto() {
    const uri = await camera.capturePhoto();
    if (uri) {
      onCapture(uri);
      onClose();
    }
  }

  return (
    <CameraLayout
      title={t('coverTitle')}
      onClose={onClose}
      headerAction={<FlashButton camera={camera} />}
      footer={<CameraControls camera={camera} onShutterPress={takePhoto} />}
    >
      <Viewfinder camera={camera} isActive={isActive} />
    </CameraLayout>
  );
}

/** A full-screen camera above the current screen, which keeps its state. */
export function CoverCamera({ isOpen, ...props }: CoverCameraProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay onRequestClose={props.onClose}>
      <ThemeProvider scheme="dark">
        <LightStatusBar />
        <CoverViewfinder {...props} />
      </ThemeProvider>
    </Overlay>
  );
}
