import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';
import { PhotoFrame } from './PhotoFrame';

interface PhotoFanProps {
  /** Centre, left and right images, each filling its parent. The last two are optional. */
  photos: ReactNode[];
  /** The fan is twice as wide as it is high. */
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoFan({ photos, height = 184, style }: PhotoFanProps) {
  const styles = useStyles();
  const [centerPhoto, leftPhoto, rightPhoto] = photos;
  const isPair = photos.length === 2;
  const frameProps = { borderWidth: Math.round(height / 40), radius: Math.round(height / 8) };
  return (
    <View aria-hidden style={[styles.fan, { height, width: height * 2 }, style]}>
      {Boolean(leftPhoto) && (
        <PhotoFrame
          {...frameProps}
          tiltDegrees={-9}
          style={[styles.side, isPair ? styles.pairLeft : styles.left]}
        >
          {leftPhoto}
        </PhotoFrame>
      )}
      {Boolean(rightPhoto) && (
        <PhotoFrame {...frameProps} tiltDegrees={9} style={[styles.side, styles.right]}>
          {rightPhoto}
        </PhotoFrame>
      )}
      <PhotoFrame
        {...frameProps}
        tiltDegrees={isPair ? 5 : -1}
        style={[styles.center, isPair && styles.pairRight]}
      >
        {centerPhoto}
      </PhotoFrame>
    </View>
  );
}

const useStyles = createStyles(() => ({
  fan: { alignSelf: 'center', alignItems: 'center' },
  center: { width: '39%', height: '100%' },
  side: { position: 'absolute', top: '10%', width: '34%', height: '86%' },
  left: { left: '3%' },
  right: { right: '3%' },
  // Two photos are centred together.
  pairLeft: { left: '16%' },
  pairRight: { left: '15%' },
}));
