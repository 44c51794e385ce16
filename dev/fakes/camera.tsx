import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { CameraViewComponent, CameraViewProps } from '../../src/services/camera';
import type { FakeDevice } from './FakeDevice';

/** Shows the device's `cameraScene`, and resolves each capture with that photo's URI. */
export function createFakeCameraView(
  device: FakeDevice,
  getPhotoUri: (fileName: string) => string,
): CameraViewComponent {
  return function FakeCameraView({
    ref,
    isActive,
    zoom,
    onReady,
    onError,
    style,
  }: CameraViewProps) {
    const { cameraScene, isCameraAvailable } = useStore(device.settings);
    const isRunning = isActive && isCameraAvailable;
    const reportReady = useEffectEvent(() => onReady({ hasFlash: true, maxZoom: 4 }));
    const reportError = useEffectEvent(() => onError(new Error('isCameraAvailable is false')));

    useEffect(() => {
      if (isRunning) {
        reportReady();
      } else if (isActive) {
        reportError();
      }
    }, [isActive, isRunning]);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (!isRunning) {
          throw new Error('capturePhoto() requires a running camera');
        }
        return getPhotoUri(cameraScene);
      },
    }));

    return (
      <View style={[styles.camera, style]}>
        {isRunning && (
          <Image
            testID="camera-preview"
            source={{ uri: getPhotoUri(cameraScene) }}
            style={[StyleSheet.absoluteFill, { transform: [{ scale: zoom }] }]}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  camera: { backgroundColor: 'black', overflow: 'hidden' },
});
