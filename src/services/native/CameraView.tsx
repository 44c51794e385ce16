import { useImperativeHandle, useRef, useState } from 'react';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../camera';

/** CameraX rejects a pending zoom change with this exception when a newer one replaces it. */
const SUPERSEDED_ZOOM_ERROR = 'OperationCanceledException';

export function CameraView({ ref, isActive, zoom, onReady, onError, style }: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto({ isFlashOn }) {
        const flashMode = isFlashOn ? 'on' : 'off';
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
        return `file://${filePath}`;
      },
    }),
    [photoOutput],
  );

  function handleStarted() {
    setIsRunning(true);
    const controller = cameraRef.current?.controller;
    if (controller) {
      onReady({ hasFlash: controller.device.hasFlash, maxZoom: controller.maxZoom });
    }
  }

  function handleError(error: Error) {
    if (!error.message.includes(SUPERSEDED_ZOOM_ERROR)) {
      onError(error);
    }
  }

  return (
    <Camera
      ref={cameraRef}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // CameraX rejects a zoom change while the session is not running.
      zoom={isRunning ? zoom : undefined}
      resizeMode="cover"
      // The default SurfaceView supports neither rounded corners nor translucent views above it.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      style={style}
    />
  );
}
