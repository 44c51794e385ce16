import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RootScreenProps, ViewerPhoto } from '../../navigation/types';
import { createStyles, spacing } from '../../theme';
import { ViewerImage } from './ViewerImage';

const MAX_SCALE = 4;
const CLOSE_DISTANCE = 160;

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation(['collection', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const { title, caption, framieId } = photos[index]!;
  const hasSeveralPhotos = photos.length > 1;
  const counter = t('viewer.counter', { number: index + 1, count: photos.length });
  useAnnouncement(hasSeveralPhotos ? counter : null);

  function closeViewer() {
    // A pull calls this on every frame past its threshold.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  // The gallery never reports `released` under reduced motion, so the distance alone decides.
  function handleVerticalPull({ translateY }: VerticalPullOptions) {
    'worklet';
    if (Math.abs(translateY) > CLOSE_DISTANCE) {
      scheduleOnRN(closeViewer);
    }
  }

  function renderPhoto(photo: ViewerPhoto, photoIndex: number) {
    return <ViewerImage photo={photo} isCurrent={photoIndex === index} />;
  }

  function showPhoto(nextIndex: number) {
    galleryRef.current?.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  return (
    <View onAccessibilityEscape={closeViewer} style={styles.screen}>
      <LightStatusBar />
      <Gallery
        ref={galleryRef}
        data={photos}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        windowSize={3}
        gap={spacing.lg}
        maxScale={MAX_SCALE}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
        onTap={() => setAreControlsVisible((isVisible) => !isVisible)}
        onVerticalPull={handleVerticalPull}
      />
      {areControlsVisible && (
        <>
          <View style={[styles.bar, styles.topBar, { paddingTop: insets.top + spacing.sm }]}>
            <IconButton
              icon={X}
              label={t('common:actions.close')}
              variant="onDark"
              onPress={closeViewer}
            />
            {hasSeveralPhotos && (
              <Text variant="caption" color="onPhoto">
                {counter}
              </Text>
            )}
            <View style={styles.trailing}>
              {framieId !== undefined && (
                <IconButton
                  icon={MapPin}
                  label={t('viewer.openFramie')}
                  variant="onDark"
                  onPress={() => navigation.push('FramieDetail', { framieId })}
                />
              )}
            </View>
          </View>
          <View
            style={[styles.bar, styles.bottomBar, { paddingBottom: insets.bottom + spacing.md }]}
          >
            <View style={styles.texts}>
              <Text role="heading" variant="title" color="onPhoto" numberOfLines={2}>
                {title}
              </Text>
              {caption !== undefined && (
                <Text variant="caption" color="onPhoto" numberOfLines={2}>
                  {caption}
                </Text>
              )}
            </View>
            {hasSeveralPhotos && (
              <>
                <IconButton
                  icon={ChevronLeft}
                  label={t('viewer.previous')}
                  variant="onDark"
                  isDisabled={index === 0}
                  onPress={() => showPhoto(index - 1)}
                />
                <IconButton
                  icon={ChevronRight}
                  label={t('viewer.next')}
                  variant="onDark"
                  isDisabled={index === photos.length - 1}
                  onPress={() => showPhoto(index + 1)}
                />
              </>
            )}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.photoScrim,
  },
  topBar: { top: 0, justifyContent: 'space-between', paddingBottom: spacing.sm },
  bottomBar: { bottom: 0, paddingTop: spacing.md },
  trailing: { width: sizes.touchTarget },
  texts: { flex: 1, gap: 2 },
}));
