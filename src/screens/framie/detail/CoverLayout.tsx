import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '../../../components/LightStatusBar';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import { StatusBarScrim } from '../../../components/StatusBarScrim';
import { createStyles, radii, sizes, spacing } from '../../../theme';

const COVER_HEIGHT_FRACTION = 0.41;
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface CoverLayoutProps {
  /** Fills its parent. Without it, a skeleton block takes its place. */
  cover?: ReactNode;
  /** Appears in the header once the photo has left. */
  title?: string;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** A full-bleed photo under scrolling content. The header turns opaque once the photo has left. */
export function CoverLayout({ cover, title, headerActions, children }: CoverLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coverHeight = Math.round(useWindowDimensions().height * COVER_HEIGHT_FRACTION);
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const headerBottom = insets.top + HEADER_HEIGHT;
  const coverScrollDistance = coverHeight - radii.sheet - headerBottom;
  return (
    <View style={styles.layout}>
      {Boolean(cover) && isCoverVisible && <LightStatusBar />}
      <View
        style={[styles.header, !isCoverVisible && styles.opaqueHeader, { paddingTop: insets.top }]}
      >
        <ScreenHeader compactTitle={isCoverVisible ? undefined : title} trailing={headerActions} />
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < coverScrollDistance)
        }
      >
        <View style={{ height: coverHeight }}>
          {cover ?? <Skeleton height="100%" radius={0} />}
          {Boolean(cover) && <StatusBarScrim color="cameraBackground" opacity={0.55} />}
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
