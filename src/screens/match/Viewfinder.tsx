import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../services/ServicesContext';
import type { Camera, CameraProblem } from './useCamera';
import { ViewfinderNotice } from './ViewfinderNotice';

function CameraProblemNotice({ camera, problem }: { camera: Camera; problem: CameraProblem }) {
  const { t } = useTranslation(['match', 'common']);
  const { permission } = camera;
  const actions = {
    requestable: { label: t('allowCamera'), onPress: permission.requestPermission },
    blocked: { label: t('common:actions.openSettings'), onPress: permission.openSettings },
    unavailable: undefined,
    failed: { label: t('common:actions.retry'), onPress: camera.restart },
  };
  return (
    <ViewfinderNotice
      icon={problem === 'requestable' ? CameraIcon : CameraOff}
      title={t(`camera.${problem}.title`)}
      message={t(`camera.${problem}.message`)}
      action={actions[problem]}
    />
  );
}

/** The live picture with pinch to zoom, or the reason that there is none. */
export function Viewfinder({ camera, isActive }: { camera: Camera; isActive: boolean }) {
  const { CameraView } = useServices();
  const pinchStartZoom = useRef(1);

  if (camera.problem) {
    return <CameraProblemNotice camera={camera} problem={camera.problem} />;
  }
  if (camera.permission.status === undefined) {
    return null;
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => {
      pinchStartZoom.current = camera.zoom;
    })
    .onUpdate(({ scale }) => camera.setZoom(pinchStartZoom.current * scale));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CameraView
          ref={camera.ref}
          isActive={isActive}
          zoom={camera.zoom}
          onReady={camera.handleReady}
          onError={camera.handleError}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </GestureDetector>
  );
}
