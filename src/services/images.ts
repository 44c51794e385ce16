import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface ImageViewProps {
  source: ImageSource;
  contentFit: 'cover' | 'contain';
  accessibilityLabel?: string;
  /** Receives the size of the decoded image, in pixels. */
  onLoad?(size: { width: number; height: number }): void;
  onError?(): void;
  style?: StyleProp<ImageStyle>;
}

export interface ImageService {
  /** Draws a local or remote image. Remote images are cached on disk by URI. */
  ImageView: ComponentType<ImageViewProps>;
  clearCache(): Promise<void>;
}
