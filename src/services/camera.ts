import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CameraHandle {
  /** Resolves with the URI of a full-size JPEG in temporary storage. */
  capturePhoto(options: { isFlashOn: boolean }): Promise<string>;
}

export interface CameraCapabilities {
  hasFlash: boolean;
  maxZoom: number;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  /** The sensor runs only while this is true. */
  isActive: boolean;
  /** 1 is the default wide-angle field of view. */
  zoom: number;
  onReady(capabilities: CameraCapabilities): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export type CameraViewComponent = ComponentType<CameraViewProps>;
