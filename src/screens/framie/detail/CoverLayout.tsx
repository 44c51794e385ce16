import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { LightStatusBar } from '../../../components/LightStatusBar';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { createStyles, radii, sizes, spacing, useTheme } from '../../../theme';

const COVER_HEIGHT_FRACTION = 0.41;
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface CoverLayoutProps {
  /** Fills its parent. */
  cover: ReactNode;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** Keeps the light status bar legible on a bright photo. */
function StatusBarScrim({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={height} style={StyleSheet.absoluteFill} pointerEvents="none">
      <Defs>
        <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.cameraBackground} stopOpacity={0.5} />
          <Stop offset="1" stopColor={colors.cameraBackground} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
    </Svg>
  );
}

/** A full-bleed photo under scrolling content. The header turns opaque once the photo has left. */
export function CoverLayout({ cover, headerActions, children }: CoverLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coverHeight = Math.round(useWindowDimensions().height * COVER_HEIGHT_FRACTION);
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const headerBottom = insets.top + HEADER_HEIGHT;
  const coverScrollDistance = coverHeight - radii.sheet - headerBottom;
  return (
    <View style={styles.layout}>
      {isCoverVisible && <LightStatusBar />}
      <View
        style={[styles.header, !isCoverVisible && styles.opaqueHeader, { paddingTop: insets.top }]}
      >
        <ScreenHeader trailing={headerActions} />
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < coverScrollDistance)
        }
      >
        <View style={{ height: coverHeight }}>
          {cover}
          <StatusBarScrim height={headerBottom} />
        </View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1 },
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  opaqueHeader: { backgroundColor: colors.background },
  body: {
    gap: 14,
    marginTop: -radii.sheet,
    padding: spacing.gutter,
    paddingTop: 22,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
