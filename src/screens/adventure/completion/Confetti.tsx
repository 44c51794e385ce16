import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createSeededRandom } from '../../../lib/seededRandom';
import { confettiColors, createStyles } from '../../../theme';

const PIECE_COUNT = 26;
/** Lets the screen slide in first. */
const BURST_DELAY_MS = 250;
const BURST_TIMING = { duration: 1400, easing: Easing.out(Easing.exp) };

const random = createSeededRandom(20_270);

/** `x` and `y` are where a piece comes to rest, as fractions of the burst's radii. */
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * (index + random())) / PIECE_COUNT;
  const radius = 0.85 + 0.2 * random();
  return {
    x: radius * Math.cos(angle),
    y: radius * Math.sin(angle),
    rotationDegrees: 360 + 360 * random(),
    style: {
      width: 7 + 6 * random(),
      backgroundColor: confettiColors[index % confettiColors.length],
    },
  };
});

interface PieceProps {
  piece: (typeof PIECES)[number];
  progress: SharedValue<number>;
  radiusX: number;
  radiusY: number;
}

function Piece({ piece, progress, radiusX, radiusY }: PieceProps) {
  const styles = useStyles();
  const { x, y, rotationDegrees } = piece;
  const burstStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * radiusX * progress.get() },
      { translateY: y * radiusY * progress.get() },
      { rotate: `${rotationDegrees * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, piece.style, burstStyle]} />;
}

/** Bursts from its parent's centre. With reduced motion, the pieces are at rest from the start. */
export function Confetti({ height }: { height: number }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(BURST_DELAY_MS, withTiming(1, BURST_TIMING))), [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {PIECES.map((piece, index) => (
        <Piece
          key={index}
          piece={piece}
          progress={progress}
          radiusX={width * 0.56}
          radiusY={height * 0.46}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', height: 7, borderRadius: 3 },
}));
