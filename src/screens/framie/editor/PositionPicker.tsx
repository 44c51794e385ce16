import Locate from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { Headline } from '../../../components/Headline';
import { IconButton } from '../../../components/IconButton';
import { BaseMap, type BaseMapHandle, PhotoPin } from '../../../components/map';
import type { PinContent } from '../../../components/map/PhotoPin';
import { Overlay } from '../../../components/Overlay';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useLocationFix, useLocationTracking } from '../../../hooks/useLocation';
import type { Position } from '../../../lib/geo';
import { WORLD_CAMERA } from '../../../lib/mapCamera';
import type { MapRegion } from '../../../services/map';
import { createStyles, radii, spacing } from '../../../theme';
import { PlaceLabelText } from './PlaceLabelText';

const PLACEMENT_ZOOM = 16;
/** Further out, one point of the screen is a large part of the match radius. */
const MIN_PLACEMENT_ZOOM = 12;

interface PositionPickerProps {
  initialPosition: Position | null;
  pin: PinContent;
  onConfirm(position: Position): void;
  onClose(): void;
}

/** A full-screen map that moves under a fixed pin. */
export function PositionPicker({ initialPosition, pin, onConfirm, onClose }: PositionPickerProps) {
  const { t } = useTranslation('framie');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useLocationTracking();
  const fix = useLocationFix();
  const mapRef = useRef<BaseMapHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const isBelowMinZoom = region !== null && region.zoom < MIN_PLACEMENT_ZOOM;
  const center = initialPosition ?? fix;

  return (
    <Overlay onRequestClose={onClose}>
      <View role="dialog" aria-label={t('position.pickerTitle')} style={styles.screen}>
        <BaseMap
          ref={mapRef}
          isInteractive
          hasScaleBar
          camera={center ? { center, zoom: PLACEMENT_ZOOM } : WORLD_CAMERA}
          userPosition={fix}
          onRegionChange={setRegion}
          legendStyle={styles.legend}
          attributionStyle={styles.attribution}
          style={styles.map}
        >
          <View aria-hidden style={styles.upperHalf}>
            <PhotoPin {...pin} />
          </View>
          <ScreenHeader
            backButton="close"
            onBack={onClose}
            style={[styles.header, { marginTop: insets.top }]}
          />
          {fix && (
            <IconButton
              icon={Locate}
              label={t('position.useMyLocation')}
              onPress={() => mapRef.current?.moveCamera({ center: fix, zoom: PLACEMENT_ZOOM })}
              style={styles.locateButton}
            />
          )}
        </BaseMap>
        <ScreenFooter style={styles.footer}>
          <View style={styles.texts}>
            <Headline variant="title">{t('position.pickerTitle')}</Headline>
            {region && !isBelowMinZoom ? (
              <PlaceLabelText position={region.center} color="textSecondary" numberOfLines={1} />
            ) : (
              <Text color="textSecondary" numberOfLines={1}>
                {t('position.zoomIn')}
              </Text>
            )}
          </View>
          <Button
            label={t('position.confirm')}
            isDisabled={region === null || isBelowMinZoom}
            onPress={() => region && onConfirm(region.center)}
          />
        </ScreenFooter>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { flex: 1, marginBottom: -radii.sheet },
  // The pin's tip is at the bottom of this view, which is the map's centre.
  upperHalf: {
    ...StyleSheet.absoluteFill,
    bottom: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  header: { alignSelf: 'flex-start' },
  legend: { left: spacing.gutter, bottom: radii.sheet + spacing.sm },
  attribution: { right: spacing.gutter, bottom: radii.sheet + spacing.xs },
  locateButton: { position: 'absolute', right: spacing.gutter, bottom: radii.sheet + spacing.xxl },
  footer: {
    gap: spacing.lg,
    paddingTop: 22,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  texts: { gap: spacing.xs },
}));
